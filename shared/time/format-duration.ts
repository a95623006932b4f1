/** Formats `durationMs`, rounded up to a second, as minutes and seconds: `7:42`. */
export function formatDuration(durationMs: number): string {
  const secondCount = Math.ceil(durationMs / 1000);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}
