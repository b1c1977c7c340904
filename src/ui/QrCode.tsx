import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';

import { RADIUS, THEME_COLORS } from './theme';

const QUIET_ZONE = 12;
const MAX_SHORT_URL_LENGTH = 80;

/** Black on white in both themes, as scanners expect. Shows a spinner until there is a `url`. */
export function QrCode({ url }: { url: string | undefined }): ReactNode {
  const { paper, ink } = THEME_COLORS.light;
  // A long link has more modules, which must stay large enough to scan.
  const size = url && url.length > MAX_SHORT_URL_LENGTH ? 171 : 112;
  const frameSize = size + 2 * QUIET_ZONE;
  return (
    <View
      accessible
      role="img"
      aria-label={url ? 'QR code of the link' : 'Creating the link'}
      style={{
        width: frameSize,
        height: frameSize,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.chip,
        backgroundColor: paper,
      }}
    >
      {url ? (
        <QrCodeSvg value={url} size={size} ecl="L" color={ink} backgroundColor={paper} />
      ) : (
        <ActivityIndicator color={ink} />
      )}
    </View>
  );
}
