import { uniq } from 'es-toolkit/array/uniq';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { Column } from '@/components/ui/layout';
import { MascotBadge } from '@/components/ui/mascot-badge';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { DefinitionRow } from '@/components/words/entry/definition-row';
import type { StudyStep } from '@/stores/plan/study-session';

import { describeSessionTimeLeft, StudyProgressBar } from './study-progress';

export function StudyRoundSummary({
  step,
  onNext,
}: {
  step: StudyStep;
  onNext: () => void;
}): ReactElement {
  const { catalog, session } = step.context;
  const misses = session.roundResults.filter((result) => !result.isCorrect);
  const missedWords = uniq(misses.flatMap(({ wordId }) => catalog.getWord(wordId) ?? []));
  const score = `${session.roundResults.length - misses.length} of ${session.roundResults.length} right`;

  return (
    <>
      <ScrollContent>
        <StudyProgressBar step={step} />
        <Column alignItems="center" flexGrow={1} gap="$sm" justifyContent="center">
          <MascotBadge />
          <Text variant="title" role="heading" textAlign="center">
            Round {session.roundNumber} done
          </Text>
          <Text color="$mutedText" textAlign="center">
            {[score, describeSessionTimeLeft(step)].filter(Boolean).join(' · ')}
          </Text>
        </Column>
        {missedWords.length > 0 && (
          <Section title="Worth another look">
            {missedWords.map((word) => (
              <DefinitionRow key={word.id} word={word} />
            ))}
          </Section>
        )}
      </ScrollContent>
      <Footer>
        <Button label="Next round" onPress={onNext} />
      </Footer>
    </>
  );
}
