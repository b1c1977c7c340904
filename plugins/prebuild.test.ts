import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';

import createAppConfig from '../app.config';

const REPOSITORY_DIRECTORY = path.join(__dirname, '..');
const OWNER_VARIABLES = {
  PITJET_API_URL: 'https://example.com',
  PITJET_SUPPORT_EMAIL: 'support@example.com',
  PITJET_APP_STORE_URL: 'https://example.com/app',
  PITJET_BUNDLE_ID: 'com.example.kart',
  APPLE_TEAM_ID: 'ABCDE12345',
};
const STORE_ENVIRONMENT = {
  ...process.env,
  ...OWNER_VARIABLES,
  EAS_BUILD_PROFILE: 'production',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

let projectDirectory;
let objects;

function runNpx(directory, ...commandArguments) {
  return execFileSync('npx', ['--no', '--', ...commandArguments], {
    cwd: directory,
    env: STORE_ENVIRONMENT,
    stdio: 'pipe',
  });
}

// Prebuild runs in a copy, so that it leaves a developer's `ios` directory alone.
beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'pitjet-prebuild-'));
  for (const name of ['package.json', 'app.config.ts', 'assets', 'plugins']) {
    cpSync(path.join(REPOSITORY_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(REPOSITORY_DIRECTORY, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  runNpx(projectDirectory, 'expo', 'prebuild', '--platform', 'ios', '--no-install');
  objects = IOSConfig.XcodeUtils.getPbxproj(projectDirectory).hash.project.objects;
}, 300_000);
afterAll(() => rmSync(projectDirectory, { recursive: true }));
afterEach(() => jest.restoreAllMocks());

function readPlist(relativePath) {
  return plist.parse(readFileSync(path.join(projectDirectory, 'ios', relativePath), 'utf8'));
}

/** Maps each target to the names of the files in its build phases of `phaseType`. */
function listPhaseFiles(phaseType) {
  const targets = Object.values(objects.PBXNativeTarget).filter(({ isa }) => isa);
  const listFiles = (target) =>
    target.buildPhases
      .flatMap(({ value }) => objects[phaseType][value]?.files ?? [])
      .map(({ comment }) => comment.split(' in ')[0]);
  return Object.fromEntries(targets.map((target) => [target.name, listFiles(target)]));
}

it('has four targets: the app embeds the widgets and the watch app, which embeds the complication', () => {
  expect(listPhaseFiles('PBXCopyFilesBuildPhase')).toEqual({
    Pitjet: ['ExpoWidgetsTarget.appex', 'PitjetWatchApp.app'],
    ExpoWidgetsTarget: [],
    PitjetWatchApp: ['PitjetComplication.appex'],
    PitjetComplication: [],
  });
});

it('entitles the app to CloudKit, universal links and time-sensitive alerts', () => {
  expect(readPlist('Pitjet/Pitjet.entitlements')).toMatchObject({
    'com.apple.developer.icloud-services': ['CloudKit'],
    'com.apple.developer.icloud-container-identifiers': ['iCloud.com.example.kart'],
    'com.apple.developer.icloud-container-environment': 'Production',
    'com.apple.developer.associated-domains': ['applinks:example.com'],
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
});

it.each([
  'Pitjet/Pitjet',
  'ExpoWidgetsTarget/ExpoWidgetsTarget',
  '.targets/PitjetWatchApp/generated',
  '.targets/PitjetComplication/generated',
])('has the App Group in %s.entitlements', (name) => {
  expect(readPlist(`${name}.entitlements`)['com.apple.security.application-groups']).toEqual([
    'group.com.example.kart',
  ]);
});

it.each([
  ['NSLocationWhenInUseUsageDescription', expect.stringMatching(/^Pitjet/)],
  ['NSMotionUsageDescription', expect.stringMatching(/barometer/)],
  ['NSPhotoLibraryAddUsageDescription', expect.stringMatching(/^Pitjet/)],
  ['NSLocationAlwaysAndWhenInUseUsageDescription', undefined],
  ['UIBackgroundModes', ['fetch', 'processing']],
  ['NSSupportsLiveActivities', true],
  ['RCTAsyncStorageExcludeFromBackup', false],
  ['UIUserInterfaceStyle', 'Automatic'],
])('sets %s in Info.plist as intended', (key, expectedValue) => {
  expect(readPlist('Pitjet/Info.plist')[key]).toEqual(expectedValue);
});

it.each(['Pitjet', 'ExpoWidgetsTarget'])('bundles a privacy manifest with the App Group reason in %s', (targetName) => {
  expect(
    listPhaseFiles('PBXResourcesBuildPhase')[targetName].filter((name) => name === 'PrivacyInfo.xcprivacy'),
  ).toHaveLength(1);
  expect(JSON.stringify(readPlist(`${targetName}/PrivacyInfo.xcprivacy`))).toContain('1C8F.1');
});

it('autolinks both local modules', () => {
  const { modules } = JSON.parse(
    runNpx(REPOSITORY_DIRECTORY, 'expo-modules-autolinking', 'resolve', '-p', 'apple', '--json'),
  );

  expect(modules.flatMap(({ pods }) => pods.map(({ podName }) => podName))).toEqual(
    expect.arrayContaining(['PitjetCloud', 'PitjetWatch']),
  );
});

it.each(Object.keys(OWNER_VARIABLES))('fails a store build without %s', (name) => {
  jest.replaceProperty(process, 'env', { ...STORE_ENVIRONMENT, [name]: '' });

  expect(createAppConfig).toThrow(`${name} must be set`);
});
