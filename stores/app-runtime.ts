import { createSoundChannel, type SoundChannel } from '@/services/audio/sound-channel';
import type { Services } from '@/services/services';
import { createDeviceDatabase, type DeviceDatabase } from '@/services/storage/device-database';

import { loadInstallationStore, type InstallationStore } from './installation-store';
import { GUEST_OWNER_ID, loadLearnerStores, type LearnerStores } from './learner-stores';
import { createOverlayStore, type OverlayStore } from './overlay-store';

/** The services and stores of one running app. Nothing is global, so a test can run several. */
export interface AppRuntime {
  services: Services;
  database: DeviceDatabase;
  soundChannel: SoundChannel;
  overlay: OverlayStore;
  installation: InstallationStore;
  learner: LearnerStores;
}

export async function loadAppRuntime(services: Services): Promise<AppRuntime> {
  const database = createDeviceDatabase(services.storage);
  const [installation, learner] = await Promise.all([
    loadInstallationStore(database),
    loadLearnerStores(services, database, GUEST_OWNER_ID),
  ]);
  return {
    services,
    database,
    soundChannel: createSoundChannel(),
    overlay: createOverlayStore(),
    installation,
    learner,
  };
}
