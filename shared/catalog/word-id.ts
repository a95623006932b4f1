import { z } from 'zod';

export const wordIdSchema = z.string().regex(/^[a-z0-9-]{1,64}$/);

/**
 * Returns the ID form of `text`: lower case, no accents or apostrophes, hyphens for spaces.
 * Other characters are kept, so text such as `.*` equals no ID. IDs are also the sort and search keys.
 */
export function toWordId(text: string): string {
  return text
    .trim()
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/\s+/g, '-');
}
