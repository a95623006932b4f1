import fc from 'fast-check';

import { createSeededRandom } from '@/dev/fakes/seeded-random';
import { createCustomWord } from '@/e2e/support/test-custom-words';
import { createProgressView } from '@/e2e/support/test-progress-view';
import { findTestWord } from '@/e2e/support/test-words';
import { bundledCatalog } from '@/shared/catalog/bundled-catalog';
import { EXAM_CODES } from '@/shared/catalog/exams';
import { getWordOfTheDay } from '@/shared/catalog/word-of-the-day';
import type { CustomWord } from '@/shared/my-words/custom-word';
import { createWordSource } from '@/shared/my-words/word-source';
import type { ProgressView } from '@/shared/progress/progress-view';
import { EMPTY_PROGRESS_FIELDS } from '@/shared/progress/word-progress';
import { toLocalDate } from '@/shared/time/local-date';

import {
  buildDefaultSnapshot,
  buildStudySnapshot,
  buildWordOfTheDaySnapshot,
  STUDY_SAMPLE_SIZE,
  type StudySnapshotInput,
} from './build-snapshots';
import { getPeriod, getWidgetWord, type WidgetSnapshot } from './widget-snapshot';

const CURRENT_PERIOD = 500_000;
const DEFAULT_STUDY_SNAPSHOT = buildDefaultSnapshot(bundledCatalog, 'Study');

function createView(isMastered: (wordId: string) => boolean): ProgressView {
  return {
    ...createProgressView(),
    getProgress: (wordId) => ({ ...EMPTY_PROGRESS_FIELDS, mastered: isMastered(wordId) }),
  };
}

function buildSample(overrides: Partial<StudySnapshotInput> = {}): WidgetSnapshot {
  return buildStudySnapshot({
    accent: 'en-US',
    catalog: bundledCatalog,
    exam: 'GRE',
    progressView: createView(() => false),
    previousSnapshot: DEFAULT_STUDY_SNAPSHOT,
    currentPeriod: CURRENT_PERIOD,
    random: createSeededRandom(1),
    ...overrides,
  });
}

function listWordIds(snapshot: WidgetSnapshot): string[] {
  return snapshot.words.map((word) => word.id);
}

describe('buildWordOfTheDaySnapshot', () => {
  test.each([...EXAM_CODES, null])(
    'agrees with getWordOfTheDay on any date for exam %s',
    (exam) => {
      const snapshot = buildWordOfTheDaySnapshot(bundledCatalog, exam, 'en-US');
      const times = fc.integer({ min: Date.UTC(2020), max: Date.UTC(2100) });

      fc.assert(
        fc.property(times, (time) => {
          const expectedWord = getWordOfTheDay(bundledCatalog, exam, toLocalDate(time));
          expect(getWidgetWord(snapshot, getPeriod('WordOfTheDay', time))).toEqual({
            id: expectedWord?.id,
            headword: expectedWord?.headword,
            definition: expectedWord?.definitions[0],
          });
        }),
        { seed: 20_270_107 },
      );
    },
  );

  test('is under 120 kB as JSON', () => {
    const json = JSON.stringify(buildWordOfTheDaySnapshot(bundledCatalog, 'GRE', 'en-US'));

    expect(Buffer.byteLength(json)).toBeLessThan(120_000);
  });
});

