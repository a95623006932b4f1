import { router, type Href } from 'expo-router';

import type { ExamSelection } from '@/shared/catalog/exams';
import type { WordGroupKey } from '@/shared/words/word-selection';

/** Goes back, or to Home if the screen was opened by a link and has no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function navigateHome(): void {
  if (router.canGoBack()) router.dismissTo('/');
  else router.replace('/');
}

export function openWord(wordId: string): void {
  router.push({ pathname: '/word/[id]', params: { id: wordId } });
}

/** Opens the form for a word of the list `listId`, by default "My words". */
export function openAddWord(listId?: string): void {
  router.push({ pathname: '/my-words/new', params: { listId } });
}

export function openListImport(listId: string): void {
  router.push({ pathname: '/import', params: { listId } });
}

export function getGroupHref({ type, id }: WordGroupKey): Href {
  return { pathname: '/group/[type]/[id]', params: { type, id } };
}

export function openWordGroup(groupKey: WordGroupKey): void {
  router.push(getGroupHref(groupKey));
}

export function openGroupFlashcards({ type, id }: WordGroupKey, exam: ExamSelection): void {
  const params = { type, id, exam: exam ?? 'all' };
  router.push({ pathname: '/group/[type]/[id]/flashcards', params });
}

export function openGroupQuiz({ type, id }: WordGroupKey, exam: ExamSelection): void {
  const params = { type, id, exam: exam ?? 'all' };
  router.push({ pathname: '/group/[type]/[id]/quiz', params });
}

export function openQuizReview(quizId: string, questionIndex: number): void {
  router.push({ pathname: '/quizzes/[id]/review', params: { id: quizId, index: questionIndex } });
}

export function getQuizHref(sessionId: string): Href {
  return { pathname: '/quizzes/[id]', params: { id: sessionId } };
}
