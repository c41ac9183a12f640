const { withAndroidManifest } = require('expo/config-plugins');

/**
 * Removes the second pair of location permissions that react-native-ble-plx declares with
 * `maxSdkVersion` 30. The weather needs location on every Android version, and expo-location's pair
 * also serves Bluetooth scans. Mods run in reverse order, so list this before react-native-ble-plx.
 */
module.exports = function withUncappedLocation(config) {
  return withAndroidManifest(config, (modConfig) => {
    delete modConfig.modResults.manifest['uses-permission-sdk-23'];
    return modConfig;
  });
};
