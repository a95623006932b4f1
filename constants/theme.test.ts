import { getContrastRatio, MIN_TEXT_CONTRAST } from '@/e2e/browser/contrast-ratio';

import { THEME_COLORS, type ColorName } from './theme';

function listPairs(
  textColors: ColorName[],
  backgroundColors: ColorName[],
): [ColorName, ColorName][] {
  return textColors.flatMap((text) =>
    backgroundColors.map((background): [ColorName, ColorName] => [text, background]),
  );
}

// disabledText is absent because WCAG exempts inactive controls.
const COLOR_PAIRS = [
  ...listPairs(
    ['text', 'mutedText', 'linkText', 'successText', 'dangerText'],
    ['background', 'surface', 'tint'],
  ),
  ...listPairs(['textOnFill'], ['primary', 'success', 'danger']),
  ...listPairs(['text'], ['deckBackground']),
  ...listPairs(['background'], ['text']),
];

it('computes the reference contrast of #767676 on white', () => {
  expect(getContrastRatio('#767676', 'rgb(255, 255, 255)')).toBeCloseTo(4.54);
});

describe.each(['light', 'dark'] as const)('the %s theme', (themeName) => {
  const colors = THEME_COLORS[themeName];

  it.each(COLOR_PAIRS)('gives %s on %s a contrast of at least 4.5', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
