const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL in a release build, got ${apiUrl}`);
}

module.exports = withNativeWind(getSentryExpoConfig(__dirname), { input: './global.css', inlineRem: 16 });
