import { router, type Href } from 'expo-router';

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

export function getQuizHref(sessionId: string): Href {
  return { pathname: '/quizzes/[id]', params: { id: sessionId } };
}
