import { test as base, chromium, expect } from '@playwright/test';
import { getPermissionAwareLaunchOptions } from '../../dev/chromium.js';
import { TEST_SENTRY_ORIGIN } from '../../dev/webBuild.js';
import { addNetworkJitter } from './networkJitter.js';

export { expect };

// The browser and the SDK log every refused or dropped request, and tests cause those on purpose.
const FAILED_REQUEST =
  /^(Failed to load resource|TypeError: Failed to fetch|AbortError|AuthRetryableFetchError)/;

export const createStorageState = ({ session }, origin = process.env.SITE_ORIGIN) => ({
  cookies: [],
  origins: [{ origin, localStorage: [{ name: 'sign-in', value: JSON.stringify(session) }] }],
});

export const test = base.extend({
  /** What the pages logged as errors. Any that is left here fails the test. */
  pageErrors: async ({ browserName: _ }, provide) => {
    const errors = [];
    await provide(errors);
    expect(errors, 'errors in the browser').toEqual([]);
  },

  /** Opens a page on a phone of its own: signed in as `account`, with any of Playwright's context options. */
  newPhone: async ({ browser, pageErrors }, provide) => {
    const contexts = [];
    let permissionAwareBrowser;
    await provide(async ({ account, ...options } = {}) => {
      const storageState = account && createStorageState(account);
      if (options.permissions)
        permissionAwareBrowser ??= await chromium.launch(getPermissionAwareLaunchOptions());
      const context = await (options.permissions ? permissionAwareBrowser : browser).newContext({
        baseURL: process.env.SITE_ORIGIN,
        storageState,
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (failure) => pageErrors.push(failure.error().stack || failure.error().message));
      context.on('console', (entry) => {
        if (entry.type() === 'error' && !FAILED_REQUEST.test(entry.text())) pageErrors.push(entry.text());
      });
      await context.route(`${TEST_SENTRY_ORIGIN}/**`, (route) => route.fulfill({ json: {} }));
      await addNetworkJitter(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    await permissionAwareBrowser?.close();
  },

  page: async ({ newPhone }, provide) => provide(await newPhone()),
});

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const tab = (page, name) => page.getByRole('tab', { name, exact: true });

/** Text on the screen in front. Screens behind it stay in the page, hidden. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true });
