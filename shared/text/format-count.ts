/** Formats a non-negative integer with thousands separators: `4,310`. */
export function formatNumber(count: number): string {
  return count.toLocaleString('en-US');
}

/** Formats a count with a noun whose plural ends in "s": `1 word`, `4,310 words`. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}
