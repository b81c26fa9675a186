import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Registration } from '@/types/api';

import { enterShortCode, queryCamera, scanQrCode } from '../camera';
import { toSydneyInstant } from '../factories';
import { advanceTime, listTexts, pressButton, runAndSettle, signInAs, typeText } from '../interactions';
import { parseCsv } from '../parseCsv';
import { TestApp } from '../TestApp';

const UNKNOWN_CODE = 'ZZZZ9999';

function createAttendeeApp() {
  const app = new TestApp();
  const contacts = app.api.connections;
  return { app, contacts, ownBadge: app.data.addRegistration(), liam: contacts.addAttendee() };
}

async function openScanner({ isOffline = false } = {}) {
  const context = createAttendeeApp();
  await context.app.launchSignedIn('/connections');
  if (isOffline) await context.app.setAirplaneMode(true);
  await pressButton('Scan a badge');
  return context;
}

/** Ends on Connections, offline, with a pending scan that has the note "Loupes". */
async function queueScanWithNote() {
  const context = await openScanner({ isOffline: true });
  await scanQrCode(context.liam.badgeToken);
  await typeText('Note', 'Loupes');
  await pressButton('Done');
  return context;
}

async function deleteRow(name: RegExp) {
  await pressButton(name);
  await pressButton('Delete');
  await pressButton('Delete connection');
}

async function openList() {
  const context = createAttendeeApp();
  const { app, contacts, liam } = context;
  const hanh = contacts.addAttendee({ firstName: 'Hanh', lastName: 'Nguyễn', company: 'Coral Ortho Lab' });
  contacts.addConnection(liam, { note: 'Loupes' });
  contacts.addConnection(hanh, { createdAt: toSydneyInstant('23:30', '2027-03-17') });
  await app.launchSignedIn('/connections');
  return context;
}

describe('scanning', () => {
  test('acceptance check 9: an offline scan is Pending, then syncs with name and company', async () => {
    const { app, liam } = await openScanner({ isOffline: true });

    await scanQrCode(liam.badgeToken);
    await pressButton('Done');
    expect(screen.getByRole('button', { name: /Scanned badge/ })).toHaveTextContent(/Pending/);
    await app.setAirplaneMode(false);

    expect(screen.getByRole('button', { name: /Liam Walsh/ })).toHaveTextContent(
      /Hygienist · Bayside Smiles/,
    );
    expect(screen.queryByText('Pending')).toBeNull();
  });

  test('saves a scan from Home before any button is pressed', async () => {
    const { app, contacts, liam } = createAttendeeApp();
    await app.launchSignedIn();
    await pressButton('Scan a badge');

    await scanQrCode(liam.badgeToken);

    expect(screen.getByText('Liam Walsh')).toBeVisible();
    expect(screen.getByText('Saved')).toBeVisible();
    expect(contacts.connections).toHaveLength(1);
  });

  test('uploads a pending scan with its time and note after a restart', async () => {
    const { app, contacts } = await queueScanWithNote();
    jest.setSystemTime(new Date(toSydneyInstant('15:00')));

    await app.restartApp();
    await app.setAirplaneMode(false);

    expect(contacts.connections).toMatchObject([
      { note: 'Loupes', createdAt: expect.stringContaining('2027-03-17T22:00') },
    ]);
  });

  test.each([
    ['scanned', ({ badgeToken }: Registration) => scanQrCode(badgeToken)],
    ['typed', ({ badgeCode }: Registration) => enterShortCode(badgeCode.toLowerCase())],
  ])('ignores the own badge when it is %s', async (_method, enterBadge) => {
    const { contacts, ownBadge } = await openScanner();

    await enterBadge(ownBadge);

    expect(screen.getByText('That’s your own badge.')).toBeVisible();
    expect(contacts.connections).toEqual([]);
  });

  test('a repeat scan updates the note of the one connection', async () => {
    const { contacts, liam } = await openScanner();
    contacts.addConnection(liam, { note: 'Loupes' });

    await enterShortCode(liam.badgeCode);
    await typeText('Note', 'Loupes and a light');
    await pressButton('Scan next');

    expect(contacts.connections).toMatchObject([{ note: 'Loupes and a light' }]);
  });

  test('an offline repeat scan shows the person and the stored note', async () => {
    const { app, liam } = await queueScanWithNote();
    await app.setAirplaneMode(false);
    await app.restartApp('/scan');
    await app.setAirplaneMode(true);

    await scanQrCode(liam.badgeToken);

    expect(screen.getByText('Liam Walsh')).toBeVisible();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Loupes');
  });

  test('shows an error, and never "Saved", when storage is full', async () => {
    const { app, liam } = await openScanner();
    app.device.storage.isFull = true;

    await scanQrCode(liam.badgeToken);

    expect(screen.getByText(/That wasn’t saved/)).toBeVisible();
    expect(screen.queryByText(/^Saved/)).toBeNull();
  });

  test('offers registration instead of the camera', async () => {
    await new TestApp().launchSignedIn('/scan');

    expect(screen.getByRole('button', { name: 'Register' })).toBeVisible();
    expect(queryCamera()).toBeNull();
  });
});

