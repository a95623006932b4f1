import { createDeviceSpeaker, NoEnglishVoiceError } from './device-speaker';
import type { SpeechSynthesizer } from './speech-synthesizer';

const OPTIONS = { voice: 1, accent: 'en-US', rate: 1 } as const;
const { signal } = new AbortController();

function createSpeech(installedIds: string[]): SpeechSynthesizer & { attemptedIds: string[] } {
  const attemptedIds: string[] = [];
  return {
    attemptedIds,
    listVoices: async () => [
      { identifier: 'british', language: 'en-GB' },
      { identifier: 'us', language: 'en-US' },
    ],
    async speakUtterance({ voice: { identifier } }) {
      attemptedIds.push(identifier);
      if (!installedIds.includes(identifier)) throw new Error(`${identifier} is not installed`);
    },
  };
}

it('tries the next voice when one fails', async () => {
  const speech = createSpeech(['british']);
  const speaker = await createDeviceSpeaker(speech, OPTIONS);

  await speaker.speakText('First.', signal);

  expect(speech.attemptedIds).toEqual(['us', 'british']);
});

it('skips a failed voice for the next text', async () => {
  const speech = createSpeech(['british']);
  const speaker = await createDeviceSpeaker(speech, OPTIONS);
  await speaker.speakText('First.', signal);

  await speaker.speakText('Second.', signal);

  expect(speech.attemptedIds).toEqual(['us', 'british', 'british']);
});

it('rejects with NoEnglishVoiceError when every voice fails', async () => {
  const speaker = await createDeviceSpeaker(createSpeech([]), OPTIONS);

  await expect(speaker.speakText('First.', signal)).rejects.toThrow(NoEnglishVoiceError);
});
