const { expo } = require('../app.json');

// The dev entry runs inside the root project's development build, so it has no native config.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
  experiments: { ...expo.experiments, typedRoutes: false },
};
