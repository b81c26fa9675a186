import { writeFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import Papa from 'papaparse';

import type { Schemas } from './ApiClient';
import { openEvent, pressButton, pressTab, signInOnPhone } from './appActions';
import { expect, test as baseTest } from './fixtures';

/** An upcoming event, so that its sessions have reminders at any time of day. */
const EVENT_SLUG = 'melbourne';
const EMAIL = 'planner@example.com';

type Session = Schemas['Session'];
type SessionRow = Record<string, string>;

type Fixtures = {
  /** An attendee who has starred the event's first session and is viewing My Schedule. */
  attendee: { phone: Page; session: Session; otherSessions: Session[] };
  /** Exports the program, changes the columns of the session with `title`, and imports the file. */
  importSessionChange: (title: string, columns: SessionRow) => Promise<void>;
};

export const test = baseTest.extend<Fixtures>({
  attendee: async ({ openPhone, mailbox, signInToApi }, provide) => {
    const api = await signInToApi(EMAIL);
    const [session, ...otherSessions] = await api.listContent(EVENT_SLUG, 'sessions');
    const phone = await openPhone({ timezoneId: 'Australia/Melbourne' });
    await signInOnPhone(phone, mailbox, EMAIL);
    await openEvent(phone, 'Melbourne Dental Expo');
    await pressTab(phone, 'Program');
    await pressButton(phone, `Add ${session!.title} to My Schedule`);
    await pressTab(phone, 'Schedule');
    await expect.poll(() => api.sendRequest('GET', '/schedule')).toHaveLength(1);
    await provide({ phone, session: session!, otherSessions });
  },

  importSessionChange: ({ runCli }, provide, testInfo) =>
    provide(async (title, columns) => {
      const csv = await runCli('export', 'sessions', '--event', EVENT_SLUG);
      const { data: rows } = Papa.parse<SessionRow>(csv, { header: true, skipEmptyLines: true });
      const filePath = testInfo.outputPath('sessions.csv');
      await writeFile(
        filePath,
        Papa.unparse(rows.map((row) => (row.title === title ? { ...row, ...columns } : row))),
      );
      await runCli('import', 'sessions', filePath, '--event', EVENT_SLUG);
    }),
});

/** Reloads the app with the dev panel, which automated browsers do not show by default. */
export async function enableDevPanel(phone: Page): Promise<void> {
  await phone.evaluate('localStorage.setItem("cuspid.dev.showsPanel", "true")');
  const syncResponse = phone.waitForResponse(/\/sync\?/);
  await phone.reload();
  await syncResponse;
}
