import type { ReactElement } from 'react';

import { Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/section';
import { ExampleSentence } from '@/components/words/entry/example-sentence';
import { useServices } from '@/hooks/use-runtime';
import { useSetting } from '@/hooks/use-setting';
import { useWordDetails } from '@/hooks/words/use-word-details';
import { respellHeadword } from '@/shared/catalog/localize-word';
import type { WordForm } from '@/shared/catalog/word-details-schema';
import type { Word } from '@/shared/catalog/word-schema';

import { TermChip } from './term-chip';

/** The collocations and the word family. */
export function UsageSections({ word }: { word: Word }): ReactElement {
  const { catalog } = useServices();
  const [accent] = useSetting('accent');
  const { collocations, wordForms } = useWordDetails(word);

  /** An entry that is spelled like an inflection, as "bore" is, has an unrelated meaning. */
  function findEntry({ form, inflection }: WordForm): Word | undefined {
    const entry = catalog.findWord(form);
    return inflection || entry?.id === word.id ? undefined : entry;
  }

  return (
    <>
      {collocations && (
        <Section title="Common phrases">
          {collocations.map((collocation) => (
            <ExampleSentence key={collocation} sentence={collocation} word={word} />
          ))}
        </Section>
      )}
      {wordForms && (
        <Section title="Word family">
          <Row flexWrap="wrap" rowGap={0}>
            {wordForms.map((wordForm) => {
              const form = respellHeadword(wordForm.form, word, accent);
              const label = `${form} (${wordForm.inflection ?? wordForm.partOfSpeech})`;
              return <TermChip key={label} label={label} entry={findEntry(wordForm)} />;
            })}
          </Row>
        </Section>
      )}
    </>
  );
}
