import type { PartOfSpeech } from './word-schema';

export interface BaseForm {
  /** In ID form, with hyphens between words. */
  id: string;
  /** The part of speech that the base form must have for the inflection to exist. */
  partOfSpeech: PartOfSpeech;
}

/** Maps an irregular form of one word, such as "took", to its base forms. */
export type IrregularForms = ReadonlyMap<string, readonly BaseForm[]>;

/** One short syllable doubles its last letter before a suffix, so "scared" is not from "scar". */
const DOUBLING_STEM_PATTERN = /^[^aeiou]*[aeiou][^aeiouwxy](ed|ing|er|est)$/;

type Rule = [ending: RegExp, replacement: string];

const PLURAL_RULES: Rule[] = [
  // The stem has at least three letters, so "his" is not from "hi".
  [/(..[^s])s$/, '$1'],
  [/(s|x|z|ch|sh|o)es$/, '$1'],
  [/ies$/, 'y'],
];

/** The likelier base form comes first. */
const INFLECTION_RULES: [PartOfSpeech, Rule[]][] = [
  ['noun', PLURAL_RULES],
  [
    'verb',
    [
      ...PLURAL_RULES,
      [/(ed|ing)$/, 'e'],
      [/(ed|ing)$/, ''],
      [/(.)\1(ed|ing)$/, '$1'],
      [/ck(ed|ing)$/, 'c'],
      [/ied$/, 'y'],
      [/ying$/, 'ie'],
    ],
  ],
  [
    'adjective',
    [
      [/(er|est)$/, 'e'],
      [/(er|est)$/, ''],
      [/(.)\1(er|est)$/, '$1'],
      [/i(er|est)$/, 'y'],
    ],
  ],
];

function applyRules(word: string, rules: Rule[]): string[] {
  return rules
    .filter(([ending]) => ending.test(word))
    .filter(([, replacement]) => replacement !== '' || !DOUBLING_STEM_PATTERN.test(word))
    .map(([ending, replacement]) => word.replace(ending, replacement));
}

/**
 * Returns what `termId` could be an inflection of. Most candidates are not words, so the caller
 * looks them up. A verb phrase inflects its first word, and any other phrase its last.
 */
export function listBaseForms(termId: string, irregularForms?: IrregularForms): BaseForm[] {
  const words = termId.split('-');
  const listCandidates = (
    listBaseWords: (word: string, partOfSpeech: PartOfSpeech, rules: Rule[]) => string[],
  ): BaseForm[] =>
    INFLECTION_RULES.flatMap(([partOfSpeech, rules]) => {
      const inflectedIndex = partOfSpeech === 'verb' ? 0 : words.length - 1;
      return listBaseWords(words[inflectedIndex] ?? '', partOfSpeech, rules).map((baseWord) => ({
        id: words.map((word, index) => (index === inflectedIndex ? baseWord : word)).join('-'),
        partOfSpeech,
      }));
    });

  const regularCandidates = listCandidates((word, _, rules) => applyRules(word, rules));
  if (!irregularForms) return regularCandidates;
  const irregularCandidates = listCandidates((word, partOfSpeech) =>
    (irregularForms.get(word) ?? [])
      .filter((baseForm) => baseForm.partOfSpeech === partOfSpeech)
      .map(({ id }) => id),
  );
  return [...irregularCandidates, ...regularCandidates];
}