describe('a typed note', () => {
  async function typeNote() {
    const context = await openScanner();
    await scanQrCode(context.liam.badgeToken);
    await typeText('Note', 'Loupes');
    return context;
  }

  test('is saved when the user goes back', async () => {
    const { contacts } = await typeNote();

    await runAndSettle(() => router.back());

    expect(contacts.connections).toMatchObject([{ note: 'Loupes' }]);
  });

  test('is saved when the app leaves the foreground', async () => {
    const { app, contacts } = await typeNote();

    await app.setForeground(false);

    expect(contacts.connections).toMatchObject([{ note: 'Loupes' }]);
  });

  test('is saved for its own badge when another code is entered', async () => {
    const { contacts } = await typeNote();

    await enterShortCode(contacts.addAttendee({ firstName: 'Amir' }).badgeCode);
    await pressButton('Done');

    expect(contacts.connections).toMatchObject([
      { name: 'Liam Walsh', note: 'Loupes' },
      { name: 'Amir Walsh', note: '' },
    ]);
  });

  test('is sent after the next sign-in when a 401 closes the screen', async () => {
    const { app, contacts, liam } = await openScanner({ isOffline: true });
    await scanQrCode(liam.badgeToken);
    await typeText('Note', 'Loupes');
    app.data.usersByToken.clear();

    await app.setAirplaneMode(false);
    await signInAs(app.data.user.email);

    expect(contacts.connections).toMatchObject([{ note: 'Loupes' }]);
  });

  test('stays in the field when it cannot be stored', async () => {
    const { app } = await typeNote();
    app.device.storage.isFull = true;

    await pressButton('Done');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Loupes');
  });

  test('stays in the field when a slow response resolves the scan', async () => {
    const { app, liam } = await openScanner();
    app.api.setDelay(5000);
    await scanQrCode(liam.badgeToken);
    await typeText('Note', 'Lou');

    await advanceTime(5000);

    expect(screen.getByText('Liam Walsh')).toBeVisible();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Lou');
  });

  test('shows an earlier note in the field after an autosave', async () => {
    const { app, contacts, liam } = await openScanner({ isOffline: true });
    contacts.addConnection(liam, { note: 'Met in Perth' });
    await scanQrCode(liam.badgeToken);
    await typeText('Note', 'Loupes');
    await app.setAirplaneMode(false);

    await app.resumeApp();

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Met in Perth\nLoupes');
  });

  test('follows an earlier note that arrived while it was being typed', async () => {
    const { app, contacts, liam } = await openScanner({ isOffline: true });
    contacts.addConnection(liam, { note: 'Met in Perth' });
    await scanQrCode(liam.badgeToken);
    await typeText('Note', 'Loupes');

    await app.setAirplaneMode(false);
    await pressButton('Done');

    expect(contacts.connections).toMatchObject([{ note: 'Met in Perth\nLoupes' }]);
  });
});

