import {
  test as baseTest,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import { ApiClient, type Schemas } from './ApiClient';
import { Mailbox } from './Mailbox';
import { cloneTemplate, deleteTestData, EMPTY_TEMPLATE, SEEDED_TEMPLATE } from './testData';
import { TestServer } from './TestServer';
import { serveWebExport } from './webExport';
import { runQuery } from '../../dev/scripts/lib/database';
import { createCliRunner, type CliRunner, type DataEnvironment } from '../../dev/scripts/lib/server';
import { startSmtpSink } from '../../dev/scripts/lib/smtpSink';

export { expect } from '@playwright/test';

const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
};

type Fixtures = {
  /** `test.use({ isSeeded: false })` starts each test with no rows. */
  isSeeded: boolean;
  /** The test's own database and image directory. */
  dataEnvironment: DataEnvironment;
  runCli: CliRunner;
  mailbox: Mailbox;
  /** The origin that serves the app. `page` and `request` resolve relative URLs against the server instead. */
  appUrl: string;
  server: TestServer;
  /** Signs in with the emailed code, without a browser. */
  signInToApi: (email: string) => Promise<ApiClient>;
  /** Opens the app on a new phone-sized page that has its own storage. */
  openPhone: (options?: BrowserContextOptions) => Promise<Page>;
};

export const test = baseTest.extend<Fixtures>({
  isSeeded: [true, { option: true }],

  dataEnvironment: async ({ isSeeded }, provide) => {
    const dataEnvironment = await cloneTemplate(isSeeded ? SEEDED_TEMPLATE : EMPTY_TEMPLATE);
    await provide(dataEnvironment);
    await deleteTestData(dataEnvironment);
  },

  runCli: ({ dataEnvironment }, provide) => provide(createCliRunner(dataEnvironment)),

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  mailbox: ({}, provide) => provide(new Mailbox()),

  // eslint-disable-next-line no-empty-pattern
  appUrl: async ({}, provide) => {
    const { url, httpServer } = await serveWebExport();
    await provide(url);
    httpServer.close().closeAllConnections();
  },

  server: async ({ dataEnvironment, mailbox, appUrl }, provide, testInfo) => {
    const smtpSink = await startSmtpSink((message) => mailbox.addMessage(message));
    const server = new TestServer({ dataEnvironment, smtpUrl: smtpSink.url, corsOrigins: [appUrl] });
    try {
      await server.start();
      await provide(server);
    } finally {
      await server.stop();
      await smtpSink.stop();
      await testInfo.attach('server.log', { body: server.logLines.join('\n') });
    }
  },

  baseURL: ({ server }, provide) => provide(server.url),

  signInToApi: ({ server, mailbox, dataEnvironment }, provide) =>
    provide(async (email) => {
      const client = new ApiClient(server.url);
      await client.sendRequest('POST', '/auth/code', { email });
      const code = await mailbox.waitForCode(email);
      const { token } = await client.sendRequest<Schemas['SignInResult']>('POST', '/auth/verify', {
        email,
        code,
      });
      // Resets the 30-second resend limit, so that the same user can sign in on a page next.
      await runQuery(dataEnvironment.DATABASE_URL, 'DELETE FROM sign_in_codes WHERE email = lower($1)', [
        email,
      ]);
      return new ApiClient(server.url, token);
    }),

  openPhone: async ({ browser, server, appUrl }, provide) => {
    const contexts: BrowserContext[] = [];
    const localStorage = [{ name: 'cuspid.dev.apiUrl', value: server.url }];
    const storageState = { cookies: [], origins: [{ origin: appUrl, localStorage }] };
    await provide(async (options) => {
      const context = await browser.newContext({ ...PHONE, baseURL: appUrl, storageState, ...options });
      contexts.push(context);
      const page = await context.newPage();
      await page.goto('/');
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
