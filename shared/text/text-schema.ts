import { z } from 'zod';

/** Matches NUL and unpaired surrogates, which PostgreSQL cannot store. */
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

/** Returns the schema of storable text with at most `maxLength` characters. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine(
      (text) => removeUnstorableCharacters(text) === text,
      'Must not contain a NUL character or an unpaired surrogate',
    );
}
