import type { Catalog } from '@/shared/catalog/catalog';
import { resolveTerm } from '@/shared/catalog/resolve-term';
import type { Word } from '@/shared/catalog/word-schema';

const LEADING_PARTICLE = /^(to|an?|the) /i;

export function removeLeadingParticle(term: string): string {
  return term.replace(LEADING_PARTICLE, '');
}

/** Like `resolveTerm`, and also accepts the citation forms `to abate` and `an anomaly`. */
export function matchTerm(catalog: Catalog, term: string): Word | undefined {
  const word = resolveTerm(catalog, term);
  if (word || !LEADING_PARTICLE.test(term)) return word;
  return resolveTerm(catalog, removeLeadingParticle(term));
}
