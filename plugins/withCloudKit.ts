import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/** Entitles the app to its default CloudKit container. Opening the container without this crashes. */
const withCloudKit: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    modConfig.modResults['com.apple.developer.icloud-services'] = ['CloudKit'];
    modConfig.modResults['com.apple.developer.icloud-container-identifiers'] = [
      `iCloud.${config.ios?.bundleIdentifier}`,
    ];
    return modConfig;
  });

export default withCloudKit;
