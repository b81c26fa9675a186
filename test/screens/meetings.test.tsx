import { screen } from '@testing-library/react-native';

import { createTimeRange, toSydneyInstant } from '../factories';
import {
  advanceTime,
  pressButton,
  pressSegment,
  pressSwipeAction,
  runAndSettle,
  selectFieldOption,
} from '../interactions';
import { TestApp } from '../TestApp';

const SLOT_TIME = createTimeRange('12:30', '12:45');

/** A registered attendee, and an exhibitor with one free slot. */
function createAttendeeApp() {
  const app = new TestApp();
  const registration = app.data.addRegistration();
  const exhibitor = app.data.addExhibitor();
  const slot = app.api.meetings.addSlot(exhibitor.id, SLOT_TIME);
  return { app, registration, exhibitor, slot, bookingUrl: `/book-meeting/${exhibitor.id}` };
}

/** A representative who has published one slot. */
function createStaffApp() {
  const app = new TestApp();
  const exhibitor = app.data.addExhibitor();
  app.data.grantExhibitorRole(exhibitor.id);
  const slot = app.api.meetings.addSlot(exhibitor.id, SLOT_TIME, app.data.user.id);
  return { app, exhibitor, slot };
}

async function launchWithBooking(initialUrl = '/schedule') {
  const { app, slot, registration } = createAttendeeApp();
  app.device.notifications.permission = 'granted';
  app.api.meetings.bookSlot(slot, registration);
  await app.launchSignedIn(initialUrl);
  return { app, slot };
}

function addOtherAttendee({ data }: TestApp) {
  return data.addRegistration({
    userId: data.addUser().id,
    firstName: 'Liam',
    lastName: 'Walsh',
    company: 'Bayside Smiles',
  });
}

async function bookSlotTime() {
  await pressButton(/^12:30 pm/);
  await pressButton('Confirm booking');
}

