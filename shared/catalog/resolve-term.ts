import { listBaseForms, type BaseForm } from './base-forms';
import type { Catalog, FamilyMember } from './catalog';
import { removePlaceholders } from './phrase-notation';
import { listSenses } from './senses';
import { toWordId } from './word-id';
import type { Word } from './word-schema';

/** Word families list US spellings only. */
function findMemberInAnySpelling(catalog: Catalog, termId: string): FamilyMember | undefined {
  const usSpelling = termId.replace(/is(ation|e|ing)/, 'iz$1').replace(/(\w\w)our/, '$1or');
  return catalog.findFamilyMember(termId) ?? catalog.findFamilyMember(usSpelling);
}

function findInflectedHeadword(catalog: Catalog, { id, partOfSpeech }: BaseForm): Word | undefined {
  const word = catalog.findWord(id);
  return word && listSenses(word).some((sense) => sense.partOfSpeech === partOfSpeech)
    ? word
    : undefined;
}

function findInflectedMember(catalog: Catalog, { id, partOfSpeech }: BaseForm): Word | undefined {
  const member = findMemberInAnySpelling(catalog, id);
  return member?.wordForm.partOfSpeech === partOfSpeech && !member.wordForm.inflection
    ? member.word
    : undefined;
}

/** Finds the entry that teaches `term`: as a headword, a British spelling, a phrase with `sth`, a family form, or an inflection. */
export function resolveTerm(catalog: Catalog, term: string): Word | undefined {
  const exactWord = catalog.findWord(term);
  if (exactWord) return exactWord;

  const termId = toWordId(removePlaceholders(term));
  const word = catalog.findWord(termId) ?? findMemberInAnySpelling(catalog, termId)?.word;
  if (word) return word;

  const baseForms = listBaseForms(termId);
  return [
    ...baseForms.map((baseForm) => findInflectedHeadword(catalog, baseForm)),
    ...baseForms.map((baseForm) => findInflectedMember(catalog, baseForm)),
  ].find(Boolean);
}
