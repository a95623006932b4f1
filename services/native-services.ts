import Constants from 'expo-constants';

import { deviceServices } from './device-services';
import type { AppConfig, Services } from './services';

export function createNativeServices(): Services {
  // app.config.ts validates these values at build time.
  const config = Constants.expoConfig?.extra as AppConfig;
  return { ...deviceServices, config };
}
