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
import {
  createAccount,
  createHrAdmin,
  signIn,
  type TestAccount,
} from './accounts';
import { openApp, presetStorage } from './app';
import { getStackUrls } from './stackUrls';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/screenshots');
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];
/** Shows the content that a phone reveals only after scrolling. */
const TALL_VIEWPORT = { width: 390, height: 1688 };
const LARGE_TEXT_TALL_VIEWPORT = { width: 390, height: 2532 };
const COLOR_SCHEMES = ['dark', 'light'] as const;
const { ACCENT } = process.env;
/** react-native-web removes the role of a modal that another one covers, but keeps `aria-modal`. */
const COVERED_SHEET_SELECTOR = '[aria-modal]:not([role])';
const SETTLE_MS = 400;
/** Covers the app's retries of a failed query. */
const ERROR_TIMEOUT_MS = 30_000;

/** Applies the phone's 200% text size; see dev/preview/fontScale.ts. */
const ENLARGE_TEXT_SCRIPT = `document.documentElement.style.setProperty('--font-scale', '2')`;

type ScreenState =
  'loaded' | 'extreme' | 'empty' | 'loading' | 'error' | 'offline';

interface Screen {
  /** A test login, a new account, the HR admin of a new organization, or nobody. */
  login: Role | 'newAccount' | 'newOrganization' | 'signedOut';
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

/** Shorter than an access token's 15 minutes, which a whole run exceeds. */
const LOGIN_TTL_MS = 10 * 60_000;

const loginsByEmail = new Map<
  string,
  { account: TestAccount; expiresAt: number }
>();

async function getCachedLogin(email: string): Promise<TestAccount> {
  const cached = loginsByEmail.get(email);
  if (cached && cached.expiresAt > Date.now()) {
    return cached.account;
  }
  const account = await signIn(email);
  loginsByEmail.set(email, { account, expiresAt: Date.now() + LOGIN_TTL_MS });
  return account;
}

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
  if (login === 'newOrganization') {
    return createHrAdmin();
  }
  const organization =
    { extreme: EXTREME_ORGANIZATION, empty: EMPTY_ORGANIZATION }[
      state as string
    ] ?? DEMO_ORGANIZATION;
  return getCachedLogin(getDemoEmail(organization, login));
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
    accent: ACCENT ?? 'blue',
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
    .exclude(COVERED_SHEET_SELECTOR)
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

async function checkAccessibility(page: Page): Promise<void> {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_MS);
    expect.soft(await listSeriousViolations(page), colorScheme).toEqual([]);
  }
}

async function saveVariants(page: Page, prefix: string): Promise<void> {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(page, `${prefix}.${viewport.width}-${colorScheme}`);
    }
  }
}

/** Leaves the text enlarged, so it must be a test's last step. */
async function saveLoadedVariants(page: Page, prefix: string): Promise<void> {
  await page.setViewportSize(TALL_VIEWPORT);
  await saveScreenshot(page, `${prefix}.tall`);
  await page.setViewportSize(VIEWPORTS[0]!);
  await page.evaluate(ENLARGE_TEXT_SCRIPT);
  await saveScreenshot(page, `${prefix}.large-text`);
  await page.setViewportSize(LARGE_TEXT_TALL_VIEWPORT);
  await saveScreenshot(page, `${prefix}.large-text-tall`);
}

/**
 * Declares a test for each state of a screen. It fails on a serious
 * accessibility violation, and saves the screen in light and dark at both
 * widths. With `ACCENT` set, it checks only the loaded state and saves nothing.
 */
export function captureScreen(name: string, screen: Screen): void {
  const otherStates = ACCENT ? [] : (screen.states ?? []);
  for (const state of ['loaded' as const, ...otherStates]) {
    test(`${name} ${state}`, async ({ page }) => {
      await openScreen(page, screen, state);
      await checkAccessibility(page);
      if (ACCENT) {
        return;
      }
      await saveVariants(page, `${name}.${state}`);
      if (state === 'loaded') {
        await saveLoadedVariants(page, `${name}.${state}`);
      }
    });
  }
}
