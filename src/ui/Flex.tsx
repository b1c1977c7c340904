import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

interface FlexProps {
  children?: ReactNode;
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of the parent. */
  shouldFill?: boolean;
}

interface ColumnProps extends FlexProps {
  minHeight?: number;
  /** Makes the children one VoiceOver element with this label. */
  accessibilityLabel?: string;
}

export function Column({
  children,
  gap = 0,
  align,
  justify,
  shouldFill,
  minHeight,
  accessibilityLabel,
}: ColumnProps): ReactNode {
  return (
    <View
      accessible={accessibilityLabel !== undefined}
      aria-label={accessibilityLabel}
      style={{ gap, minHeight, alignItems: align, justifyContent: justify, flex: shouldFill ? 1 : undefined }}
    >
      {children}
    </View>
  );
}

interface RowProps extends FlexProps {
  shouldWrap?: boolean;
}

export function Row({ children, gap = 8, align = 'center', justify, shouldFill, shouldWrap }: RowProps): ReactNode {
  const flexWrap = shouldWrap ? 'wrap' : 'nowrap';
  return (
    <View
      style={{
        flexDirection: 'row',
        flexWrap,
        gap,
        alignItems: align,
        justifyContent: justify,
        flex: shouldFill ? 1 : undefined,
      }}
    >
      {children}
    </View>
  );
}
