import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { Card, Column, Row } from '@/components/ui/layout';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { CardSection } from '@/components/words/entry/card-section';
import { ExampleSentence } from '@/components/words/entry/example-sentence';
import { NoteSection } from '@/components/words/entry/note-section';
import { PronounceButton } from '@/components/words/entry/pronounce-button';
import { WordLesson } from '@/components/words/entry/word-lesson';
import { LIMITED_FONT_SCALE, RULE_WIDTH } from '@/constants/theme';
import { usePronunciation } from '@/hooks/words/use-pronunciation';
import { useWordDetails } from '@/hooks/words/use-word-details';
import type { Lesson } from '@/shared/plan/exercise';
import { selectLessonSupplement } from '@/shared/plan/lesson-supplement';
import type { StudyStep } from '@/stores/plan/study-session';

import { describeRound, StudyProgressBar } from './study-progress';

interface StudyLessonProps {
  step: StudyStep;
  lesson: Lesson;
  onNext: () => void;
}

export function StudyLesson({
  step,
  lesson: { word, missCount, isNew },
  onNext,
}: StudyLessonProps): ReactElement {
  const details = useWordDetails(word);
  const playPronunciation = usePronunciation(word, { isAutoplay: true });
  const wasSentenceShown = ['typing', 'dictation'].includes(step.previousQuestion?.format ?? '');
  const supplement = isNew
    ? undefined
    : selectLessonSupplement(word, details, { missCount, wasSentenceShown });

  const pronounceIfEnabled = useEffectEvent(() => {
    if (step.context.isSoundEnabled) playPronunciation();
  });
  useEffect(() => pronounceIfEnabled(), []);

  return (
    <>
      <Column backgroundColor="$deckBackground" flex={1}>
        <ScrollContent>
          <Row flexWrap="wrap" justifyContent="space-between" rowGap={0}>
            <Text variant="label" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
              {isNew ? 'New word' : 'Once more'}
            </Text>
            <Text variant="caption" color="$text" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
              {describeRound(step)}
            </Text>
          </Row>
          <StudyProgressBar step={step} appearance="deck" />
          <Card borderRadius="$lg" borderWidth={RULE_WIDTH} flexGrow={1}>
            <WordLesson word={word} accessory={<PronounceButton word={word} />}>
              {supplement && (
                <Card backgroundColor="$tint" padding="$sm">
                  <CardSection title={supplement.title}>
                    {supplement.lines.map((line) => (
                      <ExampleSentence key={line} sentence={line} word={word} />
                    ))}
                  </CardSection>
                </Card>
              )}
            </WordLesson>
            <NoteSection word={word} />
          </Card>
        </ScrollContent>
      </Column>
      <Footer>
        <Button label="Next" onPress={onNext} />
      </Footer>
    </>
  );
}
