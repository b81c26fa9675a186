import { getVisibleText, pressButton } from './support/appActions';
import { expect } from './support/fixtures';
import { enableDevPanel, test } from './support/programChanges';

const AFTERNOON = { start_time: '14:00', end_time: '15:00' };
const NOTICE = { name: /^Session moved/ };

test('an import moves a starred session in the open app', async ({
  attendee: { phone, session },
  importSessionChange,
}) => {
  await enableDevPanel(phone);

  await importSessionChange(session.title, AFTERNOON);

  await expect(phone.getByRole('button', NOTICE)).toHaveText([/2:00 – 3:00 pm/]);
  await expect(phone.getByRole('button', { name: 'Moved from 9:00 am' })).toContainText('2:00');
  await pressButton(phone, 'Open the dev panel');
  await expect(phone.getByRole('button', { name: 'Triggers' })).toHaveText([/Triggers .*, 1:50 pm/]);
});

test('a change made while the server is down arrives after its restart', async ({
  attendee: { phone, session },
  importSessionChange,
  server,
}) => {
  await server.stop();
  await importSessionChange(session.title, { room: 'Room 204' });

  await server.start();
  await phone.getByRole('button', NOTICE).click();

  await expect(phone).toHaveURL(`/sessions/${session.id}`);
  await expect(getVisibleText(phone, `Moved from ${session.room}`)).toBeVisible();
});

test('the dev panel emits "session moved"', async ({ attendee: { phone, session } }) => {
  await enableDevPanel(phone);
  await pressButton(phone, 'Open the dev panel');

  await pressButton(phone, /Emit “session moved”/);

  await expect(phone.getByRole('button', NOTICE)).toContainText(new RegExp(`${session.title}.*Was 8:00`));
});

test('the dev panel taps a reminder', async ({ attendee: { phone, session } }) => {
  await enableDevPanel(phone);
  await pressButton(phone, 'Open the dev panel');

  await pressButton(phone, /Triggers/);

  await expect(phone).toHaveURL(`/sessions/${session.id}`);
});
