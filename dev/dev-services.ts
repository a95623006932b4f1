import { expo as appConfig } from '@/app.json';
import { deviceServices } from '@/services/device-services';
import type { Services } from '@/services/services';
import axios from 'axios';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createBrowserServices } from './browser-services';
import { createFakeAdService } from './fakes/fake-ad-service';
import { createFakeBilling } from './fakes/fake-billing';
import { createFakeIdentityProvider } from './fakes/fake-identity-provider';
import { createFakeReminderScheduler } from './fakes/fake-reminder-scheduler';
import { createFakeWidgetHost } from './fakes/fake-widget-host';

const IS_BROWSER = Platform.OS === 'web';

/** The dev server runs on the machine that serves the bundle. */
function getDevServerUrl(): string {
  const bundleHost = IS_BROWSER ? location.host : (Constants.expoConfig?.hostUri ?? 'localhost');
  const { hostname } = new URL(`http://${bundleHost}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT || 8787}`;
}

export function createDevServices(): Services {
  const apiUrl = getDevServerUrl();
  const httpClient = axios.create({ baseURL: apiUrl });
  return {
    ...deviceServices,
    config: { appVersion: appConfig.version, supportEmail: 'support@wordlark.example', apiUrl },
    httpClient,
    identity: createFakeIdentityProvider(httpClient),
    reminders: createFakeReminderScheduler(),
    ads: createFakeAdService(),
    billing: createFakeBilling(deviceServices.createUuid),
    widgets: createFakeWidgetHost(),
    ...(IS_BROWSER ? createBrowserServices() : {}),
  };
}
