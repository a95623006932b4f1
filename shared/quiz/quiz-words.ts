import type { Catalog } from '@/shared/catalog/catalog';
import type { Word } from '@/shared/catalog/word-schema';
import type { ProgressView } from '@/shared/progress/progress-view';
import { isReviewDue } from '@/shared/review/scheduler';
import type { LocalDate } from '@/shared/time/local-date';
import { listByImportance } from '@/shared/words/word-query';
import type { WordSelection } from '@/shared/words/word-selection';

import type { QuizSource } from './quiz-session';

export interface QuizSelection extends WordSelection {
  filter: QuizSource;
}

interface QuizWordQuery {
  selection: WordSelection;
  lastQuizWordIds: string[];
  today: LocalDate;
}

/** Returns the unlocked words of a quiz source, in study order. */
export function listSourceWords(
  catalog: Catalog,
  progressView: ProgressView,
  selection: WordSelection,
): readonly Word[] {
  return listByImportance(catalog, { ...selection, searchText: '' }, progressView);
}

/** Returns the unlocked words of a quiz source, those most worth asking first. */
export function rankQuizWords(
  catalog: Catalog,
  progressView: ProgressView,
  { selection, lastQuizWordIds, today }: QuizWordQuery,
): Word[] {
  const recentWordIds = new Set(lastQuizWordIds);
  const groups: Record<'due' | 'seen' | 'unseen' | 'recent', Word[]> = {
    due: [],
    seen: [],
    unseen: [],
    recent: [],
  };

  for (const word of listSourceWords(catalog, progressView, selection)) {
    const reviewState = progressView.getReviewState(word.id);
    if (recentWordIds.has(word.id)) groups.recent.push(word);
    // A missed word is due at once.
    else if (reviewState && isReviewDue(reviewState, today)) groups.due.push(word);
    else if (progressView.getProgress(word.id).seenAt) groups.seen.push(word);
    else groups.unseen.push(word);
  }
  return [...groups.due, ...groups.seen, ...groups.unseen, ...groups.recent];
}
