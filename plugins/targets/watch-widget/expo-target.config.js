// This directory must sort after `watch`, or the complication is embedded in the phone app.
/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch-widget',
  name: 'PitjetComplication',
  displayName: config.name,
  bundleIdentifier: '.watch.complication',
  deploymentTarget: '10.0',
  colors: { $accent: config.primaryColor },
  entitlements: { 'com.apple.security.application-groups': [`group.${config.ios.bundleIdentifier}`] },
});
