import { screen } from '@testing-library/react-native';

import { createTimeRange } from '../factories';
import { pressButton, pressSegment, signInAs } from '../interactions';
import { parseCsv } from '../parseCsv';
import { TestApp } from '../TestApp';

/** The user has earned 0.5 scientific hours at the selected event. */
function createTestApp() {
  const app = new TestApp();
  app.data.addRegistration();
  const session = app.api.cpd.addAttendedSession({ title: 'Medical emergencies', cpdHours: 0.5 });
  return { app, session };
}

/** Adds a one-day event at which the user earned 2 non-scientific hours. */
function addPastEvent(app: TestApp, date = '2026-08-06') {
  const event = app.data.addEvent({ name: 'Brisbane Dental Expo', startDate: date, endDate: date });
  app.data.addRegistration({ eventId: event.id });
  app.api.cpd.addAttendedSession({
    eventId: event.id,
    title: 'Buying your first practice',
    cpdHours: 2,
    cpdCategory: 'nonScientific',
    ...createTimeRange('10:00', '12:00', date),
  });
}

function readLogbook(app: TestApp) {
  return parseCsv(app.device.sharing.documents[0]!.content);
}

test('Home shows the earned and planned hours', async () => {
  const { app } = createTestApp();
  app.data.addStarredSession({ cpdHours: 3.5 });

  await app.launchSignedIn();

  expect(screen.getByText('0.5 hours earned · 3.5 planned')).toBeVisible();
});

describe('Session Detail', () => {
  test('shows the hours earned at an attended session', async () => {
    const { app, session } = createTestApp();

    await app.launchSignedIn(`/sessions/${session.id}`);

    expect(screen.getByText('0.5 CPD hours earned')).toBeVisible();
  });

  test('leads to the badge on the day of the session', async () => {
    const { app } = createTestApp();
    await app.launchSignedIn(`/sessions/${app.data.addSession().id}`);

    await pressButton('Show badge');

    expect(screen.getByLabelText('Badge QR code')).toBeVisible();
  });

  test('says how to earn the hours of a session that was not attended', async () => {
    const { app } = createTestApp();

    await app.launchSignedIn(`/sessions/${app.data.addSession().id}`);

    expect(screen.getByText('Have your badge scanned at the room door to earn CPD hours.')).toBeVisible();
  });
});

describe('My CPD', () => {
  test('without records, says how to earn hours and offers no export', async () => {
    await new TestApp().launchSignedIn('/cpd');

    expect(screen.getByText('No CPD hours yet')).toBeVisible();
    expect(screen.queryByText('Certificate')).toBeNull();
  });

  test('"This event" totals its own hours by category', async () => {
    const { app } = createTestApp();
    app.api.cpd.addAttendedSession({ cpdHours: 1.25, cpdCategory: null });
    addPastEvent(app);

    await app.launchSignedIn('/cpd');

    expect(screen.getByText('1.75 hours earned')).toBeVisible();
    expect(screen.getByText('0.5 scientific')).toBeVisible();
    expect(screen.getByText('1.25 uncategorised')).toBeVisible();
    expect(screen.getByText('Thu 18 March · Uncategorised')).toBeVisible();
  });

  test('"All events" compares each cycle, latest first, with the required hours', async () => {
    const { app } = createTestApp();
    addPastEvent(app, '2025-12-01');
    addPastEvent(app, '2025-11-30');
    await app.launchSignedIn('/cpd');

    await pressSegment('All events');

    expect(screen.getAllByText(/required$/).map(({ children }) => children.join(''))).toEqual([
      '2.5 of 60 required',
      '0.5 of 48 required',
      '2 of 60 required',
      '0 of 48 required',
    ]);
  });

  test('opening the screen fetches hours that an organiser has corrected', async () => {
    const { app, session } = createTestApp();
    await app.launchSignedIn();
    session.cpdHours = 1;

    await pressButton(/^My CPD/);

    expect(screen.getByText('1 hour earned')).toBeVisible();
  });
});

describe('exports', () => {
  test('the logbook has a row for each session of this event', async () => {
    const { app, session } = createTestApp();
    session.speakerIds = [app.data.addSpeaker().id, app.data.addSpeaker({ name: 'Zoë Nguyễn' }).id];
    addPastEvent(app);
    await app.launchSignedIn('/cpd');

    await pressButton('Logbook CSV');

    expect(readLogbook(app)).toEqual([
      {
        Date: '2027-03-18',
        Provider: 'Cuspid Events',
        Event: 'Sydney Dental Expo',
        Title: 'Medical emergencies',
        Speakers: 'Dr Mei Tanaka; Zoë Nguyễn',
        Hours: '0.5',
        Category: 'Scientific',
      },
    ]);
  });

  test('a cancelled session is omitted', async () => {
    const { app } = createTestApp();
    app.api.cpd.addAttendedSession({ status: 'cancelled' });
    await app.launchSignedIn('/cpd');

    await pressButton('Logbook CSV');

    expect(readLogbook(app)).toMatchObject([{ Title: 'Medical emergencies' }]);
  });

  test('the certificate is shared offline, without an earlier visit to My CPD', async () => {
    const { app } = createTestApp();
    await app.launchSignedIn();
    await app.setAirplaneMode(true);
    await app.restartApp('/cpd');

    await pressButton('Certificate');

    expect(app.device.sharing.documents).toEqual([
      {
        baseName: 'sydney-cpd-certificate',
        format: 'pdf',
        content: expect.stringContaining('Medical emergencies'),
      },
    ]);
  });

  test('a failed export shows an error and can be tried again', async () => {
    const { app } = createTestApp();
    jest.spyOn(app.device.sharing, 'shareDocument').mockRejectedValue(new Error('ENOSPC'));
    await app.launchSignedIn('/cpd');

    await pressButton('Certificate');

    expect(screen.getByText('Something went wrong. Please try again.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Certificate' })).toBeEnabled();
  });
});

describe('account deletion', () => {
  test('offers the records of all events when no event is selected', async () => {
    const app = new TestApp();
    addPastEvent(app, '2025-08-07');
    addPastEvent(app, '2026-08-06');
    await app.launchApp();
    await signInAs(app.data.user.email);
    await pressButton('Settings');

    await pressButton('Delete account');
    await pressButton('Logbook CSV');

    expect(readLogbook(app)).toMatchObject([{ Date: '2025-08-07' }, { Date: '2026-08-06' }]);
  });

  test('offers no export without records', async () => {
    await new TestApp().launchSignedIn('/settings');

    await pressButton('Delete account');

    expect(screen.queryByText('Save your CPD record first')).toBeNull();
  });

  test('says so when the records cannot be loaded', async () => {
    const { app } = createTestApp();
    app.api.setErrorResponse({ status: 503, body: '', requestPattern: /attendance/ });
    await app.launchSignedIn('/settings');

    await pressButton('Delete account');

    expect(screen.getByText('We couldn’t check for CPD hours to save first.')).toBeVisible();
  });
});
