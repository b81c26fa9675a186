import { fireEvent, screen } from '@testing-library/react-native';

import type { Registration } from '@/types/api';

import { cameraPermission, enterShortCode, queryCamera, scanQrCode } from '../camera';
import { toSydneyInstant } from '../factories';
import { VENUE_CODE } from '../fakeApi/routes/checkIns';
import { advanceTime, pressButton, typeText } from '../interactions';
import { TestApp } from '../TestApp';

const INSIDE_GEOFENCE = { latitude: -33.877, longitude: 151.199 };
const OUTSIDE_GEOFENCE = { latitude: -33.8568, longitude: 151.2153 };

function createAttendeeApp({ now, ...overrides }: Partial<Registration> & { now?: string } = {}) {
  const app = new TestApp({ now });
  return { app, registration: app.data.addRegistration(overrides) };
}

async function openCheckIn(options?: Parameters<typeof createAttendeeApp>[0]) {
  const attendeeApp = createAttendeeApp(options);
  await attendeeApp.app.launchSignedIn('/check-in');
  return attendeeApp;
}

async function openVenueScanner(options?: Parameters<typeof createAttendeeApp>[0]) {
  const attendeeApp = await openCheckIn(options);
  await pressButton('Scan the venue code');
  return attendeeApp;
}

describe('check-in by venue code', () => {
  test('acceptance check 7: with location denied, the venue code checks in and shows the time', async () => {
    const { app, registration } = createAttendeeApp();
    app.device.location.permission = 'denied';
    await app.launchSignedIn();
    await pressButton(/^Check-in/);

    await pressButton('Scan the venue code');
    await scanQrCode(VENUE_CODE);

    expect(registration.status).toBe('checkedIn');
    expect(screen.getByText('You’re checked in')).toBeVisible();
    expect(screen.getByText('9:00 am')).toBeVisible();
  });

  test('is accepted on the first day in Sydney while the UTC date is still the day before', async () => {
    const { registration } = await openVenueScanner({ now: '2027-03-17T21:00:00Z' });

    await scanQrCode(VENUE_CODE);

    expect(registration.status).toBe('checkedIn');
  });

  test('shows the rejection of a wrong code, and offers another attempt', async () => {
    await openVenueScanner();

    await scanQrCode('AAAA2222');

    expect(screen.getByText(/not this event's check-in code/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Scan the venue code' })).toBeVisible();
  });

  test('shows "Pending" while offline, also after a restart', async () => {
    const { app } = await openVenueScanner();
    await app.setAirplaneMode(true);

    await scanQrCode(VENUE_CODE);
    await app.restartApp('/check-in');

    expect(screen.getByText('Pending')).toBeVisible();
  });

  test('is confirmed with its scan time after a reconnect', async () => {
    const { app } = await openVenueScanner();
    await app.setAirplaneMode(true);
    await scanQrCode(VENUE_CODE);
    jest.setSystemTime(new Date(toSydneyInstant('09:20')));

    await app.setAirplaneMode(false);

    expect(screen.getByText('You’re checked in')).toBeVisible();
    expect(screen.getByText('9:00 am')).toBeVisible();
  });

  test('stays on the scanner with an error when storage is full', async () => {
    const { app } = await openVenueScanner();
    app.device.storage.isFull = true;

    await scanQrCode(VENUE_CODE);

    expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
    expect(queryCamera()).toBeOnTheScreen();
  });
});