describe('booking', () => {
  test('an attendee books a free time from Exhibitor Detail', async () => {
    const { app, exhibitor, slot, registration } = createAttendeeApp();
    await app.launchSignedIn(`/exhibitors/${exhibitor.id}`);

    await pressButton('Book meeting');
    await bookSlotTime();

    expect(slot.booking).toBe(registration);
    expect(screen.getByText('Your meeting')).toBeVisible();
    expect(screen.queryByTestId('sheet')).toBeNull();
  });

  test('the confirmation shows the details that the exhibitor gets', async () => {
    const { app, bookingUrl } = createAttendeeApp();
    await app.launchSignedIn(bookingUrl);

    await pressButton(/^12:30 pm/);

    expect(screen.getByTestId('sheet')).toHaveTextContent(
      /Priya Raman.*Dentist.*Swan River Dental.*priya@example.com/,
    );
  });

  test('the meeting is in My Schedule without another fetch, with its booth and reminder', async () => {
    const { app, bookingUrl } = createAttendeeApp();
    await app.launchSignedIn(bookingUrl);
    app.api.setErrorResponse({ status: 503, body: '', requestPattern: /^GET/ });

    await bookSlotTime();
    await app.restartApp('/schedule');

    const row = screen.getByRole('button', { name: /Acacia Imaging/ });
    expect(row).toHaveTextContent(/Booth A12.*Meeting/);
    expect(await app.listReminderTimes()).toEqual([toSydneyInstant('12:20')]);
  });

  test('a time that overlaps a starred session warns of the clash', async () => {
    const { app, bookingUrl } = createAttendeeApp();
    app.data.addStarredSession({ title: 'Composites', ...createTimeRange('12:00', '13:00') });
    await app.launchSignedIn(bookingUrl);

    await pressButton('12:30 pm · 15 min · Clash');

    expect(screen.getByText('Clashes with Composites')).toBeVisible();
  });

  test('each day shows its own times', async () => {
    const { app, exhibitor, bookingUrl } = createAttendeeApp();
    app.api.meetings.addSlot(exhibitor.id, createTimeRange('09:30', '10:00', '2027-03-19'));
    await app.launchSignedIn(bookingUrl);

    await pressSegment('Fri 19');

    expect(screen.getByRole('button', { name: '9:30 am · 30 min' })).toBeVisible();
    expect(screen.queryByText('12:30 pm')).toBeNull();
  });

  test('a time leaves the screen when it starts', async () => {
    const { app, exhibitor, bookingUrl } = createAttendeeApp();
    app.api.meetings.addSlot(exhibitor.id, createTimeRange('09:01', '09:16'));
    await app.launchSignedIn(bookingUrl);
    const timeButton = screen.getByText('9:01 am');

    await advanceTime(60_000);

    expect(timeButton).not.toBeOnTheScreen();
  });

  test('a time that someone else has just booked is reported and removed', async () => {
    const { app, slot, bookingUrl } = createAttendeeApp();
    await app.launchSignedIn(bookingUrl);
    app.api.meetings.bookSlot(slot, addOtherAttendee(app));

    await bookSlotTime();

    expect(screen.getByText('Someone else has booked that time. Choose another.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Choose another time' })).toBeVisible();
    expect(screen.queryByText('12:30 pm')).toBeNull();
  });

  test("another representative's slot is booked when the first one at that time is taken", async () => {
    const { app, exhibitor, slot, registration, bookingUrl } = createAttendeeApp();
    const secondSlot = app.api.meetings.addSlot(exhibitor.id, SLOT_TIME);
    await app.launchSignedIn(bookingUrl);
    app.api.meetings.bookSlot(slot, addOtherAttendee(app));

    await bookSlotTime();

    expect(secondSlot.booking).toBe(registration);
  });

  test('an offline booking fails with a message and is not queued', async () => {
    const { app, slot, bookingUrl } = createAttendeeApp();
    await app.launchSignedIn(bookingUrl);
    await app.setAirplaneMode(true);

    await bookSlotTime();
    await app.setAirplaneMode(false);

    expect(screen.getByText(/needs an internet connection/)).toBeVisible();
    expect(slot.booking).toBeNull();
  });

  test('without a registration, the screen offers to register', async () => {
    const app = new TestApp();

    await app.launchSignedIn(`/book-meeting/${app.data.addExhibitor().id}`);

    expect(screen.getByText('Register to book a meeting with Acacia Imaging.')).toBeVisible();
  });
});

describe("the meeting's own screen", () => {
  test('opens from its reminder', async () => {
    const { app } = await launchWithBooking('/');
    const [reminder] = await app.device.notifications.listReminders();

    await runAndSettle(() => app.device.notifications.tapNotification(reminder!.target));

    expect(screen.getByRole('heading', { name: 'Acacia Imaging' })).toBeVisible();
  });

  test('opens from "Up next" on Home', async () => {
    await launchWithBooking('/');

    await pressButton(/^Up next/);

    expect(screen.getByRole('heading', { name: 'Acacia Imaging' })).toBeVisible();
  });
});

describe('cancellation by the attendee', () => {
  test('the swipe action frees the slot and removes the reminder after confirmation', async () => {
    const { app, slot } = await launchWithBooking();

    await pressSwipeAction('Cancel');
    await pressButton('Yes, cancel meeting');

    expect(slot.booking).toBeNull();
    expect(screen.getByText('Nothing planned yet')).toBeVisible();
    expect(await app.listReminderTimes()).toEqual([]);
  });

  test('"Keep meeting" changes nothing', async () => {
    const { slot } = await launchWithBooking();

    await pressSwipeAction('Cancel');
    await pressButton('Keep meeting');

    expect(slot.booking).not.toBeNull();
  });

  test("the meeting's own screen cancels it without a gesture, and closes", async () => {
    const { slot } = await launchWithBooking();

    await pressButton(/Acacia Imaging/);
    await pressButton('Cancel meeting');
    await pressButton('Yes, cancel meeting');

    expect(slot.booking).toBeNull();
    expect(screen.getByText('Nothing planned yet')).toBeVisible();
  });

  test('an offline cancellation keeps the meeting and says why', async () => {
    const { app } = await launchWithBooking();
    await app.setAirplaneMode(true);

    await pressSwipeAction('Cancel');
    await pressButton('Yes, cancel meeting');

    expect(screen.getByText(/needs an internet connection/)).toBeVisible();
    expect(await app.listReminderTimes()).toHaveLength(1);
  });
});

