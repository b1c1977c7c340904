import { captureRef } from 'react-native-view-shot';

import type { Sharing } from '../src/services/sharing/Sharing';

function downloadUrl(fileName: string, url: string): void {
  Object.assign(document.createElement('a'), { download: fileName, href: url }).click();
}

/** Downloads what the phone would hand to the share sheet. */
export function createBrowserSharing(): Sharing {
  return {
    shareCsv: async (fileName, csvText) =>
      downloadUrl(fileName, URL.createObjectURL(new Blob([csvText], { type: 'text/csv' }))),
    shareViewAsImage: async (view) =>
      downloadUrl('pitjet-jetting.png', await captureRef(view, { format: 'png', result: 'data-uri' })),
    copyText: (text) => navigator.clipboard.writeText(text),
  };
}
