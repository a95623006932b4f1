import fc from 'fast-check';

import { createCustomWord, createListMember } from '@/e2e/support/test-custom-words';
import { createTestSession, findTestQuestion } from '@/e2e/support/test-questions';
import {
  createProgress,
  createQuizSession,
  createReview,
  createTimestamp,
} from '@/e2e/support/test-records';
import { mergeCustomWords } from '@/shared/my-words/custom-word';
import { mergeListMembers, mergeListRecords, type ListRecord } from '@/shared/my-words/word-list';
import { mergeStudyDays } from '@/shared/plan/study-day';
import { applyResets, mergeResets } from '@/shared/progress/resets';
import { createEmptyProgress, mergeProgress } from '@/shared/progress/word-progress';
import { mergeQuestionResults } from '@/shared/questions/question-result';
import { mergePracticeSessions, replaceItems } from '@/shared/quiz/practice-session';
import { mergeQuizSessions } from '@/shared/quiz/quiz-session';
import { mergeReviews } from '@/shared/review/review';
import { applyReview } from '@/shared/review/scheduler';
import { DEFAULT_SETTINGS, mergeSettings } from '@/shared/settings/settings';

import { changeFields, createVersionedRecord, type VersionedRecord } from './field-merge';

fc.configureGlobal({ seed: 20_270_107, numRuns: 300 });

// Few distinct values, so that ties are common.
const timestamps = fc.integer({ min: 1, max: 3 }).map(createTimestamp);
const OPTIONAL_KEYS = { requiredKeys: [] };

function createEditedRecords<Versioned extends VersionedRecord<never>>(
  initialRecord: Versioned,
  changes: fc.Arbitrary<Partial<Versioned>>,
): fc.Arbitrary<Versioned> {
  return fc
    .array(fc.tuple(changes, timestamps), { maxLength: 3 })
    .map((edits) => edits.reduce((record, edit) => changeFields(record, ...edit), initialRecord));
}

const progressRecords = createEditedRecords(
  createEmptyProgress('abate'),
  fc.record(
    {
      favorite: fc.boolean(),
      mastered: fc.boolean(),
      unlocked: fc.boolean(),
      seenAt: fc.option(timestamps),
      note: fc.constantFrom('', 'a', 'b'),
      noteEditId: fc.constantFrom(null, 'edit-1', 'edit-2'),
      review: fc.option(
        fc
          .constantFrom('miss', 'recall')
          .map((rating) => applyReview(null, createReview(rating, '2025-01-01'))),
      ),
    },
    OPTIONAL_KEYS,
  ),
);
const settingsRecords = createEditedRecords(
  DEFAULT_SETTINGS,
  fc.record(
    {
      selectedExam: fc.constantFrom('GRE', 'SAT', null),
      defaultQuizCount: fc.integer({ min: 5, max: 30 }),
    },
    OPTIONAL_KEYS,
  ),
);
const resetRecords = fc.record({ favorite: timestamps, seenAt: timestamps }, OPTIONAL_KEYS);
const quizSessions = fc
  .tuple(fc.integer({ min: 0, max: 5 }), timestamps)
  .map(([answerCount, answeredAt]) => createQuizSession(answerCount, answeredAt, 'id'));
const question = findTestQuestion('ielts-collocation');
const quizItems = fc.record({
  question: fc.constantFrom(question, { ...question, format: 'dictation' as const }),
  answer: fc.option(fc.constantFrom('a', 'b').map((text) => [[text]])),
  answeredAt: fc.option(timestamps),
  elapsedMs: fc.nat(2),
});
const practiceSessions = fc
  .tuple(
    fc.constantFrom('drill', 'timed'),
    fc.record({ createdAt: timestamps, completedAt: fc.option(timestamps, { freq: 2 }) }),
    fc.array(quizItems, { minLength: 1, maxLength: 2 }),
  )
  .map(([mode, fields, items]) =>
    replaceItems({ ...createTestSession(mode, [question]), ...fields, id: 'id' }, items),
  );
