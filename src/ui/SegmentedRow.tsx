import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl, type SegmentedControlProps } from './SegmentedControl';
import { Text } from './Text';

/** A `ListCard` row with a segmented control, which moves below `title` when large text needs the room. */
export function SegmentedRow<Value>({
  title,
  ...controlProps
}: Omit<SegmentedControlProps<Value>, 'accessibilityLabel'> & { title: string }): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.title}>
        <Text>{title}</Text>
      </View>
      <View style={styles.control}>
        <SegmentedControl accessibilityLabel={title} {...controlProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, paddingVertical: 9 },
  title: { minWidth: 80 },
  control: { flexGrow: 1, flexBasis: 220 },
});
