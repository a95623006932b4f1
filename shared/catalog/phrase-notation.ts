/** Each notation multiplies the readings, so a headword that is full of brackets needs a limit. */
const MAX_READING_COUNT = 64;

const OPTIONAL_PART = /\(([^()]*)\)/;
const ALTERNATIVES = /([a-z'-]+(?: ?\/ ?[a-z'-]+)+)/i;
const PLACEHOLDER = / (some(?:body|one)(?:'s)?|something|one's|oneself)(?![a-z'])/i;
const OBJECT_PLACEHOLDERS = / \(?(?:(?:sm?th|sm?b|some(?:thing|body|one))\.?\/?)+\)?(?= |$)/gi;

/** The words of a group can replace each other. An empty string makes the group optional. */
const PLACEHOLDER_GROUPS = [
  ['something', ''],
  ['somebody', 'someone', ''],
  ["somebody's", "someone's", "one's", 'your'],
  ['oneself', 'yourself'],
];

function expandAbbreviations(text: string): string {
  return text
    .replaceAll('’', "'")
    .replace(/\.{2,}|…/g, ' ')
    .replace(/\b(sth|smth)\b\.?/gi, 'something')
    .replace(/\b(sb|smb)\b\.?/gi, 'somebody');
}

function listAlternatives(text: string): string[] {
  const words = text.split('/');
  return [words.join(' or '), ...words];
}

function listPlaceholderChoices(placeholder: string): string[] {
  const group = PLACEHOLDER_GROUPS.find((words) => words.includes(placeholder.toLowerCase()));
  return [...new Set([placeholder, ...(group ?? [])])].map((word) => ` ${word}`);
}

/** Replaces each match of `pattern`, which has one capture group, by each of its choices. */
function expandMatches(
  texts: string[],
  pattern: RegExp,
  listChoices: (capturedText: string) => string[],
): string[] {
  const expandText = (text: string): string[] =>
    text.split(pattern).reduce(
      (prefixes, part, index) => {
        const choices = index % 2 === 1 ? listChoices(part) : [part];
        return prefixes
          .flatMap((prefix) => choices.map((choice) => prefix + choice))
          .slice(0, MAX_READING_COUNT);
      },
      [''],
    );
  return texts.flatMap(expandText).slice(0, MAX_READING_COUNT);
}

/**
 * Returns the plain texts that `text` stands for in a dictionary's notation: `sth` and `sb`, an ellipsis,
 * an optional part in brackets, and alternatives with a slash. The first reading omits nothing.
 */
export function listPhraseReadings(text: string): string[] {
  // By themselves, `SMB` and `km/h` are words and not notation.
  const isPhrase = /\s|\.\.|…/.test(text.trim());
  let readings = [isPhrase ? expandAbbreviations(text) : text];
  readings = expandMatches(readings, OPTIONAL_PART, (part) => [part, '']);
  if (isPhrase) readings = expandMatches(readings, ALTERNATIVES, listAlternatives);
  readings = expandMatches(readings, PLACEHOLDER, listPlaceholderChoices);
  return readings.map((reading) => reading.replace(/\s+/g, ' ').trim()).filter(Boolean);
}

/** Returns `text` as it is spoken: "take something into account" for `take sth into account`. */
export function expandPhrase(text: string): string {
  return listPhraseReadings(text)[0] ?? text;
}

/** Returns `text` as the catalog cites it: "take into account" for `take sth into account`. */
export function removePlaceholders(text: string): string {
  return text.replace(OBJECT_PLACEHOLDERS, '');
}
