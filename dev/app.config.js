const path = require('node:path');
const { getConfig } = require('expo/config');

const { exp: appConfig } = getConfig(path.dirname(__dirname), { skipPlugins: true });
const { name, slug, scheme, version, orientation, userInterfaceStyle } = appConfig;

module.exports = {
    name,
    slug,
    scheme,
    version,
    orientation,
    userInterfaceStyle,
    platforms: ['ios', 'android', 'web'],
};
