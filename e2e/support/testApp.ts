import type { Browser, Locator, Page } from 'playwright-core';
import type { PushSender } from '../../server/src/push/pushSender';
import { registerCleanup } from '../../server/test/cleanup';
import { AppDriver, PHONE_VIEWPORT, type PermissionAnswer } from './appDriver';
import { startBackend, type Message } from './backend';
import { launchBrowser } from './launchBrowser';

const TEST_TIMEOUT_MS = 180_000;
/** Below the refresh interval, so that the next poll cannot hide a failure. */
const ACTION_TIMEOUT_MS = 25_000;

interface AppOptions {
  /** The server has these before the first launch. */
  messages?: Message[];
  pushSender?: PushSender;
  permission?: PermissionAnswer;
}

let browser: Browser;

jest.setTimeout(TEST_TIMEOUT_MS);

beforeAll(async () => {
  browser = await launchBrowser();
});

afterAll(() => browser.close());

function matchState(locator: Locator, state: 'visible' | 'hidden') {
  return locator.waitFor({ state }).then(
    () => ({ pass: true, message: () => `${locator} is ${state}` }),
    error => ({ pass: false, message: () => error.message }),
  );
}

expect.extend({
  toBeVisible: locator => matchState(locator, 'visible'),
  toBeHidden: locator => matchState(locator, 'hidden'),
});

/** Opens a page with empty storage. An uncaught error in it fails the test. */
export async function openPage(viewport = PHONE_VIEWPORT): Promise<Page> {
  const page = await browser.newPage({ viewport });
  const pageErrors: Error[] = [];
  page.on('pageerror', error => pageErrors.push(error));
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.setDefaultNavigationTimeout(TEST_TIMEOUT_MS);
  registerCleanup(async () => {
    await page.close();
    expect(pageErrors).toEqual([]);
  });
  return page;
}

/** Launches a new install against a new server. */
export async function installApp({
  messages = [],
  pushSender,
}: AppOptions = {}) {
  const backend = await startBackend({
    metroUrl: process.env.METRO_URL!,
    pushSender,
  });
  registerCleanup(backend.close);
  await backend.postMessages(messages);
  const page = await openPage();
  await page.clock.install();
  await page.goto(backend.appUrl);
  return { app: new AppDriver(page), page, backend };
}

/** Launches a new install and completes its onboarding. */
export async function launchApp(options: AppOptions = {}) {
  const install = await installApp(options);
  await install.app.completeOnboarding(options.permission);
  return install;
}
