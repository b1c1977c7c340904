import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { Pressable, StyleSheet, type TextInput, View } from 'react-native';

import { toggleSign } from '../../domain/numberParser';
import { Row } from '../Flex';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { RADIUS, useColors } from '../theme';
import { Touchable } from '../Touchable';
import { TextField } from './TextField';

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
  /** Adds a ± button, because the iOS number pads have no minus key. */
  isSigned?: boolean;
  hasError?: boolean;
  /** Shown below the number. */
  children?: ReactNode;
  ref?: Ref<Pick<TextInput, 'focus'>>;
}

/** The app's numeric input. It fills its row, and a tap anywhere on it focuses the field. */
export function NumberTile({
  label,
  text,
  onChangeText,
  onBlur,
  icon,
  prefix,
  unit,
  size = 'regular',
  isInteger,
  isSigned,
  hasError,
  children,
  ref,
}: NumberTileProps): ReactNode {
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }), []);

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
      <Row gap={2}>
        {prefix !== undefined && (
          <Text variant="fieldValue" color="textMuted">
            {prefix}
          </Text>
        )}
        <TextField
          ref={inputRef}
          accessibilityLabel={label}
          accessibilityHint={unit}
          variant={size === 'small' ? 'statistic' : 'fieldValue'}
          keyboardType={isInteger ? 'number-pad' : 'decimal-pad'}
          placeholder="…"
          selectTextOnFocus={text !== toggleSign('')}
          value={text}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
        />
        {unit ? (
          <Text color="textMuted" isCompact>
            {unit}
          </Text>
        ) : null}
        {isSigned && (
          <Touchable
            accessibilityLabel={`Change the sign of the ${label.toLowerCase()}`}
            onPress={() => onChangeText(toggleSign(text))}
            style={styles.signTarget}
          >
            <View style={[styles.signKey, { backgroundColor: colors.surfaceMuted }]}>
              <Text variant="button" isCompact>
                ±
              </Text>
            </View>
          </Touchable>
        )}
      </Row>
      {children !== undefined && <View style={styles.footer}>{children}</View>}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, paddingTop: 10, paddingBottom: 6, borderWidth: 2, borderRadius: RADIUS.card },
  regular: { paddingHorizontal: 14 },
  small: { paddingLeft: 12, paddingRight: 4 },
  signTarget: { alignItems: 'center', marginRight: -8 },
  signKey: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.chip },
  footer: { gap: 8, paddingTop: 4, paddingBottom: 8 },
});
