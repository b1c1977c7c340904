import type { NavigatorScreenParams } from '@react-navigation/native';

import type { SnapshotLocator } from '../contracts/appLinks';
import type { SnapshotContent } from '../domain/snapshot';

export type TabRoutes = {
  Results: undefined;
  TrackDay: undefined;
  Logbook: undefined;
  FuelMix: undefined;
  Settings: undefined;
};

export type EngineSetupRoutes = {
  EngineForm: undefined;
  Homologation: undefined;
  Fuel: undefined;
  CustomFuel: undefined;
  Baseline: undefined;
  OwnedJets: undefined;
};

export type RootRoutes = {
  Welcome: undefined;
  LocationPermission: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** Without params, it sets up a new engine. */
  EngineSetup: ({ profileId: string } & Partial<NavigatorScreenParams<EngineSetupRoutes>>) | undefined;
  KartSwitcher: undefined;
  Conditions: undefined;
  TrackList: undefined;
  TrackMode: undefined;
  WhyThisJet: undefined;
  RunDetail: { runId: string };
  ShareSheet: { snapshot: SnapshotContent };
  SharedView: { locator: SnapshotLocator };
  Help: undefined;
  ReportProblem: undefined;
};

// Types `useNavigation()` in the features, which may not import this module.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes, EngineSetupRoutes {}
  }
}
