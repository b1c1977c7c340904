import type { View } from 'react-native';

/** The share calls resolve when the share sheet closes, also when the user cancels. */
export interface Sharing {
  shareCsv: (fileName: string, csvText: string) => Promise<void>;
  /** `view` must be mounted, visible and opaque. */
  shareViewAsImage: (view: View) => Promise<void>;
  copyText: (text: string) => Promise<void>;
}
