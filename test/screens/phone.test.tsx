import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { FakeExactAlarms } from '../fakes/FakeExactAlarms';
import { pressButton, runAndSettle, signInAs } from '../interactions';
import { TestApp } from '../TestApp';

describe('links', () => {
  test('a screen that a link launched has a screen below it', async () => {
    await new TestApp().launchSignedIn('/settings');

    await runAndSettle(router.back);

    expect(screen.getByRole('button', { name: 'Sydney Dental Expo. Switch event' })).toBeVisible();
  });

  test('a link outside an event opens before the user has chosen one', async () => {
    const app = new TestApp();
    await app.launchApp();
    await signInAs(app.data.user.email);

    await app.restartApp('/settings');

    expect(screen.getByRole('button', { name: 'Sign out' })).toBeVisible();
  });

  test('a link that launched the app opens after sign-in', async () => {
    const app = new TestApp();
    app.device.links.launchPath = `/events/${app.data.event.id}/register`;
    await app.launchApp(app.device.links.launchPath);

    await signInAs(app.data.user.email);

    expect(screen.getByLabelText('First name')).toBeVisible();
  });

  test('a link into an event opens after sign-in and the choice of the event', async () => {
    const app = new TestApp();
    const session = app.data.addSession({ title: 'Composites' });
    await app.launchApp();
    app.device.links.openLink(`/sessions/${session.id}`);

    await signInAs(app.data.user.email);
    await pressButton('Sydney');

    expect(screen.getByRole('heading', { name: 'Composites' })).toBeVisible();
  });

  test('the launch link does not open again after a sign-out', async () => {
    const app = new TestApp();
    app.device.links.launchPath = '/settings';
    await app.launchSignedIn('/settings');
    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    await signInAs(app.data.user.email);

    expect(screen.getByRole('button', { name: 'Register for Sydney Dental Expo' })).toBeVisible();
  });
});

describe('an open sheet', () => {
  async function openSignOutSheet() {
    const app = new TestApp();
    await app.launchSignedIn('/settings');
    await pressButton('Sign out');
    return app;
  }

  test('hides the screen below it from screen readers', async () => {
    await openSignOutSheet();

    const row = screen.getByText('Notifications', { includeHiddenElements: true });
    expect(isHiddenFromAccessibility(row)).toBe(true);
  });

  test('closes when another screen opens', async () => {
    await openSignOutSheet();

    await runAndSettle(() => router.push('/events'));

    expect(screen.queryByTestId('sheet', { includeHiddenElements: true })).toBeNull();
  });
});

describe('on Android 14', () => {
  async function launchWithStar(initialUrl: string) {
    const app = new TestApp();
    app.device.exactAlarms = new FakeExactAlarms();
    app.device.notifications.permission = 'granted';
    app.data.addStarredSession();
    await app.launchSignedIn(initialUrl);
    return app;
  }

  test('My Schedule warns that reminders can be late', async () => {
    await launchWithStar('/schedule');

    expect(screen.getByText(/Reminders can be late/)).toBeVisible();
  });

  test('the warning disappears after the user has opened system settings', async () => {
    const app = await launchWithStar('/schedule');

    await pressButton('Open settings');
    await app.resumeApp();

    expect(screen.queryByText(/Reminders can be late/)).toBeNull();
  });

  test('Settings links to the permission for exact alarms', async () => {
    const app = await launchWithStar('/settings');

    await pressButton(/On-time reminders/);

    expect(app.device.exactAlarms?.openCount).toBe(1);
  });

  test('returning to the foreground schedules a pending reminder again', async () => {
    const app = await launchWithStar('/schedule');
    const scheduleReminder = jest.spyOn(app.device.notifications, 'scheduleReminder');

    await app.resumeApp();

    expect(scheduleReminder).toHaveBeenCalledTimes(1);
  });
});
