import { screen } from '@testing-library/react-native';

import { FONT_FAMILIES } from '@/constants/theme';
import { advanceTime, pressControl } from '@/e2e/support/interactions';
import { renderApp } from '@/e2e/support/render-app';
import { createGuestDevice, readStoredProgress, type TestDevice } from '@/e2e/support/test-device';
import { createTestCatalog, getTestWord } from '@/e2e/support/test-words';
import { getEnclosingText } from '@/e2e/support/text-queries';
import type { Word } from '@/shared/catalog/word-schema';

const MITIGATE: Word = {
  ...getTestWord('mitigate'),
  phonetic: 'ˈmɪtəˌɡeɪt',
  definitions: ['To make less severe.', 'To excuse in part.'],
  examples: ['Trees mitigated the heat.', 'Walls can mitigate the damage.'],
  synonyms: ['alleviate', 'lessen'],
  antonyms: ['exacerbate'],
};
const RECORDED_WORD: Word = {
  ...getTestWord('abate'),
  audioUrl: 'https://audio.example/abate.mp3',
};
const catalog = createTestCatalog([
  MITIGATE,
  RECORDED_WORD,
  ...['alleviate', 'exacerbate', 'petrichor'].map(getTestWord),
]);

let device: TestDevice;

beforeEach(async () => {
  device = await createGuestDevice({ catalog });
});

describe('the entry', () => {
  beforeEach(() => renderApp(device, '/word/mitigate'));

  it('shows every field', () => {
    const { definitions, examples, synonyms, antonyms } = MITIGATE;
    for (const text of [
      '/ˈmɪtəˌɡeɪt/ · verb',
      ...definitions,
      ...examples,
      ...synonyms,
      ...antonyms,
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('shows an inflected headword in bold', () => {
    expect(getEnclosingText('mitigated')).toHaveStyle({ fontFamily: FONT_FAMILIES.heavy });
  });

  it.each(['alleviate', 'exacerbate'])('opens the related word %s', async (wordId) => {
    await pressControl(wordId);

    expect(screen.getByText(getTestWord(wordId).definitions[0])).toBeOnTheScreen();
  });

  it.each(['Favorite', 'Bookmark', 'Mastered'])('keeps %s after a restart', async (label) => {
    await pressControl(label);

    await renderApp(device, '/word/mitigate');

    expect(screen.getByLabelText(label)).toBeChecked();
  });

  it('sets seenAt only at the first visit', async () => {
    const { seenAt } = await readStoredProgress(device, MITIGATE);
    jest.setSystemTime(Date.now() + 60_000);

    await renderApp(device, '/word/mitigate');

    expect(seenAt).not.toBeNull();
    expect(await readStoredProgress(device, MITIGATE)).toMatchObject({ seenAt });
  });
});

describe('a locked bonus word', () => {
  it('shows no definition and stays unseen', async () => {
    const word = getTestWord('petrichor');

    await renderApp(device, '/word/petrichor');

    expect(screen.queryByText(word.definitions[0], { includeHiddenElements: true })).toBeNull();
    expect(await readStoredProgress(device, word)).toMatchObject({ seenAt: null });
  });
});

describe('pronunciation', () => {
  async function pronounceWord(word: Word): Promise<void> {
    await renderApp(device, `/word/${word.id}`);
    await pressControl(`Pronounce ${word.headword}`);
  }

  it('plays audioUrl if the word has one', async () => {
    await pronounceWord(RECORDED_WORD);

    expect(device.audio.playbacks).toEqual([{ uri: RECORDED_WORD.audioUrl }]);
    expect(device.speech.utterances).toEqual([]);
  });

  it('speaks the headword if audioUrl does not load', async () => {
    device.audio.failsToLoad = true;

    await pronounceWord(RECORDED_WORD);

    expect(device.speech.utterances).toMatchObject([{ text: 'abate' }]);
  });

  it('uses an English voice on a device whose first voice is Hindi', async () => {
    await pronounceWord(MITIGATE);

    expect(device.speech.utterances).toMatchObject([{ voice: { language: 'en-US' } }]);
  });

  it('uses a UK voice after UK English is chosen in Settings', async () => {
    await renderApp(device, '/settings');
    await pressControl('UK English');

    await pronounceWord(MITIGATE);

    expect(device.speech.utterances).toMatchObject([{ voice: { language: 'en-GB' } }]);
  });

  it('prefers an offline voice to a network voice of the chosen accent', async () => {
    device.speech.voices = [
      { identifier: 'en-us-x-sfg-network', language: 'en-US' },
      { identifier: 'en-in-x-ene-local', language: 'en-IN' },
    ];

    await pronounceWord(MITIGATE);

    expect(device.speech.utterances).toMatchObject([{ voice: { language: 'en-IN' } }]);
  });

  it('says what to install if the device has no English voice', async () => {
    device.speech.voices = [{ identifier: 'hindi', language: 'hi-IN' }];

    await pronounceWord(MITIGATE);

    expect(screen.getByText(/no English voice\. Install one in Settings/)).toBeOnTheScreen();
  });

  it('holds the audio session only while it speaks', async () => {
    await pronounceWord(MITIGATE);
    expect(device.audio.sessionReferenceCount).toBe(1);

    device.speech.finishUtterance?.();
    await advanceTime(0);

    expect(device.audio.sessionReferenceCount).toBe(0);
  });

  it('stops when the learner leaves the screen', async () => {
    await pronounceWord(MITIGATE);
    expect(device.speech.finishUtterance).toBeDefined();

    await pressControl('Back');

    expect(device.speech.finishUtterance).toBeUndefined();
  });
});
