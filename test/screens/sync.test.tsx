import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createScheduleItem, createTimeRange, toSydneyInstant } from '../factories';
import { UNAUTHORIZED_CLOSE_CODE } from '../fakeApi/FakeLiveServer';
import { advanceTime, pressButton, pressTab, runAndSettle, signOut } from '../interactions';
import {
  announceContentChange,
  announceUserChange,
  createAppWithStar,
  launchAppWithStar,
  recordRequestPaths,
  runAndSync,
} from '../liveUpdates';
import { TestApp } from '../TestApp';

const AFTERNOON = createTimeRange('14:00', '15:00');
const AFTERNOON_REMINDERS = [toSydneyInstant('13:50')];

function failRequests(app: TestApp, requestPattern: RegExp) {
  app.api.setErrorResponse({
    status: 503,
    body: { code: 'unavailable', message: 'Try later.' },
    requestPattern,
  });
}

function pullToRefresh() {
  return runAndSettle(() => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}

function getPushToken(app: TestApp) {
  return app.api.settings.getSettings(app.data.user).pushToken;
}

describe('Content sync', () => {
  test('added, renamed and deleted sessions reach the Program', async () => {
    const { app, session } = createAppWithStar();
    app.data.addSession({ title: 'Implants' });
    await app.launchSignedIn('/program');
    app.data.sessions = [{ ...session, title: 'Veneers' }];
    app.data.addSession({ title: 'Aligners' });

    await announceContentChange(app);

    expect(screen.getByText('Veneers')).toBeVisible();
    expect(screen.getByText('Aligners')).toBeVisible();
    expect(screen.queryByText(/Composites|Implants/)).toBeNull();
  });

  test('a renamed event reaches Home', async () => {
    const { app } = await launchAppWithStar('/');
    app.data.event.name = 'Harbour Dental Show';

    await announceContentChange(app);

    expect(screen.getByText('Harbour Dental Show')).toBeVisible();
  });

  test('a burst of changes costs one request', async () => {
    const { app, session } = await launchAppWithStar();

    const paths = await recordRequestPaths(app, () =>
      runAndSync(() => {
        for (const room of ['Room 1', 'Room 2', 'Room 3']) {
          session.room = room;
          app.device.liveServer.announceContentChange();
        }
      }),
    );

    expect(paths).toEqual(['/sync']);
  });

  test('a message with the cached revision costs no request', async () => {
    const { app, session } = await launchAppWithStar();
    session.room = 'Room 1';
    await announceContentChange(app);

    expect(await recordRequestPaths(app, () => announceContentChange(app))).toEqual([]);
  });

  test('a change to an event that the user has no part in costs no request', async () => {
    const { app } = createAppWithStar();
    const otherEvent = app.data.addEvent();
    await app.launchSignedIn('/schedule');

    expect(await recordRequestPaths(app, () => announceContentChange(app, otherEvent))).toEqual([]);
  });

  test('returning to the foreground sends each request once and reloads no list', async () => {
    const { app } = await launchAppWithStar();

    const paths = await recordRequestPaths(app, async () => {
      await app.resumeApp();
      await advanceTime(5000);
    });

    expect(paths).toEqual([...new Set(paths)]);
    expect(paths).toEqual(expect.arrayContaining(['/me', '/registrations', '/schedule', '/sync']));
    expect(paths).not.toContain(`/events/${app.data.event.id}/sessions`);
  });

  test('a sync does not rewrite an unchanged list', async () => {
    const { app, session } = await launchAppWithStar();
    const multiSet = jest.spyOn(app.device.storage, 'multiSet');
    const speaker = app.data.addSpeaker();

    await announceContentChange(app);

    const writtenText = JSON.stringify(multiSet.mock.calls);
    expect(writtenText).toContain(speaker.bio);
    expect(writtenText).not.toContain(session.description);
  });

  test('"Last updated" shows a sync that found no change, after an offline restart too', async () => {
    const { app } = await launchAppWithStar('/program');
    jest.setSystemTime(new Date(toSydneyInstant('09:30')));
    await app.resumeApp();
    await app.setAirplaneMode(true);

    await app.restartApp('/program');

    expect(screen.getByText('You’re offline. Last updated 9:30 am Sydney time')).toBeVisible();
  });

  test('a change that could not be stored is synced again after a restart', async () => {
    const { app, session } = await launchAppWithStar('/program');
    app.device.storage.isFull = true;
    session.title = 'Veneers';
    await announceContentChange(app);
    app.device.storage.isFull = false;
    await app.resumeApp();

    await app.restartApp('/program');

    expect(screen.getByText('Veneers')).toBeVisible();
  });

  test('a server that is behind the cache causes a reload of the lists', async () => {
    const { app, session } = createAppWithStar();
    app.data.event.revision = 50;
    await app.launchSignedIn('/program');
    app.data.event.revision = 10;
    session.title = 'Veneers';

    await app.resumeApp();

    expect(screen.getByText('Veneers')).toBeVisible();
  });

  test('a list that failed to load is loaded by a retry', async () => {
    const { app } = createAppWithStar();
    failRequests(app, /sessions$/);
    await app.launchSignedIn('/program');
    app.api.setErrorResponse(null);

    await advanceTime(5000);

    expect(screen.getByText('Composites')).toBeVisible();
  });

  test('a failed sync is retried', async () => {
    const { app, session } = await launchAppWithStar();
    failRequests(app, /sync/);
    Object.assign(session, AFTERNOON);
    await announceContentChange(app);
    app.api.setErrorResponse(null);

    await advanceTime(2000);

    expect(await app.listReminderTimes()).toEqual(AFTERNOON_REMINDERS);
  });

  test.each(['/program', '/schedule'])(
    'a slow sync does not overwrite a later refresh of %s',
    async (url) => {
      const { app, session } = await launchAppWithStar(url);
      app.api.setDelay(5000);
      session.title = 'Older title';
      await announceContentChange(app);
      app.api.setDelay(0);
      session.title = 'Newer title';
      app.api.sync.commitChanges(app.data.event);
      await pullToRefresh();
      app.api.setOffline(true);

      await advanceTime(5000);

      expect(screen.getByText('Newer title')).toBeVisible();
    },
  );

  test.each(['/program', '/schedule'])(
    'a slow refresh of %s does not overwrite a later sync',
    async (url) => {
      const { app, session } = await launchAppWithStar(url);
      app.api.setDelay(5000);
      await pullToRefresh();
      app.api.setDelay(0);
      session.title = 'Newer title';
      await announceContentChange(app);
      app.api.setOffline(true);

      await advanceTime(5000);

      expect(screen.getByText('Newer title')).toBeVisible();
    },
  );

  test('an unpublished event closes and loses its reminders', async () => {
    const { app } = await launchAppWithStar();
    app.data.events = [];
    app.data.sessions = [];

    await announceContentChange(app);

    expect(screen.getByText('No upcoming events')).toBeVisible();
    expect(await app.listReminderTimes()).toEqual([]);
  });

  test('a newly published event appears in the picker', async () => {
    const { app } = await launchAppWithStar('/events');

    await announceContentChange(app, app.data.addEvent({ name: 'Brisbane Dental Expo' }));

    expect(screen.getByText('Brisbane Dental Expo')).toBeVisible();
  });
});

describe('Offline preload', () => {
  test.each([
    ['/connections', 'No connections yet'],
    ['/cpd', 'No CPD hours yet'],
  ])('%s works offline when only the Badge has been opened', async (url, expectedText) => {
    const { app } = await launchAppWithStar('/badge');
    await app.setAirplaneMode(true);

    await app.restartApp(url);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('a registered event stays current while another is selected', async () => {
    const app = new TestApp();
    const otherEvent = app.data.addEvent();
    app.data.addRegistration({ eventId: otherEvent.id });
    await app.launchSignedIn();

    app.data.addSession({ eventId: otherEvent.id, title: 'Aligners' });
    await announceContentChange(app, otherEvent);
    await app.setAirplaneMode(true);
    await app.restartApp('/program');

    expect(screen.getByText('Aligners')).toBeVisible();
  });
});

describe('Schedule items', () => {
  test('a reminder follows its session when the schedule refetch fails', async () => {
    const { app, session } = await launchAppWithStar();
    failRequests(app, /schedule/);
    Object.assign(session, AFTERNOON);

    await app.resumeApp();

    expect(await app.listReminderTimes()).toEqual(AFTERNOON_REMINDERS);
  });

  test('a reminder follows its session at an event that is not selected', async () => {
    const { app, session } = createAppWithStar();
    const otherEvent = app.data.addEvent();
    session.eventId = otherEvent.id;
    await app.launchSignedIn('/schedule');
    Object.assign(session, AFTERNOON);

    await announceContentChange(app, otherEvent);

    expect(await app.listReminderTimes()).toEqual(AFTERNOON_REMINDERS);
  });

  test('a meeting follows the booth of its exhibitor', async () => {
    const { app } = createAppWithStar();
    const exhibitor = app.data.addExhibitor();
    const item = createScheduleItem({ eventId: app.data.event.id, room: 'Booth A12' });
    app.data.meetingItems.push({
      ...item,
      userId: app.data.user.id,
      sessionId: null,
      exhibitorId: exhibitor.id,
    });
    await app.launchSignedIn('/schedule');
    exhibitor.boothNumber = 'C7';

    await announceContentChange(app);

    const reminders = await app.device.notifications.listReminders();
    expect(reminders.find(({ id }) => id === item.id)?.body).toContain('Booth C7');
  });

  test('pull to refresh on the Program updates My Schedule', async () => {
    const { session } = await launchAppWithStar('/program');
    session.title = 'Veneers';

    await pullToRefresh();
    await pressTab('Schedule');

    expect(screen.getByText('Veneers')).toBeVisible();
  });

  test('pull to refresh on My Schedule updates the Program', async () => {
    const { app } = await launchAppWithStar();
    app.data.addSession({ title: 'Aligners' });

    await pullToRefresh();
    await pressTab('Program');

    expect(screen.getByText('Aligners')).toBeVisible();
  });
});

describe('Live connection', () => {
  test('userChanged refetches the schedule', async () => {
    const { app } = await launchAppWithStar();
    app.data.addStarredSession({ title: 'Aligners' });

    await announceUserChange(app);

    expect(screen.getByText('Aligners')).toBeVisible();
  });

  test('resync finds a change that had no message', async () => {
    const { app, session } = await launchAppWithStar();
    Object.assign(session, AFTERNOON);

    await runAndSettle(() => app.device.liveServer.sendMessage({ type: 'resync' }));
    await advanceTime(5000);

    expect(await app.listReminderTimes()).toEqual(AFTERNOON_REMINDERS);
  });

  test('a reconnection finds a change made during the gap', async () => {
    const { app, session } = await launchAppWithStar();
    Object.assign(session, AFTERNOON);

    await runAndSettle(() => app.device.liveServer.closeSockets());
    await advanceTime(4000);

    expect(await app.listReminderTimes()).toEqual(AFTERNOON_REMINDERS);
  });

  test('a network that blocks WebSockets still syncs on foreground', async () => {
    const { app, session } = await launchAppWithStar();
    app.device.liveServer.isBlocked = true;
    Object.assign(session, AFTERNOON);

    await app.resumeApp();
    await advanceTime(1000);

    expect(await app.listReminderTimes()).toEqual(AFTERNOON_REMINDERS);
  });

  test('the socket stays closed in the background, even when the phone reconnects', async () => {
    const { app } = await launchAppWithStar();

    await app.setForeground(false);
    await app.setAirplaneMode(true);
    await app.setAirplaneMode(false);

    expect(app.device.liveServer.sockets.size).toBe(0);
  });

  test('close code 4401 signs the user out', async () => {
    const { app } = await launchAppWithStar();

    await runAndSettle(() => app.device.liveServer.closeSockets(UNAUTHORIZED_CLOSE_CODE));

    expect(screen.getByRole('button', { name: 'Email me a code' })).toBeVisible();
  });
});

describe('Push registration', () => {
  test('the token is sent once the first star has obtained permission', async () => {
    const app = new TestApp();
    app.data.addSession({ title: 'Composites' });
    await app.launchSignedIn('/program');
    expect(app.device.push.isRegistered).toBe(false);

    await pressButton('Add Composites to My Schedule');

    expect(app.api.settings.getSettings(app.data.user)).toMatchObject({
      pushToken: 'device-token',
      pushPlatform: 'ios',
    });
  });

  test('an unchanged token is sent only once', async () => {
    const { app } = await launchAppWithStar();

    await app.restartApp();

    expect(app.api.requests.filter(({ method }) => method === 'PUT')).toHaveLength(1);
  });

  test('a replaced token is sent on foreground', async () => {
    const { app } = await launchAppWithStar();
    app.device.push.token = 'new-token';

    await app.resumeApp();

    expect(getPushToken(app)).toBe('new-token');
  });

  test('a revoked permission removes the token, so that notices go by email', async () => {
    const { app } = await launchAppWithStar();
    app.device.notifications.permission = 'denied';

    await app.resumeApp();

    expect(getPushToken(app)).toBeNull();
  });

  test('a failed registration leaves the stored token, sync and reminders working', async () => {
    const { app, session } = await launchAppWithStar();
    app.device.push.token = null;
    Object.assign(session, AFTERNOON);

    await app.resumeApp();

    expect(getPushToken(app)).toBe('device-token');
    expect(await app.listReminderTimes()).toEqual(AFTERNOON_REMINDERS);
  });
});

describe('Sign-out', () => {
  test('closes the socket and unregisters from push', async () => {
    const { app } = await launchAppWithStar('/settings');

    await signOut();

    expect(app.device.liveServer.sockets.size).toBe(0);
    expect(app.device.push.isRegistered).toBe(false);
  });

  test('a sync response that arrives afterwards stores nothing', async () => {
    const { app } = await launchAppWithStar('/settings');
    app.api.setDelay(5000);
    app.data.sessions = [];
    await announceContentChange(app);
    await signOut();

    await advanceTime(5000);

    expect((await app.device.storage.getAllKeys()).join()).not.toContain(app.data.user.id);
  });
});
