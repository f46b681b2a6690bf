const { withAndroidManifest } = require('expo/config-plugins');

const MAX_SDK_VERSIONS = {
  // Android 12 has no USE_EXACT_ALARM.
  'android.permission.SCHEDULE_EXACT_ALARM': 32,
  // expo-image-picker opens the camera on Android 9 and earlier only with this permission.
  'android.permission.WRITE_EXTERNAL_STORAGE': 28,
};

/**
 * Declares permissions for only the Android versions that need them.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherPermissions = manifest['uses-permission'].filter(
      ({ $ }) => !($['android:name'] in MAX_SDK_VERSIONS),
    );
    const legacyPermissions = Object.entries(MAX_SDK_VERSIONS).map(([name, maxSdkVersion]) => ({
      $: { 'android:name': name, 'android:maxSdkVersion': String(maxSdkVersion), 'tools:node': 'replace' },
    }));
    manifest['uses-permission'] = [...otherPermissions, ...legacyPermissions];
    return modConfig;
  });
