const { getFirebaseFiles } = require('./plugins/firebase-files');

// Crashlytics adds an Xcode build phase that fails without GoogleService-Info.plist.
const withoutSymbolUpload = {
  '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } },
};

module.exports = { dependencies: getFirebaseFiles() ? {} : withoutSymbolUpload };
