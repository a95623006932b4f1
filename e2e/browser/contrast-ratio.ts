/** WCAG 2.2, success criterion 1.4.3. */
export const MIN_TEXT_CONTRAST = 4.5;

function parseChannels(color: string): number[] {
  return color.startsWith('#')
    ? (color.match(/\w\w/g) ?? []).map((digits) => parseInt(digits, 16))
    : (color.match(/\d+/g) ?? []).map(Number);
}

function getRelativeLuminance(color: string): number {
  const [red, green, blue] = parseChannels(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  if (red === undefined || green === undefined || blue === undefined) {
    throw new Error(`color must be #RRGGBB or rgb(r, g, b), got ${color}`);
  }
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function getContrastRatio(textColor: string, backgroundColor: string): number {
  const luminances = [textColor, backgroundColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
