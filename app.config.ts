import type { ConfigContext, ExpoConfig } from 'expo/config';

export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return {
    ...config,
    extra: { appVersion: config.version, supportEmail: process.env.SUPPORT_EMAIL },
  };
}
