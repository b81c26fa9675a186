import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import type { Registration } from '@/types/api';

import { emitCameraFrame, enterShortCode, queryCamera, scanQrCode } from '../camera';
import { createRegistration, createTimeRange, toSydneyInstant } from '../factories';
import { advanceTime, pressButton, runAndSettle, signInAs, signOut, typeText } from '../interactions';
import { TestApp } from '../TestApp';

/** The user is kiosk staff, with no registration of their own. */
class KioskApp extends TestApp {
  readonly liam = this.addAttendee({ firstName: 'Liam', lastName: 'Walsh' });
  readonly hanh = this.addAttendee({ firstName: 'Hạnh', lastName: 'Nguyễn' });
  readonly composites = this.data.addSession({ title: 'Composites', ...createTimeRange('09:00', '10:00') });
  readonly implants = this.data.addSession({ title: 'Implants', ...createTimeRange('10:00', '11:00') });

  constructor(now?: string) {
    super({ now });
    this.data.grantKioskRole();
  }

  addAttendee(overrides?: Partial<Registration>) {
    return this.data.addRegistration({ userId: this.data.addUser().id, ...overrides });
  }

  listRequests(pathSuffix: string) {
    return this.api.requests.filter(({ path }) => path.endsWith(pathSuffix));
  }

  hasStoredRoster() {
    return [...this.device.storage.entries.values()].some((value) => value.includes('Liam Walsh'));
  }

  /** Sets the clock without running the timers in between. */
  async setSydneyTime(time: string, date?: string) {
    jest.setSystemTime(new Date(toSydneyInstant(time, date)));
    await this.resumeApp();
  }
}

async function openKiosk(app = new KioskApp()) {
  await app.launchSignedIn('/kiosk');
  return app;
}

async function openOfflineKiosk(app = new KioskApp()) {
  await openKiosk(app);
  await app.setAirplaneMode(true);
  return app;
}

async function openCompositesDoor(app = new KioskApp()) {
  await openKiosk(app);
  await pressButton('Main entrance. Change door');
  await pressButton(/^Composites/);
  return app;
}

async function rejectScanByRevokingRole() {
  const app = await openOfflineKiosk();
  await scanQrCode(app.liam.badgeToken);
  app.data.user.roles = [];
  await app.setAirplaneMode(false);
  return app;
}

const SESSION_PROMPT = 'Which session are people entering?';

describe('access', () => {
  test('kiosk staff open the kiosk from Home', async () => {
    const app = new KioskApp();
    await app.launchSignedIn();

    await pressButton(/^Kiosk check-in/);

    expect(queryCamera()).toBeOnTheScreen();
  });

  test('the screen stays awake', async () => {
    const app = await openKiosk();

    expect(app.device.display.isKeptAwake).toBe(true);
  });

  test('the scan button on Home checks people in', async () => {
    const app = new KioskApp();
    await app.launchSignedIn();

    await pressButton('Scan a badge');
    await scanQrCode(app.liam.badgeToken);

    expect(app.liam.status).toBe('checkedIn');
  });

  test('an attendee has no kiosk row on Home', async () => {
    await new TestApp().launchSignedIn();

    expect(screen.queryByText('Kiosk check-in')).toBeNull();
  });

  test('an attendee cannot open the kiosk by link', async () => {
    await new TestApp().launchSignedIn('/kiosk');

    expect(screen.getByText('For check-in staff')).toBeVisible();
    expect(queryCamera()).toBeNull();
  });

  test('the kiosk does not scan on the day before the event', async () => {
    await openKiosk(new KioskApp(toSydneyInstant('12:00', '2027-03-17')));

    expect(screen.getByText('Check-in opens on the event day.')).toBeVisible();
    expect(queryCamera()).toBeNull();
  });
});

