import { createPrivateKey, X509Certificate } from 'node:crypto';

import express, { type Response } from 'express';
import { SignJWT } from 'jose';

import { listenOnLoopback, type LoopbackServer } from '@/dev/loopback-server';
import type { AppStoreConfig } from '@/server/src/config/server-config';

import { createCertificate, createOcspResponse, type TestCertificate } from './test-certificates';

const AUTHORITY_EXTENSION = { extname: 'basicConstraints', cA: true };
// Apple's library requires these two extensions. Their value is a DER NULL.
const APPLE_INTERMEDIATE_EXTENSION = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const APPLE_LEAF_EXTENSION = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };

/** A certificate chain in the role of Apple's, and its OCSP responder on a loopback server. */
export interface AppStoreStub extends LoopbackServer {
  /** Trusts this stub's root certificate. */
  config: AppStoreConfig;
  leafStatus: 'good' | 'revoked';
  /** If set, it answers the OCSP requests for the leaf certificate. */
  handleOcspRequest?: (response: Response) => unknown;
  signPayload: (payload: object) => Promise<string>;
}

function createChain(
  ocspUrl: string,
  leafValidUntil?: string,
): Record<'root' | 'intermediate' | 'leaf', TestCertificate> {
  const root = createCertificate({ subject: '/CN=Test root', extensions: [AUTHORITY_EXTENSION] });
  const intermediate = createCertificate({
    subject: '/CN=Test intermediate',
    issuer: root,
    extensions: [
      AUTHORITY_EXTENSION,
      APPLE_INTERMEDIATE_EXTENSION,
      { extname: 'authorityInfoAccess', array: [{ ocsp: `${ocspUrl}/intermediate` }] },
    ],
  });
  const leaf = createCertificate({
    subject: '/CN=Test leaf',
    issuer: intermediate,
    extensions: [
      APPLE_LEAF_EXTENSION,
      { extname: 'authorityInfoAccess', array: [{ ocsp: `${ocspUrl}/leaf` }] },
    ],
    validUntil: leafValidUntil,
  });
  return { root, intermediate, leaf };
}

export async function startAppStoreStub(leafValidUntil?: string): Promise<AppStoreStub> {
  const app = express();
  const server = await listenOnLoopback(app);
  const { root, intermediate, leaf } = createChain(server.url, leafValidUntil);
  const toDer = ({ certificatePem }: TestCertificate): Buffer =>
    new X509Certificate(certificatePem).raw;
  const x5c = [leaf, intermediate, root].map((certificate) =>
    toDer(certificate).toString('base64'),
  );

  const stub: AppStoreStub = {
    ...server,
    config: { BUNDLE_ID: 'app.wordlark', APP_ID: 1234, ROOT_CERTIFICATE_FILE: toDer(root) },
    leafStatus: 'good',
    signPayload: (payload) =>
      new SignJWT({ ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(createPrivateKey(leaf.privateKeyPem)),
  };
  app.post('/intermediate', (_request, response) => {
    response.send(createOcspResponse(intermediate, root, 'good'));
  });
  app.post('/leaf', (_request, response) => {
    if (stub.handleOcspRequest) stub.handleOcspRequest(response);
    else response.send(createOcspResponse(leaf, intermediate, stub.leafStatus));
  });
  return stub;
}
