import { screen } from '@testing-library/react-native';

import type { Session } from '@/types/api';

import { createScheduleItem, createTimeRange, toSydneyInstant } from '../factories';
import { advanceTime, pressButton, pressTab } from '../interactions';
import {
  announceContentChange,
  announceUserChange,
  createAppWithStar,
  launchAppWithStar,
  runAndSync,
} from '../liveUpdates';
import { TestApp } from '../TestApp';

const NOTICE_LABEL = /^(Session|Meeting) (moved|cancelled|back on|booked)\./;

function getNotice() {
  return screen.getByRole('button', { name: NOTICE_LABEL });
}

function queryNotice() {
  return screen.queryByRole('button', { name: NOTICE_LABEL });
}

function moveToAfternoon(session: Session) {
  Object.assign(session, { previousStartsAt: session.startsAt, ...createTimeRange('14:00', '15:00') });
}

function addMeeting({ data }: TestApp, exhibitorId = data.addExhibitor().id) {
  const item = createScheduleItem({ eventId: data.event.id, title: 'Jo Nguyen', room: 'Booth A12' });
  data.meetingItems.push({ ...item, userId: data.user.id, sessionId: null, exhibitorId });
}

describe('Moved session', () => {
  test('sync and push together give one reminder, at 13:50, and one notice', async () => {
    const { app, session } = await launchAppWithStar();
    moveToAfternoon(session);

    await announceContentChange(app);
    await runAndSync(() => app.device.push.emitSessionMoved(session.eventId, session.id));

    expect(await app.listReminderTimes()).toEqual([toSydneyInstant('13:50')]);
    expect(getNotice()).toHaveAccessibleName(
      'Session moved. Composites. 2:00 – 3:00 pm Sydney time. Theatre A. Was 10:00 – 11:00 am Sydney time',
    );
    expect(screen.queryByText(/more change/)).toBeNull();
  });

  test('a push alone gives the notice', async () => {
    const { app, session } = await launchAppWithStar();
    moveToAfternoon(session);

    await runAndSync(() => app.device.push.emitSessionMoved(session.eventId, session.id));

    expect(getNotice()).toHaveTextContent(/Session moved/);
  });

  test('a room change names both rooms', async () => {
    const { app, session } = await launchAppWithStar();
    session.room = 'Room 4';

    await announceContentChange(app);

    expect(getNotice()).toHaveAccessibleName(/Room 4\. Was Theatre A$/);
  });

  test('a move to another day names both days', async () => {
    const { app, session } = await launchAppWithStar();
    Object.assign(session, createTimeRange('10:00', '11:00', '2027-03-19'));

    await announceContentChange(app);

    expect(getNotice()).toHaveAccessibleName(/Fri 19 March .* Was Thu 18 March$/);
  });

  test('a move made while the app was closed gives a notice at launch', async () => {
    const { app, session } = await launchAppWithStar();
    moveToAfternoon(session);

    await app.restartApp();

    expect(getNotice()).toHaveTextContent(/Session moved/);
  });

  test('a session that was starred offline and moved meanwhile gives a notice on reconnect', async () => {
    const app = new TestApp();
    const session = app.data.addSession({ title: 'Composites' });
    await app.launchSignedIn('/program');
    await app.setAirplaneMode(true);
    await pressButton('Add Composites to My Schedule');
    moveToAfternoon(session);

    await app.setAirplaneMode(false);

    expect(getNotice()).toHaveTextContent(/Session moved/);
  });

  test('a star that is still queued gets the new reminder and the notice', async () => {
    const app = new TestApp();
    const session = app.data.addSession({ title: 'Composites' });
    await app.launchSignedIn('/program');
    app.api.setErrorResponse({ status: 503, body: '', requestPattern: /PUT \/schedule/ });
    await pressButton('Add Composites to My Schedule');

    moveToAfternoon(session);
    await announceContentChange(app);

    expect(await app.listReminderTimes()).toEqual([toSydneyInstant('13:50')]);
    expect(getNotice()).toHaveTextContent(/Session moved/);
  });

  test('a session that is not starred gives no notice', async () => {
    const app = new TestApp();
    const session = app.data.addSession();
    await app.launchSignedIn('/program');
    moveToAfternoon(session);

    await announceContentChange(app);

    expect(screen.getByText('Moved from 10:00 am')).toBeVisible();
    expect(queryNotice()).toBeNull();
  });

  test('a new title gives no notice', async () => {
    const { app, session } = await launchAppWithStar();
    session.title = 'Veneers';

    await announceContentChange(app);

    expect(queryNotice()).toBeNull();
  });

  test('a correction to a session that is over gives no notice', async () => {
    const { app, session } = await launchAppWithStar();
    jest.setSystemTime(new Date(toSydneyInstant('12:00')));
    session.room = 'Room 4';

    await announceContentChange(app);

    expect(queryNotice()).toBeNull();
  });
});

