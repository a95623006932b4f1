import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, enterText, pressControl } from './interactions';
import { accessStoredData, createSignedInDevice, type TestDevice } from './test-device';

/** Creates a signed-in device whose learner has agreed to the AI services. */
export async function createAiDevice(overrides: Partial<TestDevice> = {}): Promise<TestDevice> {
  const device = await createSignedInDevice(overrides);
  await accessStoredData(device, ({ settings }) => settings.changeSettings({ hasAiConsent: true }));
  return device;
}

export async function askQuestion(prompt: string): Promise<void> {
  await enterText('Your question', prompt);
  await pressControl('Send');
}

/** Answers the question on screen, which must belong to the device's latest quiz. */
export async function chooseAnswer(
  device: TestDevice,
  outcome: 'correct' | 'incorrect',
): Promise<void> {
  const [session] = await accessStoredData(device, ({ quizzes }) =>
    quizzes.getState().listSessions(),
  );
  const correctIndex = session?.questions.find(
    ({ chosenIndex }) => chosenIndex === null,
  )?.correctIndex;
  const option = screen
    .getAllByTestId('answer-option')
    .find((_, index) => (index === correctIndex) === (outcome === 'correct'));
  if (!option) throw new Error(`No option is ${outcome}; correctIndex is ${correctIndex}`);
  fireEvent.press(option);
  await advanceTime(0);
}

/** Answers `correctCount` questions correctly and then `incorrectCount` incorrectly. */
export async function answerQuestions(
  device: TestDevice,
  correctCount: number,
  incorrectCount = 0,
): Promise<void> {
  for (let index = 0; index < correctCount + incorrectCount; index += 1) {
    await chooseAnswer(device, index < correctCount ? 'correct' : 'incorrect');
    await pressControl(/Next question|See results/);
  }
}