describe('buildStudySnapshot', () => {
  test('samples distinct words', () => {
    expect(new Set(listWordIds(buildSample())).size).toBe(STUDY_SAMPLE_SIZE);
  });

  test('takes its order from the random generator', () => {
    expect(buildSample({ random: createSeededRandom(2) })).not.toEqual(buildSample());
  });

  test('samples only the words of the exam', () => {
    const examWordIds = bundledCatalog.listWords('TOEFL').map((word) => word.id);

    expect(examWordIds).toEqual(
      expect.arrayContaining(listWordIds(buildSample({ exam: 'TOEFL' }))),
    );
  });

  test('omits mastered words', () => {
    const progressView = createView((wordId) => wordId !== 'abate');

    expect(listWordIds(buildSample({ progressView }))).toEqual(['abate']);
  });

  test('includes a bonus word only when it is unlocked', () => {
    const bonusWord = findTestWord((word) => word.isBonus);
    const progressView = createView((wordId) => wordId !== bonusWord.id);

    expect(listWordIds(buildSample({ progressView }))).toEqual([]);
    expect(
      listWordIds(buildSample({ progressView: { ...progressView, isLocked: () => false } })),
    ).toEqual([bonusWord.id]);
  });

  test('has no words when every word is mastered', () => {
    expect(buildSample({ progressView: createView(() => true) }).words).toEqual([]);
  });

  test('refills an empty sample after the marks are reset', () => {
    const previousSnapshot = buildSample({ progressView: createView(() => true) });

    expect(buildSample({ previousSnapshot }).words).toHaveLength(STUDY_SAMPLE_SIZE);
  });

  test('starts the first sample with the word that the default snapshot shows', () => {
    expect(buildSample().words[0]).toEqual(getWidgetWord(DEFAULT_STUDY_SNAPSHOT, CURRENT_PERIOD));
  });

  test('removes the visible word once it is mastered', () => {
    const previousSnapshot = buildSample();
    const [visibleWordId] = listWordIds(previousSnapshot);
    const progressView = createView((wordId) => wordId === visibleWordId);

    expect(listWordIds(buildSample({ previousSnapshot, progressView }))).not.toContain(
      visibleWordId,
    );
  });

  test('keeps the visible word when another word of the sample is mastered', () => {
    const previousSnapshot = buildSample();
    const currentPeriod = CURRENT_PERIOD + 5;
    const progressView = createView((wordId) => wordId === previousSnapshot.words[2]?.id);

    const snapshot = buildSample({ previousSnapshot, currentPeriod, progressView });

    expect(getWidgetWord(snapshot, currentPeriod)).toEqual(previousSnapshot.words[5]);
  });

  test('returns the previous snapshot when a word outside the sample is mastered', () => {
    const previousSnapshot = buildSample();
    const sampledIds = listWordIds(previousSnapshot);
    const progressView = createView((wordId) => !sampledIds.includes(wordId));

    expect(buildSample({ previousSnapshot, progressView })).toBe(previousSnapshot);
  });

  test('draws a new sample after the last word of the previous one', () => {
    const currentPeriod = CURRENT_PERIOD + STUDY_SAMPLE_SIZE;

    expect(buildSample({ previousSnapshot: buildSample(), currentPeriod }).firstPeriod).toBe(
      currentPeriod,
    );
  });

  test('draws a new sample when the exam changes to All exams', () => {
    const previousSnapshot = buildSample();

    expect(buildSample({ previousSnapshot, exam: null }).words).not.toEqual(previousSnapshot.words);
  });
});

describe('with accent en-GB', () => {
  it('respells the word of the day', () => {
    const { words } = buildWordOfTheDaySnapshot(bundledCatalog, 'IELTS', 'en-GB');

    expect(words.find((word) => word.id === 'analyze')?.headword).toBe('analyse');
  });

  it('replaces a study sample that has US spellings', () => {
    const progressView = createView((wordId) => wordId !== 'candor');
    const previousSnapshot = buildSample({ progressView });

    const { words } = buildSample({ progressView, previousSnapshot, accent: 'en-GB' });

    expect(words).toMatchObject([{ headword: 'candour' }]);
  });
});

describe('buildStudySnapshot with a custom word', () => {
  const customWord = createCustomWord('hygge', 'Coziness');

  function rebuildSample(previousSnapshot: WidgetSnapshot, record: CustomWord): WidgetSnapshot {
    const records = { customWords: [record], lists: [], listMembers: [] };
    return buildSample({ catalog: createWordSource(bundledCatalog, records), previousSnapshot });
  }

  const snapshot = rebuildSample(buildSample(), customWord);

  test('adds it to a sample that was otherwise valid', () => {
    expect(listWordIds(snapshot)).toContain('hygge');
  });

  test('shows its edited meaning', () => {
    const { words } = rebuildSample(snapshot, { ...customWord, meaning: 'Comfort' });

    expect(words).toContainEqual({ id: 'hygge', headword: 'hygge', definition: 'Comfort' });
  });

  test('drops it once it is deleted', () => {
    const nextSnapshot = rebuildSample(snapshot, { ...customWord, isDeleted: true });

    expect(listWordIds(nextSnapshot)).not.toContain('hygge');
  });
});
