import { createEnvironmentReader } from '@/server/src/config/environment-reader';
import { readModelConfig } from '@/server/src/config/model-config';
import type { ServerDependencies } from '@/server/src/dependencies';
import { createModelClients } from '@/server/src/models/model-clients';
import type { Usage } from '@/shared/assistant/ai-protocol';

import { createStubEnvironment, sendReply, startModelStub, type ModelStub } from './model-stub';
import { signInTestUser, type TestClient } from './test-client';
import type { TestServer } from './test-server';

interface AiTestContext {
  /** The client of a new user. */
  client: TestClient;
  stub: ModelStub;
  /** Starts another instance with the same models, and returns its URL. */
  startSecondInstance: () => Promise<string | undefined>;
}

/** Returns a function that starts the server with its real model adapters, pointed at a stub. */
export function setUpAiServer(
  server: TestServer,
): (overrides?: Partial<ServerDependencies>) => Promise<AiTestContext> {
  const stubs: ModelStub[] = [];
  afterEach(() => Promise.all(stubs.splice(0).map((stub) => stub.close())));

  return async (overrides) => {
    const stub = await startModelStub((response) => sendReply(response, ['**Stub** ', 'answer.']));
    stubs.push(stub);
    const models = createModelClients(
      readModelConfig(createEnvironmentReader(createStubEnvironment(stub))),
    );
    const startInstance = (): Promise<TestClient> =>
      server.startInstance({ ...models, ...overrides });
    const { client } = await signInTestUser(await startInstance());
    return {
      client,
      stub,
      startSecondInstance: async () => (await startInstance()).defaults.baseURL,
    };
  };
}

export async function fetchAiCallCount(client: TestClient): Promise<number> {
  return (await client.get<Usage>('/usage')).data.aiCalls;
}
