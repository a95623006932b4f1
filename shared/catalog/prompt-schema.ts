import { z } from 'zod';

import { examCodeSchema } from './exams';

export const PROMPT_CATEGORIES = [
  'blogs',
  'strategies',
  'tips',
  'time',
  'plan',
  'important',
] as const;
export type PromptCategory = (typeof PROMPT_CATEGORIES)[number];

export const promptTemplateSchema = z.strictObject({
  id: z.string().min(1),
  exam: examCodeSchema,
  category: z.enum(PROMPT_CATEGORIES),
  title: z.string().min(1),
  /** One line that says what the answer will give. */
  summary: z.string().min(1),
  text: z.string().min(1),
});
export type PromptTemplate = z.infer<typeof promptTemplateSchema>;
