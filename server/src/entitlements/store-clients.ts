import { createAppStoreClient } from './app-store-client';
import type { HttpTransport } from './play-api';
import { createPlayClient } from './play-client';
import type { ServerConfig } from '../config/server-config';
import type { ServerDependencies } from '../dependencies';

type StoreClients = Pick<
  ServerDependencies,
  'receiptVerifiers' | 'verifyAppStoreNotification' | 'fetchPlayRefunds'
>;

export function createStoreClients(
  { appStore, play }: Pick<ServerConfig, 'appStore' | 'play'>,
  playTransport: HttpTransport,
): StoreClients {
  const appStoreClient = appStore && createAppStoreClient(appStore);
  const playClient = play && createPlayClient(play, playTransport);
  return {
    receiptVerifiers: { ios: appStoreClient, android: playClient },
    verifyAppStoreNotification: appStoreClient?.verifyNotification,
    fetchPlayRefunds: playClient?.fetchRefunds,
  };
}
