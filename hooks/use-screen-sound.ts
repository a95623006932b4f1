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

/**
 * Returns a function that plays a sound and shows a toast if it fails.
 * The sound is aborted when another one starts or the screen loses focus.
 */
export function useScreenSound(): (task: SoundTask) => Promise<void> {
  const { soundChannel, overlay } = useRuntime();
  const soundRef = useRef<AbortController>(null);

  useFocusEffect(useCallback(() => () => soundRef.current?.abort(), []));

  return (task) => {
    soundRef.current = soundChannel.startSound();
    return task(soundRef.current.signal).catch((error: unknown) =>
      overlay.showToast(describeSoundFailure(error)),
    );
  };
}