describe('verdicts', () => {
  test('a badge on the roster is green before any response arrives', async () => {
    const app = await openKiosk();
    app.api.setDelay(10_000);

    await scanQrCode(app.liam.badgeToken);

    expect(screen.getByText('Checked in')).toBeVisible();
    expect(screen.getByText('Liam Walsh')).toBeVisible();
  });

  test('a verdict is announced', async () => {
    const app = await openKiosk();

    await scanQrCode(app.hanh.badgeToken);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Checked in: Hạnh Nguyễn');
  });

  test('a verdict clears without a tap', async () => {
    const app = await openKiosk();
    await scanQrCode(app.liam.badgeToken);

    await advanceTime(4000);

    expect(screen.queryByText('Checked in')).toBeNull();
  });

  test('a cancelled badge is red offline, and is not queued', async () => {
    const app = new KioskApp();
    app.liam.status = 'cancelled';
    await openOfflineKiosk(app);

    await scanQrCode(app.liam.badgeToken);

    expect(screen.getByText('Not registered for this event')).toBeVisible();
    expect(screen.queryByText(/to sync/)).toBeNull();
  });

  test('a badge for another event is red once the server rejects it', async () => {
    const app = await openKiosk();

    await scanQrCode(app.addAttendee({ eventId: app.data.addEvent().id }).badgeToken);

    expect(screen.getByText('Not registered for this event')).toBeVisible();
  });

  test('a badge that is newer than the roster is green once the server confirms it', async () => {
    const app = await openKiosk();

    await scanQrCode(app.addAttendee({ firstName: 'Amir', lastName: 'Khalil' }).badgeToken);

    expect(screen.getByText('Amir Khalil')).toBeVisible();
    expect(screen.getByText('1 checked in')).toBeVisible();
  });

  test('a typed code is verified by the server', async () => {
    const app = await openKiosk();

    await enterShortCode(app.liam.badgeCode.toLowerCase());

    expect(screen.getByText('Liam Walsh')).toBeVisible();
  });

  test('an unknown badge is amber when the server does not respond in two seconds', async () => {
    const app = await openKiosk();
    app.api.setDelay(10_000);

    await scanQrCode(createRegistration().badgeToken);
    await advanceTime(2000);

    expect(screen.getByText('Saved, not yet verified')).toBeVisible();
  });

  test('an amber scan is uploaded after a reconnect', async () => {
    const app = await openOfflineKiosk();
    await enterShortCode(app.liam.badgeCode);

    await app.setAirplaneMode(false);

    expect(app.liam.status).toBe('checkedIn');
  });

  test('a late red verdict does not replace the verdict on the next badge', async () => {
    const app = await openKiosk();
    app.api.setDelay(1000);

    await scanQrCode(createRegistration().badgeToken, app.liam.badgeToken);
    await advanceTime(1000);

    expect(screen.getByText('Liam Walsh')).toBeVisible();
    expect(screen.getByText('Previous badge: Not registered for this event')).toBeOnTheScreen();
  });

  test('a QR code that is not a badge gets a message and is not sent', async () => {
    const app = await openKiosk();

    await scanQrCode('https://example.com/menu');

    expect(screen.getByText('That QR code isn’t a Cuspid badge.')).toBeOnTheScreen();
    expect(app.listRequests('/checkins')).toEqual([]);
  });

  test.each([
    ['on the roster', (app: KioskApp) => app.liam],
    ['not on the roster', (app: KioskApp) => app.addAttendee()],
  ])('with full storage, a badge that is %s gets an error and never "Saved"', async (_, getAttendee) => {
    const app = await openOfflineKiosk();
    app.device.storage.isFull = true;

    await scanQrCode(getAttendee(app).badgeToken);

    expect(screen.getByText('Scan not recorded')).toBeVisible();
    expect(screen.queryByText(/Saved|Checked in/)).toBeNull();
  });
});

describe('camera', () => {
  test('30 callbacks for one badge before a render give one result, and the next badge counts at once', async () => {
    const app = await openKiosk();

    await scanQrCode(...Array(30).fill(app.liam.badgeToken), app.hanh.badgeToken);

    expect(app.listRequests('/checkins')).toMatchObject([
      { body: { registrationId: app.liam.id } },
      { body: { registrationId: app.hanh.id } },
    ]);
    expect(screen.getByText('Hạnh Nguyễn')).toBeVisible();
  });

  test('is off while the screen is unfocused', async () => {
    await openKiosk();

    await pressButton('Find by name');

    expect(queryCamera()).toBeNull();
  });

  test('scans before leaving the screen and after returning both count', async () => {
    const app = await openKiosk();
    await scanQrCode(app.liam.badgeToken);
    await pressButton('Find by name');

    await runAndSettle(router.back);
    await scanQrCode(app.hanh.badgeToken);

    expect(screen.getByText('2 checked in')).toBeVisible();
  });
});

describe('repeat scans', () => {
  test('show the time of a check-in at another kiosk', async () => {
    const app = new KioskApp();
    Object.assign(app.liam, { status: 'checkedIn', checkedInAt: toSydneyInstant('08:12') });
    await openOfflineKiosk(app);

    await scanQrCode(app.liam.badgeToken);

    expect(screen.getByText('Checked in')).toBeVisible();
    expect(screen.getByText('Already checked in · 8:12 am')).toBeVisible();
  });

  test.each([
    ['before', openOfflineKiosk],
    ['after', openKiosk],
  ])('show the original time after an offline restart %s the upload', async (_, launchKiosk) => {
    const app = await launchKiosk();
    await scanQrCode(app.liam.badgeToken);
    await app.setAirplaneMode(true);
    await app.setSydneyTime('09:30');

    await app.restartApp('/kiosk');
    await scanQrCode(app.liam.badgeToken);

    expect(screen.getByText('Already checked in · 9:00 am')).toBeVisible();
    expect(screen.getByText('1 checked in')).toBeVisible();
  });
});

