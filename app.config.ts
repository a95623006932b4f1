import type { ConfigContext, ExpoConfig } from 'expo/config';

export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return {
    ...config,
    extra: {
      appVersion: config.version,
      supportEmail: process.env.SUPPORT_EMAIL,
      apiUrl: process.env.EXPO_PUBLIC_API_URL,
      clientIds: { google: process.env.GOOGLE_CLIENT_ID, apple: process.env.APPLE_CLIENT_ID },
    },
  };
}
