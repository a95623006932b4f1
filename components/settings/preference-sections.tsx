import type { ReactElement } from 'react';

import { ASSISTANTS_HINT, getVoiceLabel } from '@/components/assistant/assistant-text';
import { Section } from '@/components/ui/section';
import { Stepper } from '@/components/ui/stepper';
import { useSetting } from '@/hooks/use-setting';
import { ASSISTANT_NAMES, PROVIDERS, VOICES } from '@/shared/assistant/providers';
import { MAX_QUESTION_COUNT, MIN_QUESTION_COUNT } from '@/shared/quiz/quiz-limits';
import { THEME_PREFERENCES } from '@/shared/settings/settings';

import { AiConsentRow } from './ai-consent-row';
import { AccentChips, TranslationChips } from './language-chips';
import { SettingChips } from './setting-chips';

const THEME_LABELS = { system: 'System', light: 'Light', dark: 'Dark' };

export function PreferenceSections(): ReactElement {
  const [defaultQuizCount, setDefaultQuizCount] = useSetting('defaultQuizCount');
  return (
    <>
      <Section title="Look and sound">
        <SettingChips
          field="theme"
          title="Theme"
          options={THEME_PREFERENCES}
          getOptionLabel={(theme) => THEME_LABELS[theme]}
        />
        <AccentChips />
        <TranslationChips />
      </Section>
      <Section title="Quizzes and AI">
        <Stepper
          label="Questions per quiz"
          value={defaultQuizCount}
          min={MIN_QUESTION_COUNT}
          max={MAX_QUESTION_COUNT}
          onChange={setDefaultQuizCount}
        />
        <SettingChips
          field="defaultProvider"
          title="Assistant"
          hint={ASSISTANTS_HINT}
          options={PROVIDERS}
          getOptionLabel={(provider) => ASSISTANT_NAMES[provider]}
        />
        <SettingChips
          field="voice"
          title="Recite voice"
          options={VOICES}
          getOptionLabel={getVoiceLabel}
        />
        <AiConsentRow />
      </Section>
    </>
  );
}
