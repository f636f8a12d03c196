process.env.EXPO_PUBLIC_SERVER_URL ||= 'http://localhost:4000';

if (
  process.env.NODE_ENV === 'production' &&
  !/^https:\/\/[^/\s]+\/?$/.test(process.env.EXPO_PUBLIC_SERVER_URL)
) {
  throw new Error('A release needs EXPO_PUBLIC_SERVER_URL, like https://care.example.com');
}

// Expo's defaults find the workspace's packages and read the `@/` alias from tsconfig.json.
module.exports = require('expo/metro-config').getDefaultConfig(__dirname);
