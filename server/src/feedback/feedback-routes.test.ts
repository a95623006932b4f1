import { expectErrorResponse, signInTestUser, type TestClient } from '@/e2e/support/test-client';
import { setUpTestServer } from '@/e2e/support/test-server';

const server = setUpTestServer();
const FEEDBACK = { message: 'Hello', appVersion: '1.0.0' };
let guestClient: TestClient;

beforeEach(async () => {
  const rateLimits = { ...server.dependencies.rateLimits, feedbackPerSender: 1 };
  guestClient = await server.startInstance({ rateLimits });
});

it('accepts feedback from 30 users on one address', async () => {
  const users = await Promise.all(Array.from({ length: 30 }, () => signInTestUser(guestClient)));

  const responses = await Promise.all(
    users.map(({ client }) => client.post('/feedback', FEEDBACK)),
  );

  expect(responses.map(({ status }) => status)).toEqual(Array(30).fill(204));
});

it('limits the rate of one user', async () => {
  const { client } = await signInTestUser(guestClient);
  await client.post('/feedback', FEEDBACK);

  expectErrorResponse(await client.post('/feedback', FEEDBACK), 429);
});

it('limits the rate of guests by address', async () => {
  await guestClient.post('/feedback', FEEDBACK);

  expectErrorResponse(await guestClient.post('/feedback', FEEDBACK), 429);
});
