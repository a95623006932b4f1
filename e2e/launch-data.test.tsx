import path from 'node:path';

import { screen } from 'expo-router/testing-library';

import { createDictionary } from '@/services/dictionary/dictionary';

import { renderApp } from './support/render-app';
import { runAfterLaunch } from './support/study-data';
import { createGuestDevice, type TestDevice } from './support/test-device';
import { openDictionaryFile } from './support/test-dictionary';

/** Returns the entries of data/ from which this test file has evaluated JSON. */
function listEvaluatedData(): string[] {
  const entries = Object.keys(require.cache)
    .map((file) => path.relative('data', file))
    .filter((file) => file.endsWith('.json') && !file.startsWith('..'))
    .map((file) => file.split(path.sep)[0] ?? file);
  return [...new Set(entries)].sort();
}

async function launchToHome(overrides: Partial<TestDevice> = {}): Promise<void> {
  const device = await createGuestDevice(overrides);
  await runAfterLaunch(device, ({ settings, recordReview }) => {
    recordReview('laconic', false, 'plan');
    settings.changeSettings({ accent: 'en-GB', translationLanguage: 'es' });
  });
  await renderApp(device);
  expect(screen.getByText('Word of the day')).toBeOnTheScreen();
}

it('evaluates no detail, translation, root, topic or question file before Home', async () => {
  await launchToHome();

  expect(listEvaluatedData()).toEqual(['credits.json', 'prompts.json', 'study-order', 'words']);
});

it('does not open the dictionary before Home', async () => {
  const openFile = jest.fn(openDictionaryFile);

  await launchToHome({ dictionary: createDictionary(openFile) });

  expect(openFile).not.toHaveBeenCalled();
});
