import type { ReactElement } from 'react';

import { BackButton } from '@/components/ui/back-button';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { useSendFeedback } from '@/hooks/settings/use-send-feedback';
import { useDraft } from '@/hooks/use-draft';
import { useServices } from '@/hooks/use-runtime';
import { MAX_FEEDBACK_LENGTH } from '@/shared/api/feedback-protocol';

export function FeedbackScreen(): ReactElement {
  const { appVersion } = useServices().config;
  const [message, setMessage] = useDraft('feedback');
  const { isSending, sendFeedback } = useSendFeedback('message', () => setMessage(''));

  return (
    <Screen>
      <Header title="Feedback" left={<BackButton />} />
      <ScrollContent>
        <FormField
          label="Your message"
          placeholder="What went wrong, or what would help?"
          value={message}
          maxLength={MAX_FEEDBACK_LENGTH}
          minHeight={140}
          multiline
          onChangeText={setMessage}
        />
        <Text variant="caption">We add the app version, {appVersion}.</Text>
        <Button
          label="Send"
          isDisabled={message.trim() === ''}
          isLoading={isSending}
          onPress={() => sendFeedback(message)}
        />
      </ScrollContent>
    </Screen>
  );
}
