import { screen } from '@testing-library/react-native';

import { createSecondDevice } from '@/e2e/support/account-data';
import { pressControl } from '@/e2e/support/interactions';
import { chooseAnswer, readLatestQuiz, startPractice } from '@/e2e/support/quiz-interactions';
import { renderApp } from '@/e2e/support/render-app';
import { accessStoredData, createSignedInDevice } from '@/e2e/support/test-device';
import { FORMAT_LABELS } from '@/shared/questions/format-labels';
import { DRILL_FORMATS, EXAM_FORMATS } from '@/shared/questions/question-formats';

it.each([
  ...EXAM_FORMATS.map((format) => [format, 'Exam practice'] as const),
  ...DRILL_FORMATS.map((format) => [format, 'Word drills'] as const),
])('keeps an answer to %s after a restart and on a second device', async (format, modeLabel) => {
  const device = await createSignedInDevice();
  await accessStoredData(device, ({ settings }) => settings.changeSettings({ selectedExam: null }));
  await renderApp(device, '/quiz');
  await startPractice(modeLabel, FORMAT_LABELS[format]);

  await chooseAnswer(device, 'correct');
  await renderApp(device, '/quiz');
  await pressControl(/^1 of 10 answered/);

  expect(screen.getByText('Question 2 of 10')).toBeOnTheScreen();
  const { score, items } = await readLatestQuiz(await createSecondDevice(device));
  expect({ score, format: items[0]?.question.format }).toEqual({ score: 1, format });
});
