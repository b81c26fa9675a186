import { findContact } from './contact';
import type { ContactChange } from './contactChange';
import { createMailtoUrl } from './contactText';
import { mergeNote } from './mergeNote';
import {
  CHANGE_SCOPE,
  createConnection,
  createLead,
  createLeadNote,
  createScanChange,
} from '../../../test/contactFactories';
import { createEvent, toSydneyInstant } from '../../../test/factories';
import { parseCsv } from '../../../test/parseCsv';
import { formatConnectionsCsv, listConnectionContacts } from '../connections/connectionList';
import { formatLeadsCsv } from '../leads/formatLeadsCsv';
import { countLeads, listLeadContacts } from '../leads/leadList';
import { addScannedLead, copySharedNote } from '../leads/leadUpdates';

const REJECTION = { code: 'badge_not_found', message: 'Not registered for this event' };
const DELETION: ContactChange = { ...CHANGE_SCOPE, kind: 'deleteConnection', contactId: 'connection' };

const toQueue = (...changes: ContactChange[]) => changes.map((payload) => ({ payload }));

describe('listConnectionContacts', () => {
  test('merges the pending scans of one badge, keeping the first time and the latest note', () => {
    const queue = toQueue(
      createScanChange({ note: 'First', occurredAt: toSydneyInstant('09:00') }),
      createScanChange({ baseNote: 'First', note: 'Second', occurredAt: toSydneyInstant('10:00') }),
      createScanChange({ occurredAt: toSydneyInstant('11:00') }),
    );

    expect(listConnectionContacts([], [], queue)).toMatchObject([
      { note: 'Second', createdAt: Date.parse(toSydneyInstant('09:00')) },
    ]);
  });

  test('shows a stored note above a pending one that was typed without it', () => {
    const queue = toQueue(createScanChange({ note: 'New' }));

    const contacts = listConnectionContacts([createConnection({ note: 'Old' })], [], queue);

    expect(contacts).toMatchObject([{ note: 'Old\nNew' }]);
  });

  test('lists a badge scanned again after its deletion as a new pending scan', () => {
    const contacts = listConnectionContacts(
      [createConnection({ note: 'Old' })],
      [],
      toQueue(DELETION, createScanChange()),
    );

    expect(contacts).toMatchObject([{ id: 'badge-hash', person: null, note: '' }]);
  });

  test('lists a rejected repeat scan apart from the stored connection', () => {
    const queue = [{ payload: createScanChange({ note: 'New' }), rejection: REJECTION }];

    const contacts = listConnectionContacts([createConnection({ note: 'Old' })], [], queue);

    expect(findContact(contacts, 'connection')).toMatchObject({ note: 'Old', rejection: undefined });
    expect(findContact(contacts, 'badge-hash')).toMatchObject({ note: 'New', rejection: REJECTION });
  });

  test.each([
    [true, 'From the lead'],
    [false, 'Own'],
  ])('with isNoteShared %j, a pending lead note makes the note %j', (isNoteShared, expectedNote) => {
    const queue = toQueue({ ...CHANGE_SCOPE, kind: 'editLead', contactId: 'lead', note: 'From the lead' });

    const contacts = listConnectionContacts([createConnection({ note: 'Own', isNoteShared })], [], queue);

    expect(contacts).toMatchObject([{ note: expectedNote }]);
  });

  test('shows the note that the user wrote on the lead before the scan', () => {
    const lead = createLead({ notes: [createLeadNote({ note: 'Earlier', isOwn: true })] });

    expect(listConnectionContacts([createConnection()], [lead], [])).toMatchObject([{ note: 'Earlier' }]);
  });
});

describe('listLeadContacts', () => {
  test('applies a pending repeat scan to its lead', () => {
    const queue = toQueue(createScanChange({ note: 'Loupes', leadRating: 'hot' }));

    expect(listLeadContacts([createLead()], [createConnection()], queue)).toMatchObject([
      { id: 'lead', note: 'Loupes', leadRating: 'hot' },
    ]);
  });

  test.each<ContactChange>([
    createScanChange({ note: 'Private', isNotePrivate: true }),
    {
      ...CHANGE_SCOPE,
      kind: 'editConnection',
      contactId: 'connection',
      note: 'Private',
      isNotePrivate: true,
    },
  ])('omits the private note of a pending $kind', (change) => {
    expect(listLeadContacts([createLead()], [createConnection()], toQueue(change))).toMatchObject([
      { note: '' },
    ]);
  });

  test('keeps a lead whose connection is deleted', () => {
    expect(listLeadContacts([createLead()], [createConnection()], toQueue(DELETION))).toHaveLength(1);
  });
});

describe('mergeNote', () => {
  const cases = [
    [
      'replaces the note that was on screen',
      { baseNote: 'Old', editedNote: 'New', storedNote: 'Old' },
      'New',
    ],
    ['clears the note that was on screen', { baseNote: 'Old', editedNote: '', storedNote: 'Old' }, ''],
    [
      'keeps a note that was not on screen',
      { baseNote: '', editedNote: 'New', storedNote: 'Old' },
      'Old\nNew',
    ],
    [
      'replaces only the part that was on screen',
      { baseNote: 'A', editedNote: 'B', storedNote: 'Old\nA' },
      'Old\nB',
    ],
    [
      'clears only the part that was on screen',
      { baseNote: 'A', editedNote: '', storedNote: 'Old\nA' },
      'Old',
    ],
    [
      'truncates neither note when their sum is too long',
      { baseNote: '', editedNote: 'x'.repeat(500), storedNote: 'Old' },
      `Old\n${'x'.repeat(500)}`,
    ],
  ] as const;

  test.each(cases)('%s', (_name, versions, expectedNote) => {
    expect(mergeNote(versions)).toBe(expectedNote);
  });

  test.each(cases)('is idempotent when it %s', (_name, versions, expectedNote) => {
    expect(mergeNote({ ...versions, storedNote: expectedNote })).toBe(expectedNote);
  });
});

