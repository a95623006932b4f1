const MIN_STEM_LENGTH = 4;

/** Matches only before five or more letters, so that "impart" is not read as "im" + "part". */
const NEGATIVE_PREFIX = /^(un|in|im|il|ir|dis|mis|non)(?=[a-z]{5})/;

// prettier-ignore
const SUFFIXES = [
  '', 'e', 's', 'es', 'ed', 'ing', 'y', 'ies', 'ied', 'ly', 'ily', 'ally', 'er', 'ers', 'or', 'ors',
  'ness', 'iness', 'ment', 'ments', 'ity', 'ion', 'ions', 'ation', 'ations', 'ance', 'ence', 'ancy',
  'ency', 'ism', 'ist', 'ists', 'ant', 'ent', 'al', 'ial', 'ic', 'ical', 'ous', 'ious', 'ive',
  'ative', 'ory', 'atory', 'able', 'ible', 'ful', 'less', 'ish', 'ate', 'ated', 'ize', 'ized', 'ify',
];

function listStems(word: string): string[] {
  return SUFFIXES.filter((suffix) => word.endsWith(suffix))
    .map((suffix) => word.slice(0, word.length - suffix.length))
    .filter((stem) => stem === word || stem.length >= MIN_STEM_LENGTH);
}

/** Returns the words of `text` that share a stem with `headword`, judged by spelling alone. */
export function findFamilyWords(text: string, headword: string): string[] {
  const word = headword.toLowerCase();
  const headwordStems = [word, word.replace(NEGATIVE_PREFIX, '')].flatMap(listStems);
  const tokens = text.toLowerCase().match(/\p{L}+/gu) ?? [];
  return tokens.filter((token) => listStems(token).some((stem) => headwordStems.includes(stem)));
}
