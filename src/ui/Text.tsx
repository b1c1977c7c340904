import { memo, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, useColors } from './theme';
import { COMPACT_FONT_SCALE, getMaxFontScale, TEXT_VARIANTS, type TextVariant } from './typography';

interface TextProps extends Pick<NativeTextProps, 'numberOfLines' | 'role' | 'aria-label' | 'selectable'> {
  children: ReactNode;
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Keeps the text on one line inside a control of fixed width. */
  isCompact?: boolean;
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  align,
  isCompact = false,
  ...textProps
}: TextProps): ReactNode {
  const colors = useColors();
  const variantStyle = TEXT_VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : getMaxFontScale(variantStyle.fontSize)}
      numberOfLines={isCompact ? 1 : undefined}
      adjustsFontSizeToFit={isCompact}

      style={[
        variantStyle,
        { color: colors[color], textAlign: align, flexShrink: 1 },
        isCompact && { lineHeight: undefined },
      ]}
      {...textProps}
    />
  );
});
