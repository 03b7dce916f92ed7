const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app never imports the server's packages or data, so Metro need not crawl them.
config.resolver.blockList = [
    config.resolver.blockList,
    /[\\/]server[\\/](node_modules|\.data)[\\/]/,
].flat();

module.exports = config;
