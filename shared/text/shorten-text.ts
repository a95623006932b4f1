import { removeUnstorableCharacters } from '@/shared/text/text-schema';

/** Returns storable text of at most `maxLength` characters. An ellipsis shows a cut. */
export function shortenText(text: string, maxLength: number): string {
  return removeUnstorableCharacters(
    text.length > maxLength ? `${text.slice(0, maxLength - 1)}…` : text,
  );
}
