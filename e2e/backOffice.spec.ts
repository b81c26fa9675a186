import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { getVisibleText, openEvent, signInOnPhone } from './support/appActions';
import {
  clickButton,
  clickLink,
  fillFields,
  previewFile,
  requestCode,
  signInAsOrganiser,
  visitLinkedPages,
} from './support/backOfficeActions';
import { expect, test } from './support/fixtures';
import { TEST_LOGINS } from '../dev/seed/testLogins';

const NEXT_YEAR = new Date().getFullYear() + 1;
const EVENT_FIELDS = {
  'Event name': 'Harbour Dental Expo',
  Slug: 'harbour',
  'First day': `${NEXT_YEAR}-07-18`,
  'Last day': `${NEXT_YEAR}-07-19`,
  Venue: 'ICC Sydney',
  Latitude: '-33.875',
  Longitude: '151.199',
  'Voting opens': '2025-01-01T09:00',
  'Voting closes': `${NEXT_YEAR}-07-19T14:00`,
};
const SESSIONS_FILE = `title,date,start_time,end_time\nCPR refresher,18/7/${NEXT_YEAR},10 am,11 am\n`;
const EXHIBITORS_FILE = 'name,booth_number,booth_size\nOpal Implants,A2,large\n';

async function expectNoSeriousViolations(page: Page) {
  await page.waitForLoadState();
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    // The default mode opens a second tab for each scan, which only pages with frames need.
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const failures = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
    expect.soft(failures, `${page.url()} (${colorScheme})`).toEqual([]);
  }
}

test.describe('with an empty database', () => {
  test.use({ isSeeded: false });

  test('an organiser takes a show from its creation to its winners', async ({
    page,
    mailbox,
    openPhone,
    runCli,
    signInToApi,
  }) => {
    await runCli('add-organiser', TEST_LOGINS.organiser);
    await signInAsOrganiser(page, mailbox);
    const attendee = await signInToApi(TEST_LOGINS.attendee);
    const phone = await openPhone();

    await test.step('create and publish the event', async () => {
      await clickLink(page, 'Create your first event');
      await fillFields(page, EVENT_FIELDS);
      await page.getByLabel('City').selectOption('Sydney');
      await clickButton(page, 'Create draft');
      await expect(page.getByText('Get ready to publish')).toBeVisible();
      await expectNoSeriousViolations(page);
      await clickButton(page, 'Publish event');

      await expect(page.getByRole('status')).toContainText('Published');
      await signInOnPhone(phone, mailbox, TEST_LOGINS.attendee);
      await expect(getVisibleText(phone, 'Harbour Dental Expo')).toBeVisible();
      await openEvent(phone, 'Harbour Dental Expo');
    });

    await test.step('import the exhibitors and the program', async () => {
      for (const [listName, file] of Object.entries({
        Exhibitors: EXHIBITORS_FILE,
        Sessions: SESSIONS_FILE,
      })) {
        await previewFile(page, listName, file);
        await clickButton(page, 'Apply import');

        await expect(page.getByRole('status')).toContainText('1 created');
      }
    });

    await test.step('move a starred session', async () => {
      const [session] = await attendee.listContent('harbour', 'sessions');
      await attendee.sendRequest('PUT', `/schedule/${session!.id}`);

      await clickLink(page, 'CPR refresher');
      await fillFields(page, { Starts: '14:00', Ends: '15:00' });
      await clickButton(page, 'Save session');
      await expect(page.getByText('1 person will be notified.', { exact: true })).toBeVisible();
      await expectNoSeriousViolations(page);
      await clickButton(page, 'Save and notify');

      await expect(page.getByRole('status')).toContainText('Session saved');
      expect(await attendee.sendRequest('GET', '/schedule')).toMatchObject([
        { startsAt: `${NEXT_YEAR}-07-18T04:00:00Z` },
      ]);
    });

    await test.step('close voting and publish the winners', async () => {
      const [exhibitor] = await attendee.listContent('harbour', 'exhibitors');
      await attendee.createRegistration('harbour');
      await attendee.sendRequest('PUT', '/votes', { exhibitorId: exhibitor!.id });

      await clickLink(page, 'Event settings');
      await fillFields(page, { 'Voting closes': '2025-01-02T09:00' });
      await clickButton(page, 'Save event');
      await expect(page.getByRole('status')).toContainText('Event saved');
      await clickLink(page, 'Booth voting');
      await clickButton(page, 'Publish winners');
      await clickButton(page, 'Publish to the app');

      await expect(page.getByRole('heading', { name: 'Opal Implants' })).toBeVisible();
      await expectNoSeriousViolations(page);
      expect(await attendee.getEvent('harbour')).toMatchObject({ winningExhibitorIds: [exhibitor!.id] });
      await getVisibleText(phone, 'Booth Voting').click();
      await expect(phone.getByText('The results are in.')).toBeVisible();
    });
  });

  test('the public pages have no serious accessibility violation', async ({ page }) => {
    for (const url of ['/admin/sign-in', '/delete-account']) {
      await page.goto(url);
      await expectNoSeriousViolations(page);
      await requestCode(page, TEST_LOGINS.attendee);
      await expectNoSeriousViolations(page);
    }
  });
});

