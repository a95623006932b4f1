import type { ReactElement } from 'react';

import { Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/section';
import { useCatalog } from '@/hooks/use-catalog';

import { TermChip } from './term-chip';

interface RelatedWordsProps {
  title: string;
  terms: string[];
}

export function RelatedWords({ title, terms }: RelatedWordsProps): ReactElement | null {
  const catalog = useCatalog();
  if (terms.length === 0) return null;

  return (
    <Section title={title}>
      <Row flexWrap="wrap" rowGap={0}>
        {terms.map((term) => (
          <TermChip key={term} label={term} entry={catalog.findWord(term)} />
        ))}
      </Row>
    </Section>
  );
}
