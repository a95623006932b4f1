import { createProgressView } from '@/e2e/support/test-progress-view';
import { findTestWord, getGreWord, GRE_STUDY_ORDER } from '@/e2e/support/test-words';
import { bundledCatalogData } from '@/shared/catalog/bundled-catalog';
import { bundledLoaders } from '@/shared/catalog/bundled-loaders';
import { createCatalog } from '@/shared/catalog/catalog';
import type { Word } from '@/shared/catalog/word-schema';

import { listGroupSections } from './group-sections';
import { getGroupExam, resolveWordGroup, type WordGroup } from './word-group';
import { listByImportance, queryWords, type WordQuery } from './word-query';

const greWords = GRE_STUDY_ORDER.slice(0, 4).reverse();
const otherExamWord = findTestWord((word) => !word.exams.includes('GRE'));
const bonusWord = findTestWord((word) => word.isBonus);
const wordIds = [bonusWord, otherExamWord, ...greWords].map((word) => word.id);
const topicKey = { type: 'topic', id: 'law' } as const;

const catalog = createCatalog(bundledCatalogData, {
  ...bundledLoaders,
  listTopics: () => [
    { id: 'law', kind: 'topic', title: 'Law and crime', description: 'Trials', wordIds },
  ],
  listRoots: () => [
    { id: 'dur', kind: 'root', forms: ['dur'], meaning: 'hard', origin: 'Latin', wordIds },
    {
      id: 'ad',
      kind: 'prefix',
      forms: ['ad', 'ac', 'af', 'ag'],
      meaning: 'toward',
      origin: 'Latin',
      wordIds,
    },
    { id: 'ous', kind: 'suffix', forms: ['ous'], meaning: 'full of', origin: 'Latin', wordIds },
  ],
});

describe('resolveWordGroup', () => {
  it.each([
    ['dur', 'dur'],
    ['ad', 'ad-, ac-, af-'],
    ['ous', '-ous'],
  ])('gives the root %s the title %j', (id, expectedTitle) => {
    expect(resolveWordGroup(catalog, { type: 'root', id })?.title).toBe(expectedTitle);
  });

  it('describes a root by its meaning and origin', () => {
    expect(resolveWordGroup(catalog, { type: 'root', id: 'dur' })?.description).toBe(
      'hard · Latin',
    );
  });

  it('returns undefined for an ID of another type', () => {
    expect(resolveWordGroup(catalog, { type: 'root', id: 'law' })).toBeUndefined();
  });
});

describe('getGroupExam', () => {
  const createGroup = (words: Word[]): WordGroup => ({
    key: topicKey,
    kindLabel: '',
    title: '',
    description: '',
    words,
  });

  it('returns the selected exam if it has four core words', () => {
    expect(getGroupExam(createGroup([...greWords, otherExamWord]), 'GRE')).toBe('GRE');
  });

  it('returns all exams if the selected exam has fewer', () => {
    const group = createGroup([...greWords.slice(1), bonusWord, otherExamWord]);

    expect(getGroupExam(group, 'GRE')).toBeNull();
  });
});

describe('a selection with a group', () => {
  const query: WordQuery = { exam: 'GRE', filter: 'all', group: topicKey, searchText: '' };
  const progressView = createProgressView({
    [getGreWord(0).id]: { mastered: true },
    [getGreWord(9).id]: { mastered: true },
  });

  it("studies the exam's unlocked words in the group's order", () => {
    expect(listByImportance(catalog, query, progressView)).toEqual(greWords);
  });

  it('applies the filter within the group', () => {
    expect(listByImportance(catalog, { ...query, filter: 'mastered' }, progressView)).toEqual([
      getGreWord(0),
    ]);
  });

  it('lists the whole group from A to Z if exam is null', () => {
    const words = queryWords(catalog, { ...query, exam: null }, progressView);

    expect(words.map((word) => word.id)).toEqual([...wordIds].sort());
  });

  it('is empty if the group no longer exists', () => {
    const group = { ...topicKey, id: 'removed' };

    expect(listByImportance(catalog, { ...query, group }, progressView)).toEqual([]);
  });
});

describe('listGroupSections', () => {
  it.each([
    ['every group for no text', '', ['law', 'dur', 'ad', 'ous']],
    ['the words of a title in any order', 'CRIM law', ['law']],
    ['a form that the title omits', 'ag-', ['ad']],
    ['a meaning', 'hard', ['dur']],
    ['nothing in the middle of a word', 'rime', []],
    ['nothing by origin', 'lat', []],
  ])('finds %s', (_description, searchText, expectedIds) => {
    const groups = listGroupSections(catalog, searchText).flatMap((section) => section.groups);

    expect(groups.map(({ key }) => key.id)).toEqual(expectedIds);
  });
});