test.describe('during a show', () => {
  test.beforeEach(async ({ page, mailbox, signInToApi }) => {
    const attendee = await signInToApi(TEST_LOGINS.attendee);
    const kiosk = await signInToApi(TEST_LOGINS.kiosk);
    const registration = await attendee.createRegistration('sydney');
    const [session] = await attendee.listContent('sydney', 'sessions');
    const [exhibitor] = await attendee.listContent('sydney', 'exhibitors');
    await attendee.sendRequest('PUT', '/votes', { exhibitorId: exhibitor!.id });
    await kiosk.sendRequest('POST', '/attendance', {
      sessionId: session!.id,
      registrationId: registration.id,
    });
    await signInAsOrganiser(page, mailbox);
    await page.getByRole('link', { name: 'Sydney Dental Expo' }).click();
    await page.waitForURL('**/dashboard');
  });

  test('no linked page has a serious accessibility violation', async ({ page }) => {
    test.slow();

    const routeCount = await visitLinkedPages(page, () => expectNoSeriousViolations(page));

    expect(routeCount).toBeGreaterThan(25);
  });

  test('no linked page logs an error, such as a blocked style or script', async ({ page }) => {
    const errors: string[] = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(error.message));

    await visitLinkedPages(page, async () => expect(errors, page.url()).toEqual([]));
  });

  test('previews, dialogs and errors have no serious accessibility violation', async ({ page }) => {
    await previewFile(page, 'Sessions', SESSIONS_FILE);
    await expectNoSeriousViolations(page);
    await previewFile(page, 'Exhibitors', `${EXHIBITORS_FILE}Quokka Lasers,Z9,small\n`);
    await expectNoSeriousViolations(page);

    await clickLink(page, 'Exhibitors');
    await clickLink(page, 'Acacia Imaging');
    await clickButton(page, 'Delete');
    await expectNoSeriousViolations(page);
    await clickButton(page, 'Delete exhibitor');
    await expect(page.getByRole('alert')).toContainText('has booth votes');
    await expectNoSeriousViolations(page);

    await page.goto('/admin/unknown');
    await expectNoSeriousViolations(page);
  });

  test('leaving a form with unsaved input asks first', async ({ page }) => {
    const dialogTypes: string[] = [];
    page.on('dialog', (dialog) => {
      dialogTypes.push(dialog.type());
      return dialog.accept();
    });
    await clickLink(page, 'Event settings');
    await page.waitForURL('**/settings');
    await fillFields(page, { Venue: 'Town Hall' });

    await clickLink(page, 'Sessions');

    await expect.poll(() => dialogTypes).toEqual(['beforeunload']);
  });

  test('the speaker filter ignores accents', async ({ page }) => {
    await clickLink(page, 'Sessions');
    await clickLink(page, 'New session');
    await page.waitForURL('**/sessions/new');

    await fillFields(page, { 'Filter by name': 'garcia' });

    await expect(page.getByRole('checkbox')).toHaveAccessibleName('Dr José García');
  });

  test('printing a registration prints only its badge', async ({ page }) => {
    await clickLink(page, 'Registrations');
    await clickLink(page, 'Priya Raman');

    await page.emulateMedia({ media: 'print' });

    await expect(page.getByRole('img', { name: 'Badge QR code' })).toBeVisible();
    await expect(page.getByText('0491 570 156')).toBeHidden();
  });
});
