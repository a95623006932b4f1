import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { THEME_COLORS } from '@/constants/theme';

// The lark keeps its colours in both themes. assets/lark.svg is the same drawing, for the app icon.
const { buttonEdge, outline, primary, surface, tint } = THEME_COLORS.light;
const BEAK_COLOR = '#FFC53D';

export function Mascot({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 120 120" aria-hidden>
      <G stroke={outline} strokeWidth={4} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M54 100v11m-6 0h13M71 99v12m-6 0h13" fill="none" />
        <Path d="M30 66 7 54l5 17-6 9 27 6z" fill={buttonEdge} />
        <Path
          d="M68 26C64 14 54 8 44 8c3 5 5 8 6 11-4-2-9-3-14-2 4 8 10 13 18 15z"
          fill={buttonEdge}
        />
        <Path d="m95 44 19 8-18 9z" fill={BEAK_COLOR} />
        <Path
          d="M69 23c17 0 29 13 29 32 0 29-14 46-37 46-20 0-35-13-35-31 0-6 6-9 10-16 6-12 11-31 33-31z"
          fill={primary}
        />
        <Path d="M97 65c-3 23-16 36-36 36 2-19 15-34 36-36z" fill={tint} />
        <Path d="M38 66c9-7 24-6 27 3-3 13-15 19-31 15-1-7 0-13 4-18z" fill={surface} />
      </G>
      <Circle cx={79} cy={46} r={6} fill={outline} />
      <Circle cx={81} cy={44} r={2} fill={surface} />
    </Svg>
  );
}
