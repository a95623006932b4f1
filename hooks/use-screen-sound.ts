import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { Platform } from 'react-native';

import { NoEnglishVoiceError } from '@/services/speech/device-speaker';

import { useRuntime, useServices } from './use-runtime';

const VOICE_SETTINGS_PATH = Platform.select({
  ios: 'Settings › Accessibility › Spoken Content › Voices',
  default: 'Settings › Accessibility › Text-to-speech output',
});

function describeSoundFailure(error: unknown): string {
  return error instanceof NoEnglishVoiceError
    ? `This phone has no English voice. Install one in ${VOICE_SETTINGS_PATH}.`
    : "Couldn't play the sound. Try again.";
}

type SoundTask = (signal: AbortSignal) => Promise<void>;

export interface SoundOptions {
  /** True for a sound that the learner did not request. Its failure is logged without a toast. */
  isAutoplay?: boolean;
}

interface ScreenSound {
  /** Stops any other sound and runs `task`. A toast reports a failure. */
  playSound: (task: SoundTask) => void;
  stopSound: () => void;
}

/** Plays sounds that stop when the screen loses focus or the component unmounts. */
export function useScreenSound({ isAutoplay }: SoundOptions = {}): ScreenSound {
  const { soundChannel, overlay } = useRuntime();
  const { audio, logger } = useServices();
  const soundRef = useRef<AbortController>(null);
  const stopSound = useCallback(() => soundRef.current?.abort(), []);

  useFocusEffect(useCallback(() => stopSound, [stopSound]));

  function reportFailure(error: unknown): void {
    logger.logError('A sound failed', error);
    if (!isAutoplay) overlay.showToast(describeSoundFailure(error));
  }

  return {
    playSound(task) {
      soundRef.current = soundChannel.startSound();
      const { signal } = soundRef.current;
      audio
        .acquireSession()
        .catch((error: unknown) => logger.logError('The audio session did not activate', error))
        .then(() => task(signal))
        .catch(reportFailure)
        .then(audio.releaseSession)
        .catch((error: unknown) => logger.logError('The audio session did not deactivate', error));
    },
    stopSound,
  };
}
