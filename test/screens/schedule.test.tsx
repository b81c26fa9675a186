import { fireEvent, screen } from '@testing-library/react-native';

import { createTimeRange, toSydneyInstant } from '../factories';
import {
  advanceTime,
  pressButton,
  pressSegment,
  pressSwipeAction,
  pressTab,
  runAndSettle,
  settleApp,
} from '../interactions';
import { launchAppWithStar } from '../liveUpdates';
import { TestApp } from '../TestApp';

const STAR_LABEL = 'Add Composites to My Schedule';

async function openProgram() {
  const app = new TestApp();
  app.data.addSession({ title: 'Composites' });
  await app.launchSignedIn('/program');
  return app;
}

describe('My Schedule', () => {
  test('shows the empty state', async () => {
    await new TestApp().launchSignedIn('/schedule');

    expect(screen.getByText('Your schedule is empty — add sessions from the Program.')).toBeVisible();
  });

  test('acceptance check 4: overlapping sessions are both kept and both show "Clash"', async () => {
    const app = new TestApp();
    app.data.addStarredSession(createTimeRange('10:00', '11:00'));
    app.data.addSession({ title: 'Composites', ...createTimeRange('10:30', '11:30') });
    await app.launchSignedIn('/program');

    await pressButton(STAR_LABEL);
    await pressTab('Schedule');

    expect(screen.getAllByText('Clash')).toHaveLength(2);
    expect(app.data.stars).toHaveLength(2);
  });

  test('the swipe action removes the star', async () => {
    const { app } = await launchAppWithStar();

    await pressSwipeAction('Remove');

    expect(app.data.stars).toEqual([]);
  });

  test('the screen reader action removes the star', async () => {
    const { app } = await launchAppWithStar();

    fireEvent(screen.getByRole('button', { name: 'Composites' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'remove' },
    });
    await settleApp();

    expect(app.data.stars).toEqual([]);
  });

  test('undo restores a removed session', async () => {
    await launchAppWithStar();
    await pressSwipeAction('Remove');

    await pressButton('Undo');

    expect(screen.getByText('Composites')).toBeVisible();
  });

  test('a star made offline survives a restart', async () => {
    const app = await openProgram();
    await app.setAirplaneMode(true);
    await pressButton(STAR_LABEL);

    await app.restartApp('/schedule');

    expect(screen.getByText('Composites')).toBeVisible();
  });

  test('a star made offline is sent on reconnect', async () => {
    const app = await openProgram();
    await app.setAirplaneMode(true);
    await pressButton(STAR_LABEL);

    await app.setAirplaneMode(false);

    expect(app.data.stars).toHaveLength(1);
  });

  test('a rejected star is reverted with the message of the server', async () => {
    const app = await openProgram();
    app.data.sessions = [];

    await pressButton(STAR_LABEL);

    expect(screen.getByText('Not saved: This session is no longer in the program.')).toBeOnTheScreen();
    expect(screen.getByLabelText(STAR_LABEL)).toBeVisible();
  });

  test('a star that cannot be stored is not shown as saved', async () => {
    const app = await openProgram();
    app.device.storage.isFull = true;

    await pressButton(STAR_LABEL);

    expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText(STAR_LABEL)).toBeVisible();
  });

  test('a slow refetch does not remove an acknowledged star or its reminder', async () => {
    const app = await openProgram();
    app.api.setDelay(5000);
    await app.resumeApp();
    app.api.setDelay(0);
    await pressButton(STAR_LABEL);
    app.api.setOffline(true);

    await advanceTime(5000);

    expect(screen.getByLabelText('Remove Composites from My Schedule')).toBeVisible();
    expect(await app.listReminderTimes()).toHaveLength(1);
  });
});

describe('Reminders', () => {
  test('acceptance check 3: starring a 10:00 session lists it and sets a reminder for 09:50', async () => {
    const app = await openProgram();

    await pressButton(STAR_LABEL);
    await pressTab('Schedule');

    expect(screen.getByRole('button', { name: 'Composites' })).toHaveTextContent(/Reminder 9:50 am/);
    expect(await app.listReminderTimes()).toEqual(['2027-03-17T22:50:00.000Z']);
  });

  test('permission is not requested at launch', async () => {
    const app = await openProgram();

    expect(app.device.notifications.permission).toBe('undetermined');
  });

  test('with permission denied, the banner opens system settings', async () => {
    const app = await openProgram();
    app.device.notifications.promptResult = 'denied';
    await pressButton(STAR_LABEL);
    await pressTab('Schedule');

    await pressButton('Open settings');

    expect(app.device.openSystemSettings).toHaveBeenCalled();
  });

  test('removing an item cancels its reminder', async () => {
    const { app } = await launchAppWithStar();

    await pressSwipeAction('Remove');

    expect(await app.listReminderTimes()).toEqual([]);
  });

  test('changing the lead time offline reschedules reminders', async () => {
    const { app } = await launchAppWithStar('/settings');
    await app.setAirplaneMode(true);

    await pressSegment('30 min');

    expect(await app.listReminderTimes()).toEqual([toSydneyInstant('09:30')]);
  });

  test('two launches with three items and no pending notifications leave exactly three', async () => {
    const app = new TestApp();
    app.device.notifications.permission = 'granted';
    for (const hour of [10, 12, 14]) app.data.addStarredSession(createTimeRange(`${hour}:00`, `${hour}:30`));

    await app.launchSignedIn();
    await app.restartApp();

    expect(await app.listReminderTimes()).toHaveLength(3);
  });

  test('a tap on a reminder opens its session', async () => {
    const { app } = await launchAppWithStar('/settings');
    const [reminder] = await app.device.notifications.listReminders();

    await runAndSettle(() => app.device.notifications.tapNotification(reminder!.target));

    expect(screen.getByRole('heading', { name: 'Composites' })).toBeVisible();
  });

  test('a tap that launches the app opens its session above the tabs', async () => {
    const { app } = await launchAppWithStar();
    const [reminder] = await app.device.notifications.listReminders();
    screen.unmount();
    app.device.notifications.tapNotification(reminder!.target);

    await app.launchApp();

    expect(screen.getByRole('heading', { name: 'Composites' })).toBeVisible();
    expect(screen.getByTestId('tab-Home', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});
