import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const ACCENT_COLOR = '#FFD21E';
const LOCATION_PERMISSION =
  'Pitjet uses your location to get the weather where you are and to recognise the track. It is never linked to you.';
const MOTION_PERMISSION = 'Pitjet reads the air pressure from the barometer, so you can jet without coverage.';

function isStoreBuild(): boolean {
  return process.env.EAS_BUILD_PROFILE === 'production';
}

/** Reads one of the owner's values. `developmentValue` applies to every build except a store build. */
function readVariable(name: string, pattern: RegExp, developmentValue: string): string {
  const value = process.env[name]?.trim();
  if (!value && isStoreBuild()) throw new Error(`${name} must be set for a store build; see .env.example`);
  if (value && !pattern.test(value))
    throw new Error(`${name} is "${value}", which does not match ${pattern}; see .env.example`);
  return value || developmentValue;
}

export default function createAppConfig(): ExpoConfig {
  const apiUrl = new URL(readVariable('PITJET_API_URL', /^https?:\/\/[^/]+\/?$/, 'http://localhost:3000'));
  const supportEmail = readVariable('PITJET_SUPPORT_EMAIL', /^\S+@\S+$/, 'support@example.com');
  const appStoreUrl = readVariable('PITJET_APP_STORE_URL', /^https:\/\/\S+$/, 'https://example.com/app');
  const bundleIdentifier = readVariable('PITJET_BUNDLE_ID', /^[A-Za-z\d-]+(\.[A-Za-z\d-]+)+$/, 'com.example.pitjet');
  const appleTeamId = readVariable('APPLE_TEAM_ID', /^[A-Z\d]{10}$/, '') || undefined;

  return {
    name: 'Pitjet',
    slug: 'pitjet',
    scheme: 'pitjet',
    version,
    platforms: ['ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    primaryColor: ACCENT_COLOR,
    extra: { apiUrl: apiUrl.origin, supportEmail, eas: { projectId: process.env.EAS_PROJECT_ID } },
    ios: {
      bundleIdentifier,
      appleTeamId,
      appStoreUrl,
      supportsTablet: true,
      associatedDomains: [`applinks:${apiUrl.hostname}`],
      config: { usesNonExemptEncryption: false },
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
      infoPlist: {
        // async-storage excludes its data, and so the logbook, from device backups by default.
        RCTAsyncStorageExcludeFromBackup: false,
        NSPhotoLibraryAddUsageDescription: 'Pitjet saves the jetting card to your photos when you ask it to.',
      },
    },
    plugins: [
      // Without scene support, an SDK 57 app that is built with Xcode 27 crashes at launch.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      // The splash screen cannot follow the in-app theme, so it is always dark and never flashes light.
      ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: '#0D0F12' }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_PERMISSION,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: MOTION_PERMISSION,
        },
      ],
      ['expo-sensors', { motionPermission: MOTION_PERMISSION }],
      'expo-background-task',
      'expo-notifications',
      ['./plugins/withCloudKit.ts', { environment: isStoreBuild() ? 'Production' : 'Development' }],
      './plugins/withPrivacyManifests.ts',
      [
        'expo-widgets',
        {
          bundleIdentifier: `${bundleIdentifier}.widgets`,
          groupIdentifier: `group.${bundleIdentifier}`,
          widgets: [
            {
              name: 'JetWidget',
              displayName: 'Main jet',
              description: 'The main jet and clip for the latest weather.',
              ios: {
                supportedFamilies: [
                  'systemSmall',
                  'systemMedium',
                  'accessoryCircular',
                  'accessoryRectangular',
                  'accessoryInline',
                ],
              },
            },
          ],
        },
      ],
      ['@bacons/apple-targets', { root: './plugins/targets' }],
    ],
  };
}
