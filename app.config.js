const { getFirebaseFiles } = require('./plugins/firebase-files');

/** Returns the server's address. A release bundle is refused unless the address is HTTPS. */
function getApiUrl() {
  const apiUrl = process.env.OUTLAP_API_URL;
  if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
    throw new Error(
      `A release build requires an https:// address in OUTLAP_API_URL, got: ${apiUrl}`,
    );
  }
  return apiUrl;
}

module.exports = function getAppConfig({ config }) {
  const firebaseFiles = getFirebaseFiles();
  // These plugins fail without the project files.
  const firebasePlugins = firebaseFiles
    ? [
        '@react-native-firebase/app',
        '@react-native-firebase/crashlytics',
        './plugins/with-firebase-startup',
      ]
    : [];
  return {
    ...config,
    ios: { ...config.ios, googleServicesFile: firebaseFiles?.ios },
    android: { ...config.android, googleServicesFile: firebaseFiles?.android },
    plugins: [...config.plugins, ...firebasePlugins],
    extra: { apiUrl: getApiUrl() },
  };
};
