export interface TextRange {
  start: number;
  /** Exclusive. */
  end: number;
}

/** Returns the ranges of `text` that the global `pattern` matches. */
export function findPatternRanges(text: string, pattern: RegExp): TextRange[] {
  return Array.from(text.matchAll(pattern), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}

const LETTER_PATTERN = /[a-zà-ÿ]/;

/** Pairs of a headword ending and the endings that replace it in an inflected form. */
const INFLECTION_RULES: [string, string[]][] = [
  ['', ['', 's', 'es', 'ed', 'ing', 'er', 'est']],
  ['e', ['ed', 'en', 'ing', 'er', 'est']],
  ['y', ['ies', 'ied', 'ier', 'iest']],
  ['ie', ['ying']],
  ['c', ['cked', 'cking']],
  ['f', ['ves']],
  ['is', ['es']],
  ['us', ['i']],
  ['um', ['a']],
  ['on', ['a']],
  ['a', ['ae']],
];

/** Returns every candidate inflection of `word`. Candidates that are not English match no text. */
function listInflections(word: string): string[] {
  const regularForms = INFLECTION_RULES.filter(([ending]) => word.endsWith(ending)).flatMap(
    ([ending, replacements]) => {
      const stem = word.slice(0, word.length - ending.length);
      return replacements.map((replacement) => stem + replacement);
    },
  );
  const doubledStem = word + word.slice(-1);
  return [...regularForms, ...['ed', 'ing', 'er', 'est'].map((suffix) => doubledStem + suffix)];
}

/** A phrase inflects its last word ("side effects") or its first ("carried out"). */
function listPhraseInflections(phrase: string): string[] {
  const spaceIndex = phrase.indexOf(' ');
  if (spaceIndex === -1) return listInflections(phrase);
  return [
    ...listInflections(phrase),
    ...listInflections(phrase.slice(0, spaceIndex)).map((form) => form + phrase.slice(spaceIndex)),
  ];
}

/** Keeps every index valid. `toLowerCase` alone turns "İ" into two code units. */
function foldCase(text: string): string {
  return text.replaceAll('İ', 'I').toLowerCase();
}

/** Returns the whole-word ranges of `sentence` that hold `headword`, a regular inflection or one of `irregularForms`. */
export function findHeadwordRanges(
  sentence: string,
  headword: string,
  irregularForms: readonly string[] = [],
): TextRange[] {
  const text = foldCase(sentence);
  const forms = [...listPhraseInflections(foldCase(headword)), ...irregularForms];
  const isLetterAt = (index: number): boolean => LETTER_PATTERN.test(text.charAt(index));

  const ranges: TextRange[] = [];
  for (let start = 0; start < text.length; start += 1) {
    if (isLetterAt(start - 1)) continue;
    const form = forms.find(
      (candidate) => text.startsWith(candidate, start) && !isLetterAt(start + candidate.length),
    );
    if (form) ranges.push({ start, end: start + form.length });
  }
  return ranges;
}
