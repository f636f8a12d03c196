// Expo's defaults find the workspace's packages and read the `@/` alias from tsconfig.json.
module.exports = require('expo/metro-config').getDefaultConfig(__dirname);
