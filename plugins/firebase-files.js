const { existsSync } = require('node:fs');
const path = require('node:path');

/** Returns the paths of the two Firebase project files, or null when neither exists. */
function getFirebaseFiles() {
  const directory = path.join(__dirname, '..');
  const files = {
    ios: path.join(directory, 'GoogleService-Info.plist'),
    android: path.join(directory, 'google-services.json'),
  };
  return Object.values(files).some((file) => existsSync(file)) ? files : null;
}

module.exports = { getFirebaseFiles };
