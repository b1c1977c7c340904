import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef, type CaptureOptions } from 'react-native-view-shot';

import type { Sharing } from './Sharing';

const CAPTURE_OPTIONS: CaptureOptions = { format: 'png', result: 'tmpfile' };

export function createDeviceSharing(): Sharing {
  return {
    async shareCsv(fileName, csvText) {
      const file = new File(Paths.cache, fileName);
      file.create({ overwrite: true });
      file.write(csvText);
      await shareAsync(file.uri, { UTI: 'public.comma-separated-values-text' });
    },
    async shareViewAsImage(view) {
      // `drawViewHierarchyInRect` can fail during an animation; `renderInContext` does not depend on the screen.
      const path = await captureRef(view, CAPTURE_OPTIONS).catch(() =>
        captureRef(view, { ...CAPTURE_OPTIONS, useRenderInContext: true }),
      );
      await shareAsync(`file://${path}`, { UTI: 'public.png' });
    },
    async copyText(text) {
      await setStringAsync(text);
    },
  };
}
