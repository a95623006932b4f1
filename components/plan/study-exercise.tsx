import type { ReactElement } from 'react';

import { CardStack } from '@/components/flashcards/cards/card-stack';
import { QuestionView } from '@/components/questions/question-view';
import { Text } from '@/components/ui/text';
import type { StudyControls } from '@/hooks/plan/use-study-session';
import { ROUND_LENGTH } from '@/shared/plan/select-exercise';

import { StudyClassification } from './study-classification';
import { StudyLesson } from './study-lesson';
import { describeRound, StudyProgressBar } from './study-progress';
import { StudyRoundSummary } from './study-round-summary';
import { StudySummary } from './study-summary';

const ANSWER_LABELS = { left: 'Again', right: 'Got it' };

/** Fills the study screen below its header with the current step. */
export function StudyExercise({ controls }: { controls: StudyControls }): ReactElement {
  const { step, completeStep } = controls;
  const { stepNumber, exercise, question, context } = step;
  const showNext = (): void => completeStep([]);

  if (question) {
    const isCheck = exercise?.type === 'test' && exercise.purpose === 'check';
    return (
      <QuestionView
        key={stepNumber}
        mode="practice"
        question={question}
        header={
          <>
            <StudyProgressBar step={step} />
            {isCheck && <Text variant="caption">A quick check before we skip it.</Text>}
          </>
        }
        allowsUnknown
        continueLabel="Next"
        onAnswer={controls.answerQuestion}
        onContinue={controls.leaveQuestion}
        onCannotListen={controls.stopDictation}
      />
    );
  }

  switch (exercise?.type) {
    case 'classification':
      return (
        <StudyClassification
          key={stepNumber}
          step={step}
          words={exercise.words}
          onSubmit={completeStep}
        />
      );
    case 'lesson':
      return <StudyLesson key={stepNumber} step={step} lesson={exercise} onNext={showNext} />;
    case 'round_summary':
      return <StudyRoundSummary step={step} onNext={showNext} />;
    case 'test':
      return (
        <CardStack
          word={exercise.word}
          cardIndex={context.session.roundResults.length}
          cardCount={ROUND_LENGTH}
          caption={describeRound(step)}
          progressBar={<StudyProgressBar step={step} appearance="deck" />}
          labels={ANSWER_LABELS}
          requiresFlip
          onAnswer={(isRecalled) => completeStep(isRecalled ? [exercise.word.id] : [])}
        />
      );
    default:
      return <StudySummary context={context} />;
  }
}
