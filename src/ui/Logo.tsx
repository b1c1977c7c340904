import type { ReactNode } from 'react';
import { Circle, Path, Rect, Svg } from 'react-native-svg';

import { useColors } from './theme';

/** The jet head of `assets/icon.svg`. `isInverted` suits a yellow background. */
export function Logo({ size, isInverted = false }: { size: number; isInverted?: boolean }): ReactNode {
  const { accent, onAccent } = useColors();
  const [background, foreground] = isInverted ? [onAccent, accent] : [accent, onAccent];
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={23} fill={background} />
      <Path
        d="M18 50 34 22.3h32L82 50 66 77.7H34z"
        fill={foreground}
        stroke={foreground}
        strokeWidth={5}
        strokeLinejoin="round"
      />
      <Circle cx={50} cy={50} r={14.5} fill="none" stroke={background} strokeWidth={4.5} />
      <Circle cx={50} cy={50} r={5.5} fill={background} />
    </Svg>
  );
}
