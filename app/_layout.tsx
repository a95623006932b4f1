export { ErrorScreen as ErrorBoundary } from '@/components/shell/error-screen';
export { RootLayout as default } from '@/components/shell/root-layout';

// Puts the tabs below a screen that a link opens, so that Back leads to Home.
export const unstable_settings = { anchor: '(tabs)' };
