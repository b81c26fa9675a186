import type { ConfigContext, ExpoConfig } from 'expo/config';

type Plugins = NonNullable<ExpoConfig['plugins']>;

/** The plugin uploads source maps and debug symbols, and fails a release build that has no Sentry project. */
function listSentryPlugins(): Plugins {
  const organization = process.env.SENTRY_ORG;
  const project = process.env.SENTRY_PROJECT;
  return organization && project ? [['@sentry/react-native/expo', { organization, project }]] : [];
}

export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '');
  return {
    ...config,
    plugins: [...(config.plugins ?? []), ...listSentryPlugins()],
    extra: { ...config.extra, apiUrl, sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN },
  };
}
