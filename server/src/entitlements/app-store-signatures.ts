import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';

import { ApiError } from '@/shared/api/api-error';

import type { AppStoreConfig } from '../config/server-config';

/** App Review buys in Sandbox. Never add Xcode or LocalTesting: they skip the signature check. */
const ACCEPTED_ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

/** Returns the result of `decodePayload`, or throws a 400 error that names `field`. */
type SignatureVerifier = <Payload>(
  field: string,
  decodePayload: (verifier: SignedDataVerifier) => Promise<Payload>,
) => Promise<Payload>;

function toOnlineCheckError(field: string, cause: unknown): ApiError {
  const isExpired =
    cause instanceof VerificationException &&
    cause.status === VerificationStatus.INVALID_CERTIFICATE;
  return isExpired
    ? new ApiError('invalid_request', `${field}: The signing certificate has expired`)
    : new ApiError('upstream_failed', 'Apple did not confirm the signing certificate', { cause });
}

/**
 * Verifies offline first, and then with the OCSP requests, which the library times out after 30 s.
 * In a single pass, the library reports a malformed OCSP response and a forgery with one status.
 */
export function createSignatureVerifier(config: AppStoreConfig): SignatureVerifier {
  const { BUNDLE_ID, APP_ID } = config;
  const rootCertificates = [config.ROOT_CERTIFICATE_FILE];
  const verifierPairs = ACCEPTED_ENVIRONMENTS.map((environment) => ({
    offlineVerifier: new SignedDataVerifier(
      rootCertificates,
      false,
      environment,
      BUNDLE_ID,
      APP_ID,
    ),
    onlineVerifier: new SignedDataVerifier(rootCertificates, true, environment, BUNDLE_ID, APP_ID),
  }));

  return async (field, decodePayload) => {
    for (const { offlineVerifier, onlineVerifier } of verifierPairs) {
      const payload = await decodePayload(offlineVerifier).catch(() => undefined);
      if (!payload) continue;
      return decodePayload(onlineVerifier).catch((error: unknown) => {
        throw toOnlineCheckError(field, error);
      });
    }
    throw new ApiError('invalid_request', `${field}: Not signed by the App Store for ${BUNDLE_ID}`);
  };
}