describe('a pending connection', () => {
  test('adds its note to an earlier one that the phone could not show', async () => {
    const { app, contacts, liam } = await queueScanWithNote();
    contacts.addConnection(liam, { note: 'Met in Perth' });

    await app.setAirplaneMode(false);

    expect(contacts.connections).toMatchObject([{ note: 'Met in Perth\nLoupes' }]);
  });

  test.each(['A light', ''])('syncs with its note changed to %j', async (note) => {
    const { app, contacts } = await queueScanWithNote();
    await pressButton(/Scanned badge/);

    await pressButton('Edit note');
    await typeText('Note', note);
    await pressButton('Save note');
    await app.setAirplaneMode(false);

    expect(contacts.connections).toMatchObject([{ note }]);
  });

  test('resolves on its open detail screen', async () => {
    const { app } = await queueScanWithNote();
    await pressButton(/Scanned badge/);

    await app.setAirplaneMode(false);

    expect(screen.getByText('liam@example.com')).toBeVisible();
  });

  test('stays deleted after it syncs', async () => {
    const { app, contacts } = await queueScanWithNote();
    await deleteRow(/Scanned badge/);
    await app.setAirplaneMode(false);

    expect(screen.getByText('No connections yet')).toBeVisible();
    expect(contacts.connections).toEqual([]);
  });

  test('stays deleted when its scan is rejected', async () => {
    const { app, liam } = await queueScanWithNote();
    liam.status = 'cancelled';
    await deleteRow(/Scanned badge/);

    await app.setAirplaneMode(false);

    expect(screen.getByText('No connections yet')).toBeVisible();
  });

  test('is deleted without an earlier connection that the phone could not show', async () => {
    const { app, contacts, liam } = await queueScanWithNote();
    contacts.addConnection(liam, { note: 'Met in Perth', createdAt: toSydneyInstant('08:00') });
    await deleteRow(/Scanned badge/);

    await app.setAirplaneMode(false);

    expect(contacts.connections).toMatchObject([{ note: expect.stringContaining('Met in Perth') }]);
  });

  test('keeps both notes whole when they exceed 500 characters together', async () => {
    const { app, contacts, liam } = await queueScanWithNote();
    contacts.addConnection(liam, { note: 'x'.repeat(500) });

    await app.setAirplaneMode(false);

    expect(contacts.connections).toMatchObject([{ note: 'x'.repeat(500) }]);
    expect(screen.getByRole('button', { name: /Scanned badge/ })).toHaveTextContent(
      /You already have a note on Liam Walsh.*Loupes/,
    );
  });

  test('is counted on Home', async () => {
    const { app } = await queueScanWithNote();

    await app.restartApp();

    expect(screen.getByRole('button', { name: /Connections/ })).toHaveTextContent(/1 pending/);
  });
});

describe('an unknown badge', () => {
  async function rejectTypedCode() {
    const context = await openScanner({ isOffline: true });
    await enterShortCode(UNKNOWN_CODE);
    await typeText('Note', 'Loupes');
    await pressButton('Done');
    await context.app.setAirplaneMode(false);
    return context;
  }

  test('is reported in the scan sheet and leaves no row', async () => {
    await openScanner();

    await enterShortCode(UNKNOWN_CODE);
    expect(screen.getByText('Not registered for this event')).toBeVisible();
    await pressButton('Done');

    expect(screen.getByText('No connections yet')).toBeVisible();
  });

  test('scanned offline stays listed with the reason and the note', async () => {
    const { app } = await rejectTypedCode();

    await app.restartApp('/connections');

    expect(screen.getByRole('button', { name: /Code ZZZZ9999/ })).toHaveTextContent(
      /Not registered for this event.*Loupes.*Not saved/,
    );
  });

  test('passes its note to the corrected code', async () => {
    const { contacts, liam } = await rejectTypedCode();
    await pressButton(/Code ZZZZ9999/);

    await pressButton('Fix code');
    await typeText('8-character code', liam.badgeCode);
    await pressButton('Use this code');

    expect(contacts.connections).toMatchObject([{ name: 'Liam Walsh', note: 'Loupes' }]);
    expect(screen.queryByText('Not saved')).toBeNull();
  });

  test('can be discarded', async () => {
    await rejectTypedCode();
    await pressButton(/Code ZZZZ9999/);

    await pressButton('Discard');
    await pressButton('Discard scan');

    expect(screen.getByText('No connections yet')).toBeVisible();
  });
});

