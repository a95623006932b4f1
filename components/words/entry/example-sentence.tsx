import type { ReactElement } from 'react';

import { useSetting } from '@/hooks/use-setting';
import { useWordDetails } from '@/hooks/words/use-word-details';
import { findHeadwordRanges } from '@/shared/catalog/headword-match';
import { getHeadword, respellHeadword } from '@/shared/catalog/localize-word';
import type { Word } from '@/shared/catalog/word-schema';

import { BoldRanges } from './bold-ranges';

interface ExampleSentenceProps {
  sentence: string;
  word: Word;
}

/** Shows an example or a collocation with the forms of `word` in bold. */
export function ExampleSentence({ sentence, word }: ExampleSentenceProps): ReactElement {
  const [accent] = useSetting('accent');
  const { wordForms = [] } = useWordDetails(word);
  const text = respellHeadword(sentence, word, accent);
  const headword = text === sentence ? word.headword : getHeadword(word, accent);
  const irregularForms = wordForms.filter(({ inflection }) => inflection).map(({ form }) => form);

  return <BoldRanges text={text} ranges={findHeadwordRanges(text, headword, irregularForms)} />;
}
