import { screen } from '@testing-library/react-native';

import { pressButton, pressSegment, signInAs, signOut, typeText } from '../interactions';
import { TestApp } from '../TestApp';

async function openSettings() {
  const app = new TestApp();
  app.device.notifications.permission = 'granted';
  app.data.addRegistration();
  app.data.addStarredSession();
  await app.launchSignedIn();
  await pressButton('Settings');
  return app;
}

test('the lead time is stored on the server', async () => {
  const app = await openSettings();

  await pressSegment('15 min');

  expect(app.api.settings.getSettings(app.data.user).reminderLeadMinutes).toBe(15);
});

test('the notification status follows a change made in system settings', async () => {
  const app = await openSettings();
  app.device.notifications.permission = 'denied';

  await app.resumeApp();

  expect(screen.getByText('Off. Tap to open system settings.')).toBeVisible();
});

test('edited details appear after saving', async () => {
  await openSettings();
  await pressButton('Edit details');
  await typeText('Practice or company', 'Bayside Smiles');

  await pressButton('Save changes');

  expect(screen.getByText('Priya Raman · Bayside Smiles')).toBeVisible();
});

test('a confirmed cancellation cancels the registration', async () => {
  const app = await openSettings();

  await pressButton('Cancel registration');
  await pressButton('Yes, cancel it');

  expect(app.data.registrations).toMatchObject([{ status: 'cancelled' }]);
});

test('sign-out leaves no token, cache or reminder on the phone', async () => {
  const app = await openSettings();

  await signOut();

  expect(await app.device.secureStorage.getAllKeys()).toEqual([]);
  expect(await app.device.storage.getAllKeys()).toEqual([]);
  expect(await app.listReminderTimes()).toEqual([]);
});

test('an offline sign-out revokes the token on reconnect', async () => {
  const app = await openSettings();
  await app.setAirplaneMode(true);
  await signOut();

  await app.setAirplaneMode(false);

  expect(app.data.usersByToken.size).toBe(0);
});

test('sign-out warns with the count of unsent changes', async () => {
  const app = await openSettings();
  await app.setAirplaneMode(true);
  await pressSegment('15 min');

  await pressButton('Sign out');

  expect(screen.getByText(/^1 change hasn’t been sent yet/)).toBeOnTheScreen();
});

test('unsent changes are delivered at the next sign-in', async () => {
  const app = await openSettings();
  await app.setAirplaneMode(true);
  await pressSegment('15 min');
  await signOut();
  await app.setAirplaneMode(false);

  await signInAs(app.data.user.email);

  expect(app.api.settings.getSettings(app.data.user).reminderLeadMinutes).toBe(15);
});
