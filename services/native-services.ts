import axios from 'axios';
import Constants from 'expo-constants';

import type { SignInProvider } from '@/shared/api/auth-protocol';

import { unavailableAdService } from './ads/ad-service';
import { createBrowserIdentityProvider } from './auth/browser-identity-provider';
import { createNativeBilling } from './billing/native-billing';
import { deviceServices } from './device-services';
import { expoReminderScheduler } from './reminders/expo-reminder-scheduler';
import type { AppConfig, Services } from './services';
import { nativeWidgetHost } from './widgets/native-widget-host';

/** The `extra` field that app.config.ts validates and sets at build time. */
interface BuildConfig extends AppConfig {
  clientIds: Record<SignInProvider, string>;
}

export function createNativeServices(): Services {
  const config = Constants.expoConfig?.extra as BuildConfig;
  return {
    ...deviceServices,
    config,
    httpClient: axios.create({ baseURL: config.apiUrl }),
    identity: createBrowserIdentityProvider(config.apiUrl, config.clientIds),
    reminders: expoReminderScheduler,
    ads: unavailableAdService,
    billing: createNativeBilling(),
    widgets: nativeWidgetHost,
  };
}
