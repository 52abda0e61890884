const path = require('node:path');
const { getConfig } = require('expo/config');

const { name, slug, scheme, version, orientation, userInterfaceStyle, icon, extra } = getConfig(
  path.join(__dirname, '..'),
  { skipPlugins: true },
).exp;

// This project is only bundled. Native builds, the development build included, come from the root config.
module.exports = {
  ...{ name, slug, scheme, version, orientation, userInterfaceStyle, extra },
  icon: path.join('..', icon),
  platforms: ['ios', 'android', 'web'],
};
