import axios, { type AxiosAdapter } from 'axios';

import { createDeviceFakes, type DeviceFakes } from '@/dev/fakes/device-fakes';
import { withholdResponse } from '@/e2e/support/server-faults';
import { createApiClient } from '@/services/api/api-client';

import { AUDIO_WAIT_TIMEOUT_MS, createRecitation } from './recitation';

/** Each sentence is too long to share a chunk with the next. */
const SENTENCES = ['A', 'B', 'C'].map((letter) => `${letter}${' word'.repeat(50)}.`);
const QUERY = { id: 'query', response: SENTENCES.join(' ') };
const OPTIONS = { voice: 1, accent: 'en-US', rate: 1, isSentenceMode: false } as const;

const respondWithAudio: AxiosAdapter = async (config) => ({
  config,
  headers: { 'content-type': 'audio/wav' },
  status: 200,
  statusText: '',
  data: new ArrayBuffer(1),
});

async function startRecitation(adapter: AxiosAdapter): Promise<DeviceFakes> {
  const device = createDeviceFakes(() => 'uuid');
  const client = createApiClient(axios.create({ adapter }));
  const recitation = createRecitation(device, client, QUERY, OPTIONS);
  void recitation.resumePlayback(new AbortController().signal, () => undefined);
  await jest.advanceTimersByTimeAsync(0);
  return device;
}

async function finishUtterance({ speech }: DeviceFakes): Promise<void> {
  speech.finishUtterance?.();
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => void jest.useFakeTimers());

it('downloads one chunk ahead of the one that plays', async () => {
  const { audio, audioCache } = await startRecitation(respondWithAudio);

  expect(audio.playbacks).toMatchObject([{ uri: 'query-1-0-1.wav' }]);
  expect([...audioCache.urisByKey.keys()]).toEqual(['query-1-0-1', 'query-1-1-1']);
});

it('waits only once for a server that does not respond', async () => {
  const device = await startRecitation(withholdResponse);
  await jest.advanceTimersByTimeAsync(AUDIO_WAIT_TIMEOUT_MS);

  await finishUtterance(device);

  expect(device.speech.utterances.map(({ text }) => text)).toEqual(SENTENCES.slice(0, 2));
});

it("returns to the server's voice at the next chunk when the server recovers", async () => {
  const adapter = jest.fn(respondWithAudio).mockImplementationOnce(withholdResponse);
  const device = await startRecitation(adapter);
  await jest.advanceTimersByTimeAsync(AUDIO_WAIT_TIMEOUT_MS);

  await finishUtterance(device);

  expect(device.speech.utterances).toMatchObject([{ text: SENTENCES[0] }]);
  expect(device.audio.playbacks).toMatchObject([{ uri: 'query-1-1-1.wav' }]);
});
