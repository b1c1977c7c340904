import { copyFileSync } from 'node:fs';
import path from 'node:path';

import { type ConfigPlugin, IOSConfig, withXcodeProject } from 'expo/config-plugins';

const WIDGET_TARGET_NAME = 'ExpoWidgetsTarget';
/** Declares only App Group UserDefaults, which is also all that the widget extension uses. */
const EXTENSION_MANIFEST_PATH = 'plugins/targets/watch-widget/PrivacyInfo.xcprivacy';

const REASONS_BY_API_CATEGORY = {
  UserDefaults: ['CA92.1', '1C8F.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1', '85F4.1'],
};

/** The rounded position of a weather request, and a shared jetting. */
const COLLECTED_DATA_TYPES = ['CoarseLocation', 'OtherUserContent'];

const APP_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: false,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
};

/**
 * Adds the privacy manifests of the app and the widget extension; expo-widgets ships none. Mods run in reverse
 * order, so this plugin must be listed before expo-widgets. The watch app must have no manifest file of its own:
 * `pod install` adds one to every application target.
 */
const withPrivacyManifests: ConfigPlugin = (config) =>
  withXcodeProject({ ...config, ios: { ...config.ios, privacyManifests: APP_MANIFEST } }, (modConfig) => {
    const { projectRoot, platformProjectRoot } = modConfig.modRequest;
    const targetId: string | null = modConfig.modResults.findTargetKey(WIDGET_TARGET_NAME);
    if (!targetId)
      throw new Error(`Xcode target "${WIDGET_TARGET_NAME}" not found; list withPrivacyManifests before expo-widgets`);

    const manifestPath = path.join(WIDGET_TARGET_NAME, 'PrivacyInfo.xcprivacy');
    copyFileSync(path.join(projectRoot, EXTENSION_MANIFEST_PATH), path.join(platformProjectRoot, manifestPath));
    modConfig.modResults.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetId);
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      project: modConfig.modResults,
      filepath: path.basename(manifestPath),
      groupName: WIDGET_TARGET_NAME,
      targetUuid: targetId,
      isBuildFile: true,
    });
    return modConfig;
  });

export default withPrivacyManifests;
