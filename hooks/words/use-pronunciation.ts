import { useServices } from '@/hooks/use-runtime';
import { useScreenSound, type SoundOptions } from '@/hooks/use-screen-sound';
import { useSetting } from '@/hooks/use-setting';
import { pronounceWord } from '@/services/speech/pronounce-word';
import { expandPhrase } from '@/shared/catalog/phrase-notation';
import type { Word } from '@/shared/catalog/word-schema';

/** Returns a function that plays the pronunciation of `word`. */
export function usePronunciation(word: Word, options?: SoundOptions): () => void {
  const services = useServices();
  const { playSound } = useScreenSound(options);
  const [accent] = useSetting('accent');
  return () => {
    const spokenWord = { ...word, headword: expandPhrase(word.headword) };
    playSound((signal) => pronounceWord(services, spokenWord, accent, signal));
  };
}
