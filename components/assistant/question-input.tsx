import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { OfflineNotice } from '@/components/ui/offline-notice';
import { TextField } from '@/components/ui/text-field';
import { LIMITED_FONT_SCALE } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import { MAX_PROMPT_LENGTH } from '@/shared/assistant/ai-protocol';

interface QuestionInputProps {
  text: string;
  placeholder: string;
  isBusy?: boolean;
  onChangeText: (text: string) => void;
  onSend: () => void;
}

export function QuestionInput({
  text,
  placeholder,
  isBusy = false,
  onChangeText,
  onSend,
}: QuestionInputProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <Column gap="$sm">
      <OfflineNotice />
      <Row alignItems="flex-end">
        <Column flex={1}>
          <TextField
            label="Your question"
            placeholder={placeholder}
            value={text}
            editable={isOnline}
            maxLength={MAX_PROMPT_LENGTH}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            multiline
            onChangeText={onChangeText}
          />
        </Column>
        <Button
          label="Send"
          icon="send"
          isIconOnly
          isDisabled={!isOnline || isBusy || text.trim() === ''}
          onPress={onSend}
        />
      </Row>
    </Column>
  );
}
