import { captureScreen, LONG_NAME } from './captureScreen';
import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { previewFile, signInAsOrganiser, UUID_PATTERN, visitLinkedPages } from '../support/backOfficeActions';
import { test } from '../support/programChanges';

const VIEWPORTS = [
  { width: 820, height: 1180 },
  { width: 1360, height: 900 },
];

test('every back office page', async ({ page, mailbox, signInToApi }) => {
  const attendee = await signInToApi(TEST_LOGINS.attendee);
  const registration = await attendee.createRegistration('sydney', { lastName: LONG_NAME });
  const [session] = await attendee.listContent('sydney', 'sessions');
  const kiosk = await signInToApi(TEST_LOGINS.kiosk);
  await kiosk.sendRequest('POST', '/attendance', { sessionId: session!.id, registrationId: registration.id });
  await page.goto('/delete-account');
  await captureScreen(page, 'backOffice/delete-account');
  await page.goto('/admin');
  await captureScreen(page, 'backOffice/sign-in', VIEWPORTS);
  await signInAsOrganiser(page, mailbox);
  await page.getByRole('link', { name: 'Sydney Dental Expo' }).click();
  await previewFile(page, 'Sessions', 'title,date,start_time,end_time\nCPR refresher,7/25/2027,2:00,3:00\n');
  await captureScreen(page, 'backOffice/import-errors', VIEWPORTS);

  await visitLinkedPages(page, () => {
    const name = new URL(page.url()).pathname
      .replace(UUID_PATTERN, 'id')
      .replace('/admin/', '')
      .replaceAll('/', '-');
    return captureScreen(page, `backOffice/${name}`, VIEWPORTS);
  });
});

test('emails', async ({ page, request, mailbox, signInToApi, importSessionChange }) => {
  const api = await signInToApi(TEST_LOGINS.attendee);
  const [session] = await api.listContent('melbourne', 'sessions');
  await api.sendRequest('PUT', `/schedule/${session!.id}`);
  await request.post('/auth/code', { data: { email: TEST_LOGINS.attendee } });
  await page.setContent((await mailbox.waitForMessage(TEST_LOGINS.attendee, /code/)).html);
  await captureScreen(page, 'emails/sign-in-code');
  await importSessionChange(session!.title, { room: 'Plenary Hall' });
  await page.setContent((await mailbox.waitForMessage(TEST_LOGINS.attendee, /./)).html);
  await captureScreen(page, 'emails/session-moved');
});
