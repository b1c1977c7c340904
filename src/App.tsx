import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ContainerContext, useContainer } from './container/ContainerContext';
import type { AppContainer } from './container/createAppContainer';
import { startTriggers } from './container/startTriggers';
import { useSettings } from './container/stateHooks';
import { ErrorBoundary } from './layouts/ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { DialogProvider } from './ui/Dialog';
import { HapticContext } from './ui/HapticContext';
import { ColorSchemeContext, THEME_COLORS } from './ui/theme';
import { ToastHost } from './ui/Toast';
import { useFontsSettled } from './ui/useFontsSettled';

function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { display } = useContainer().services;
  const { theme } = useSettings();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;

  useEffect(() => display.applyTheme(theme, THEME_COLORS[scheme].background), [display, theme, scheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}

/** Waits for the stored state and the fonts. The network and the logbook start only after the first render. */
function useLaunch(container: AppContainer): boolean {
  const [isStateLoaded, setIsStateLoaded] = useState(false);
  const isLaunched = useFontsSettled() && isStateLoaded;

  useEffect(() => {
    void container.launchStateLoaded.then(() => setIsStateLoaded(true));
  }, [container]);

  useEffect(() => {
    if (!isLaunched) return;
    container.services.display.hideSplashScreen();
    return startTriggers(container);
  }, [container, isLaunched]);

  return isLaunched;
}

export function App({ container }: { container: AppContainer }): ReactNode {
  if (!useLaunch(container)) return null;
  return (
    <ContainerContext value={container}>
      <QueryClientProvider client={container.queryClient}>
        <HapticContext value={container.services.haptics.playLightImpact}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <ThemeProvider>
                <ErrorBoundary>
                  <DialogProvider>
                    <RootNavigator />
                  </DialogProvider>
                </ErrorBoundary>
                <ToastHost />
              </ThemeProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </HapticContext>
      </QueryClientProvider>
    </ContainerContext>
  );
}