describe('Cancelled session', () => {
  test('shows "Cancelled", with no reminder and no clash, and is not next on Home', async () => {
    const { app, session } = createAppWithStar();
    app.data.addRegistration();
    app.data.addStarredSession({ title: 'Aligners', ...createTimeRange('10:30', '11:30') });
    await app.launchSignedIn('/schedule');
    session.status = 'cancelled';

    await announceContentChange(app);
    await pressButton('Dismiss this change');

    expect(screen.getByText('Cancelled')).toBeVisible();
    expect(screen.queryByText('Clash')).toBeNull();
    expect(await app.listReminderTimes()).toEqual([toSydneyInstant('10:20')]);
    await pressTab('Home');
    expect(screen.getByText('Aligners')).toBeVisible();
    expect(screen.queryByText('Composites')).toBeNull();
  });

  test('a reinstatement replaces the notice', async () => {
    const { app, session } = await launchAppWithStar();
    session.status = 'cancelled';
    await announceContentChange(app);
    session.status = 'scheduled';

    await announceContentChange(app);

    expect(getNotice()).toHaveTextContent(/Session back on/);
    expect(screen.queryByText(/more change/)).toBeNull();
  });

  test.each([
    ['open', announceContentChange],
    ['closed', (app: TestApp) => app.restartApp()],
  ])('a deletion while the app is %s gives a notice and cancels the reminder', async (_state, syncApp) => {
    const { app } = await launchAppWithStar();
    app.data.sessions = [];

    await syncApp(app);

    expect(getNotice()).toHaveAccessibleName(/^Session cancelled\. Composites/);
    expect(await app.listReminderTimes()).toEqual([]);
  });

  test('the notice of a deleted session opens My Schedule', async () => {
    const { app } = await launchAppWithStar('/program');
    app.data.sessions = [];
    await announceContentChange(app);

    await pressButton(NOTICE_LABEL);

    expect(screen.getByText('Nothing planned yet')).toBeVisible();
  });

  test('a star that was removed on another phone gives no notice', async () => {
    const { app } = await launchAppWithStar();
    app.data.stars = [];

    await app.resumeApp();

    expect(screen.getByText('Nothing planned yet')).toBeVisible();
    expect(queryNotice()).toBeNull();
  });
});

describe('Meetings', () => {
  test('a booking at the booth of a representative gives a notice', async () => {
    const app = new TestApp();
    const exhibitorId = app.data.addExhibitor().id;
    app.data.grantExhibitorRole(exhibitorId);
    await app.launchSignedIn('/program');
    addMeeting(app, exhibitorId);

    await runAndSync(() =>
      app.device.push.emitMessage({ kind: 'meetingBooked', eventId: app.data.event.id }),
    );

    expect(getNotice()).toHaveAccessibleName(/^Meeting booked\. Jo Nguyen/);
  });

  test('a booking that the attendee made on another phone gives no notice', async () => {
    const { app } = await launchAppWithStar();
    addMeeting(app);

    await announceUserChange(app);

    expect(queryNotice()).toBeNull();
  });

  test('a cancellation by the other side gives a notice', async () => {
    const app = new TestApp();
    addMeeting(app);
    await app.launchSignedIn('/program');
    app.data.meetingItems = [];

    await announceUserChange(app);

    expect(getNotice()).toHaveAccessibleName(/^Meeting cancelled\. Jo Nguyen/);
  });
});

describe('A notice', () => {
  async function launchWithNotice() {
    const { app, session } = await launchAppWithStar('/program');
    moveToAfternoon(session);
    await announceContentChange(app);
    return app;
  }

  async function launchWithTwoNotices() {
    const { app } = createAppWithStar();
    app.data.addStarredSession({ title: 'Aligners', ...createTimeRange('12:00', '13:00') });
    await app.launchSignedIn('/program');
    for (const session of app.data.sessions) session.room = 'Room 4';
    await announceContentChange(app);
  }

  test('opens its session and disappears', async () => {
    await launchWithNotice();

    await pressButton(NOTICE_LABEL);

    expect(screen.getByRole('heading', { name: 'Composites' })).toBeVisible();
    expect(queryNotice()).toBeNull();
  });

  test('stays through time and a restart', async () => {
    const app = await launchWithNotice();

    await advanceTime(120_000);
    await app.restartApp();

    expect(getNotice()).toBeOnTheScreen();
  });

  test('does not return once dismissed', async () => {
    const app = await launchWithNotice();

    await pressButton('Dismiss this change');
    await app.restartApp();

    expect(queryNotice()).toBeNull();
  });

  test('disappears when the user removes the star', async () => {
    await launchWithNotice();

    await pressButton('Remove Composites from My Schedule');

    expect(queryNotice()).toBeNull();
  });

  test('is followed by the notice of the next item', async () => {
    await launchWithTwoNotices();

    await pressButton('Dismiss this change');

    expect(getNotice()).toHaveTextContent(/Aligners/);
  });

  test('can dismiss the ones that follow it', async () => {
    await launchWithTwoNotices();

    await pressButton('Dismiss all');

    expect(queryNotice()).toBeNull();
  });
});

describe('Recovery screen', () => {
  async function launchWithRenderError() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest
      .spyOn(jest.requireActual('@/helpers/schedule/clashes'), 'findClashingItemIds')
      .mockImplementation(() => {
        throw new Error('Render failed');
      });
    return (await launchAppWithStar()).app;
  }

  afterEach(() => jest.restoreAllMocks());

  test('a render error is shown and reported', async () => {
    const app = await launchWithRenderError();

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
    expect(app.device.crashReporter.reportError.mock.calls).toEqual([[new Error('Render failed')]]);
  });

  test('"Try again" returns to the app', async () => {
    await launchWithRenderError();
    jest.restoreAllMocks();

    await pressButton('Try again');

    expect(screen.getByTestId('tab-Home')).toBeVisible();
  });

  test('"Sign out" leaves an error that persists', async () => {
    await launchWithRenderError();

    await pressButton('Sign out');

    expect(screen.getByRole('button', { name: 'Email me a code' })).toBeVisible();
  });
});
