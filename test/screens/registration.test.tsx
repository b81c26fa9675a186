import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import QRCode from 'react-native-qrcode-svg';

import { pressButton, pressTab, runAndSettle, selectFieldOption, signInAs, typeText } from '../interactions';
import { TestApp } from '../TestApp';

const MELBOURNE = {
  city: 'Melbourne',
  name: 'Melbourne Dental Expo',
  startDate: '2027-07-22',
  endDate: '2027-07-24',
} as const;

async function fillForm({ mobile = '0491 570 156' } = {}) {
  await typeText('First name', 'Priya');
  await typeText('Last name', 'Raman');
  await selectFieldOption('Job role', 'Dentist');
  await selectFieldOption('State', 'Western Australia');
  await typeText('Practice or company', 'Swan River Dental');
  await typeText('Mobile', mobile);
}

async function openForm() {
  const app = new TestApp();
  await app.launchSignedIn('/badge');
  await pressButton('Register');
  return app;
}

function getQrPayload() {
  return screen.getByLabelText('Badge QR code').findByType(QRCode).props.value;
}

describe('Registration', () => {
  test('acceptance check 1: registering for Melbourne shows its badge', async () => {
    const app = new TestApp();
    app.data.addEvent(MELBOURNE);
    await app.launchApp();
    await signInAs('priya@example.com');

    await pressButton('Register for Melbourne Dental Expo');
    await fillForm();
    await pressButton('Get my badge');

    expect(getQrPayload()).toBe(app.data.registrations[0]?.badgeToken);
    expect(screen.getByRole('heading', { name: 'Melbourne Dental Expo' })).toBeVisible();
  });

  test('acceptance check 2: mobile 12345 shows an inline error and creates nothing', async () => {
    const app = await openForm();
    await fillForm({ mobile: '12345' });

    await pressButton('Get my badge');

    expect(screen.getByText('Enter an Australian mobile, like 0491 570 156')).toBeVisible();
    expect(app.data.registrations).toEqual([]);
  });

  test.each([
    ['Home', ['Get your badge']],
    ['Booth Voting', [/^Booth Voting/, 'Register']],
    ['Check-in', [/^Check-in/, 'Register']],
    ['the scanner', ['Scan a badge', 'Register']],
  ])('registering from %s ends on the Badge', async (_screenName, buttonNames) => {
    await new TestApp().launchSignedIn();
    for (const name of buttonNames) await pressButton(name);

    await fillForm();
    await pressButton('Get my badge');

    expect(screen.getByLabelText('Badge QR code')).toBeVisible();
  });

  test('the form says that it needs a connection before anything is typed', async () => {
    const app = await openForm();

    await app.setAirplaneMode(true);

    expect(screen.getByText(/needs an internet connection/)).toBeVisible();
  });

  test('a failed request keeps the typed values', async () => {
    const app = await openForm();
    await fillForm();
    await app.setAirplaneMode(true);

    await pressButton('Get my badge');

    expect(screen.getByText(/needs an internet connection/)).toBeVisible();
    expect(screen.getByLabelText('Practice or company')).toHaveDisplayValue('Swan River Dental');
  });

  test('a field error from the server appears inline', async () => {
    const app = await openForm();
    await fillForm();
    app.api.setErrorResponse({
      status: 422,
      body: { code: 'validation_failed', message: '', fields: { company: 'Remove the NUL character' } },
    });

    await pressButton('Get my badge');

    expect(screen.getByText('Remove the NUL character')).toBeVisible();
  });

  test('leaving a form with typed values asks first', async () => {
    await openForm();
    await typeText('First name', 'Priya');

    await runAndSettle(() => router.back());

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('the form starts from the previous registration', async () => {
    const app = new TestApp();
    app.data.addRegistration();

    await app.launchSignedIn(`/events/${app.data.addEvent(MELBOURNE).id}/register`);

    expect(screen.getByLabelText('Mobile')).toHaveDisplayValue('0491 570 156');
  });

  test('registering again shows the existing badge', async () => {
    const app = new TestApp();
    const { badgeToken } = app.data.addRegistration();

    await app.launchSignedIn(`/events/${app.data.event.id}/register`);

    expect(getQrPayload()).toBe(badgeToken);
  });
});

describe('Badge', () => {
  test('acceptance check 10: the badge renders offline, one tap from launch', async () => {
    const app = new TestApp();
    const { badgeToken } = app.data.addRegistration();
    await app.launchSignedIn();
    await app.setAirplaneMode(true);
    await app.restartApp();

    await pressTab('Badge');

    expect(getQrPayload()).toBe(badgeToken);
  });

  test('a launch awaits no request when the network hangs', async () => {
    const app = new TestApp();
    const { badgeToken } = app.data.addRegistration();
    await app.launchSignedIn();
    app.api.setDelay(60_000);

    await app.restartApp('/badge');

    expect(getQrPayload()).toBe(badgeToken);
  });

  test('a badge cached months earlier has not expired', async () => {
    const app = new TestApp({ now: '2026-11-01T00:00:00Z' });
    const { badgeToken } = app.data.addRegistration();
    await app.launchSignedIn();
    await app.setAirplaneMode(true);
    jest.setSystemTime(new Date('2027-03-18T00:00:00Z'));

    await app.restartApp('/badge');

    expect(getQrPayload()).toBe(badgeToken);
  });

  test('the display is bright and awake while the badge is focused', async () => {
    const app = new TestApp();
    app.data.addRegistration();

    await app.launchSignedIn('/badge');

    expect([app.device.display.isBrightnessRaised, app.device.display.isKeptAwake]).toEqual([true, true]);
  });

  test('the brightness is restored on another tab', async () => {
    const app = new TestApp();
    app.data.addRegistration();
    await app.launchSignedIn('/badge');

    await pressTab('Home');

    expect(app.device.display.isBrightnessRaised).toBe(false);
  });

  test('the brightness is restored in the background', async () => {
    const app = new TestApp();
    app.data.addRegistration();
    await app.launchSignedIn('/badge');

    await app.setForeground(false);

    expect(app.device.display.isBrightnessRaised).toBe(false);
  });
});
