const { getSentryExpoConfig } = require('@sentry/react-native/metro');

process.env.EXPO_PUBLIC_SERVER_URL ||= 'http://localhost:4000';

if (
  process.env.NODE_ENV === 'production' &&
  !/^https:\/\/[^/\s]+\/?$/.test(process.env.EXPO_PUBLIC_SERVER_URL)
) {
  throw new Error('A release needs EXPO_PUBLIC_SERVER_URL, like https://care.example.com');
}

// Expo's defaults find the workspace's packages and read the `@/` alias from tsconfig.json.
// Sentry's wrapper adds the ids that match a crash to its source map.
module.exports = getSentryExpoConfig(__dirname, {
  includeWebReplay: false,
  includeWebFeedback: false,
});