describe('queue', () => {
  test('an offline scan is green, and counts as checked in and as unsent', async () => {
    const app = await openOfflineKiosk();

    await scanQrCode(app.liam.badgeToken);

    expect(screen.getByText('Checked in')).toBeVisible();
    expect(screen.getByText('1 checked in')).toBeVisible();
    expect(screen.getByText('1 to sync')).toBeVisible();
  });

  test.each([1, 1000])(
    '%i offline scans, a restart and a reconnect upload each once, with its scan time',
    async (scanCount) => {
      const app = new KioskApp();
      const attendees = Array.from({ length: scanCount }, () => app.addAttendee());
      await openOfflineKiosk(app);
      const camera = queryCamera()!;
      const scanTimes: string[] = [];
      await runAndSettle(() => {
        for (const { badgeToken } of attendees) {
          jest.setSystemTime(Date.now() + 1000);
          scanTimes.push(new Date().toISOString());
          emitCameraFrame(camera, badgeToken);
        }
      });

      await app.restartApp('/kiosk');
      await app.setAirplaneMode(false);

      expect(app.listRequests('/checkins')).toHaveLength(scanCount);
      expect(attendees.map(({ checkedInAt }) => checkedInAt)).toEqual(scanTimes);
      expect(screen.getByText(`${scanCount.toLocaleString('en-AU')} checked in`)).toBeVisible();
    },
  );

  test('a scan accepted from a stale roster is listed as rejected, and later scans upload', async () => {
    const app = await openOfflineKiosk(new KioskApp(toSydneyInstant('08:50')));
    app.liam.status = 'cancelled';
    await app.setSydneyTime('09:00');
    await scanQrCode(app.liam.badgeToken, app.hanh.badgeToken);

    await app.setAirplaneMode(false);
    await pressButton('Review 1 rejected');

    expect([app.liam.status, app.hanh.status]).toEqual(['cancelled', 'checkedIn']);
    expect(screen.getByText('Liam Walsh')).toBeVisible();
    expect(screen.getByText('Not registered for this event')).toBeVisible();
  });

  test('a rejected scan is sent again, with its scan time, once the role is restored', async () => {
    const app = await rejectScanByRevokingRole();
    app.data.grantKioskRole();
    await app.setSydneyTime('11:00');
    await app.restartApp('/kiosk/rejected');

    await pressButton('Send again');

    expect(app.liam.checkedInAt).toMatch(/^2027-03-17T22:00/);
    expect(screen.getByText('No rejected scans')).toBeVisible();
  });

  test('a rejected scan is removed after confirmation', async () => {
    const app = await rejectScanByRevokingRole();
    await pressButton('Review');

    await pressButton('Remove');
    await pressButton('Remove scan');

    expect(screen.getByText('No rejected scans')).toBeVisible();
    expect(app.liam.status).toBe('registered');
  });

  describe('on a shared phone, after a 401 with 40 queued scans', () => {
    async function signInSecondStaffMember() {
      const app = new KioskApp();
      const attendees = Array.from({ length: 40 }, () => app.addAttendee());
      await openOfflineKiosk(app);
      await scanQrCode(...attendees.map(({ badgeToken }) => badgeToken));
      app.data.usersByToken.clear();
      await app.setAirplaneMode(false);
      await signInAs(app.data.addUser({ roles: app.data.user.roles }).email);
      return { app, attendees };
    }

    test('the second user sees and sends none', async () => {
      const { app } = await signInSecondStaffMember();

      await app.restartApp('/kiosk');

      expect(screen.getByText('0 checked in')).toBeVisible();
      expect(app.listRequests('/checkins')).toEqual([]);
    });

    test('the first user delivers all at their next sign-in', async () => {
      const { app, attendees } = await signInSecondStaffMember();
      await runAndSettle(() => router.push('/settings'));
      await signOut();

      await signInAs(app.data.user.email);

      expect(attendees.filter(({ status }) => status === 'checkedIn')).toHaveLength(40);
    });
  });
});

