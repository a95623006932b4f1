// Writes data/frequency-bands.json: the IDs of the common words, in bands from the most common.
import { writeFileSync } from 'node:fs';

import { words as rankedWords } from 'popular-english-words';

import { bundledCatalog } from '@/shared/catalog/bundled-catalog';

/** The frequency rank at which each band ends. */
const BAND_END_RANKS = [5000, 10_000, 18_000, 30_000];

// A common word with several senses is left out, because exams test the sense that is not common.
const bands = BAND_END_RANKS.map((endRank, bandIndex) =>
  rankedWords
    .getMostPopular(endRank)
    .slice(BAND_END_RANKS[bandIndex - 1])
    .filter((term) => {
      const word = bundledCatalog.getWord(term);
      return word?.definitions.length === 1 && !word.isBonus;
    }),
);

writeFileSync('data/frequency-bands.json', `${JSON.stringify(bands, null, 1)}\n`);