describe('check-in by location', () => {
  test('checks in inside the geofence', async () => {
    const { app, registration } = await openCheckIn();
    app.device.location.position = INSIDE_GEOFENCE;

    await pressButton('Check in');

    expect(registration.status).toBe('checkedIn');
  });

  test('shows the distance outside the geofence', async () => {
    const { app, registration } = await openCheckIn();
    app.device.location.position = OUTSIDE_GEOFENCE;

    await pressButton('Check in');

    expect(screen.getByText(/You’re 2\.5 km from ICC Sydney/)).toBeVisible();
    expect(registration.status).toBe('registered');
  });

  test('reports no fix after a timeout of 20 seconds', async () => {
    const { app } = await openCheckIn();
    jest.spyOn(app.device.location, 'getPosition').mockReturnValue(new Promise(() => {}));

    await pressButton('Check in');
    await advanceTime(20_000);

    expect(screen.getByText(/We couldn’t find your location/)).toBeVisible();
  });

  test.each(['denied', 'undetermined'] as const)(
    'is not offered after the permission prompt returns %s',
    async (promptResult) => {
      const { app } = await openCheckIn();
      app.device.location.promptResult = promptResult;

      await pressButton('Check in');

      expect(screen.queryByRole('button', { name: 'Check in' })).toBeNull();
      expect(screen.getByText(/Location is off for Cuspid/)).toBeVisible();
    },
  );

  test('is offered again once the permission is granted in system settings', async () => {
    const { app } = createAttendeeApp();
    app.device.location.permission = 'denied';
    await app.launchSignedIn('/check-in');

    app.device.location.permission = 'granted';
    await app.resumeApp();

    expect(screen.getByRole('button', { name: 'Check in' })).toBeVisible();
  });
});

describe('check-in availability', () => {
  test('acceptance check 8: the day before the event shows when check-in opens', async () => {
    await openCheckIn({ now: toSydneyInstant('12:00', '2027-03-17') });

    expect(screen.getByText('Check-in opens on the event day.')).toBeVisible();
  });

  test('opens at midnight in the event’s zone without a reload', async () => {
    await openCheckIn({ now: toSydneyInstant('23:59', '2027-03-17') });

    await advanceTime(60_000);

    expect(screen.getByRole('button', { name: 'Scan the venue code' })).toBeVisible();
  });

  test('closes after the last day', async () => {
    await openCheckIn({ now: toSydneyInstant('00:00', '2027-03-21') });

    expect(screen.getByText('Check-in has closed')).toBeVisible();
  });

  test('a cancelled registration is offered registration instead', async () => {
    await openCheckIn({ status: 'cancelled' });

    expect(screen.getByText(/cancelled/i)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Register' })).toBeVisible();
  });

  test('an attendee who is checked in sees the original time', async () => {
    await openCheckIn({ status: 'checkedIn', checkedInAt: toSydneyInstant('08:12') });

    expect(screen.getByText('8:12 am')).toBeVisible();
  });
});

describe('scanner', () => {
  test('starts the camera once the user allows it', async () => {
    cameraPermission.status = 'undetermined';
    await openVenueScanner();

    await pressButton('Allow camera');

    expect(queryCamera()).toBeOnTheScreen();
  });

  test('explains a denied permission and links to system settings', async () => {
    cameraPermission.status = 'denied';
    const { app } = await openVenueScanner();

    await pressButton('Open settings');

    expect(screen.getByText(/Cuspid needs the camera/)).toBeVisible();
    expect(app.device.openSystemSettings).toHaveBeenCalled();
  });

  test('starts the camera once the permission is granted in system settings', async () => {
    cameraPermission.status = 'denied';
    const { app } = await openVenueScanner();

    cameraPermission.status = 'granted';
    await app.resumeApp();

    expect(queryCamera()).toBeOnTheScreen();
  });

  test('normalises a typed code', async () => {
    cameraPermission.status = 'denied';
    const { registration } = await openVenueScanner();

    await enterShortCode('sydl-ok 2m');

    expect(registration.status).toBe('checkedIn');
  });

  test('names a typed character that no code contains', async () => {
    await openVenueScanner();
    await pressButton('Enter code instead');

    await typeText('8-character code', 'SYDU0K2M');

    expect(screen.getByText(/Codes never contain “U”/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Use this code' })).toBeDisabled();
  });

  test('turns the torch on', async () => {
    await openVenueScanner();

    await pressButton('Turn torch on');

    expect(queryCamera()).toHaveProp('enableTorch', true);
  });

  test('turns the camera off in the background', async () => {
    const { app } = await openVenueScanner();

    await app.setForeground(false);

    expect(queryCamera()).toBeNull();
  });

  test('says so when the camera fails to start', async () => {
    await openVenueScanner();

    fireEvent(queryCamera()!, 'mountError', { message: 'Camera is in use' });

    expect(screen.getByText('The camera didn’t start')).toBeVisible();
  });
});
