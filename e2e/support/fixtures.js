import path from 'node:path';

import { test as baseTest, expect } from '@playwright/test';

import { signIn } from './actions';
import { registerAccount } from '../../dev/apiAccount';

const PREVIEW_DIRECTORY = path.resolve(__dirname, '../../dev/dist');
const PREVIEW_PATH_PATTERN = /^\/($|_expo\/|assets\/)/;
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/** A phone has the app installed, so the preview's files must also load while offline. */
const servePreviewFromDisk = (context) =>
  context.route(
    (url) => url.protocol.startsWith('http') && PREVIEW_PATH_PATTERN.test(url.pathname),
    (route) => {
      const { pathname } = new URL(route.request().url());
      const fileName = pathname === '/' ? 'index.html' : decodeURIComponent(pathname);
      return route.fulfill({ path: path.join(PREVIEW_DIRECTORY, fileName) });
    },
  );

export const test = baseTest.extend({
  /** Registers a further account. */
  createAccount: ({ baseURL }, provide) =>
    provide((fields) => registerAccount({ baseUrl: baseURL }, fields)),

  /** A new, empty account with an API client. */
  account: async ({ createAccount }, provide) => provide(await createAccount()),

  /**
   * `openDevice(account?, {url?, ...contextOptions}?)` returns the page of a new phone, signed in
   * when `account` is given. An uncaught error on any phone fails the test.
   */
  openDevice: async ({ browser }, provide) => {
    const contexts = [];
    const pageErrors = [];
    await provide(async (account, { url = '/', ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      await servePreviewFromDisk(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack));
      const devTools = await context.newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
      await page.goto(url);
      if (account) await signIn(page, account);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
