import { z } from 'zod';

import { examCodeSchema } from '@/shared/catalog/exams';
import { toDayNumber, toLocalDate } from '@/shared/time/local-date';

/** Each name is also an Android receiver's class, a WidgetKit `kind` and a storage key. */
export const WIDGET_NAMES = ['WordOfTheDay', 'Study'] as const;
export const widgetNameSchema = z.enum(WIDGET_NAMES);
export type WidgetName = z.infer<typeof widgetNameSchema>;

const widgetWordSchema = z.object({ id: z.string(), headword: z.string(), definition: z.string() });
export type WidgetWord = z.infer<typeof widgetWordSchema>;

/** targets/widget/WidgetSnapshot.swift decodes and indexes the same format. */
export const widgetSnapshotSchema = z.object({
  exam: examCodeSchema.nullable(),
  /** The period in which the widget shows `words[0]`. */
  firstPeriod: z.int(),
  /** One word for each period. After the last word, the sequence repeats. */
  words: z.array(widgetWordSchema),
});
export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;

const HOURS_PER_DAY = 24;

/** Returns the number of local days (WordOfTheDay) or local hours (Study) from 1970 to `time`. */
export function getPeriod(widgetName: WidgetName, time: number): number {
  const dayNumber = toDayNumber(toLocalDate(time));
  if (widgetName === 'WordOfTheDay') return dayNumber;
  return dayNumber * HOURS_PER_DAY + new Date(time).getHours();
}

/** Returns the word to show in `period`, or `undefined` if the snapshot has no words. */
export function getWidgetWord(snapshot: WidgetSnapshot, period: number): WidgetWord | undefined {
  // The index is negative after a move to an earlier time zone, and `at` counts it from the end.
  return snapshot.words.at((period - snapshot.firstPeriod) % snapshot.words.length);
}
