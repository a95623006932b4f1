import { words } from '@/data';
import { wordSchema } from '@/shared/catalog/word-schema';

import { drawSample } from './seeded-sample';

const [seed, countArgument] = process.argv.slice(2);
const count = Number(countArgument);

if (!seed || !Number.isInteger(count) || count < 1 || count > words.length) {
  console.error(`Usage: npm run catalog:sample -- SEED COUNT (COUNT from 1 to ${words.length})`);
  process.exit(2);
}

for (const word of drawSample(wordSchema.array().parse(words), seed, count)) {
  console.log(JSON.stringify(word));
}
