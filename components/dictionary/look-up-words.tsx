import { createContext, Fragment, use, type ReactElement } from 'react';
import { Text as InlineText } from 'react-native';

import { useDoubleTapGuard } from '@/components/ui/use-double-tap-guard';
import { useOpenLookUp } from '@/hooks/dictionary/use-open-look-up';
import { useLearnerStores } from '@/hooks/use-runtime';
import type { TextRange } from '@/shared/catalog/headword-match';
import { extractTerm, findWordRanges } from '@/shared/dictionary/text-terms';

/** False where a tap has another action, as on a flashcard. A long press always looks a word up. */
export const TapLookUpContext = createContext(true);

/**
 * It must have no role: iOS makes nested text a separate accessibility element if it is a link or a
 * button, and Android if it is a link. Without one, a screen reader reads the parent text whole.
 */
function PressableTerm({ term, onLookUp }: { term: string; onLookUp: () => void }): ReactElement {
  const isTapEnabled = use(TapLookUpContext);
  const tapHandlers = useDoubleTapGuard(onLookUp);
  return (
    <InlineText {...(isTapEnabled && tapHandlers)} onLongPress={onLookUp}>
      {term}
    </InlineText>
  );
}

interface LookUpWordsProps extends Partial<TextRange> {
  /** The whole paragraph, from which a word's sentence is taken. */
  text: string;
}

/** Renders `text` from `start` to `end` inside a `Text`. Each word opens the look-up sheet. */
export function LookUpWords({ text, start = 0, end }: LookUpWordsProps): ReactElement {
  const { words } = useLearnerStores();
  const openLookUp = useOpenLookUp();
  const ranges = findWordRanges(text.slice(start, end)).map((range) => ({
    start: start + range.start,
    end: start + range.end,
  }));

  function lookUpRange(range: TextRange): void {
    const { term, sentence } = extractTerm(words.getState(), text, range);
    openLookUp(term, sentence);
  }

  return (
    <>
      {text.slice(start, ranges[0]?.start ?? end)}
      {ranges.map((range, index) => (
        <Fragment key={range.start}>
          <PressableTerm
            term={text.slice(range.start, range.end)}
            onLookUp={() => lookUpRange(range)}
          />
          {text.slice(range.end, ranges[index + 1]?.start ?? end)}
        </Fragment>
      ))}
    </>
  );
}

/** Renders `terms` with commas inside a `Text`. Each opens the look-up sheet. */
export function LookUpTerms({ terms }: { terms: string[] }): ReactElement[] {
  const openLookUp = useOpenLookUp();
  return terms.map((term, index) => (
    <Fragment key={term}>
      {index > 0 && ', '}
      <PressableTerm term={term} onLookUp={() => openLookUp(term)} />
    </Fragment>
  ));
}
