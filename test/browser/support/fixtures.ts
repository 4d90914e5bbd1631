import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';

import { API_PATHS } from '@domain/sync/protocol';

import { installSession } from './installSession';
import { signIn, waitUntilSynced } from './session';
import { signUpUser } from '../../support/ApiClient';
import { readMailedCode } from '../../support/mail';
import { startTestServer, type TestServer } from '../../support/server';

export { expect };

/** The date in the browser unless a test sets `now`. It is a Thursday. */
export const TODAY = '2027-01-07';

type Fixtures = {
  /** The instant at which the browser's clock starts. Change it with `page.clock`. */
  now: string;
  /** A new user with a confirmed address, and an API client for seeding and reading rows. */
  account: Awaited<ReturnType<typeof signUpUser>>;
  /** Loads `path` in `page`, as a device that is signed in to `account` and has synced. */
  openApp: (path?: string) => Promise<void>;
  /** Signs in on another device through the screens, waits for its first sync, and loads `path`. */
  openDevice: (path?: string, options?: BrowserContextOptions) => Promise<Page>;
  /** A test fails if this is not empty at its end. */
  consoleErrors: string[];
};

async function prepareContext(context, now, consoleErrors) {
  await context.clock.install({ time: now });
  context.on('weberror', (webError) => consoleErrors.push(webError.error().stack));
  context.on('console', (message) => {
    // Chromium logs every failed request, and tests provoke those on purpose.
    if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
      consoleErrors.push(message.text());
    }
  });
}

export const test = base.extend<Fixtures, { server: TestServer }>({
  now: [`${TODAY}T09:20:00Z`, { option: true }],

  server: [
    async ({}, provide) => {
      const server = await startTestServer({ webDirectory: 'dist/web', tls: true });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  consoleErrors: async ({}, provide) => {
    const consoleErrors = [];
    await provide(consoleErrors);
    expect(consoleErrors).toEqual([]);
  },

  context: async ({ context, now, consoleErrors }, provide) => {
    await prepareContext(context, now, consoleErrors);
    await provide(context);
  },

  account: async ({ server }, provide) => {
    const account = await signUpUser(server);
    // Otherwise Today would ask for the code or not, depending on the server's real date.
    const code = readMailedCode(server, account.email);
    await account.client.http.post(API_PATHS.confirmEmail, { code });
    await provide(account);
  },

  openApp: ({ page, server, account }, provide) =>
    provide(async (path = '/') => {
      await installSession(page, server, account);
      await page.goto(path);
      await (path === '/' ? waitUntilSynced(page) : page.getByRole('main').first().waitFor());
    }),

  openDevice: async ({ browser, account, now, consoleErrors }, provide) => {
    const contexts = [];
    await provide(async (path, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await prepareContext(context, now, consoleErrors);
      const page = await context.newPage();
      await signIn(page, account, path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
