const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');
const path = require('node:path');

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];
const METRO_PERMISSIONS = ['android.permission.INTERNET', 'android.permission.ACCESS_NETWORK_STATE'];

/**
 * `android.blockedPermissions` applies to every build type. This lets debug builds reach Metro again.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      for (const buildType of DEBUG_BUILD_TYPES) {
        const manifestPath = path.join(
          modConfig.modRequest.platformProjectRoot,
          'app/src',
          buildType,
          'AndroidManifest.xml',
        );
        const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
        AndroidConfig.Permissions.ensurePermissions(manifest, METRO_PERMISSIONS);
        await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, manifest);
      }
      return modConfig;
    },
  ]);
