import { APP_SIGN_IN_RETURN_URL } from '@/shared/api/auth-protocol';

interface IncomingLink {
  path: string;
  /** True if the link launched the app. */
  initial: boolean;
}

/** Returns the route for a link from outside the app, or `null` to stay on the current screen. */
export function resolveIncomingLink({ path, initial }: IncomingLink): string | null {
  // On Android the sign-in redirect is an ordinary link, which the sign-in browser session consumes.
  if (path.startsWith(APP_SIGN_IN_RETURN_URL)) return initial ? '/' : null;
  return path;
}