const questionResults = fc.record({
  questionId: fc.constant('id'),
  isCorrect: fc.boolean(),
  answeredAt: timestamps,
});
const studyDays = fc.record({ answerCount: fc.nat(2), version: fc.nat(2) }).map((counts) => ({
  id: 'id',
  date: '2025-01-01',
  utcOffsetMinutes: 0,
  planCardCount: 0,
  ...counts,
}));
const reviews = fc
  .record(
    { reviewedAt: timestamps, isUndone: fc.boolean(), mergedAt: timestamps },
    { requiredKeys: ['reviewedAt', 'isUndone'] },
  )
  .map((fields) => createReview('recall', '2025-01-01', { id: 'id', ...fields }));

const isDeleted = fc.boolean();
const texts = fc.constantFrom('a', 'b');
const customWords = createEditedRecords(
  createCustomWord('hygge'),
  fc.record(
    { meaning: texts, sentence: texts, partOfSpeech: fc.constantFrom('noun', null), isDeleted },
    OPTIONAL_KEYS,
  ),
);
const listRecords = createEditedRecords<ListRecord>(
  {
    id: 'id',
    ...createVersionedRecord(
      { name: 'a', isStudiedFirst: false, isDeleted: false },
      createTimestamp(1),
    ),
  },
  fc.record({ name: texts, isStudiedFirst: fc.boolean(), isDeleted }, OPTIONAL_KEYS),
);
const listMembers = createEditedRecords(
  createListMember('hygge'),
  fc.record({ addedAt: timestamps, index: fc.nat(2), isDeleted }, OPTIONAL_KEYS),
);

function describeMergeLaws<Item>(
  merge: (left: Item, right: Item) => Item,
  records: fc.Arbitrary<Item>,
): void {
  describe(merge.name, () => {
    it('is commutative', () => {
      fc.assert(
        fc.property(records, records, (left, right) => {
          expect(merge(left, right)).toEqual(merge(right, left));
        }),
      );
    });

    it('is associative', () => {
      fc.assert(
        fc.property(records, records, records, (first, second, third) => {
          expect(merge(merge(first, second), third)).toEqual(merge(first, merge(second, third)));
        }),
      );
    });

    it('is idempotent', () => {
      fc.assert(
        fc.property(records, (record) => {
          expect(merge(record, record)).toEqual(record);
        }),
      );
    });
  });
}

describeMergeLaws(mergeProgress, progressRecords);
describeMergeLaws(mergeReviews, reviews);
describeMergeLaws(mergeSettings, settingsRecords);
describeMergeLaws(mergeResets, resetRecords);
describeMergeLaws(mergeStudyDays, studyDays);
describeMergeLaws(mergeCustomWords, customWords);
describeMergeLaws(mergeListRecords, listRecords);
describeMergeLaws(mergeListMembers, listMembers);
describeMergeLaws(mergeQuizSessions, quizSessions);
describeMergeLaws(mergePracticeSessions, practiceSessions);
describeMergeLaws(mergeQuestionResults, questionResults);

it('gives the same progress whether resets are applied before or after a merge', () => {
  fc.assert(
    fc.property(progressRecords, progressRecords, resetRecords, (left, right, resets) => {
      expect(applyResets(mergeProgress(applyResets(left, resets), right), resets)).toEqual(
        applyResets(mergeProgress(left, right), resets),
      );
    }),
  );
});

it('never changes isUndone back to false', () => {
  fc.assert(
    fc.property(reviews, reviews, (left, right) => {
      expect(mergeReviews(left, right).isUndone).toBe(left.isUndone || right.isUndone);
    }),
  );
});

it('never changes unlocked back to false', () => {
  const unlocked = createProgress('petrichor', { unlocked: true }, createTimestamp(1));
  const locked = createProgress('petrichor', { unlocked: false }, createTimestamp(2));

  expect(mergeProgress(unlocked, locked).unlocked).toBe(true);
});

it('keeps the quiz session answered earlier if the answer counts are equal', () => {
  const earlier = createQuizSession(2, createTimestamp(1), 'id');

  expect(mergeQuizSessions(createQuizSession(2, createTimestamp(2), 'id'), earlier)).toBe(earlier);
});

it('keeps a completed quiz session over a ready one if neither has questions', () => {
  const completed = { ...createQuizSession(5), questions: [] };

  expect(mergeQuizSessions({ ...completed, status: 'ready', completedAt: null }, completed)).toBe(
    completed,
  );
});
