import { createSeededRandom } from '@/dev/fakes/seeded-random';
import { createAnswer, createTestSession, findTestQuestion } from '@/e2e/support/test-questions';
import { createTimestamp } from '@/e2e/support/test-records';

import { mergePracticeSessions } from './practice-session';
import {
  addElapsedTime,
  createPracticeSession,
  replaceDictations,
  setAnswer,
} from './practice-transitions';

const QUESTION = findTestQuestion('gre-sentence-equivalence');
const CORRECT = createAnswer(QUESTION, 'correct');
const INCORRECT = createAnswer(QUESTION, 'incorrect');
const PRACTICE = createTestSession('exam', [QUESTION, QUESTION]);
const TIMED_SET = createTestSession('timed', [QUESTION, findTestQuestion('gre-text-completion')]);

it("shuffles a new session's options", () => {
  const { items } = createPracticeSession(PRACTICE, [QUESTION], createSeededRandom(1));

  expect(items[0]?.question.parts[0]?.options).not.toEqual(QUESTION.parts[0]?.options);
});

describe('a timed set', () => {
  it("has the sum of its formats' paces as timeLimitMs", () => {
    expect(TIMED_SET.timeLimitMs).toBe(60_000 + 75_000);
  });

  it('adds no time beyond timeLimitMs', () => {
    expect(addElapsedTime(TIMED_SET, 0, 999_000).items[0]?.elapsedMs).toBe(135_000);
  });

  it('stores a blank answer as null', () => {
    expect(setAnswer(TIMED_SET, 0, [[' ']], createTimestamp(1)).items[0]?.answer).toBeNull();
  });
});

describe('mergePracticeSessions', () => {
  it('completes a session whose questions were answered on different devices', () => {
    const merged = mergePracticeSessions(
      setAnswer(PRACTICE, 0, CORRECT, createTimestamp(1)),
      setAnswer(PRACTICE, 1, INCORRECT, createTimestamp(2)),
    );

    expect(merged).toMatchObject({
      completedAt: createTimestamp(2),
      items: [{ answer: CORRECT }, { answer: INCORRECT }],
    });
  });

  it.each([
    ['first answer in practice', PRACTICE, INCORRECT],
    ['last answer in a timed set', TIMED_SET, CORRECT],
  ])('keeps the %s', (_, session, expected) => {
    const merged = mergePracticeSessions(
      setAnswer(session, 0, INCORRECT, createTimestamp(1)),
      setAnswer(session, 0, CORRECT, createTimestamp(2)),
    );

    expect(merged.items[0]?.answer).toEqual(expected);
  });

  it("adds another device's answer to a finished timed set", () => {
    const finished = { ...TIMED_SET, completedAt: createTimestamp(1) };
    const continued = setAnswer(TIMED_SET, 0, CORRECT, createTimestamp(2));

    expect(mergePracticeSessions(continued, finished)).toEqual({
      ...continued,
      completedAt: createTimestamp(1),
    });
  });

  it('keeps the answers of a timed set that two devices finished', () => {
    const merged = mergePracticeSessions(
      { ...setAnswer(TIMED_SET, 0, CORRECT, createTimestamp(1)), completedAt: createTimestamp(2) },
      {
        ...setAnswer(TIMED_SET, 1, INCORRECT, createTimestamp(3)),
        completedAt: createTimestamp(4),
      },
    );

    expect(merged).toMatchObject({
      completedAt: createTimestamp(2),
      items: [{ answer: CORRECT }, { answer: INCORRECT }],
    });
  });

  it('does not restore a replaced dictation', () => {
    const original = createTestSession('drill', [{ ...QUESTION, format: 'dictation' }]);
    const replaced = replaceDictations(original, () => ({ ...QUESTION, format: 'blank' }));

    expect(mergePracticeSessions(original, replaced)).toEqual(replaced);
  });
});
