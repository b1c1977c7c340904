import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';
import { RADIUS, SPACING, useColors } from './theme';

/** A card of rows with dividers between them. */
export function ListCard({ children, isOutlined }: { children: ReactNode; isOutlined?: boolean }): ReactNode {
  const colors = useColors();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View
      style={{
        paddingHorizontal: SPACING.card,
        borderRadius: RADIUS.card,
        borderWidth: isOutlined ? 2 : 0,
        borderColor: colors.text,
        backgroundColor: colors.surface,
      }}
    >
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
