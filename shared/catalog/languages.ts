/** The languages of the bundled translations, as BCP 47 tags. */
export const TRANSLATION_LANGUAGES = ['zh-Hans', 'es', 'hi'] as const;
export type TranslationLanguage = (typeof TRANSLATION_LANGUAGES)[number];
