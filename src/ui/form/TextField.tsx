import { type ReactNode, type Ref, use } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { ColorSchemeContext, MIN_TARGET_SIZE, useColors } from '../theme';
import { getMaxFontScale, TEXT_VARIANTS } from '../typography';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  accessibilityLabel: string;
  variant?: 'body' | 'smallFieldValue' | 'fieldValue';
  align?: 'right';
  ref?: Ref<TextInput>;
}

/** A bare text input that fills the free width of its row. */
export function TextField({ accessibilityLabel, variant = 'body', align, ...inputProps }: TextFieldProps): ReactNode {
  const colors = useColors();
  const { fontFamily, fontSize } = TEXT_VARIANTS[variant];
  return (
    <TextInput
      aria-label={accessibilityLabel}
      autoCorrect={false}
      keyboardAppearance={use(ColorSchemeContext)}
      maxFontSizeMultiplier={getMaxFontScale(fontSize)}
      placeholderTextColor={colors.textMuted}
      // On a number pad, this adds a Done toolbar.
      returnKeyType="done"
      style={{
        flex: 1,
        minWidth: 0,
        minHeight: MIN_TARGET_SIZE,
        padding: 0,
        outlineWidth: 0,
        outlineStyle: 'solid',
        color: colors.text,
        fontFamily,
        fontSize,
        textAlign: align,
      }}
      {...inputProps}
    />
  );
}
