import { z } from 'zod';

import {
  providerSchema,
  voiceSchema,
  type Provider,
  type Voice,
} from '@/shared/assistant/providers';
import { examCodeSchema, type ExamSelection } from '@/shared/catalog/exams';
import { TRANSLATION_LANGUAGES, type TranslationLanguage } from '@/shared/catalog/languages';
import { MAX_QUESTION_COUNT, MIN_QUESTION_COUNT } from '@/shared/quiz/quiz-limits';
import {
  createFieldTimestampsSchema,
  mergeFields,
  resolveFieldTimestamps,
  type FieldTimestamps,
} from '@/shared/sync/field-merge';
import type { LocalDate } from '@/shared/time/local-date';
import { EPOCH_TIMESTAMP, timestampSchema, type Timestamp } from '@/shared/time/timestamp';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const ACCENTS = ['en-US', 'en-GB'] as const;
export type Accent = (typeof ACCENTS)[number];

export interface SettingsFields {
  theme: ThemePreference;
  selectedExam: ExamSelection;
  defaultQuizCount: number;
  defaultProvider: Provider;
  voice: Voice;
  /** Selects the voice, the spelling of headwords and the phonetic text. */
  accent: Accent;
  /** `null` shows no translations. */
  translationLanguage: TranslationLanguage | null;
  /** True once the learner has agreed to send questions to the AI services. */
  hasAiConsent: boolean;
  /** True to study the plan with flip cards, and no lessons or questions. */
  isCardsOnly: boolean;
  /** False to pronounce no word automatically, and to give no dictation, in the plan. */
  isSoundEnabled: boolean;
  examDate: LocalDate | null;
  dailyMinutes: number;
  /** Only version 1.0 reads this. It is kept so that such a device's settings sync whole. */
  knownBandCount: number;
}

export interface Settings extends SettingsFields {
  updatedAt: Timestamp;
  fieldUpdatedAt: FieldTimestamps<keyof SettingsFields>;
}

const DEFAULT_SETTINGS_FIELDS: SettingsFields = {
  theme: 'system',
  selectedExam: 'GRE',
  defaultQuizCount: 10,
  defaultProvider: 'A',
  voice: 1,
  accent: 'en-US',
  translationLanguage: null,
  hasAiConsent: false,
  isCardsOnly: false,
  isSoundEnabled: true,
  examDate: null,
  dailyMinutes: 15,
  knownBandCount: 0,
};

const SETTINGS_FIELDS = Object.keys(DEFAULT_SETTINGS_FIELDS) as (keyof SettingsFields)[];

export const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_SETTINGS_FIELDS,
  updatedAt: EPOCH_TIMESTAMP,
  fieldUpdatedAt: {},
};

export const settingsSchema = z
  .object({
    theme: z.enum(THEME_PREFERENCES),
    selectedExam: examCodeSchema.nullable().default(null),
    defaultQuizCount: z.int().min(MIN_QUESTION_COUNT).max(MAX_QUESTION_COUNT).optional(),
    defaultProvider: providerSchema,
    voice: voiceSchema,
    accent: z.enum(ACCENTS).optional(),
    translationLanguage: z.enum(TRANSLATION_LANGUAGES).nullish(),
    hasAiConsent: z.boolean().optional(),
    isCardsOnly: z.boolean().optional(),
    isSoundEnabled: z.boolean().optional(),
    examDate: z.iso.date().nullish(),
    dailyMinutes: z.int().min(1).max(240).optional(),
    knownBandCount: z.int().min(0).max(100).optional(),
    updatedAt: timestampSchema,
    fieldUpdatedAt: createFieldTimestampsSchema(SETTINGS_FIELDS).optional(),
  })
  .transform((record): Settings => ({
    ...DEFAULT_SETTINGS_FIELDS,
    ...record,
    fieldUpdatedAt: resolveFieldTimestamps(SETTINGS_FIELDS, record),
  }));

export function mergeSettings(left: Settings, right: Settings): Settings {
  return mergeFields(SETTINGS_FIELDS, left, right);
}
