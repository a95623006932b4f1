import { Fragment, type ReactElement } from 'react';

import { LookUpWords } from '@/components/dictionary/look-up-words';
import { Text } from '@/components/ui/text';
import type { TextRange } from '@/shared/catalog/headword-match';

const TEXT_SIZE = { fontSize: 15, lineHeight: 21 };

interface BoldRangesProps {
  text: string;
  /** Sorted, and without overlaps. */
  ranges: TextRange[];
}

/** Shows `text` with its `ranges` in bold. Its words can be looked up. */
export function BoldRanges({ text, ranges }: BoldRangesProps): ReactElement {
  return (
    <Text {...TEXT_SIZE} flexShrink={1}>
      <LookUpWords text={text} end={ranges[0]?.start} />
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          <Text {...TEXT_SIZE} fontFamily="$heavy">
            <LookUpWords text={text} start={start} end={end} />
          </Text>
          <LookUpWords text={text} start={end} end={ranges[index + 1]?.start} />
        </Fragment>
      ))}
    </Text>
  );
}
