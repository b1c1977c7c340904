import { memo, type ReactNode } from 'react';
import { Text } from 'react-native';

import { type ColorName, useColors } from './theme';
import { FONTS } from './typography';

interface NumeralProps {
  children: string | number;
  size: number;
  color: ColorName;
}

/** Display digits of a fixed `size`. Margins trim the empty space around them; a smaller line height would clip on iOS. */
export const Numeral = memo(function Numeral({ children, size, color }: NumeralProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      allowFontScaling={false}
      style={{
        color: colors[color],
        fontFamily: FONTS.condensedBold,
        fontSize: size,
        fontVariant: ['tabular-nums'],
        lineHeight: size * 1.2,
        marginTop: size * -0.25,
        marginBottom: size * -0.15,
        pointerEvents: 'none',
      }}
    >
      {children}
    </Text>
  );
});
