import { bundledCatalog as catalog } from '@/shared/catalog/bundled-catalog';
import { TRANSLATION_LANGUAGES } from '@/shared/catalog/languages';

import { drawSample } from './seeded-sample';

const [seed, countArgument] = process.argv.slice(2);
const count = Number(countArgument);
const words = catalog.listWords(null);

if (!seed || !Number.isInteger(count) || count < 1 || count > words.length) {
  console.error(`Usage: npm run catalog:sample -- SEED COUNT (COUNT from 1 to ${words.length})`);
  process.exit(2);
}

for (const word of drawSample(words, seed, count)) {
  const translations = TRANSLATION_LANGUAGES.map((language) =>
    catalog.getTranslation(word.id, language),
  );
  console.log(JSON.stringify({ ...word, ...catalog.getDetails(word.id), translations }));
}
