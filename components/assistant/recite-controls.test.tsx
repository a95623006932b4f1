import { screen } from '@testing-library/react-native';

import { FAKE_POSITION_SECONDS } from '@/dev/fakes/fake-audio-player';
import { askQuestion, createAiDevice } from '@/e2e/support/ai-interactions';
import { advanceTime, pressControl, setOnline } from '@/e2e/support/interactions';
import { renderApp } from '@/e2e/support/render-app';
import { interceptRoute, respondWithError, withholdResponse } from '@/e2e/support/server-faults';
import type { TestDevice } from '@/e2e/support/test-device';
import { getTestWord } from '@/e2e/support/test-words';

const WORD = getTestWord('laconic');
const FIRST_SENTENCE = `laconic (adjective): ${WORD.definitions[0]}`;
const [SECOND_SENTENCE] = WORD.examples;
let device: TestDevice;

beforeEach(async () => {
  device = await createAiDevice();
  await renderApp(device, '/ask');
  await askQuestion('laconic');
});

async function selectOption(label: string | RegExp): Promise<void> {
  await pressControl(/recite options/);
  await pressControl(label);
  await pressControl('Done');
}

async function finishSound(): Promise<void> {
  device.audio.finishPlayback?.();
  device.speech.finishUtterance?.();
  await advanceTime(0);
}

async function finishRecitation(): Promise<void> {
  while (device.audio.finishPlayback ?? device.speech.finishUtterance) await finishSound();
}

describe("the server's audio", () => {
  it('shows a loading state until it arrives', async () => {
    interceptRoute(device, '/ai/speak', withholdResponse);

    await pressControl('Recite');

    expect(screen.getByLabelText('Loading…')).toBeOnTheScreen();
  });

  it('plays in the next recitation after a failure', async () => {
    const restoreRoute = interceptRoute(
      device,
      '/ai/speak',
      respondWithError('service_unavailable'),
    );
    await pressControl('Recite');
    await finishRecitation();
    restoreRoute();

    await pressControl('Recite');

    expect(device.audio.playbacks).toHaveLength(1);
  });

  it('resumes where it was paused', async () => {
    await pressControl('Recite');
    await pressControl('Pause');
    await pressControl('Resume');

    expect(device.audio.playbacks).toMatchObject([
      { startSeconds: 0 },
      { startSeconds: FAKE_POSITION_SECONDS },
    ]);
  });

  it('plays again from the cache while offline', async () => {
    await pressControl('Recite');
    await finishRecitation();
    const onlinePlaybacks = device.audio.playbacks.splice(0);
    await setOnline(device, false);

    await pressControl('Recite');
    await finishRecitation();

    expect(device.audio.playbacks).toEqual(onlinePlaybacks);
    expect(device.speech.utterances).toEqual([]);
  });

  it('is cached separately for each voice', async () => {
    await pressControl('Recite');
    await selectOption('Voice 3');
    await pressControl('Recite');

    expect(new Set(device.audio.playbacks.map(({ uri }) => uri)).size).toBe(2);
  });

  it('plays at a slower speed', async () => {
    await selectOption('Slower speed');
    await pressControl('Recite');

    expect(device.audio.playbacks).toMatchObject([{ rate: 0.75 }]);
  });

  it('waits after each sentence in the repeat mode', async () => {
    await selectOption(/^Repeat after me/);
    await pressControl('Recite');
    await finishSound();
    expect(screen.getByText(/Your turn/)).toBeOnTheScreen();

    await pressControl('Hear it again');
    await finishSound();
    await pressControl('Continue');

    const sentenceIndexes = device.audio.playbacks.map(({ uri }) => /(\d)-1\.wav$/.exec(uri)?.[1]);
    expect(sentenceIndexes).toEqual(['0', '0', '1']);
  });

  it('pauses when another answer is recited', async () => {
    await pressControl('Recite');
    await askQuestion('abate');

    await pressControl('Recite');

    expect(screen.getByLabelText('Resume')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pause')).toBeOnTheScreen();
  });

  it('stops when the learner leaves the screen', async () => {
    await pressControl('Recite');
    expect(device.audio.finishPlayback).toBeDefined();

    await pressControl('History');

    expect(device.audio.finishPlayback).toBeUndefined();
  });

  it('is removed from the cache and replaced by device speech if it does not load', async () => {
    device.audio.failsToLoad = true;

    await pressControl('Recite');
    await finishRecitation();

    expect(device.audioCache.urisByKey.size).toBe(0);
    expect(device.speech.utterances[0]?.text).toBe(FIRST_SENTENCE);
  });
});

describe('device speech, when synthesis fails', () => {
  beforeEach(
    () => void interceptRoute(device, '/ai/speak', respondWithError('service_unavailable')),
  );

  it('resumes at the sentence in which it was paused', async () => {
    await pressControl('Recite');
    await finishSound();

    await pressControl('Pause');
    await pressControl('Resume');

    expect(device.speech.utterances.map(({ text }) => text)).toEqual([
      FIRST_SENTENCE,
      SECOND_SENTENCE,
      SECOND_SENTENCE,
    ]);
  });

  it.each([3, 1])(
    'has three distinct voices on a device with %i English voices',
    async (voiceCount) => {
      device.speech.voices = device.speech.voices.slice(-voiceCount);

      for (const label of ['Voice 1', 'Voice 2', 'Voice 3']) {
        await selectOption(label);
        await pressControl('Recite');
      }

      const sounds = device.speech.utterances.map(
        ({ voice, pitch }) => `${voice.identifier} ${pitch}`,
      );
      expect(new Set(sounds).size).toBe(3);
    },
  );
});
