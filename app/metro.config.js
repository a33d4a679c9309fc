const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const root = path.join(__dirname, '..');

config.watchFolders = [path.join(root, 'rules'), path.join(root, 'node_modules')];
config.resolver.assetExts.push('woff2');
config.resolver.resolveRequest = (context, name, platform) =>
  name.startsWith('#rules/')
    ? { type: 'sourceFile', filePath: path.join(root, name.slice(1)) }
    : context.resolveRequest(context, name, platform);

module.exports = config;
