import type { ConfigContext, ExpoConfig } from 'expo/config';

export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const { EXPO_PUBLIC_API_URL: apiUrl, EXPO_PUBLIC_SENTRY_DSN: sentryDsn } = process.env;
  return { ...config, extra: { ...config.extra, apiUrl: apiUrl?.replace(/\/$/, ''), sentryDsn } };
}
