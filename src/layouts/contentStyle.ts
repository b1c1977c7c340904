import type { ViewStyle } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '../ui/theme';

/** The screen margin, and the centred column on an iPad. */
export const CONTENT_STYLE: ViewStyle = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  gap: SPACING.gap,
  paddingHorizontal: SPACING.screen,
};
