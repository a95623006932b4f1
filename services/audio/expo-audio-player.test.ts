import type { AudioStatus } from 'expo-audio';

import { expoAudioPlayer } from './expo-audio-player';

const mockPlayer = {
  currentTime: 2,
  addListener: jest.fn<void, [string, (status: Partial<AudioStatus>) => void]>(),
  setPlaybackRate: jest.fn(),
  play: jest.fn(),
  pause: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
};
jest.mock('expo-audio', () => ({ createAudioPlayer: () => mockPlayer }));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

it('rejects and releases the player if the source has not loaded after 5 s', async () => {
  const playback = expoAudioPlayer.playAudio('file:///a.wav', new AbortController().signal);

  jest.advanceTimersByTime(5000);

  await expect(playback).rejects.toThrow('did not load');
  expect(mockPlayer.release).toHaveBeenCalled();
});

it('plays a loaded source until it is aborted, and returns the position', async () => {
  const controller = new AbortController();
  const playback = expoAudioPlayer.playAudio('file:///a.wav', controller.signal);
  mockPlayer.addListener.mock.lastCall?.[1]({ isLoaded: true });
  jest.advanceTimersByTime(60_000);

  controller.abort();

  expect(await playback).toBe(2);
  expect(mockPlayer.pause).toHaveBeenCalled();
});
