import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { parse } from 'dotenv';

import { createCertificate } from '@/e2e/support/test-certificates';

import type { Environment } from './environment-reader';
import { readServerConfig } from './server-config';

const CORE_ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/wordlark',
  SESSION_SECRET: 's'.repeat(32),
  PUBLIC_URL: 'https://api.wordlark.example',
  SUPPORT_EMAIL: 'support@wordlark.example',
  TRUSTED_PROXY_COUNT: '0',
};
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'wordlark-config-'));

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

function createStoreEnvironment(certificate: string, serviceAccount: string): Environment {
  const certificateFile = path.join(temporaryDirectory, 'root.cer');
  const serviceAccountFile = path.join(temporaryDirectory, 'service-account.json');
  writeFileSync(certificateFile, certificate);
  writeFileSync(serviceAccountFile, serviceAccount);
  return {
    ...CORE_ENVIRONMENT,
    APP_STORE_BUNDLE_ID: 'app.wordlark',
    APP_STORE_APP_ID: '1234',
    APP_STORE_ROOT_CERTIFICATE_FILE: certificateFile,
    PLAY_PACKAGE_NAME: 'app.wordlark',
    PLAY_SERVICE_ACCOUNT_FILE: serviceAccountFile,
  };
}

it('reads the variables of both stores', () => {
  const { certificatePem } = createCertificate({ subject: '/CN=Test root', extensions: [] });
  const serviceAccount = { client_email: 'server@wordlark.example', private_key: 'key' };

  const environment = createStoreEnvironment(certificatePem, JSON.stringify(serviceAccount));

  expect(readServerConfig(environment)).toMatchObject({
    appStore: { BUNDLE_ID: 'app.wordlark', APP_ID: 1234 },
    play: { PACKAGE_NAME: 'app.wordlark', SERVICE_ACCOUNT_FILE: serviceAccount },
  });
});

it('names the missing variable of a partly configured store', () => {
  const environment = { ...CORE_ENVIRONMENT, PLAY_PACKAGE_NAME: 'app.wordlark' };

  expect(() => readServerConfig(environment)).toThrow('PLAY_SERVICE_ACCOUNT_FILE: Missing');
});

it('names each store file whose content is invalid', () => {
  expect(() => readServerConfig(createStoreEnvironment('text', 'text'))).toThrow(
    /APP_STORE_ROOT_CERTIFICATE_FILE: Must be .*\s+PLAY_SERVICE_ACCOUNT_FILE: Must be/,
  );
});

it.each([undefined, ' , '])('rejects a model when AI_SERVICE_NAMES is %j', (serviceNames) => {
  const environment = {
    ...CORE_ENVIRONMENT,
    ASSISTANT_A_BASE_URL: 'https://models.example/v1',
    ASSISTANT_A_MODEL: 'model',
    AI_SERVICE_NAMES: serviceNames,
  };

  expect(() => readServerConfig(environment)).toThrow('AI_SERVICE_NAMES');
});

describe('.env.example', () => {
  const exampleEnvironment = parse(readFileSync('server/.env.example'));

  it('sets no value', () => {
    expect(Object.values(exampleEnvironment).filter(Boolean)).toEqual([]);
  });

  it('is valid once the core variables are set, with both stores disabled', () => {
    const config = readServerConfig({ ...exampleEnvironment, ...CORE_ENVIRONMENT });

    expect(config).toMatchObject({ appStore: undefined, play: undefined });
  });
});
