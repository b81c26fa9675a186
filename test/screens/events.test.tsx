import { screen } from '@testing-library/react-native';

import { createTimeRange } from '../factories';
import { advanceTime, pressButton } from '../interactions';
import { TestApp } from '../TestApp';

const BRISBANE = {
  city: 'Brisbane',
  name: 'Brisbane Dental Expo',
  startDate: '2027-10-14',
  endDate: '2027-10-15',
} as const;

async function switchToBrisbane(app: TestApp) {
  app.data.addEvent(BRISBANE);
  await app.launchSignedIn();
  await pressButton('Sydney Dental Expo. Switch event');
  await pressButton('Brisbane');
}

describe('Event Picker', () => {
  test('lists the city, dates, venue and registration status', async () => {
    const app = new TestApp({ now: '2027-01-10T00:00:00Z' });
    app.data.addRegistration();

    await app.launchSignedIn('/events');

    expect(screen.getByRole('button', { name: 'Sydney' })).toHaveTextContent(/18 – 20 March.*ICC Sydney/);
    expect(screen.getByText('Registered')).toBeVisible();
  });

  test('shows "No upcoming events" once every event has ended', async () => {
    await new TestApp({ now: '2027-03-21T00:00:00+11:00' }).launchSignedIn('/events');

    expect(screen.getByText('No upcoming events')).toBeVisible();
  });

  test('a past event stays reachable', async () => {
    await new TestApp({ now: '2027-06-01T00:00:00Z' }).launchSignedIn('/events');

    await pressButton('Past events');
    await pressButton('Sydney');

    expect(screen.getByText('This event has ended')).toBeVisible();
  });

  test('an event opens on its Home, whichever screen led to the picker', async () => {
    const app = new TestApp({ now: '2027-06-01T00:00:00Z' });
    app.data.addEvent(BRISBANE);
    await app.launchSignedIn();
    await pressButton(/^Check-in/);
    await pressButton('See upcoming events');

    await pressButton('Brisbane');

    expect(screen.getByRole('button', { name: 'Brisbane Dental Expo. Switch event' })).toBeVisible();
  });

  test('staff with no registration see their role and "Open"', async () => {
    const app = new TestApp();
    app.data.grantKioskRole();

    await app.launchSignedIn('/events');

    expect(screen.getByText('Check-in staff')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Open' })).toBeVisible();
  });

  test('the app opens on the last event viewed', async () => {
    const app = new TestApp();
    await switchToBrisbane(app);

    await app.restartApp();

    expect(screen.getByText('Brisbane Dental Expo')).toBeVisible();
  });

  test('the app opens on the event that the user attends today', async () => {
    const app = new TestApp();
    app.data.addRegistration();
    await switchToBrisbane(app);

    await app.restartApp();

    expect(screen.getByText('Sydney Dental Expo')).toBeVisible();
  });

  test('an app left in memory switches to the attended event on its first day', async () => {
    const app = new TestApp({ now: '2027-03-17T20:00:00+11:00' });
    app.data.addRegistration();
    await switchToBrisbane(app);
    await app.setForeground(false);
    jest.setSystemTime(new Date('2027-03-18T08:00:00+11:00'));

    await app.setForeground(true);

    expect(screen.getByText('Sydney Dental Expo')).toBeVisible();
  });
});

describe('Event Home', () => {
  test('counts down to the next scheduled session', async () => {
    const app = new TestApp();
    app.data.addStarredSession({ title: 'Composites', ...createTimeRange('09:20', '10:00') });
    await app.launchSignedIn();

    await advanceTime(60_000);

    expect(screen.getByRole('button', { name: 'Composites' })).toHaveTextContent(/Up next · in 19 min/);
  });

  test('offers registration to a user without a badge', async () => {
    await new TestApp().launchSignedIn();

    await pressButton('Get your badge');

    expect(screen.getByLabelText('First name')).toBeVisible();
  });
});
