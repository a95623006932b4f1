import { words } from '@/data';
import { wordSchema, type CatalogEntry } from '@/shared/catalog/word-schema';

import acceptedPartsOfSpeech from './accepted-parts-of-speech.json';
import { listWordNetPartsOfSpeech } from './wordnet';

/** Entries that were checked and are correct although WordNet lacks their part of speech. */
const acceptedPartOfSpeechById = new Map<string, string>(Object.entries(acceptedPartsOfSpeech));

function needsReview({ id, partOfSpeech }: CatalogEntry): boolean {
  if (acceptedPartOfSpeechById.get(id) === partOfSpeech) return false;
  const wordNetPartsOfSpeech = listWordNetPartsOfSpeech(id);
  return wordNetPartsOfSpeech.length > 0 && !wordNetPartsOfSpeech.includes(partOfSpeech);
}

const disagreements = wordSchema.array().parse(words).filter(needsReview);
for (const { id, partOfSpeech } of disagreements) {
  console.log(`${id}: ${partOfSpeech}; WordNet has ${listWordNetPartsOfSpeech(id).join(', ')}`);
}
console.log(
  `${disagreements.length} disagreements to review, ${acceptedPartOfSpeechById.size} accepted`,
);
process.exitCode = disagreements.length === 0 ? 0 : 1;
