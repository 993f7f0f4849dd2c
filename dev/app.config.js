const path = require('node:path');
const { expo } = require('../app.json');

// Native projects come from the root configuration, so this one needs no plugins or icons.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: expo.userInterfaceStyle,
  web: { ...expo.web, favicon: path.resolve(__dirname, '..', expo.web.favicon) },
  experiments: { ...expo.experiments, typedRoutes: false },
};
