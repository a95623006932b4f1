import type { PartOfSpeech } from '@/shared/catalog/word-schema';

export interface DictionarySense {
  partOfSpeech: PartOfSpeech;
  definition: string;
  example?: string;
}

export interface DictionaryEntry {
  headword: string;
  /** The most common sense is first. */
  senses: [DictionarySense, ...DictionarySense[]];
}

/** A sense as the dictionary file stores it. */
export type SenseTuple = [partOfSpeech: PartOfSpeech, definition: string, example?: string];
