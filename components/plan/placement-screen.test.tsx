import { screen } from '@testing-library/react-native';

import { createSeededRandom } from '@/dev/fakes/seeded-random';
import { getCardHeadword } from '@/e2e/support/deck-interactions';
import { pressControl } from '@/e2e/support/interactions';
import { renderApp } from '@/e2e/support/render-app';
import {
  accessStoredData,
  createGuestDevice,
  seedProgress,
  type TestDevice,
} from '@/e2e/support/test-device';
import { GRE_STUDY_ORDER } from '@/e2e/support/test-words';
import { bundledCatalog } from '@/shared/catalog/bundled-catalog';
import { createPlacementQuestions } from '@/shared/plan/placement';

const QUESTIONS = createPlacementQuestions(bundledCatalog, createSeededRandom(1));

/** Answers the first `correctCount` questions correctly, and the rest with "I don't know". */
async function completeCheck(correctCount: number): Promise<TestDevice> {
  const device = await createGuestDevice({ random: createSeededRandom(1) });
  await renderApp(device, '/placement');
  for (const { word } of QUESTIONS.slice(0, correctCount)) await pressControl(word.definitions[0]);
  while (screen.queryByLabelText("I don't know")) await pressControl("I don't know");
  return device;
}

it.each([
  [0, 0],
  [12, 2],
  [23, 4],
])('scores %i correct answers as %i known bands', async (correctCount, knownBandCount) => {
  const device = await completeCheck(correctCount);

  expect(await accessStoredData(device, ({ settings }) => settings.getState())).toMatchObject({
    knownBandCount,
  });
});

it('marks nothing as mastered', async () => {
  await completeCheck(24);

  await pressControl('Done');

  expect(screen.getByLabelText('Mastered: 0')).toBeOnTheScreen();
});

it('makes the plan pass over a common word', async () => {
  const commonIds = new Set(bundledCatalog.frequencyBands.flat());
  const firstCommonIndex = GRE_STUDY_ORDER.findIndex(({ id }) => commonIds.has(id));
  const device = await completeCheck(24);
  await seedProgress(device, GRE_STUDY_ORDER.slice(0, firstCommonIndex), { mastered: true });

  await renderApp(device, '/study');

  const expectedWord = GRE_STUDY_ORDER.slice(firstCommonIndex).find(({ id }) => !commonIds.has(id));
  expect(getCardHeadword()).toBe(expectedWord?.headword);
});
