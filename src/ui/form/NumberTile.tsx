import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { Pressable, StyleSheet, type TextInput, View } from 'react-native';

import { MINUS_SIGN } from '../../domain/numberFormat';
import { Row } from '../Flex';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { RADIUS, useColors } from '../theme';
import { TextField } from './TextField';

const PLACEHOLDER = '––';
/** Longer text gets the smaller font, so that it fits half the width of the narrowest phone. */
const MAX_LARGE_TEXT_LENGTH = 5;

export interface NumberTileProps {
  label: string;
  text: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  icon?: IconName;
  prefix?: string;
  unit?: string;
  size?: 'regular' | 'small';
  isInteger?: boolean;
  hasError?: boolean;
  /** Shown beside the number. */
  accessory?: ReactNode;
  /** Shown below the number. */
  children?: ReactNode;
  ref?: Ref<Pick<TextInput, 'focus'>>;
}

/** The app's numeric input. It fills its row, and a tap anywhere on it focuses the field. */
export function NumberTile(props: NumberTileProps): ReactNode {
  const { label, text, onChangeText, onBlur, icon, prefix, unit, size = 'regular', ref } = props;
  const { isInteger, hasError, accessory, children } = props;
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }), []);

  const variant = size === 'small' || text.length > MAX_LARGE_TEXT_LENGTH ? 'smallFieldValue' : 'fieldValue';
  const validBorderColor = isFocused ? colors.text : colors.surface;
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={[
        styles.tile,
        styles[size],
        { backgroundColor: colors.surface, borderColor: hasError ? colors.danger : validBorderColor },
      ]}
    >
      <Row gap={6}>
        {icon && <Icon name={icon} size={15} color="textMuted" />}
        <Text variant="caption" color="textMuted" isCompact>
          {label}
        </Text>
      </Row>
      <Row gap={0}>
        {prefix !== undefined && (
          <Text variant={variant} color="textMuted">
            {prefix}
          </Text>
        )}
        <Row shouldFill>
          <View aria-hidden style={styles.unitOverlay}>
            {/* An invisible copy of the text puts the unit right after it, while the input keeps its full width. */}
            <View style={styles.invisible}>
              <Text variant={variant} numberOfLines={1}>
                {text || PLACEHOLDER}
              </Text>
            </View>
            <View style={styles.unit}>
              <Text color="textMuted" isCompact>
                {unit}
              </Text>
            </View>
          </View>
          <TextField
            ref={inputRef}
            accessibilityLabel={label}
            accessibilityHint={unit}
            variant={variant}
            keyboardType={isInteger ? 'number-pad' : 'decimal-pad'}
            placeholder={PLACEHOLDER}
            selectTextOnFocus={text !== MINUS_SIGN}
            value={text}
            onChangeText={onChangeText}
            onFocus={() => {
              setIsFocused(true);
              // On iOS, `selectTextOnFocus` applies only when the field is focused from code, not by a tap.
              if (text !== MINUS_SIGN) inputRef.current?.setSelection?.(0, text.length);
            }}
            onBlur={() => {
              setIsFocused(false);
              onBlur?.();
            }}
          />
        </Row>
        {accessory}
      </Row>
      {children ? <View style={styles.footer}>{children}</View> : null}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, paddingTop: 10, paddingBottom: 6, borderWidth: 2, borderRadius: RADIUS.card },
  regular: { paddingHorizontal: 14 },
  small: { paddingLeft: 12 },
  unitOverlay: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  invisible: { flexShrink: 1, opacity: 0 },
  unit: { paddingBottom: 4 },
  footer: { gap: 8, paddingTop: 4, paddingBottom: 8 },
});
