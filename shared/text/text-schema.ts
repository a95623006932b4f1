import { z } from 'zod';

/** Removes NUL and unpaired surrogates, which PostgreSQL cannot store. The group keeps a valid pair. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(/([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g, '$1');
}

/** Returns storable text of at most `maxLength` characters, even if the cut splits a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return removeUnstorableCharacters(text.slice(0, maxLength));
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
