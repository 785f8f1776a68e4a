import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import {
  DEMO_ORGANIZATION,
  EMPTY_ORGANIZATION,
  EXTREME_ORGANIZATION,
} from '../../dev/demo/demoOrganizations';
import { getDemoEmail, type Role } from '../../dev/demo/logins';
import { PROJECT_DIRECTORY } from '../../dev/stack/serverProcess';
import { createAccount, signIn, type TestAccount } from './accounts';
import { openApp, presetStorage } from './app';
import { getStackUrls } from './stackUrls';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/screenshots');
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];
const SETTLE_MS = 400;
/** Covers the app's retries of a failed query. */
const ERROR_TIMEOUT_MS = 30_000;

/**
 * Applies the phone's 200% text size. Text that is sized in rem doubles. Text
 * that is sized in px has a scale limit in the app, and grows to that limit.
 */
const ENLARGE_TEXT_SCRIPT = `
  const elements = [...document.querySelectorAll('[dir=auto], [dir=ltr]')];
  const readSizes = () => elements
    .map(element => getComputedStyle(element))
    .map(style => [parseFloat(style.fontSize), parseFloat(style.lineHeight)]);
  const initialSizes = readSizes();
  document.documentElement.style.fontSize = '200%';
  readSizes().forEach(([fontSize, lineHeight], index) => {
    if (fontSize === initialSizes[index][0]) {
      elements[index].style.fontSize = fontSize * 1.3 + 'px';
      elements[index].style.lineHeight = lineHeight * 1.3 + 'px';
    }
  })`;

type ScreenState =
  'loaded' | 'extreme' | 'empty' | 'loading' | 'error' | 'offline';

interface Screen {
  /** A test login, an account without an organization, or nobody. */
  login: Role | 'newAccount' | 'signedOut';
  /** The states to capture besides `loaded`. */
  states?: Exclude<ScreenState, 'loaded'>[];
  /** Matches the API path that hangs in `loading` and fails in `error`. */
  dataPath?: RegExp;
  /** Navigates from the first screen to this one. */
  open?: (
    page: Page,
    context: { state: ScreenState; account?: TestAccount },
  ) => Promise<void>;
}

const loginsByEmail = new Map<string, TestAccount>();

async function getAccount(
  login: Screen['login'],
  state: ScreenState,
): Promise<TestAccount | undefined> {
  if (login === 'signedOut') {
    return undefined;
  }
  if (login === 'newAccount') {
    return createAccount();
  }
  const organization =
    { extreme: EXTREME_ORGANIZATION, empty: EMPTY_ORGANIZATION }[
      state as string
    ] ?? DEMO_ORGANIZATION;
  const email = getDemoEmail(organization, login);
  loginsByEmail.set(email, loginsByEmail.get(email) ?? (await signIn(email)));
  return loginsByEmail.get(email);
}

async function interceptData(
  page: Page,
  dataPath: RegExp,
  state: 'loading' | 'error',
): Promise<void> {
  await page.route(
    url => url.origin === getStackUrls().apiUrl && dataPath.test(url.pathname),
    async route => {
      if (state === 'error') {
        await route.fulfill({
          status: 500,
          headers: { 'Access-Control-Allow-Origin': '*' },
        });
      }
    },
  );
}

/** Returns a function that tells whether an API request is in progress. */
function trackRequests(page: Page): () => boolean {
  const requests = new Set<unknown>();
  page.on('request', request => {
    if (!request.url().endsWith('/events')) {
      requests.add(request);
    }
  });
  page.on('requestfinished', request => requests.delete(request));
  page.on('requestfailed', request => requests.delete(request));
  return () => requests.size > 0;
}

async function openScreen(
  page: Page,
  screen: Screen,
  state: ScreenState,
): Promise<void> {
  const hasRequests = trackRequests(page);
  const account = await getAccount(screen.login, state);
  if (screen.dataPath && (state === 'loading' || state === 'error')) {
    await interceptData(page, screen.dataPath, state);
  }
  await presetStorage(page, 'storage:preferences', {
    accent: process.env.ACCENT ?? 'blue',
  });
  await openApp(page, account);
  await page.getByRole('heading').first().waitFor();
  await screen.open?.(page, { state, account });
  await page.waitForTimeout(SETTLE_MS);

  if (state !== 'loading') {
    await expect.poll(hasRequests).toBe(false);
  }
  if (state === 'error') {
    await page
      .getByRole('button', { name: /retry|try again/i })
      .first()
      .waitFor({ timeout: ERROR_TIMEOUT_MS });
  }
  if (state === 'offline') {
    await page.context().setOffline(true);
  }
}

async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${fileName}.png`),
  });
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

/**
 * Declares a test for each state of a screen. It saves the screen in light and
 * dark at both widths, and fails on a serious accessibility violation.
 */
export function captureScreen(name: string, screen: Screen): void {
  for (const state of ['loaded' as const, ...(screen.states ?? [])]) {
    test(`${name} ${state}`, async ({ page }) => {
      await openScreen(page, screen, state);

      for (const viewport of [...VIEWPORTS].reverse()) {
        await page.setViewportSize(viewport);
        for (const colorScheme of ['dark', 'light'] as const) {
          await page.emulateMedia({ colorScheme });
          await saveScreenshot(
            page,
            `${name}.${state}.${viewport.width}-${colorScheme}`,
          );
          if (viewport === VIEWPORTS[0]) {
            expect.soft(await listSeriousViolations(page)).toEqual([]);
          }
        }
      }
      if (state === 'loaded') {
        await page.evaluate(ENLARGE_TEXT_SCRIPT);
        await saveScreenshot(page, `${name}.${state}.large-text`);
      }
    });
  }
}
