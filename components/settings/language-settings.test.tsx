import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { waitForSync } from '@/e2e/support/account-interactions';
import { createAiDevice } from '@/e2e/support/ai-interactions';
import { pressControl } from '@/e2e/support/interactions';
import { renderApp } from '@/e2e/support/render-app';
import {
  accessStoredData,
  createGuestDevice,
  createSignedInDevice,
  type TestDevice,
} from '@/e2e/support/test-device';
import { createTestCatalog, getTestWord } from '@/e2e/support/test-words';

describe('choosing IELTS on Home', () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = await createGuestDevice();
    await renderApp(device);
    await pressControl('IELTS');
  });

  it('makes headwords and phonetic text British if the suggestion is accepted', async () => {
    await pressControl('Use UK English');

    await renderApp(device, '/word/labor');

    expect(screen.getByRole('heading', { name: 'labour' })).toBeOnTheScreen();
    expect(screen.getByText('/ˈleɪbə/ · noun')).toBeOnTheScreen();
  });

  it('does not repeat a declined suggestion', async () => {
    await pressControl('Keep US English');

    await renderApp(device);

    expect(screen.queryByLabelText('Use UK English')).toBeNull();
  });
});

describe('with UK English', () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = await createAiDevice({ catalog: createTestCatalog([getTestWord('candor')]) });
    await accessStoredData(device, ({ settings }) => settings.changeSettings({ accent: 'en-GB' }));
  });

  it('a flashcard gives a screen reader the British spelling', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    await renderApp(device, '/flashcards');

    await pressControl('Flip card');
    await pressControl('Flip card');

    expect(announce).toHaveBeenLastCalledWith('candour');
    expect(screen.getByLabelText('Pronounce candour')).toBeOnTheScreen();
  });

  it('a preset question has the British spelling', async () => {
    await renderApp(device, '/word/candor');

    await pressControl('Etymology');

    expect(screen.getByText('What is the etymology of “candour”?')).toBeOnTheScreen();
  });
});

it('shows the word family in British spelling with UK English', async () => {
  const device = await createGuestDevice();
  await accessStoredData(device, ({ settings }) => settings.changeSettings({ accent: 'en-GB' }));

  await renderApp(device, '/word/labor');

  expect(screen.getByText('labourer (noun)')).toBeOnTheScreen();
});

describe('translations', () => {
  it('are offered in the plan once TOEFL is chosen', async () => {
    await renderApp(await createGuestDevice(), '/plan');
    expect(screen.queryByText('Translations')).toBeNull();

    await pressControl('TOEFL');

    expect(screen.getByLabelText('Off')).toBeChecked();
  });

  it('show in the language that was chosen on another device', async () => {
    const device = await createSignedInDevice();
    await renderApp(device, '/settings');
    await pressControl('Hindi');
    await waitForSync();

    await renderApp(await createSignedInDevice({ server: device.server }), '/word/labor');

    expect(screen.getByText(/\p{Script=Devanagari}/u)).toHaveProp('accessibilityLanguage', 'hi');
  });
});
