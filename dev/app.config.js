const appConfig = require('../app.config');

// Native projects are built from the repository root. This project only serves JavaScript, so it
// leaves out the config plugins and the files that they read.
const { name, slug, version, scheme, orientation, userInterfaceStyle, extra } = appConfig;

module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  extra,
  platforms: [...appConfig.platforms, 'web'],
};
