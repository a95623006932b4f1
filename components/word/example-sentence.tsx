import { Fragment, type ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { findHeadwordRanges } from '@/shared/catalog/headword-match';

interface ExampleSentenceProps {
  sentence: string;
  headword: string;
}

/** Shows `sentence` with `headword` and its inflections in bold. */
export function ExampleSentence({ sentence, headword }: ExampleSentenceProps): ReactElement {
  const ranges = findHeadwordRanges(sentence, headword);
  return (
    <Text>
      {sentence.slice(0, ranges[0]?.start)}
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          <Text fontFamily="$heavy">{sentence.slice(start, end)}</Text>
          {sentence.slice(end, ranges[index + 1]?.start)}
        </Fragment>
      ))}
    </Text>
  );
}