describe('roster', () => {
  test('is downloaded at sign-in for each event at which the user is kiosk staff', async () => {
    const app = new KioskApp();
    const secondEvent = app.data.addEvent({ startDate: '2027-06-01', endDate: '2027-06-02' });
    app.data.grantKioskRole(secondEvent.id);
    app.data.addEvent();
    await app.launchApp();

    await signInAs(app.data.user.email);

    expect(app.listRequests('/roster').map(({ path }) => path)).toEqual([
      `/events/${app.data.event.id}/roster`,
      `/events/${secondEvent.id}/roster`,
    ]);
  });

  test('is downloaded whole once a day while the kiosk is closed', async () => {
    const app = new KioskApp();
    await app.launchSignedIn();

    await app.setSydneyTime('23:00');
    await app.setSydneyTime('07:00', '2027-03-19');
    await app.restartApp();

    expect(app.listRequests('/roster').map(({ query }) => query)).toEqual([{}, {}]);
  });

  test('gains a new registration within a minute while the kiosk is open', async () => {
    const app = await openKiosk();
    const { badgeToken } = app.addAttendee({ firstName: 'Amir', lastName: 'Khalil' });

    await advanceTime(60_000);
    await app.setAirplaneMode(true);
    await scanQrCode(badgeToken);

    expect(screen.getByText('Amir Khalil')).toBeVisible();
  });

  test('shows its age', async () => {
    const app = await openOfflineKiosk();

    await app.setSydneyTime('09:13');

    expect(screen.getByText(/^Attendee list updated 1[23] min ago$/)).toBeVisible();
  });

  test('is deleted a day after the event, and the queue is kept', async () => {
    const app = await openKiosk();
    app.api.setErrorResponse({ status: 503, body: '', requestPattern: /^POST/ });
    await scanQrCode(app.liam.badgeToken);

    await app.setSydneyTime('00:00', '2027-03-22');

    expect(app.hasStoredRoster()).toBe(false);
    expect(screen.getByText(/^1 scan is waiting to sync/)).toBeVisible();
  });

  test('is deleted when the role is revoked', async () => {
    const app = new KioskApp();
    await app.launchSignedIn();
    expect(app.hasStoredRoster()).toBe(true);

    app.data.user.roles = [];
    await app.resumeApp();

    expect(app.hasStoredRoster()).toBe(false);
  });

  test('is deleted at sign-out, and a response that arrives later is not stored', async () => {
    const app = await openKiosk();
    await runAndSettle(() => router.push('/settings'));
    app.api.setDelay(5000);
    await app.resumeApp();

    await signOut();
    await advanceTime(5000);

    expect(app.hasStoredRoster()).toBe(false);
  });

  test('lets staff check a person in by name while offline', async () => {
    const app = await openOfflineKiosk();
    await pressButton('Find by name');

    await typeText('Name, practice or company', 'nguyen');
    await pressButton(/^Check in/);
    await app.setAirplaneMode(false);

    expect(screen.getByText('Checked in 9:00 am')).toBeVisible();
    expect(app.hanh.status).toBe('checkedIn');
  });
});

describe('room doors', () => {
  test('a scan records attendance for an attendee who is already checked in', async () => {
    const app = new KioskApp();
    Object.assign(app.liam, { status: 'checkedIn', checkedInAt: toSydneyInstant('08:12') });
    await openCompositesDoor(app);

    await scanQrCode(app.liam.badgeToken);

    expect(app.api.checkIns.doorScans).toMatchObject([
      { registrationId: app.liam.id, sessionId: app.composites.id },
    ]);
  });

  test('can be chosen offline at an event that was never opened', async () => {
    const app = new KioskApp();
    await app.launchApp();
    await signInAs(app.data.user.email);
    await app.setAirplaneMode(true);

    await app.restartApp('/kiosk/door');

    expect(screen.getByText('Composites')).toBeVisible();
  });

  test('the session prompt appears when the session is deleted', async () => {
    const app = await openCompositesDoor();
    app.data.sessions = [app.implants];

    await app.resumeApp();

    expect(screen.getByText(SESSION_PROMPT)).toBeVisible();
  });

  test('the chosen session and its count outlive a restart', async () => {
    const app = await openCompositesDoor();
    await scanQrCode(app.liam.badgeToken);

    await app.restartApp('/kiosk');

    expect(screen.getByRole('button', { name: 'Composites. Change door' })).toBeVisible();
    expect(screen.getByText('1 scanned here')).toBeVisible();
  });

  test('a badge shown during the session prompt counts for the session that staff choose', async () => {
    const app = await openCompositesDoor();
    await app.setSydneyTime('09:45');
    await scanQrCode(app.liam.badgeToken);

    await pressButton(/Next in this room/);
    await scanQrCode(app.liam.badgeToken);

    expect(app.api.checkIns.doorScans).toMatchObject([{ sessionId: app.implants.id }]);
  });

  test('the session prompt is not repeated after staff keep the session', async () => {
    const app = await openCompositesDoor();
    await app.setSydneyTime('09:45');

    await pressButton(/Stay on this one/);
    await app.setSydneyTime('10:05');

    expect(screen.queryByText(SESSION_PROMPT)).toBeNull();
  });

  test('the session prompt appears when the session is cancelled', async () => {
    const app = await openCompositesDoor();

    app.composites.status = 'cancelled';
    await app.resumeApp();

    expect(screen.getByText(SESSION_PROMPT)).toBeVisible();
    expect(screen.queryByText('Stay on this one')).toBeNull();
  });
});
