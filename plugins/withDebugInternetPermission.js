const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const DEBUG_SOURCE_SETS = ['debug', 'debugOptimized'];
const INTERNET_PERMISSION = 'android.permission.INTERNET';

/** Overrides the main manifest's removal of INTERNET in debug builds, which load from Metro. */
module.exports = function withDebugInternetPermission(config) {
  return withDangerousMod(config, ['android', updateDebugManifests]);
};

async function updateDebugManifests(config) {
  const sourceDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src');
  for (const sourceSet of DEBUG_SOURCE_SETS) {
    await addInternetPermission(path.join(sourceDirectory, sourceSet, 'AndroidManifest.xml'));
  }
  return config;
}

async function addInternetPermission(manifestPath) {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const otherPermissions = (manifest['uses-permission'] ?? []).filter(
    (permission) => permission.$['android:name'] !== INTERNET_PERMISSION,
  );
  manifest['uses-permission'] = [
    ...otherPermissions,
    { $: { 'android:name': INTERNET_PERMISSION, 'tools:node': 'replace' } },
  ];
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, { manifest });
}
