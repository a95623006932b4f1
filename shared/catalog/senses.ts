import { PARTS_OF_SPEECH, type PartOfSpeech, type Word } from './word-schema';

const LABEL_PATTERN = new RegExp(`^\\((${PARTS_OF_SPEECH.join('|')})\\) `);

export interface Sense {
  partOfSpeech: PartOfSpeech | undefined;
  definition: string;
}

/** Returns the definitions without their labels. One without a label has the entry's part of speech. */
export function listSenses({ definitions, partOfSpeech }: Word): Sense[] {
  return definitions.map((text) => ({
    partOfSpeech: (LABEL_PATTERN.exec(text)?.[1] as PartOfSpeech | undefined) ?? partOfSpeech,
    definition: text.replace(LABEL_PATTERN, ''),
  }));
}
