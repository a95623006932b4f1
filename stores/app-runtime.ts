import { createSoundChannel, type SoundChannel } from '@/services/audio/sound-channel';
import type { Services } from '@/services/services';
import { createDeviceDatabase, type DeviceDatabase } from '@/services/storage/device-database';

import { loadSessionStore, type SessionStore } from './account/session-store';
import { loadInstallationStore, type InstallationStore } from './installation-store';
import { createOverlayStore, type OverlayStore } from './overlay-store';

/** The services and stores of one running app. Nothing is global, so a test can run several. */
export interface AppRuntime {
  services: Services;
  database: DeviceDatabase;
  soundChannel: SoundChannel;
  overlay: OverlayStore;
  installation: InstallationStore;
  session: SessionStore;
}

export async function loadAppRuntime(services: Services): Promise<AppRuntime> {
  const database = createDeviceDatabase(services.storage);
  const installation = await loadInstallationStore(database);
  return {
    services,
    database,
    soundChannel: createSoundChannel(),
    overlay: createOverlayStore(),
    installation,
    session: await loadSessionStore(services, database, installation),
  };
}
