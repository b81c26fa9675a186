import { screen } from '@testing-library/react-native';

import { scanQrCode } from '../camera';
import { createLeadNote } from '../contactFactories';
import { toSydneyInstant } from '../factories';
import { listTexts, pressButton, pressRadio, typeText } from '../interactions';
import { parseCsv } from '../parseCsv';
import { TestApp } from '../TestApp';

/** The user works for the exhibitor and has no registration. */
function createStaffApp() {
  const app = new TestApp();
  const contacts = app.api.connections;
  const exhibitorId = app.data.addExhibitor().id;
  const role = app.data.grantExhibitorRole(exhibitorId);
  return { app, contacts, exhibitorId, role, liam: contacts.addAttendee() };
}

/** Hanh is a hot lead from yesterday with a teammate's note, and Amir is an unrated lead from today. */
async function launchWithLeads(initialUrl = '/leads') {
  const context = createStaffApp();
  const { app, contacts, exhibitorId } = context;
  const createdAt = toSydneyInstant('23:30', '2027-03-17');
  const hanhLead = contacts.addLead(
    exhibitorId,
    contacts.addAttendee({ firstName: 'Hanh', lastName: 'Le' }),
    {
      createdAt,
      leadRating: 'hot',
      sources: [
        { kind: 'contactRequest', occurredAt: createdAt },
        { kind: 'meeting', occurredAt: toSydneyInstant('08:15') },
      ],
      notes: [createLeadNote({ note: 'Needs a sensor', authorLabel: 'Sam Ito' })],
    },
  );
  contacts.addLead(exhibitorId, contacts.addAttendee({ firstName: 'Amir', lastName: 'Khalil' }));
  await app.launchSignedIn(initialUrl);
  return { ...context, hanhLead };
}

/** Ends on Leads, offline, with a pending scan of Liam that is rated warm and has the note "Loupes". */
async function queueRatedScan() {
  const context = await launchWithLeads();
  await context.app.setAirplaneMode(true);
  await pressButton('Scan a badge');
  await scanQrCode(context.liam.badgeToken);
  await pressRadio('Warm');
  await typeText('Note', 'Loupes');
  await pressButton('Done');
  return context;
}

describe('Request contact', () => {
  async function openExhibitor({ isRegistered = true } = {}) {
    const app = new TestApp();
    if (isRegistered) app.data.addRegistration();
    const url = `/exhibitors/${app.data.addExhibitor().id}`;
    await app.launchSignedIn(url);
    return { app, url };
  }

  test('lists the details before it shares them', async () => {
    const { app } = await openExhibitor();

    await pressButton('Request contact');

    expect(screen.getByTestId('sheet')).toHaveTextContent(
      /Priya Raman.*Dentist.*Swan River Dental.*priya@example.com/,
    );
    expect(app.api.connections.leads).toEqual([]);
  });

  test('shows "Contact requested" offline, and sends the request on reconnect', async () => {
    const { app } = await openExhibitor();
    await app.setAirplaneMode(true);

    await pressButton('Request contact');
    await pressButton('Share my details');
    expect(screen.getByText('Contact requested')).toBeVisible();
    await app.setAirplaneMode(false);

    expect(app.api.connections.leads).toMatchObject([{ name: 'Priya Raman' }]);
  });

  test('still shows "Contact requested" after an offline restart', async () => {
    const { app, url } = await openExhibitor();
    await pressButton('Request contact');
    await pressButton('Share my details');

    await app.setAirplaneMode(true);
    await app.restartApp(url);

    expect(screen.getByText('Contact requested')).toBeVisible();
  });

  test('can be requested again after a rejection', async () => {
    const { app } = await openExhibitor();
    app.data.registrations = [];

    await pressButton('Request contact');
    await pressButton('Share my details');

    expect(screen.getByText('Not saved: Register for this event first.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Request contact' })).toBeVisible();
  });

  test('offers to register', async () => {
    await openExhibitor({ isRegistered: false });

    await pressButton('Request contact');
    await pressButton('Register');

    expect(screen.getByRole('button', { name: 'Get my badge' })).toBeVisible();
  });
});

