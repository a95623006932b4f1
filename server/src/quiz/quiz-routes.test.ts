import { createSampleQuestion } from '@/dev/fakes/sample-replies';
import { createSeededRandom } from '@/dev/fakes/seeded-random';
import { createSampleReply } from '@/dev/server/fake-chat-model';
import { fetchAiCallCount, setUpAiServer } from '@/e2e/support/ai-server';
import { sendReply, type ModelStub } from '@/e2e/support/model-stub';
import { expectErrorResponse, type TestClient } from '@/e2e/support/test-client';
import { setUpTestServer } from '@/e2e/support/test-server';
import { getTestWord, GRE_STUDY_ORDER } from '@/e2e/support/test-words';
import type { QuestionContent, QuizSession } from '@/shared/quiz/quiz-session';

const startAiServer = setUpAiServer(setUpTestServer());

describe('a quiz of 30 words', () => {
  const wordIds = GRE_STUDY_ORDER.slice(0, 30).map((word) => word.id);
  const REQUEST = { provider: 'A', source: 'all', exam: 'SAT', wordIds };

  let client: TestClient;
  let stub: ModelStub;

  // The model always puts the answer first.
  beforeEach(async () => {
    ({ client, stub } = await startAiServer({ random: createSeededRandom(1) }));
    stub.handleRequest = (response, { messages }) =>
      sendReply(response, [createSampleReply('A', messages)]);
  });

  it('has a question for each word', async () => {
    const { data } = await client.post<QuizSession>('/ai/quiz', REQUEST);

    expect(data).toMatchObject({ status: 'ready', questionCount: 30, wordIds });
  });

  it("is requested in six batches in the exam's style", async () => {
    await client.post('/ai/quiz', REQUEST);

    expect(stub.requests.map(({ messages }) => messages[0]?.content)).toEqual(
      Array(6).fill(expect.stringContaining('Digital SAT')),
    );
  });

  it('counts as one call', async () => {
    await client.post('/ai/quiz', REQUEST);

    expect(await fetchAiCallCount(client)).toBe(1);
  });

  async function fetchManyQuestions(): Promise<QuestionContent[]> {
    const responses = await Promise.all(
      Array.from({ length: 20 }, () => client.post<QuizSession>('/ai/quiz', REQUEST)),
    );
    return responses.flatMap(({ data }) => data.questions);
  }

  it('has the headword at correctIndex', async () => {
    for (const { options, correctIndex, wordId } of await fetchManyQuestions()) {
      expect(options[correctIndex]).toBe(getTestWord(wordId).headword);
    }
  });

  it('has a uniformly distributed correctIndex', async () => {
    const questions = await fetchManyQuestions();

    for (const index of [0, 1, 2, 3]) {
      const share = questions.filter(({ correctIndex }) => correctIndex === index).length / 600;
      expect(share).toBeCloseTo(0.25, 1);
    }
  });
});

describe('a batch', () => {
  const REQUEST = {
    provider: 'A',
    source: 'all',
    wordIds: ['mitigate', 'candor', 'laconic', 'naive'],
  };
  const QUESTIONS = REQUEST.wordIds.map(getTestWord).map(createSampleQuestion);
  const VALID_REPLY = JSON.stringify(QUESTIONS);
  const changeFirstQuestion = (changes: Partial<QuestionContent>): string =>
    JSON.stringify([{ ...QUESTIONS[0], ...changes }, ...QUESTIONS.slice(1)]);

  it.each([
    ['fenced JSON', `Here you go:\n\`\`\`json\n${VALID_REPLY}\n\`\`\``],
    ['an object around the array', `{"questions":${VALID_REPLY}}`],
  ])('is accepted as %s', async (_description, reply) => {
    const { client, stub } = await startAiServer();
    stub.handleRequest = (response) => sendReply(response, [reply]);

    expect((await client.post('/ai/quiz', REQUEST)).status).toBe(200);
    expect(stub.requests).toHaveLength(1);
  });

  it.each([
    ['cut-off JSON', VALID_REPLY.slice(0, -40), 'complete JSON array'],
    ['correctIndex 4', changeFirstQuestion({ correctIndex: 4 }), 'correctIndex'],
    ['a wrong answer key', changeFirstQuestion({ correctIndex: 1 }), 'must be "mitigate"'],
    [
      'duplicate options',
      changeFirstQuestion({ options: ['mitigate', 'run', 'Run', 'fly'] }),
      'different',
    ],
    ['an unknown wordId', changeFirstQuestion({ wordId: 'unknown' }), 'missing'],
    ['no explanation', changeFirstQuestion({ explanation: ' ' }), 'explanation'],
    ['the headword in the stem', changeFirstQuestion({ stem: 'Mitigating is to _____.' }), 'stem'],
    [
      'a synonym as a distractor',
      changeFirstQuestion({ options: ['mitigate', 'alleviate', 'run', 'fly'] }),
      'synonym',
    ],
  ])(
    'with %s is retried once, with the error in the prompt',
    async (_description, reply, expectedError) => {
      const { client, stub } = await startAiServer();
      stub.handleRequest = (response) =>
        sendReply(response, [stub.requests.length === 1 ? reply : VALID_REPLY]);

      expect((await client.post('/ai/quiz', REQUEST)).status).toBe(200);
      expect(stub.requests).toHaveLength(2);
      expect(stub.requests[1]?.messages.at(-1)?.content).toContain(expectedError);
    },
  );

  it('that is invalid twice fails the quiz, which is not counted', async () => {
    const { client, stub } = await startAiServer();

    expectErrorResponse(await client.post('/ai/quiz', REQUEST), 502);
    expect(stub.requests).toHaveLength(2);
    expect(await fetchAiCallCount(client)).toBe(0);
  });
});
