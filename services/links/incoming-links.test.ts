import { APP_SIGN_IN_RETURN_URL } from '@/shared/api/auth-protocol';

import { resolveIncomingLink } from './incoming-links';

const SIGN_IN_REDIRECT = `${APP_SIGN_IN_RETURN_URL}?state=s&id_token=t`;

describe('resolveIncomingLink', () => {
  test.each([true, false])('passes a widget link to the router when initial is %s', (initial) => {
    const path = 'wordlark://word/abate';

    expect(resolveIncomingLink({ path, initial })).toBe(path);
  });

  test('ignores a sign-in redirect while the app runs', () => {
    expect(resolveIncomingLink({ path: SIGN_IN_REDIRECT, initial: false })).toBeNull();
  });

  test('opens Home when a sign-in redirect launches the app', () => {
    expect(resolveIncomingLink({ path: SIGN_IN_REDIRECT, initial: true })).toBe('/');
  });
});
