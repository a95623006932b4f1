/** Values that app.config.ts accepts, for checks whose output is never installed. */
export const EXAMPLE_BUILD_SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://api.wordlark.example',
  SUPPORT_EMAIL: 'support@wordlark.example',
  GOOGLE_CLIENT_ID: 'example.apps.googleusercontent.com',
  APPLE_CLIENT_ID: 'example.wordlark.sign-in',
  APPLE_TEAM_ID: 'EXAMPLE123',
};
