import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { EXAM_CODES, type ExamCode } from '@/shared/catalog/exams';
import { toWordId, wordIdSchema } from '@/shared/catalog/word-id';
import { wordSchema, type Word } from '@/shared/catalog/word-schema';

import { findPhonetic } from './pronunciation';

/** An entry as an editor writes it: the derived fields may be missing. */
const draftSchema = wordSchema.partial({ id: true, exams: true });
type Draft = z.infer<typeof draftSchema>;

interface ExamMembership {
  exam: ExamCode;
  wordIds: Set<string>;
}

function readJsonArray<Item>(filePath: string, itemSchema: z.ZodType<Item>): Item[] {
  const result = z.array(itemSchema).safeParse(JSON.parse(readFileSync(filePath, 'utf8')));
  if (!result.success) throw new Error(`${filePath} is invalid:\n${z.prettifyError(result.error)}`);
  return result.data;
}

function readExamMembership(dataDirectory: string, exam: ExamCode): ExamMembership {
  const filePath = path.join(dataDirectory, 'study-order', `${exam}.json`);
  return { exam, wordIds: new Set(readJsonArray(filePath, wordIdSchema)) };
}

function deriveFields(draft: Draft, memberships: ExamMembership[]): Word {
  const id = toWordId(draft.headword);

  const phonetic = draft.phonetic ?? findPhonetic(draft.headword, draft.partOfSpeech);
  if (phonetic === undefined) {
    throw new Error(`CMUdict has no unambiguous pronunciation of "${id}": set its phonetic field`);
  }

  const exams = memberships
    .filter(({ wordIds }) => draft.isBonus || wordIds.has(id))
    .map(({ exam }) => exam);
  if (exams.length === 0) throw new Error(`Core word "${id}" is in no study order`);

  // Parsing also puts the keys in schema order.
  return wordSchema.parse({ ...draft, id, phonetic, exams });
}

function formatWordFile(words: Word[]): string {
  const sortedWords = [...words].sort((left, right) => (left.id < right.id ? -1 : 1));
  return `[\n${sortedWords.map((word) => JSON.stringify(word)).join(',\n')}\n]\n`;
}

/** Rewrites each word file under `dataDirectory` with its derived fields and sort order updated. */
export function refreshWordFiles(dataDirectory: string): void {
  const memberships = EXAM_CODES.map((exam) => readExamMembership(dataDirectory, exam));
  const wordsDirectory = path.join(dataDirectory, 'words');

  for (const fileName of readdirSync(wordsDirectory).filter((name) => name.endsWith('.json'))) {
    const filePath = path.join(wordsDirectory, fileName);
    const words = readJsonArray(filePath, draftSchema).map((draft) =>
      deriveFields(draft, memberships),
    );
    writeFileSync(filePath, formatWordFile(words));
  }
}