describe('Leads', () => {
  test('is not offered to an attendee', async () => {
    await new TestApp().launchSignedIn('/leads');

    expect(screen.getByText('For exhibitor staff')).toBeVisible();
  });

  test('shows the empty state', async () => {
    await createStaffApp().app.launchSignedIn('/leads');

    expect(screen.getByText('No leads yet')).toBeVisible();
  });

  test('fetches a teammate’s new lead when opened from Home', async () => {
    const { contacts, exhibitorId, liam } = await launchWithLeads('/');
    contacts.addLead(exhibitorId, liam);

    await pressButton(/1 today · 2 in total/);

    expect(screen.getByText('Liam Walsh')).toBeVisible();
  });

  test('counts a pending scan in the totals for today and the event', async () => {
    await queueRatedScan();

    expect(screen.getByLabelText('Today: 2')).toBeVisible();
    expect(screen.getByLabelText('This event: 3')).toBeVisible();
  });

  test.each([
    ['Hot', 'Hanh Le'],
    ['Not rated', 'Amir Khalil'],
  ])('the %j filter shows only %s', async (filter, expectedName) => {
    await launchWithLeads();

    await pressRadio(filter);

    expect(screen.getByText(/Hanh|Amir/)).toHaveTextContent(expectedName);
  });

  test('searches teammates’ notes', async () => {
    await launchWithLeads();

    await typeText('Search people or notes', 'sensor');

    expect(screen.getByText(/Hanh|Amir/)).toHaveTextContent('Hanh Le');
  });

  test('exports the team’s leads and the pending scan while offline', async () => {
    const { app } = await queueRatedScan();

    await pressButton('Export all as CSV');

    expect(parseCsv(app.device.sharing.documents[0]!.content)).toMatchObject([
      { Name: 'Scanned badge', Rating: 'Warm', Notes: 'priya@example.com: Loupes', Status: 'Pending' },
      { Name: 'Amir Khalil' },
      { Name: 'Hanh Le' },
    ]);
  });
});

describe('a lead', () => {
  async function openLead() {
    const context = await launchWithLeads();
    await pressButton(/Hanh Le/);
    return context;
  }

  test('shows each source with its time', async () => {
    await openLead();

    const texts = listTexts(/Requested|Booked|March/);

    expect(texts).toEqual([
      'Requested contact',
      'Wed 17 March, 11:30 pm · Sydney time',
      'Booked a meeting',
      'Thu 18 March, 8:15 am · Sydney time',
    ]);
  });

  test('keeps the user’s note beside a teammate’s', async () => {
    const { hanhLead } = await openLead();

    await pressButton('Add a note');
    await typeText('Note', 'Sent a quote');
    await pressButton('Save note');

    expect(screen.getByText('Sent a quote')).toBeVisible();
    expect(screen.getByText(/Sam Ito/)).toBeVisible();
    expect(hanhLead.notes).toMatchObject([{ note: 'Needs a sensor' }, { note: 'Sent a quote' }]);
  });

  test.each([
    ['Cold', 'cold'],
    ['Hot', null],
  ])('pressing %s on a hot lead stores the rating %j', async (label, expectedRating) => {
    const { hanhLead } = await openLead();

    await pressRadio(label);

    expect(hanhLead.leadRating).toBe(expectedRating);
  });
});

