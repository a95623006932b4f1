import axios from 'axios';

import { createMemoryServer } from '@/dev/memory-server/memory-server';

import type { TestClient } from './test-client';
import { setUpTestServer } from './test-server';

/** Returns a `describe.each` table: each server's name, and a function that creates its client. */
export function setUpBothServers(): [string, () => Promise<TestClient>][] {
  const server = setUpTestServer();
  return [
    ['the real server', () => server.startInstance()],
    [
      'the in-memory server',
      async () => axios.create({ adapter: createMemoryServer(), validateStatus: null }),
    ],
  ];
}
