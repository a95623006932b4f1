import { QueryClient } from '@tanstack/react-query';

import { createSoundChannel, type SoundChannel } from '@/services/audio/sound-channel';
import type { Services } from '@/services/services';
import { openDeviceDatabase, type DeviceDatabase } from '@/services/storage/device-database';

import { loadSessionStore, type SessionStore } from './account/session-store';
import { loadInstallationStore, type InstallationStore } from './installation-store';
import { createOverlayStore, type OverlayStore } from './overlay-store';
import { importV1Shards } from './persistence/import-v1-shards';

/** The services and stores of one running app. Nothing is global, so a test can run several. */
export interface AppRuntime {
  services: Services;
  database: DeviceDatabase;
  /** The shards of version 1.0 that could not be imported. */
  unreadableShardKeys: string[];
  soundChannel: SoundChannel;
  /** Runs the buttons' actions, online or not. Unlike a learner's query cache, it outlives a session. */
  mutationClient: QueryClient;
  overlay: OverlayStore;
  installation: InstallationStore;
  session: SessionStore;
}

export async function loadAppRuntime(services: Services): Promise<AppRuntime> {
  const database = await openDeviceDatabase(services.sqlite, services.logger);
  const { importedKeys, unreadableKeys: unreadableShardKeys } = await importV1Shards(
    services,
    database,
  );
  const installation = await loadInstallationStore(database);
  // Even an unreadable shard shows that the app has been used.
  if (unreadableShardKeys.length > 0) installation.updateValue({ hasCompletedOnboarding: true });

  const overlay = createOverlayStore();
  const session = await loadSessionStore({ services, database, installation });
  session.subscribe(overlay.closeGlobalSheet);

  // A shard that was unreadable at first can hold the starting state of words that have been answered since.
  if (importedKeys.length > 0) {
    const { reviews } = session.getState().learner;
    await reviews.loadLogs(reviews.listWordIds());
    reviews.replayLogs(reviews.listWordIds());
  }

  return {
    services,
    database,
    unreadableShardKeys,
    soundChannel: createSoundChannel(),
    mutationClient: new QueryClient({ defaultOptions: { mutations: { networkMode: 'always' } } }),
    overlay,
    installation,
    session,
  };
}
