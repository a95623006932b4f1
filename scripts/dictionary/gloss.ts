import { upperFirst } from 'es-toolkit/string/upperFirst';

export interface Gloss {
  definition: string;
  examples: string[];
}

function toSentence(text: string): string {
  const sentence = text
    .replace(/`([^']*)'/g, '‘$1’')
    .replace(/\s+/g, ' ')
    .replace(/[\s;:,]+$/, '')
    .trim()
    // A label such as "(law)" can come before the first word.
    .replace(/^(\([^)]*\) )?(.*)/, (_, label = '', rest: string) => label + upperFirst(rest));
  return /[.!?]$/.test(sentence) ? sentence : `${sentence}.`;
}

/** Parses a WordNet gloss, which is a definition followed by examples in double quotes. */
export function parseGloss(gloss: string): Gloss {
  const examplesIndex = gloss.search(/[;:]\s*"|$/);
  const quotations = gloss.slice(examplesIndex).match(/"[^"]+"/g) ?? [];
  return {
    definition: toSentence(gloss.slice(0, examplesIndex)),
    examples: quotations.map((quotation) => toSentence(quotation.slice(1, -1))),
  };
}
