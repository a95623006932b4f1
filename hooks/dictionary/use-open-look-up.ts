import { useRuntime } from '@/hooks/use-runtime';

/** Returns a function that opens the look-up sheet. `sentence` is saved with the term. */
export function useOpenLookUp(): (term: string, sentence?: string) => void {
  const { overlay } = useRuntime();
  return (term, sentence) =>
    overlay.openGlobalSheet({ type: 'look_up', term, sentence: sentence ?? '' });
}