describe('Connections', () => {
  test('groups people by day in the event’s zone, newest first', async () => {
    await openList();

    const texts = listTexts(/March|Liam Walsh|Hanh/);

    expect(texts).toEqual([
      'Today · Thu 18 March · Sydney time',
      'Liam Walsh',
      'Wed 17 March · Sydney time',
      'Hanh Nguyễn',
    ]);
  });

  test.each([
    ['nguyen', 'Hanh Nguyễn'],
    ['loupes', 'Liam Walsh'],
  ])('a search for %j finds only %s', async (query, expectedName) => {
    await openList();

    await typeText('Search people or notes', query);

    expect(screen.getByText(/Liam Walsh|Hanh/)).toHaveTextContent(expectedName);
  });

  test('offers to show everyone when nobody matches', async () => {
    await openList();
    await typeText('Search people or notes', 'zzz');

    await pressButton('Show everyone');

    expect(screen.getByText('Liam Walsh')).toBeVisible();
  });

  test('loads on retry after an error', async () => {
    const { app } = createAttendeeApp();
    app.api.setErrorResponse({ status: 503, body: '', requestPattern: /GET \/connections/ });
    await app.launchSignedIn('/connections');
    app.api.setErrorResponse(null);

    await pressButton('Try again');

    expect(screen.getByText('No connections yet')).toBeVisible();
  });

  test('offers no export while only a new scan has loaded', async () => {
    const { app, liam } = createAttendeeApp();
    app.api.setErrorResponse({ status: 503, body: '', requestPattern: /GET \/connections/ });
    await app.launchSignedIn('/connections');

    await pressButton('Scan a badge');
    await scanQrCode(liam.badgeToken);
    await pressButton('Done');

    expect(screen.getByText('Liam Walsh')).toBeVisible();
    expect(screen.queryByLabelText('Export all as CSV')).toBeNull();
  });

  test('exports everyone as CSV while offline and searching', async () => {
    const { app } = await openList();
    await app.setAirplaneMode(true);
    await typeText('Search people or notes', 'liam');

    await pressButton('Export all as CSV');

    const [document] = app.device.sharing.documents;
    expect(document).toMatchObject({ baseName: 'sydney-connections', format: 'csv' });
    expect(parseCsv(document!.content)).toMatchObject([{ Name: 'Liam Walsh' }, { Name: 'Hanh Nguyễn' }]);
  });

  test('opens the email app from a connection', async () => {
    const { app } = await openList();
    await pressButton(/Liam Walsh/);

    await pressButton('Email');

    expect(app.device.openUrl).toHaveBeenCalledWith('mailto:liam@example.com');
  });

  test('shows a note edited offline, then syncs it', async () => {
    const { app, contacts } = await openList();
    await app.setAirplaneMode(true);
    await pressButton(/Liam Walsh/);

    await pressButton('Edit note');
    await typeText('Note', ' Call Monday ');
    await pressButton('Save note');
    expect(screen.getByText('Call Monday')).toBeVisible();
    await app.setAirplaneMode(false);

    expect(contacts.connections[0]?.note).toBe('Call Monday');
  });

  test('hides a connection deleted offline, then deletes it on the server', async () => {
    const { app, contacts } = await openList();
    await app.setAirplaneMode(true);
    await deleteRow(/Liam Walsh/);
    expect(screen.queryByText('Liam Walsh')).toBeNull();
    await app.setAirplaneMode(false);

    expect(contacts.connections).toMatchObject([{ name: 'Hanh Nguyễn' }]);
  });
});
