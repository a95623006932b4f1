import { expo as appConfig } from '@/app.json';
import { deviceServices } from '@/services/device-services';
import type { Services } from '@/services/services';

export function createDevServices(): Services {
  return {
    ...deviceServices,
    config: { appVersion: appConfig.version, supportEmail: 'support@wordlark.example' },
  };
}