describe('countLeads', () => {
  test('starts today at local midnight on the day that daylight saving ends', () => {
    const leads = [
      createLead({ id: 'saturday', createdAt: '2027-04-03T23:59:00+11:00' }),
      createLead({ id: 'sunday', createdAt: '2027-04-04T00:00:00+11:00' }),
    ];

    const counts = countLeads(
      listLeadContacts(leads, [], []),
      createEvent(),
      new Date('2027-04-04T09:00:00+10:00'),
    );

    expect(counts).toMatchObject({ todayCount: 1, eventCount: 2 });
  });

  test('does not count a rejected scan', () => {
    const contacts = listLeadContacts(
      [],
      [],
      [{ payload: createScanChange({ leadRating: 'hot' }), rejection: REJECTION }],
    );

    expect(countLeads(contacts, createEvent(), new Date(toSydneyInstant('12:00')))).toEqual({
      todayCount: 0,
      eventCount: 0,
      hotCount: 0,
    });
  });
});

describe('addScannedLead', () => {
  test('adds the scan once to a stored lead and keeps its rating and notes', () => {
    const lead = createLead({
      leadRating: 'hot',
      notes: [createLeadNote()],
      sources: [{ kind: 'meeting', occurredAt: toSydneyInstant('08:00') }],
    });

    const once = addScannedLead([lead], createConnection(), createScanChange());
    const twice = addScannedLead(once, createConnection(), createScanChange());

    expect(twice).toMatchObject([{ ...lead, sources: [{ kind: 'meeting' }, { kind: 'scan' }] }]);
  });

  test('adds nothing when the server made no lead', () => {
    expect(addScannedLead([], createConnection({ leadId: null }), createScanChange())).toEqual([]);
  });
});

describe('copySharedNote', () => {
  test.each([
    [{ note: 'New' }, ['Teammate', 'New']],
    [{ note: '' }, ['Teammate']],
    [{ note: 'New', isNoteShared: false }, ['Teammate', 'Own']],
  ])('a connection with %j gives the notes %j', (overrides, expectedNotes) => {
    const lead = createLead({
      notes: [createLeadNote({ note: 'Teammate' }), createLeadNote({ note: 'Own', isOwn: true })],
    });

    const [updatedLead] = copySharedNote([lead], createConnection(overrides), new Date());

    expect(updatedLead?.notes.map(({ note }) => note)).toEqual(expectedNotes);
  });
});

describe('CSV', () => {
  test('a connection has its details, note and scan time in the event’s zone', () => {
    const contacts = listConnectionContacts([createConnection({ note: '+2 chairs' })], [], []);

    expect(parseCsv(formatConnectionsCsv(contacts, createEvent()))).toEqual([
      {
        Name: 'Liam Walsh',
        Company: 'Bayside Smiles',
        'Job role': 'Hygienist',
        Email: 'liam@example.com',
        Note: "'+2 chairs",
        'Scanned (Sydney time)': '2027-03-18 09:40',
        Status: '',
      },
    ]);
  });

  test('a pending scan has its note and no badge token', () => {
    const contacts = listConnectionContacts([], [], toQueue(createScanChange({ note: 'Loupes' })));

    const csv = formatConnectionsCsv(contacts, createEvent());

    expect(parseCsv(csv)).toMatchObject([{ Note: 'Loupes', Status: 'Pending' }]);
    expect(csv).not.toContain('cuspid_');
  });

  test('a lead has each source with its time', () => {
    const lead = createLead({
      sources: [
        { kind: 'contactRequest', occurredAt: toSydneyInstant('08:00') },
        { kind: 'meeting', occurredAt: toSydneyInstant('13:05') },
      ],
    });

    const csv = formatLeadsCsv(listLeadContacts([lead], [], []), createEvent(), 'Jo');

    expect(parseCsv(csv)).toMatchObject([
      {
        Source: 'Requested contact; Booked a meeting',
        'Scanned (Sydney time)': '',
        'Requested contact (Sydney time)': '2027-03-18 08:00',
        'Booked a meeting (Sydney time)': '2027-03-18 13:05',
      },
    ]);
  });

  test('a lead has each note with its author', () => {
    const notes = [
      createLeadNote({ note: 'A' }),
      createLeadNote({ note: 'B', authorLabel: null }),
      createLeadNote({ note: 'C', isOwn: true }),
    ];

    const csv = formatLeadsCsv(listLeadContacts([createLead({ notes })], [], []), createEvent(), 'Jo');

    expect(parseCsv(csv)).toMatchObject([{ Notes: 'Jo: C\nSam Ito: A\nFormer team member: B' }]);
  });
});

test('createMailtoUrl escapes characters that would start a header', () => {
  expect(createMailtoUrl('jo?bcc=x+y@example.com')).toBe('mailto:jo%3Fbcc%3Dx%2By@example.com');
});