describe('notices', () => {
  test("the other party's cancellation shows a notice", async () => {
    const { app, slot } = await launchWithBooking();

    app.api.meetings.deleteSlot(slot);
    await app.resumeApp();

    expect(screen.getByText('Meeting cancelled')).toBeVisible();
  });

  test("the user's own booking shows no notice", async () => {
    const { app, bookingUrl } = createAttendeeApp();
    await app.launchSignedIn(bookingUrl);

    await bookSlotTime();
    await app.resumeApp();

    expect(screen.queryByText('Meeting booked')).toBeNull();
  });

  test("the user's own cancellation shows no notice", async () => {
    const { app } = await launchWithBooking();

    await pressSwipeAction('Cancel');
    await pressButton('Yes, cancel meeting');
    await app.resumeApp();

    expect(screen.queryByText('Meeting cancelled')).toBeNull();
  });

  test("the cancellation of the user's own registration shows no notice", async () => {
    const { app, slot } = await launchWithBooking('/settings');
    app.api.meetings.deleteSlot(slot);

    await pressButton('Cancel registration');
    await pressButton('Yes, cancel it');
    await app.resumeApp();

    expect(screen.queryByText('Meeting cancelled')).toBeNull();
  });

  test("a sync that ends before the response to the user's own cancellation leaves no notice", async () => {
    const { app } = await launchWithBooking();
    await pressSwipeAction('Cancel');
    app.api.setDelay(3000);
    await pressButton('Yes, cancel meeting');
    app.api.setDelay(0);

    await app.resumeApp();
    await advanceTime(3000);

    expect(screen.getByText('You cancelled the meeting with Acacia Imaging')).toBeVisible();
    expect(screen.queryByText('Meeting cancelled')).toBeNull();
  });
});

describe('calendar files', () => {
  test('My Schedule shares its sessions and meetings, offline too', async () => {
    const { app, slot, registration } = createAttendeeApp();
    app.data.addStarredSession({ title: 'Composites' });
    app.api.meetings.bookSlot(slot, registration);
    await app.launchSignedIn('/schedule');
    await app.setAirplaneMode(true);

    await pressButton('Share as a calendar file');

    const [document] = app.device.sharing.documents;
    expect(document).toMatchObject({ baseName: 'sydney-schedule', format: 'ics' });
    expect(document?.content.match(/^SUMMARY:.*/gm)).toEqual([
      'SUMMARY:Composites',
      'SUMMARY:Meeting with Acacia Imaging',
    ]);
  });

  test('Session Detail shares only its own session', async () => {
    const app = new TestApp();
    app.data.addStarredSession();
    await app.launchSignedIn(`/sessions/${app.data.addSession({ title: 'Composites' }).id}`);

    await pressButton('Share as a calendar file');

    expect(app.device.sharing.documents[0]?.content.match(/^SUMMARY:.*/gm)).toEqual(['SUMMARY:Composites']);
  });
});

