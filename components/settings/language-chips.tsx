import type { ReactElement } from 'react';

import { useSetting } from '@/hooks/use-setting';
import { TRANSLATION_LANGUAGES } from '@/shared/catalog/languages';
import { ACCENTS } from '@/shared/settings/settings';

import { SettingChips } from './setting-chips';

const ACCENT_LABELS = { 'en-US': 'US English', 'en-GB': 'UK English' };
const LANGUAGE_LABELS = { 'zh-Hans': 'Chinese', es: 'Spanish', hi: 'Hindi' };

export function AccentChips(): ReactElement {
  const [exam] = useSetting('selectedExam');
  return (
    <SettingChips
      field="accent"
      title="Pronunciation and spelling"
      hint={exam === 'IELTS' ? 'We suggest UK English for IELTS.' : undefined}
      options={ACCENTS}
      getOptionLabel={(accent) => ACCENT_LABELS[accent]}
    />
  );
}

export function TranslationChips(): ReactElement {
  return (
    <SettingChips
      field="translationLanguage"
      title="Translations"
      hint="For TOEFL and IELTS words, and each exam's top words. They are model-written (by AI) and can contain mistakes."
      options={[null, ...TRANSLATION_LANGUAGES]}
      getOptionLabel={(language) => (language ? LANGUAGE_LABELS[language] : 'Off')}
    />
  );
}
