import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_STYLE } from './contentStyle';
import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { RADIUS, SPACING, useColors } from '../ui/theme';

const MAX_SHEET_WIDTH = 480;

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.65} />;
}

interface SheetProps {
  title: string;
  children: ReactNode;
}

function SheetContent({ title, children }: SheetProps): ReactNode {
  const sheet = useBottomSheet();
  return (
    <View collapsable={false} onAccessibilityEscape={() => sheet.close()} style={{ gap: SPACING.gap }}>
      <Row justify="space-between">
        <Text variant="subtitle" role="heading">
          {title}
        </Text>
        <IconButton icon="close" label="Close" onPress={() => sheet.close()} />
      </Row>
      {children}
    </View>
  );
}

/** A bottom sheet as tall as its content, for a transparent route. Closing it leaves the route. */
export function SheetLayout(props: SheetProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  return (
    <BottomSheet
      // By default the sheet is one VoiceOver element, which hides its content.
      accessible={false}
      enablePanDownToClose
      topInset={insets.top}
      backdropComponent={SheetBackdrop}
      backgroundStyle={{
        borderRadius: RADIUS.plate,
        borderTopWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.background,
      }}
      handleIndicatorStyle={{ width: 40, backgroundColor: colors.border }}
      handleStyle={{ paddingBottom: 2 }}
      style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
      onClose={() => {
        if (navigation.isFocused()) navigation.goBack();
      }}
    >
      <BottomSheetScrollView
        contentContainerStyle={{ ...CONTENT_STYLE, paddingBottom: Math.max(insets.bottom, SPACING.screen) }}
      >
        <SheetContent {...props} />
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
