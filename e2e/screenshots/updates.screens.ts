import { captureScreen, LONG_NAME, LONG_TITLE } from './captureScreen';
import { getVisibleText, pressButton, pressTab } from '../support/appActions';
import { enableDevPanel, test } from '../support/programChanges';

test('notices', async ({ attendee: { phone, session, otherSessions }, importSessionChange }) => {
  const otherTitle = otherSessions[0]!.title;
  await pressTab(phone, 'Program');
  await pressButton(phone, `Add ${otherTitle} to My Schedule`);
  await pressTab(phone, 'Schedule');
  await importSessionChange(session.title, { start_time: '14:00', end_time: '15:00' });
  await getVisibleText(phone, 'Session moved').waitFor();
  await captureScreen(phone, 'updates/01-moved');
  await importSessionChange(otherTitle, { status: 'cancelled' });
  await getVisibleText(phone, 'Session cancelled').waitFor();
  await captureScreen(phone, 'updates/02-cancelled');
  await pressButton(phone, 'Dismiss all');
  await pressTab(phone, 'Home');
  await importSessionChange(session.title, { title: LONG_TITLE, room: LONG_NAME });
  await getVisibleText(phone, 'Session moved').waitFor();
  await captureScreen(phone, 'updates/03-long');
  await pressButton(phone, 'Settings');
  await phone.getByRole('button', { name: 'Sign out' }).press('Enter');
  await captureScreen(phone, 'updates/03-long-below-sheet');
});

test('dev panel', async ({ attendee: { phone } }) => {
  await enableDevPanel(phone);
  await captureScreen(phone, 'updates/04-dev-handle');
  await pressButton(phone, 'Open the dev panel');
  await captureScreen(phone, 'updates/05-dev-panel');
});

test('recovery screen', async ({ attendee: { phone, session }, importSessionChange }) => {
  await pressTab(phone, 'Program');
  // A session without `speakerIds` makes the Program throw while it renders.
  await phone.route(/\/sync\?/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), sessions: [{ ...session, speakerIds: null }] },
    });
  });
  await importSessionChange(session.title, { room: 'Room 204' });
  await getVisibleText(phone, 'Something went wrong').waitFor();
  await captureScreen(phone, 'updates/06-recovery');
});
