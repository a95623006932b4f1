import { setIsAudioActiveAsync, type AudioStatus } from 'expo-audio';

import { expoAudioPlayer } from './expo-audio-player';

const mockPlayer = {
  currentTime: 2,
  addListener: jest.fn<void, [string, (status: Partial<AudioStatus>) => void]>(),
  setPlaybackRate: jest.fn(),
  seekTo: jest.fn(),
  play: jest.fn(),
  pause: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
};
jest.mock('expo-audio', () => ({
  createAudioPlayer: () => mockPlayer,
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));

function emitStatus(status: Partial<AudioStatus>): void {
  mockPlayer.addListener.mock.lastCall?.[1]({ isLoaded: true, duration: 10, ...status });
}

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
  emitStatus({ playing: true });
  jest.advanceTimersByTime(60_000);

  controller.abort();

  expect(await playback).toBe(2);
  expect(mockPlayer.pause).toHaveBeenCalled();
});

it.each([0, 3])('ignores a paused status at the start position of %i s', async (startSeconds) => {
  const { signal } = new AbortController();
  const playback = expoAudioPlayer.playAudio('file:///a.wav', signal, { startSeconds });

  emitStatus({ playing: true, currentTime: startSeconds });
  emitStatus({ playing: false, currentTime: startSeconds });
  emitStatus({ didJustFinish: true });

  expect(await playback).toBeNull();
});

it('returns the position when the system pauses the playback', async () => {
  const playback = expoAudioPlayer.playAudio('file:///a.wav', new AbortController().signal);

  emitStatus({ playing: false, currentTime: 2 });

  expect(await playback).toBe(2);
});

it('deactivates the session only when the last sound releases it', async () => {
  await expoAudioPlayer.acquireSession();
  await expoAudioPlayer.acquireSession();

  await expoAudioPlayer.releaseSession();
  expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(true);

  await expoAudioPlayer.releaseSession();
  expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);
});
