import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { colors, type ColorName } from '@/components/theme';

/** The bolt of the Afterflash mark. */
export function BoltIcon({ color, size }: { color: ColorName; size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="21 21 54 54" aria-hidden>
      <Path
        d="M52.5 22.5 32 52.5h14l-2.5 21L64 43.5H50Z"
        fill={colors[color]}
        stroke={colors[color]}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
