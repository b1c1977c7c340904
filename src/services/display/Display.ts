import type { ThemePreference } from '../../domain/settings';

export interface Display {
  /** Sets maximum brightness and keeps the screen awake, or restores both. Idempotent. */
  setFullBrightness: (isEnabled: boolean) => Promise<void>;
  /** Applies the theme to the native window, keyboard and system sheets. */
  applyTheme: (preference: ThemePreference, backgroundColor: string) => void;
  hideSplashScreen: () => void;
}
