import Ionicons from '@expo/vector-icons/Ionicons';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { Nunito_900Black } from '@expo-google-fonts/nunito/900Black';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';

import type { Services } from '@/services/services';
import { loadAppRuntime, type AppRuntime } from '@/stores/app-runtime';

const FONT_SOURCES = {
  Nunito_600SemiBold,
  Nunito_800ExtraBold,
  Nunito_900Black,
  GoogleSans_500Medium: require('@/assets/sign-in/GoogleSans_500Medium.ttf') as number,
  ...Ionicons.font,
};

type LaunchState =
  | { status: 'loading' }
  | { status: 'failed'; retryLaunch: () => void }
  | { status: 'ready'; runtime: AppRuntime };

/** Loads the fonts and the stored data. */
export function useLaunch(services: Services): LaunchState {
  const [state, setState] = useState<LaunchState>({ status: 'loading' });

  useEffect(() => {
    if (state.status !== 'loading') return;
    Promise.all([loadAppRuntime(services), loadAsync(FONT_SOURCES)]).then(
      ([runtime]) => setState({ status: 'ready', runtime }),
      (error: unknown) => {
        services.logger.logError('Launch failed', error);
        setState({ status: 'failed', retryLaunch: () => setState({ status: 'loading' }) });
      },
    );
  }, [services, state.status]);

  return state;
}
