import { screen } from '@testing-library/react-native';

import { StudyExercise } from '@/components/plan/study-exercise';
import type { StudyControls } from '@/hooks/plan/use-study-session';
import { bundledCatalog } from '@/shared/catalog/bundled-catalog';
import type { Question } from '@/shared/questions/question';
import type { SettingsFields } from '@/shared/settings/settings';
import { addDays } from '@/shared/time/local-date';
import { createStudySession, type StudyStep } from '@/stores/plan/study-session';

import { answerPlanCards } from './deck-interactions';
import { advanceTime, enterText, pressControl } from './interactions';
import { accessStoredData, type TestDevice } from './test-device';
import { createAnswer } from './test-questions';

const EXERCISE_DURATION_MS = 10_000;

/** Applies `settingChanges`, and makes the first `wordCount` words of the selected exam due today. */
export function seedDueWords(
  device: TestDevice,
  wordCount: number,
  settingChanges: Partial<SettingsFields> = {},
): Promise<void> {
  return accessStoredData(device, ({ clock, progress, settings }) => {
    settings.changeSettings(settingChanges);
    const dueDate = clock.getToday();
    const review = {
      stability: 8,
      difficulty: 3,
      lastReviewDate: addDays(dueDate, -15),
      dueDate,
      missCount: 0,
    };
    const words = bundledCatalog
      .listStudyOrder(settings.getState().selectedExam)
      .slice(0, wordCount);
    progress.changeManyWords(words.map((word) => [word.id, { review }]));
  });
}

/** Completes today's plan like `completeStudySession`, but without a screen. */
export function seedCompletedDay(device: TestDevice): Promise<void> {
  return accessStoredData(device, (learner) => {
    const session = createStudySession(learner, 'today');
    while (session.getState().exercise) {
      const { exercise, question } = session.getState();
      if (question) {
        session.answerQuestion(createAnswer(question, 'correct'), EXERCISE_DURATION_MS);
        session.leaveQuestion(0);
      } else {
        const correctWordIds = exercise?.type === 'test' ? [exercise.word.id] : [];
        session.completeStep(correctWordIds, EXERCISE_DURATION_MS);
      }
    }
  });
}

function getStudyStep(): StudyStep {
  return (screen.UNSAFE_getByType(StudyExercise).props.controls as StudyControls).step;
}

async function enterCorrectAnswer({ parts }: Question): Promise<void> {
  for (const [index, { options, correctAnswers }] of parts.entries()) {
    const fieldLabel = parts.length > 1 ? new RegExp(`^Gap ${index + 1},`) : 'Your answer';
    if (!options) await enterText(fieldLabel, correctAnswers[0] ?? '');
    else for (const option of correctAnswers) await pressControl(option);
  }
  if (screen.queryByLabelText('Check')) await pressControl('Check');
}

/** Completes the exercise on screen correctly, claiming no new word, and returns its format or type. */
export async function completeStudyStep(): Promise<string | undefined> {
  const { exercise, question } = getStudyStep();
  await advanceTime(EXERCISE_DURATION_MS);
  if (question) {
    await enterCorrectAnswer(question);
    await pressControl('Next');
    return question.format;
  }
  if (exercise?.type === 'test') {
    await answerPlanCards('Got it');
    return 'card';
  }
  await pressControl(/^(Learn |Next)/);
  return exercise?.type;
}

/** Studies until the summary shows, and returns the distinct formats and types of the exercises, sorted. */
export async function completeStudySession(): Promise<(string | undefined)[]> {
  const names = new Set<string | undefined>();
  while (getStudyStep().exercise) names.add(await completeStudyStep());
  return [...names].sort();
}
