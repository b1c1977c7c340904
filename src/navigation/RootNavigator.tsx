import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { type ReactNode, useMemo, useState } from 'react';

import { EngineSetupNavigator } from './EngineSetupNavigator';
import type { RootRoutes } from './routes';
import { SHEET_OPTIONS, STACK_OPTIONS } from './screenOptions';
import { TabNavigator } from './TabNavigator';
import { useAppLinks } from './useAppLinks';
import { useContainer } from '../container/ContainerContext';
import { ConditionsScreen } from '../features/conditions/ConditionsScreen';
import { TrackListScreen } from '../features/conditions/TrackListScreen';
import { useTrackSuggestionDialog } from '../features/conditions/useTrackSuggestionDialog';
import { KartSwitcherSheet } from '../features/karts/KartSwitcherSheet';
import { RunDetailScreen } from '../features/logbook/RunDetailScreen';
import { LocationPermissionScreen } from '../features/onboarding/LocationPermissionScreen';
import { WelcomeScreen } from '../features/onboarding/WelcomeScreen';
import { WhyThisJetScreen } from '../features/results/WhyThisJetScreen';
import { HelpScreen } from '../features/settings/HelpScreen';
import { ReportProblemScreen } from '../features/settings/ReportProblemScreen';
import { SharedViewScreen } from '../features/sharing/SharedViewScreen';
import { ShareSheet } from '../features/sharing/ShareSheet';
import { useStorageProblemDialogs } from '../features/storageProblems/useStorageProblemDialogs';
import { TrackModeScreen } from '../features/trackMode/TrackModeScreen';
import { isOnboarded } from '../stores/selectors';
import { useColors } from '../ui/theme';

const Stack = createStackNavigator<RootRoutes>();

export function RootNavigator(): ReactNode {
  const { stores } = useContainer();
  const { background } = useColors();
  const theme = useMemo(() => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }), [background]);
  const navigationRef = useNavigationContainerRef<RootRoutes>();
  const [isReady, setIsReady] = useState(false);
  useAppLinks(isReady ? navigationRef : null);
  useTrackSuggestionDialog();
  useStorageProblemDialogs();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator initialRouteName={isOnboarded(stores) ? 'Tabs' : 'Welcome'} screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="LocationPermission" component={LocationPermissionScreen} />
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="EngineSetup" component={EngineSetupNavigator} />
        <Stack.Screen name="Conditions" component={ConditionsScreen} />
        <Stack.Screen name="TrackList" component={TrackListScreen} />
        <Stack.Screen name="TrackMode" component={TrackModeScreen} options={{ animation: 'fade' }} />
        <Stack.Screen name="WhyThisJet" component={WhyThisJetScreen} />
        <Stack.Screen name="RunDetail" component={RunDetailScreen} />
        <Stack.Screen name="SharedView" component={SharedViewScreen} />
        <Stack.Screen name="Help" component={HelpScreen} />
        <Stack.Screen name="ReportProblem" component={ReportProblemScreen} />
        <Stack.Screen name="KartSwitcher" component={KartSwitcherSheet} options={SHEET_OPTIONS} />
        <Stack.Screen name="ShareSheet" component={ShareSheet} options={SHEET_OPTIONS} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
