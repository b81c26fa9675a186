import { writeFile } from 'node:fs/promises';

import {
  fillRegistrationForm,
  getVisibleText,
  openEvent,
  pressButton,
  pressTab,
  signInOnPhone,
} from './support/appActions';
import { expect, test } from './support/fixtures';

const EMAIL = 'priya@example.com';
const TITLE = 'Café session: “quick” crowns';

/** As Excel saves "CSV UTF-8": a byte order mark, CRLF, a title row and day-first dates. */
function createProgramFile(isoDate: string): string {
  const date = isoDate.split('-').reverse().join('/');
  return `\ufeffLate additions,,,,\r\nTitle,Date,Start Time,End Time,Room\r\n${TITLE},${date},7.30am,8:15 AM,Foyer\r\n`;
}

test('an attendee signs in, registers and plans an imported session', async ({
  openPhone,
  mailbox,
  runCli,
  signInToApi,
}, testInfo) => {
  const event = await (await signInToApi('observer@example.com')).getEvent('melbourne');
  await writeFile(testInfo.outputPath('program.csv'), createProgramFile(event.startDate));
  await runCli('import', 'sessions', testInfo.outputPath('program.csv'), '--event', 'melbourne');
  const phone = await openPhone();

  await signInOnPhone(phone, mailbox, EMAIL);
  await pressButton(phone, `Register for ${event.name}`);
  await fillRegistrationForm(phone);
  await pressButton(phone, 'Get my badge');
  await expect(phone.getByRole('img', { name: 'Badge QR code' })).toBeVisible();
  await pressTab(phone, 'Program');
  await pressButton(phone, `Add ${TITLE} to My Schedule`);
  await pressTab(phone, 'Schedule');

  await expect(phone.getByRole('button', { name: TITLE })).toContainText('Reminder 7:20 am');
});

test('the badge is one tap from a launch with the server unreachable', async ({
  openPhone,
  mailbox,
  server,
  signInToApi,
}) => {
  await (await signInToApi(EMAIL)).createRegistration('sydney');
  const phone = await openPhone();
  await signInOnPhone(phone, mailbox, EMAIL);
  await openEvent(phone);
  await getVisibleText(phone, 'Ready offline').waitFor();
  await server.stop();

  await phone.reload();
  await pressTab(phone, 'Badge');

  await expect(phone.getByRole('img', { name: 'Badge QR code' })).toBeVisible();
});
