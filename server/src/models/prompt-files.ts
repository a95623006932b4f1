import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Word } from '@/shared/catalog/word-schema';

import { PROMPTS_DIRECTORY } from '../paths';

const TEMPLATES = new Map(
  readdirSync(PROMPTS_DIRECTORY).map((fileName) => [
    path.basename(fileName, '.txt'),
    readFileSync(path.join(PROMPTS_DIRECTORY, fileName), 'utf8').trim(),
  ]),
);

/** Returns server/prompts/`name`.txt with each `{{key}}` replaced by `values[key]`. */
export function renderPrompt(name: string, values: Record<string, string> = {}): string {
  const template = TEMPLATES.get(name);
  if (!template) throw new Error(`${PROMPTS_DIRECTORY} has no file ${name}.txt`);
  return template.replace(/{{(\w+)}}/g, (_placeholder, key: string) => values[key] ?? '');
}

/** Formats a catalog entry as one line of a prompt. */
export function formatCatalogEntry(word: Word): string {
  const { id: wordId, headword, partOfSpeech, definitions, synonyms, antonyms } = word;
  const [example] = word.examples;
  return JSON.stringify({
    wordId,
    headword,
    partOfSpeech,
    definitions,
    example,
    synonyms,
    antonyms,
  });
}
