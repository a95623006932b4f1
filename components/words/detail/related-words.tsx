import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/section';
import { useOpenLookUp } from '@/hooks/dictionary/use-open-look-up';
import { useCatalog } from '@/hooks/use-catalog';

import { TermChip } from './term-chip';

interface RelatedWordsProps {
  title: string;
  terms: string[];
}

export function RelatedWords({ title, terms }: RelatedWordsProps): ReactElement | null {
  const catalog = useCatalog();
  const openLookUp = useOpenLookUp();
  if (terms.length === 0) return null;

  return (
    <Section title={title}>
      <Row flexWrap="wrap" rowGap={0}>
        {terms.map((term) => {
          const entry = catalog.findWord(term);
          return entry ? (
            <TermChip key={term} label={term} entry={entry} />
          ) : (
            <Chip
              key={term}
              label={term}
              accessibleName={`Look up ${term}`}
              onPress={() => openLookUp(term)}
            />
          );
        })}
      </Row>
    </Section>
  );
}
