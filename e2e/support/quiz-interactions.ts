import { fireEvent, screen, within } from '@testing-library/react-native';

import type { Question } from '@/shared/questions/question';
import type { Quiz } from '@/shared/quiz/quiz';
import type { PracticeSetup } from '@/stores/quiz/quiz-store';

import { advanceTime, enterText, pressControl } from './interactions';
import { accessStoredData, type TestDevice } from './test-device';
import { type AnswerOutcome, createAnswer } from './test-questions';

/** Starts a quiz from Quiz setup. Without `formatLabel` it is mixed. */
export async function startPractice(
  modeLabel: 'Exam practice' | 'Word drills' | 'Timed set',
  formatLabel?: string,
): Promise<void> {
  await pressControl(new RegExp(`^${modeLabel},`));
  if (formatLabel) await pressControl(formatLabel);
  await pressControl('Start');
}

export async function readLatestQuiz(device: TestDevice): Promise<Quiz> {
  const [quiz] = await accessStoredData(device, ({ quizzes }) => quizzes.getState().listQuizzes());
  if (!quiz) throw new Error('The device has no stored quiz');
  return quiz;
}

/** Stores a practice of five GRE questions without a screen, and returns its ID. */
export function seedPractice(
  device: TestDevice,
  setup: Pick<PracticeSetup, 'mode'> & Partial<PracticeSetup>,
): Promise<string> {
  return accessStoredData(device, ({ quizzes }) =>
    quizzes.createPractice({ exam: 'GRE', filter: 'all', questionCount: 5, ...setup }),
  );
}

/** Answers the first questions of the latest quiz like `answerQuestions`, but without a screen. */
export async function seedAnswers(
  device: TestDevice,
  correctCount: number,
  incorrectCount = 0,
): Promise<void> {
  const { id, items } = await readLatestQuiz(device);
  await accessStoredData(device, ({ quizzes }) => {
    items.slice(0, correctCount + incorrectCount).forEach(({ question }, index) => {
      const outcome = index < correctCount ? 'correct' : 'incorrect';
      quizzes.answerQuestion(id, index, createAnswer(question, outcome));
    });
  });
}

async function enterAnswer(question: Question, outcome: AnswerOutcome): Promise<void> {
  const hasSeveralParts = question.parts.length > 1;
  for (const [partIndex, texts] of createAnswer(question, outcome).entries()) {
    for (const text of texts) {
      if (question.parts[partIndex]?.options) {
        const group = screen.queryAllByLabelText(/^Blank \(\w+\)$/)[partIndex];
        fireEvent.press((group ? within(group) : screen).getByLabelText(text));
        await advanceTime(0);
      } else {
        await enterText(
          hasSeveralParts ? new RegExp(`^Gap ${partIndex + 1},`) : 'Your answer',
          text,
        );
      }
    }
  }
}

/** Answers the question on screen, which must be the first unanswered one of the latest quiz. */
export async function chooseAnswer(device: TestDevice, outcome: AnswerOutcome): Promise<void> {
  const { id, items } = await readLatestQuiz(device);
  const item = items.find(({ answer }) => answer === null);
  if (!item) throw new Error(`Quiz ${id} has no unanswered question`);
  await enterAnswer(item.question, outcome);
  if (screen.queryByLabelText('Check')) await pressControl('Check');
}

/** Answers `correctCount` questions correctly and then `incorrectCount` incorrectly. */
export async function answerQuestions(
  device: TestDevice,
  correctCount: number,
  incorrectCount = 0,
): Promise<void> {
  for (let index = 0; index < correctCount + incorrectCount; index += 1) {
    await chooseAnswer(device, index < correctCount ? 'correct' : 'incorrect');
    await pressControl(/^(Next question|See results|Next|Finish)$/);
  }
}