describe('a scan by staff', () => {
  test('needs no registration, and says that the team sees the note', async () => {
    const { liam } = await launchWithLeads('/scan');

    await scanQrCode(liam.badgeToken);

    expect(screen.getByText('Your team sees this note.')).toBeVisible();
  });

  test('made offline becomes a lead with its rating and note', async () => {
    const { app, contacts } = await queueRatedScan();

    await app.setAirplaneMode(false);

    expect(contacts.leads.at(-1)).toMatchObject({
      name: 'Liam Walsh',
      leadRating: 'warm',
      notes: [{ note: 'Loupes' }],
    });
  });

  test('made offline keeps the note that the user wrote on the lead', async () => {
    const { app, contacts, exhibitorId, liam } = createStaffApp();
    const lead = contacts.addLead(exhibitorId, liam, {
      notes: [createLeadNote({ note: 'Bring the quote', isOwn: true })],
    });
    await app.launchSignedIn('/scan');
    await app.setAirplaneMode(true);
    await scanQrCode(liam.badgeToken);
    await typeText('Note', 'Signed');
    await pressButton('Scan next');

    await app.setAirplaneMode(false);

    expect(lead.notes).toMatchObject([{ note: 'Bring the quote\nSigned' }]);
  });

  test('joins the list even when the list cannot be fetched again', async () => {
    const { app } = await queueRatedScan();
    app.api.setErrorResponse({ status: 503, body: '', requestPattern: /GET .*leads/ });

    await app.setAirplaneMode(false);

    expect(screen.getByRole('button', { name: /Liam Walsh/ })).toHaveTextContent(/1 note.*Warm/);
  });

  test('syncs without the rating that was removed while it was pending', async () => {
    const { app, contacts } = await queueRatedScan();
    await pressButton(/Scanned badge/);

    await pressRadio('Warm');
    await app.setAirplaneMode(false);

    expect(contacts.leads.at(-1)).toMatchObject({ name: 'Liam Walsh', leadRating: null });
  });
});

describe('a private note', () => {
  test('stays private when the role is granted before it is sent', async () => {
    const { app, contacts, liam, role } = createStaffApp();
    app.data.user.roles = [];
    app.data.addRegistration();
    await app.launchSignedIn('/scan');
    await app.setAirplaneMode(true);
    await scanQrCode(liam.badgeToken);
    await typeText('Note', 'Owes me lunch');
    await pressButton('Scan next');

    app.data.user.roles = [role];
    await app.setAirplaneMode(false);

    expect(contacts.connections).toMatchObject([{ note: 'Owes me lunch' }]);
    expect(contacts.leads).toMatchObject([{ notes: [] }]);
  });

  test('stays private when it is edited after a repeat scan as staff', async () => {
    const { app, contacts, liam } = createStaffApp();
    contacts.addConnection(liam, { note: 'Owes me lunch' });
    await app.launchSignedIn('/scan');
    await scanQrCode(liam.badgeToken);

    await typeText('Note', 'Owes me dinner');
    expect(screen.getByText('Only you see this note.')).toBeVisible();
    await pressButton('Scan next');

    expect(contacts.leads).toMatchObject([{ notes: [] }]);
  });
});

describe('a revoked role', () => {
  test('leaves no lead on screen, in storage or in an exported file', async () => {
    const { app } = await launchWithLeads();
    await pressButton('Export all as CSV');
    app.api.setErrorResponse({ status: 503, body: '', requestPattern: /GET .*leads/ });

    app.data.user.roles = [];
    await app.resumeApp();

    expect(screen.getByText('For exhibitor staff')).toBeVisible();
    expect([...app.device.storage.entries.values()].join()).not.toContain('Hanh');
    expect(app.device.sharing.documents).toEqual([]);
  });

  test('is noticed when the list is opened', async () => {
    const { app } = await launchWithLeads('/');
    app.data.user.roles = [];

    await pressButton(/^Leads/);

    expect(screen.getByText('For exhibitor staff')).toBeVisible();
  });

  test('keeps a rejected scan, which is sent again once the role is restored', async () => {
    const { app, contacts, role } = await queueRatedScan();
    app.data.user.roles = [];
    await app.setAirplaneMode(false);
    app.data.user.roles = [role];
    await app.restartApp('/leads');

    await pressButton(/Not saved/);
    await pressButton('Send again');

    expect(contacts.leads.at(-1)).toMatchObject({
      name: 'Liam Walsh',
      leadRating: 'warm',
      notes: [{ note: 'Loupes' }],
    });
  });
});
