const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR = 'let delegate = ReactNativeDelegate()';
const CONFIGURE_CALL = 'FirebaseApp.configure()';

/** Starts Firebase on iOS. React Native Firebase 26 does not find its anchor in this AppDelegate. */
module.exports = function withFirebaseStartup(config) {
  return withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (contents.includes(CONFIGURE_CALL)) return modConfig;
    if (!contents.includes(ANCHOR)) throw new Error(`AppDelegate.swift has no line "${ANCHOR}".`);
    modConfig.modResults.contents = contents.replace(ANCHOR, `${CONFIGURE_CALL}\n    ${ANCHOR}`);
    return modConfig;
  });
};
