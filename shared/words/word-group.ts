import type { Catalog } from '@/shared/catalog/catalog';
import type { ExamSelection } from '@/shared/catalog/exams';
import type { Root } from '@/shared/catalog/word-group-schema';
import type { Word } from '@/shared/catalog/word-schema';
import { MY_WORDS_LIST_ID, type WordList } from '@/shared/my-words/word-list';
import { findLevel } from '@/shared/plan/levels';
import { MIN_SOURCE_WORD_COUNT } from '@/shared/quiz/quiz-limits';
import { formatCount } from '@/shared/text/format-count';

import type { WordGroupKey } from './word-selection';

const TITLE_FORM_COUNT = 3;

export interface WordGroup {
  key: WordGroupKey;
  /** What the learner calls this kind of group, such as "Topic" or "Prefix". */
  kindLabel: string;
  title: string;
  description: string;
  /** The words of every exam, locked ones included, in the order in which to study them. */
  words: readonly Word[];
  /** Set if the group is one of the learner's lists. */
  list?: WordList;
}

const ROOT_KINDS: Record<Root['kind'], { label: string; formatForm: (form: string) => string }> = {
  root: { label: 'Root', formatForm: (form) => form },
  prefix: { label: 'Prefix', formatForm: (form) => `${form}-` },
  suffix: { label: 'Suffix', formatForm: (form) => `-${form}` },
};

/** "My words" has its members from the newest, then the other custom words. */
function toListGroup(catalog: Catalog, list: WordList): WordGroup {
  const { id, name, studiedFirstSince, entries } = list;
  const members = entries.map((entry) => entry.word);
  const words =
    id === MY_WORDS_LIST_ID
      ? [...new Set(members.reverse().concat(catalog.listCustomWords()))]
      : members;
  const countLabel = formatCount(words.length, 'word');
  return {
    key: { type: 'list', id },
    kindLabel: 'List',
    title: name,
    description: studiedFirstSince ? `${countLabel} · Studied first` : countLabel,
    words,
    list,
  };
}

/** Returns `undefined` if no group has `key`. */
export function resolveWordGroup(catalog: Catalog, key: WordGroupKey): WordGroup | undefined {
  const listWords = (wordIds: string[]): Word[] =>
    wordIds.flatMap((wordId) => catalog.getWord(wordId) ?? []);

  switch (key.type) {
    case 'level': {
      const level = findLevel(catalog, key.id);
      if (!level) return undefined;
      const { levelNumber, exam, words } = level;
      const description = exam ?? 'All exams';
      return { key, kindLabel: 'Level', title: `Level ${levelNumber}`, description, words };
    }
    case 'list': {
      const list = catalog.listWordLists().find(({ id }) => id === key.id);
      return list && toListGroup(catalog, list);
    }
    case 'topic': {
      const topic = catalog.listTopics().find(({ id }) => id === key.id);
      if (!topic) return undefined;
      const { title, description, wordIds } = topic;
      return { key, kindLabel: 'Topic', title, description, words: listWords(wordIds) };
    }
    case 'root': {
      const root = catalog.listRoots().find(({ id }) => id === key.id);
      if (!root) return undefined;
      const { label, formatForm } = ROOT_KINDS[root.kind];
      return {
        key,
        kindLabel: label,
        title: root.forms.slice(0, TITLE_FORM_COUNT).map(formatForm).join(', '),
        description: `${root.meaning} · ${root.origin}`,
        words: listWords(root.wordIds),
      };
    }
  }
}

/** A list ignores `exam`. */
export function listGroupWords({ key, words }: WordGroup, exam: ExamSelection): readonly Word[] {
  return exam && key.type !== 'list' ? words.filter((word) => word.exams.includes(exam)) : words;
}

/** Returns `selectedExam`, or `null` (all exams) if it has too few core words of `group` for a quiz. */
export function getGroupExam(group: WordGroup, selectedExam: ExamSelection): ExamSelection {
  if (group.key.type === 'list') return null;
  const coreWords = listGroupWords(group, selectedExam).filter((word) => !word.isBonus);
  return coreWords.length >= MIN_SOURCE_WORD_COUNT ? selectedExam : null;
}
