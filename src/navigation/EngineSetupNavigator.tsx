import { createStackNavigator, type StackScreenProps } from '@react-navigation/stack';
import type { ReactNode } from 'react';

import type { EngineSetupRoutes, RootRoutes } from './routes';
import { STACK_OPTIONS } from './screenOptions';
import { BaselineScreen } from '../features/engineSetup/BaselineScreen';
import { CustomFuelScreen } from '../features/engineSetup/CustomFuelScreen';
import { EngineFormScreen } from '../features/engineSetup/EngineFormScreen';
import { EngineSetupProvider } from '../features/engineSetup/EngineSetupContext';
import { FuelScreen } from '../features/engineSetup/FuelScreen';
import { HomologationScreen } from '../features/engineSetup/HomologationScreen';
import { OwnedJetsScreen } from '../features/engineSetup/OwnedJetsScreen';

const Stack = createStackNavigator<EngineSetupRoutes>();

export function EngineSetupNavigator({ route }: StackScreenProps<RootRoutes, 'EngineSetup'>): ReactNode {
  return (
    <EngineSetupProvider profileId={route.params?.profileId}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="EngineForm" component={EngineFormScreen} />
        <Stack.Screen name="Homologation" component={HomologationScreen} />
        <Stack.Screen name="Fuel" component={FuelScreen} />
        <Stack.Screen name="CustomFuel" component={CustomFuelScreen} />
        <Stack.Screen name="Baseline" component={BaselineScreen} />
        <Stack.Screen name="OwnedJets" component={OwnedJetsScreen} />
      </Stack.Navigator>
    </EngineSetupProvider>
  );
}
