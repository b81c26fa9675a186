import * as Sentry from '@sentry/react-native';
import { NativeModules } from 'react-native';

import { createSentryCrashReporter } from './sentryCrashReporter';

// The JavaScript SDK is real. Its native module, which stores and sends every payload, is the mock.
jest.mock('@sentry/react-native', () => {
  jest.requireActual('react-native').NativeModules.RNSentry = {
    initNativeSdk: jest.fn(async () => true),
    closeNativeSdk: jest.fn(async () => {}),
    captureEnvelope: jest.fn(async () => true),
    fetchNativeRelease: jest.fn(async () => ({ id: 'au.com.cuspid.app', version: '1.0.0', build: '12' })),
    fetchNativeDeviceContexts: jest.fn(async () => ({})),
    fetchNativeSdkInfo: jest.fn(async () => null),
    fetchModules: jest.fn(async () => null),
    disableNativeFramesTracking: jest.fn(),
    addBreadcrumb: jest.fn(),
    setUser: jest.fn(),
    setContext: jest.fn(),
  };
  // The SDK starts timers when it is imported. Fake ones end with the test file.
  jest.useFakeTimers({ advanceTimers: true });
  return jest.requireActual('@sentry/react-native');
});

const nativeSdk = NativeModules.RNSentry;

const DSN = 'https://key@sentry.invalid/1';
const BADGE_TOKEN = 'cuspid_0f3a9c1b7d2e4f60a1b2c3d4e5f60718';
const BEARER_TOKEN = 'eyJhbGciOiJIUzI1NiJ9.eyJzaWQiOiIxIn0.c2lnbmF0dXJl';
const SIGN_IN_CODE = '048213';
const EMAIL = 'priya@example.com';
const BADGE_REQUEST = {
  method: 'GET',
  url: `https://api.example.com/badges/${BADGE_TOKEN}`,
  status_code: 200,
};
const REDACTED_REQUEST = { ...BADGE_REQUEST, url: 'https://api.example.com/badges/[redacted]' };

async function readSentEvent() {
  await Sentry.flush();
  const envelope = Buffer.from(nativeSdk.captureEnvelope.mock.lastCall[0], 'base64').toString();
  const [, , event] = envelope.split('\n');
  return JSON.parse(event!);
}

// In a development build, the SDK would send stack frames to Metro.
beforeAll(() => void Object.assign(globalThis, { __DEV__: false }));
beforeEach(() => jest.clearAllMocks());

test('without a DSN, the SDK is not started', () => {
  createSentryCrashReporter(undefined).reportError(new Error('No DSN'));

  expect(nativeSdk.initNativeSdk).not.toHaveBeenCalled();
});

test.each([BADGE_TOKEN, BEARER_TOKEN, SIGN_IN_CODE, EMAIL])('an error message loses %s', async (secret) => {
  createSentryCrashReporter(DSN).reportError(new Error(`Cannot use ${secret}`));

  const event = await readSentEvent();

  expect(event.exception.values[0].value).toBe('Cannot use [redacted]');
  expect(JSON.stringify(event)).not.toMatch(new RegExp(`\\b${secret}\\b`));
});

test('a thrown object loses its secret fields', async () => {
  const headers = { Authorization: `Bearer ${BEARER_TOKEN}` };

  createSentryCrashReporter(DSN).reportError({ badgeToken: BADGE_TOKEN, email: EMAIL, headers });

  expect((await readSentEvent()).extra.__serialized__).toEqual({
    badgeToken: '[redacted]',
    email: '[redacted]',
    headers: { Authorization: '[redacted]' },
  });
});

test('a request breadcrumb reaches the native SDK without its badge token', () => {
  createSentryCrashReporter(DSN);

  Sentry.addBreadcrumb({ type: 'http', category: 'xhr', data: BADGE_REQUEST });

  expect(nativeSdk.addBreadcrumb).toHaveBeenCalledWith(expect.objectContaining({ data: REDACTED_REQUEST }));
});

test('a native breadcrumb is sent without its badge token', async () => {
  const breadcrumb = { type: 'http', category: 'http', data: BADGE_REQUEST };
  nativeSdk.fetchNativeDeviceContexts.mockResolvedValueOnce({ breadcrumbs: [breadcrumb] });

  createSentryCrashReporter(DSN).reportError(new Error('Scan failed'));

  expect((await readSentEvent()).breadcrumbs).toContainEqual({ ...breadcrumb, data: REDACTED_REQUEST });
});

test('console output is not recorded', () => {
  createSentryCrashReporter(DSN);

  Sentry.addBreadcrumb({ category: 'console', message: 'Priya Raman' });

  expect(nativeSdk.addBreadcrumb).not.toHaveBeenCalled();
});

test('the native SDK starts without request breadcrumbs or personal data', () => {
  createSentryCrashReporter(DSN);

  expect(nativeSdk.initNativeSdk).toHaveBeenCalledWith(
    expect.objectContaining({ enableNetworkBreadcrumbs: false, sendDefaultPii: false }),
  );
});

test('an event identifies the user by id only', async () => {
  const reporter = createSentryCrashReporter(DSN);
  reporter.setUserId('user-1');

  reporter.reportError(new Error('Render failed'));

  expect((await readSentEvent()).user).toEqual({ id: 'user-1' });
});

test('an event keeps its release and stack frames', async () => {
  createSentryCrashReporter(DSN).reportError(new Error('Sync failed'));

  const event = await readSentEvent();

  expect(event.release).toBe('au.com.cuspid.app@1.0.0+12');
  expect(event.exception.values[0].stacktrace.frames.at(-1).lineno).toBeGreaterThan(0);
});