describe('exhibitor staff', () => {
  test("publishing a run divides the chosen day's period into slots", async () => {
    const { app } = createStaffApp();
    await app.launchSignedIn();
    await pressButton(/^Meetings/);
    await pressButton('Publish times');

    await pressSegment('Fri 19');
    await selectFieldOption('From', '9:00 am');
    await selectFieldOption('To', '10:00 am');
    await selectFieldOption('Meeting length', '20 min');
    await pressButton('Publish');

    expect(app.api.meetings.listSlots().slice(1)).toMatchObject([
      createTimeRange('09:00', '09:20', '2027-03-19'),
      createTimeRange('09:20', '09:40', '2027-03-19'),
      createTimeRange('09:40', '10:00', '2027-03-19'),
    ]);
    expect(screen.getByText('9:40 – 10:00 am')).toBeVisible();
  });

  test('an end before the start cannot be published', async () => {
    await createStaffApp().app.launchSignedIn('/meetings/publish');

    await selectFieldOption('To', '9:30 am');

    expect(screen.getByText('Choose an end time after the start time')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  });

  test("an overlapping run shows the server's message", async () => {
    await createStaffApp().app.launchSignedIn('/meetings/publish');

    await pressButton('Publish');

    expect(screen.getByText('That overlaps a meeting time you already offer.')).toBeVisible();
  });

  test("the list shows who booked a teammate's slot", async () => {
    const { app, exhibitor } = createStaffApp();
    app.api.meetings.bookSlot(app.api.meetings.addSlot(exhibitor.id, SLOT_TIME), addOtherAttendee(app));

    await app.launchSignedIn('/meetings');

    expect(screen.getByText('Liam Walsh')).toBeVisible();
    expect(screen.getByText('Dentist · Bayside Smiles')).toBeVisible();
    expect(screen.getByText('With a teammate')).toBeVisible();
  });

  test('cancelling a booking deletes its slot', async () => {
    const { app, slot } = createStaffApp();
    app.api.meetings.bookSlot(slot, addOtherAttendee(app));
    await app.launchSignedIn('/meetings');

    await pressButton('Cancel meeting with Liam Walsh');
    await pressButton('Yes, cancel meeting');

    expect(app.api.meetings.listSlots()).toEqual([]);
    expect(screen.getByText('No meetings on this day')).toBeVisible();
  });

  test('a free slot is deleted with one tap', async () => {
    const { app } = createStaffApp();
    await app.launchSignedIn('/meetings');

    await pressButton('Delete 12:30 – 12:45 pm');

    expect(app.api.meetings.listSlots()).toEqual([]);
  });

  test('"Undo" publishes a deleted slot again', async () => {
    const { app } = createStaffApp();
    await app.launchSignedIn('/meetings');
    await pressButton('Delete 12:30 – 12:45 pm');

    await pressButton('Undo');

    expect(app.api.meetings.listSlots()).toMatchObject([SLOT_TIME]);
  });

  test('a slot that was booked after the list loaded is not deleted', async () => {
    const { app, slot } = createStaffApp();
    await app.launchSignedIn('/meetings');
    app.api.meetings.bookSlot(slot, addOtherAttendee(app));

    await pressButton('Delete 12:30 – 12:45 pm');

    expect(app.api.meetings.listSlots()).toEqual([slot]);
    expect(screen.getByText('Liam Walsh')).toBeVisible();
  });

  test('a revoked role leaves no booked attendee in storage', async () => {
    const { app, exhibitor } = createStaffApp();
    app.api.meetings.bookSlot(app.api.meetings.addSlot(exhibitor.id, SLOT_TIME), addOtherAttendee(app));
    await app.launchSignedIn('/meetings');
    app.api.setErrorResponse({ status: 503, body: '', requestPattern: /GET .*meeting-slots/ });

    app.data.user.roles = [];
    await app.resumeApp();

    expect([...app.device.storage.entries.values()].join()).not.toContain('Walsh');
  });

  test('an attendee who opens the staff screen is told where their meetings are', async () => {
    await new TestApp().launchSignedIn('/meetings');

    expect(screen.getByText('Meetings that you book with exhibitors are in My Schedule.')).toBeVisible();
  });
});
