import { z } from 'zod';

import { createTextSchema, truncateText } from '@/shared/text/text-schema';

export const MAX_FEEDBACK_LENGTH = 4000;

export const feedbackRequestSchema = z.object({
  message: createTextSchema(MAX_FEEDBACK_LENGTH).trim().min(1),
  appVersion: createTextSchema(32).min(1),
});
export type FeedbackRequest = z.infer<typeof feedbackRequestSchema>;

/** Returns the feedback message that reports `text`, truncated to `MAX_FEEDBACK_LENGTH`. */
export function formatReport(subject: string, text: string): string {
  return truncateText(`Reported ${subject}\n${text}`, MAX_FEEDBACK_LENGTH);
}
