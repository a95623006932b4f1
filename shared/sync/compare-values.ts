import stringifyStably from 'fast-json-stable-stringify';

/** Compares by code unit, which is chronological for timestamps and dates. */
export function compareStrings(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

/** An arbitrary total order of JSON values, whatever their key order. It breaks the ties of a merge. */
export function compareValues(left: unknown, right: unknown): number {
  if (left === right) return 0;
  return compareStrings(stringifyStably(left ?? null), stringifyStably(right ?? null));
}
