import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/** Entitles the app to its default CloudKit container. Opening the container without this crashes. */
const withCloudKit: ConfigPlugin<{ environment: 'Development' | 'Production' }> = (config, { environment }) =>
  withEntitlementsPlist(config, (modConfig) => {
    modConfig.modResults['com.apple.developer.icloud-services'] = ['CloudKit'];
    modConfig.modResults['com.apple.developer.icloud-container-identifiers'] = [
      `iCloud.${config.ios?.bundleIdentifier}`,
    ];
    modConfig.modResults['com.apple.developer.icloud-container-environment'] = environment;
    return modConfig;
  });

export default withCloudKit;
