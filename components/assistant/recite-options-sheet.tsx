import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip-group';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import type { RecitationOptions } from '@/services/speech/recitation';
import { VOICES } from '@/shared/assistant/providers';

import { getVoiceLabel } from './assistant-text';

const SLOW_RATE = 0.75;

interface ReciteOptionsSheetProps {
  options: RecitationOptions;
  onChange: (changes: Partial<RecitationOptions>) => void;
  onClose: () => void;
}

export function ReciteOptionsSheet({
  options,
  onChange,
  onClose,
}: ReciteOptionsSheetProps): ReactElement {
  return (
    <Sheet title="Recite options" onClose={onClose}>
      <ChipGroup
        label="Voice"
        options={VOICES}
        value={options.voice}
        getOptionLabel={getVoiceLabel}
        maxColumnCount={VOICES.length}
        onChange={(voice) => onChange({ voice })}
      />
      <Section title="Accent practice">
        <SwitchRow
          title="Slower speed"
          isChecked={options.rate === SLOW_RATE}
          onChange={(isSlow) => onChange({ rate: isSlow ? SLOW_RATE : 1 })}
        />
        <SwitchRow
          title="Repeat after me"
          subtitle="Pauses after each sentence"
          isChecked={options.isSentenceMode}
          onChange={(isSentenceMode) => onChange({ isSentenceMode })}
        />
      </Section>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
