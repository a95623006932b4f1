import type { SignInProvider, SignInRequest } from '@/shared/api/auth-protocol';

export interface IdentityProvider {
  /** Shows the provider's sign-in page. Resolves to `null` if the learner cancels. */
  requestCredentials: (provider: SignInProvider) => Promise<SignInRequest | null>;
}
