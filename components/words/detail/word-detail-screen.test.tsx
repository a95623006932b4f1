import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { FONT_FAMILIES } from '@/constants/theme';
import { advanceTime, enterText, pressControl } from '@/e2e/support/interactions';
import { renderApp } from '@/e2e/support/render-app';
import {
  accessStoredData,
  createGuestDevice,
  readStoredProgress,
  seedProgress,
  type TestDevice,
} from '@/e2e/support/test-device';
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

  it.each([
    ['Favorite', { favorite: true }],
    ['Bookmark', { bookmarked: true }],
    ['Mastered', { mastered: true }],
  ])('stores the mark %s as %j', async (label, expectedFields) => {
    await pressControl(label);

    expect(screen.getByLabelText(label)).toBeChecked();
    expect(await readStoredProgress(device, MITIGATE)).toMatchObject(expectedFields);
  });

  it('sets seenAt only at the first visit', async () => {
    const { seenAt } = await readStoredProgress(device, MITIGATE);
    jest.setSystemTime(Date.now() + 60_000);

    await renderApp(device, '/word/mitigate');

    expect(seenAt).not.toBeNull();
    expect(await readStoredProgress(device, MITIGATE)).toMatchObject({ seenAt });
  });
});

describe('a typed note', () => {
  beforeEach(async () => {
    await renderApp(device, '/word/mitigate');
    await enterText('My note', 'Equal voices');
  });

  it('says that it is saved', () => {
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  it('says that it is not saved while the disk is full', async () => {
    device.sqlite.remainingCommitCount = 0;

    await enterText('My note', 'Two voices');

    expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
  });

  it('dismisses the keyboard on Done', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    fireEvent(screen.getByLabelText('My note'), 'focus');

    await pressControl('Done');

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('drops the characters that the server would reject', async () => {
    await enterText('My note', 'Cut\0 off \ud83d');

    expect(await readStoredProgress(device, MITIGATE)).toMatchObject({ note: 'Cut off ' });
  });
});

it('does not truncate a joined note that exceeds the limit for typing', async () => {
  await seedProgress(device, [MITIGATE], { note: 'a'.repeat(900) });
  await renderApp(device, '/word/mitigate');

  await enterText('My note', 'a'.repeat(901));

  expect(await readStoredProgress(device, MITIGATE)).toMatchObject({ note: 'a'.repeat(901) });
});

describe('a locked bonus word', () => {
  const BONUS_WORD = getTestWord('petrichor');

  beforeEach(() => renderApp(device, '/word/petrichor'));

  it('shows no definition', () => {
    expect(
      screen.queryByText(BONUS_WORD.definitions[0], { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('stays unseen', async () => {
    expect(await readStoredProgress(device, BONUS_WORD)).toMatchObject({ seenAt: null });
  });

  it.each([
    ['load', 'No ad available, try later'],
    ['show', "The ad didn't finish, so the word is still locked."],
  ] as const)('stays locked if ads.%s() fails', async (method, expectedMessage) => {
    jest.spyOn(device.ads, method).mockResolvedValue('failed');

    await pressControl('Watch ad to unlock');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await readStoredProgress(device, BONUS_WORD)).toMatchObject({ unlocked: false });
  });

  it('leads a guest through sign-in and all_bonus back to the unlocked word', async () => {
    await pressControl('Get all bonus words');
    await pressControl('Continue with Google');
    await pressControl(/^Get All bonus words for/);
    await pressControl('Back');

    expect(screen.getByText(BONUS_WORD.definitions[0])).toBeOnTheScreen();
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

  it('uses a UK voice if accent is en-GB', async () => {
    await accessStoredData(device, ({ settings }) => settings.changeSettings({ accent: 'en-GB' }));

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
