import path from 'node:path';

import { type ConfigContext, type ExpoConfig, getConfig } from 'expo/config';

/** The root configuration without its native plugins, and with the browser preview. */
export default function createDevConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { name, slug, scheme, version, userInterfaceStyle, extra, ios } = getConfig(path.join(projectRoot, '..'), {
    skipPlugins: true,
  }).exp;
  return {
    name,
    slug,
    scheme,
    version,
    userInterfaceStyle,
    extra,
    ios,
    platforms: ['ios', 'web'],
  };
}
