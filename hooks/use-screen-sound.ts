import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { Platform } from 'react-native';

import { NoEnglishVoiceError } from '@/services/speech/english-voices';

import { useRuntime } from './use-runtime';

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

interface ScreenSound {
  /** Stops any other sound and runs `task`. A toast reports a failure. */
  playSound: (task: SoundTask) => void;
  stopSound: () => void;
}

/** Plays sounds that stop when the screen loses focus or the component unmounts. */
export function useScreenSound(): ScreenSound {
  const { soundChannel, overlay } = useRuntime();
  const soundRef = useRef<AbortController>(null);
  const stopSound = useCallback(() => soundRef.current?.abort(), []);

  useFocusEffect(useCallback(() => stopSound, [stopSound]));

  return {
    playSound(task) {
      soundRef.current = soundChannel.startSound();
      task(soundRef.current.signal).catch((error: unknown) =>
        overlay.showToast(describeSoundFailure(error)),
      );
    },
    stopSound,
  };
}
