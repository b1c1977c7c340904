import { Mutex } from 'async-mutex';
import { getBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { Display } from './Display';

const KEEP_AWAKE_TAG = 'track-mode';

export function createDeviceDisplay(): Display {
  const mutex = new Mutex();
  // iOS keeps a set brightness until the phone locks, so the app has to restore it.
  let brightnessToRestore: number | null = null;

  async function enableFullBrightness(): Promise<void> {
    brightnessToRestore ??= await getBrightnessAsync();
    await Promise.all([setBrightnessAsync(1), activateKeepAwakeAsync(KEEP_AWAKE_TAG)]);
  }

  async function restoreBrightness(): Promise<void> {
    if (brightnessToRestore === null) return;
    await Promise.all([setBrightnessAsync(brightnessToRestore), deactivateKeepAwake(KEEP_AWAKE_TAG)]);
    brightnessToRestore = null;
  }

  void SplashScreen.preventAutoHideAsync();
  return {
    setFullBrightness: (isEnabled) => mutex.runExclusive(isEnabled ? enableFullBrightness : restoreBrightness),
    applyTheme(preference, backgroundColor) {
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
      void setBackgroundColorAsync(backgroundColor);
    },
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
