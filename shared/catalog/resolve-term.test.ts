import { bundledCatalog } from './bundled-catalog';
import { resolveTerm } from './resolve-term';

it.each([
  ['a headword in capitals', 'ABATE', 'abate'],
  ['a British spelling', 'candour', 'candor'],
  ['a derived form', 'obduracy', 'obdurate'],
  ['a British derived form', 'marginalisation', 'marginalize'],
  ['an irregular plural', 'criteria', 'criterion'],
  ['a plural in -ies', 'anomalies', 'anomaly'],
  ['a past tense', 'belied', 'belie'],
  ['a participle in -ying', 'belying', 'belie'],
  ['a doubled consonant', 'abhorred', 'abhor'],
  ['an inflected phrasal verb', 'carried out', 'carry-out'],
  ['a phrase with sth', 'take sth. into account', 'take-into-account'],
  ['a phrase with sb/sth', 'take sb/sth into account', 'take-into-account'],
  ['the plural of a phrase', 'greenhouse gases', 'greenhouse-gas'],
  ['the plural of a derived form', 'oppressors', 'oppress'],
  ['a headword that is also a form of another', 'anomalous', 'anomalous'],
])('resolves %s', (_description, term, expectedWordId) => {
  expect(resolveTerm(bundledCatalog, term)?.id).toBe(expectedWordId);
});

it.each([
  ['a suffix that the part of speech does not take', 'candored'],
  ['a suffix that would double the last letter', 'mared'],
  ['a phrase that starts with a headword', 'grasp at straws'],
])('does not resolve %s', (_description, term) => {
  expect(resolveTerm(bundledCatalog, term)).toBeUndefined();
});
