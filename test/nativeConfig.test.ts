import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

function runJsonCommand(args: string[], directory = '.') {
  const output = execFileSync('npx', [...args, '--json'], {
    cwd: directory,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
  return JSON.parse(output);
}

/** Returns the directory of each Android library that a build of the Expo project in `directory` links. */
function listAndroidLibraries(directory: string): string[] {
  const runAutolinking = (command: string) =>
    runJsonCommand(['expo-modules-autolinking', command, '--platform', 'android'], directory);
  const expoModules: { projects: { sourceDir: string }[] }[] = runAutolinking('resolve').modules;
  const otherModules: { platforms: { android: { sourceDir: string } } }[] = Object.values(
    runAutolinking('react-native-config').dependencies,
  );
  return [
    ...expoModules.flatMap(({ projects }) => projects),
    ...otherModules.map(({ platforms }) => platforms.android),
  ]
    .map(({ sourceDir }) => sourceDir)
    .sort();
}

/** Does not cover the library's Maven dependencies, whose permissions `app.json` also blocks. */
function listLibraryPermissions(directory: string) {
  const path = `${directory}/src/main/AndroidManifest.xml`;
  const manifest = existsSync(path) ? readFileSync(path, 'utf8') : '';
  return [...manifest.matchAll(/<uses-permission\s+android:name="([^"]+)"/g)].map(([, name]) => name);
}

const config = runJsonCommand(['expo', 'config', '--type', 'introspect']);
const androidLibraries = listAndroidLibraries('.');

test('Android requests only the permissions in use', () => {
  const declared = new Set([
    ...config.android.permissions,
    ...androidLibraries.flatMap(listLibraryPermissions),
  ]);

  const requested = [...declared].filter((name) => !config.android.blockedPermissions.includes(name));

  expect(requested.map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

test('iOS has only the purpose strings that it needs', () => {
  const entries = Object.entries(config.ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(entries)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('to scan badges'),
    NSLocationWhenInUseUsageDescription: expect.stringContaining('at the venue'),
    // expo-location links Core Motion, so App Store Connect rejects a build without this key.
    NSMotionUsageDescription: expect.stringContaining('never asks'),
  });
});

test('the dev project links the same libraries as the release', () => {
  expect(listAndroidLibraries('dev')).toEqual(androidLibraries);
});
