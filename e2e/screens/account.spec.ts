import type { Page } from '@playwright/test';
import {
  createEmailAddress,
  createHrAdmin,
  createInvite,
  createAccount,
  queryDatabase,
  type TestAccount,
} from '../support/accounts';
import { openApp, restartWithoutCache } from '../support/app';
import { controlBilling } from '../support/billing';
import { captureScreen } from '../support/captureScreen';
import { logAmount } from '../support/challenges';
import { getStackUrls } from '../support/stackUrls';
import {
  enterEmailedCode,
  signUp,
  tapButton,
  verifyNewAddress,
} from '../support/steps';

/** Returns a function that opens Profile and taps the buttons in order. */
function openFromProfile(...buttonNames: (string | RegExp)[]) {
  return async (page: Page) => {
    await page.getByRole('tab', { name: 'Profile' }).click();
    for (const name of buttonNames) {
      await tapButton(page, name);
    }
  };
}

/** Returns a function that restarts the app with `GET /me` answered as given. */
function restartWithMeResponse(response: { status: number; json?: object }) {
  return async (page: Page) => {
    await page.route(`${getStackUrls().apiUrl}/me`, route =>
      route.fulfill({
        ...response,
        headers: { 'Access-Control-Allow-Origin': '*' },
      }),
    );
    await restartWithoutCache(page);
  };
}

/** Opens the organization's plan after a call to the billing control server. */
async function openPlan(page: Page, account: TestAccount, controlPath: string) {
  await controlBilling(account, controlPath);
  await restartWithoutCache(page);
  await openFromProfile(/^Organization/)(page);
}

captureScreen('sign-in', { login: 'signedOut' });
captureScreen('sign-in-invalid', {
  login: 'signedOut',
  open: page => tapButton(page, 'Sign in'),
});
captureScreen('sign-in-refused', {
  login: 'signedOut',
  async open(page) {
    await page.getByLabel('Work e-mail').fill(createEmailAddress());
    await page.getByLabel('Password', { exact: true }).fill('incorrect');
    await tapButton(page, 'Sign in');
  },
});
captureScreen('sign-in-invited', {
  login: 'signedOut',
  open: page => openApp(page, undefined, '/invite/ACME2345'),
});
captureScreen('sign-in-expired', {
  login: 'newAccount',
  async open(page, { account }) {
    await account!.call('POST', '/auth/logout', {
      refreshToken: account!.tokens.refreshToken,
    });
    await restartWithoutCache(page);
    await page.getByText('Your session has ended').waitFor();
  },
});
captureScreen('create-account', {
  login: 'signedOut',
  open: page => tapButton(page, 'Create an account'),
});
captureScreen('sign-in-code', {
  login: 'signedOut',
  async open(page) {
    await page.getByLabel('Work e-mail').fill(createEmailAddress());
    await tapButton(page, 'E-mail me a sign-in link');
  },
});
captureScreen('sign-in-code-refused', {
  login: 'signedOut',
  async open(page) {
    await page.getByLabel('Work e-mail').fill(createEmailAddress());
    await tapButton(page, 'E-mail me a sign-in link');
    await page.getByLabel('6-digit code').fill('000000');
  },
});
captureScreen('reset-password', {
  login: 'signedOut',
  async open(page) {
    const { email } = await createAccount();
    await page.getByLabel('Work e-mail').fill(email);
    await tapButton(page, 'Forgot password?');
    await enterEmailedCode(page, email);
  },
});
captureScreen('set-password', {
  login: 'signedOut',
  open: page => verifyNewAddress(page, createEmailAddress()),
});

captureScreen('welcome', { login: 'newAccount' });
captureScreen('welcome-code-refused', {
  login: 'newAccount',
  async open(page) {
    await page.getByLabel('Invite code').fill('ABCD2345');
    await tapButton(page, 'Continue');
  },
});
captureScreen('create-organization', {
  login: 'newAccount',
  open: page => page.getByRole('tab', { name: 'I’m setting up' }).click(),
});
captureScreen('join-organization', {
  login: 'newAccount',
  async open(page) {
    const { code } = await createInvite(await createHrAdmin());
    await page.getByLabel('Invite code').fill(code);
    await tapButton(page, 'Continue');
  },
});
captureScreen('join-team', {
  login: 'newAccount',
  async open(page) {
    await page.getByLabel('Invite code').fill('ACME2345');
    await tapButton(page, 'Continue');
    await tapButton(page, /^Team:/);
  },
});

captureScreen('profile', {
  login: 'hr',
  states: ['extreme', 'empty', 'loading', 'error', 'offline'],
  dataPath: /achievements/,
  open: openFromProfile(),
});
captureScreen('badges', {
  login: 'employee',
  states: ['empty', 'loading', 'error', 'offline'],
  dataPath: /achievements/,
  open: openFromProfile(/^Badges/),
});
captureScreen('edit-profile', {
  login: 'employee',
  states: ['extreme'],
  open: openFromProfile('Edit profile'),
});
captureScreen('appearance', {
  login: 'employee',
  open: openFromProfile(/^Appearance/),
});
captureScreen('sign-out', {
  login: 'employee',
  open: openFromProfile('Sign out'),
});
captureScreen('sign-out-pending', {
  login: 'employee',
  async open(page) {
    await tapButton(page, /^Ten Pages a Day/);
    await page.getByRole('button', { name: 'Log entry' }).waitFor();
    await page.context().setOffline(true);
    await logAmount(page, '25');
    await tapButton(page, 'Back');
    await openFromProfile('Sign out')(page);
  },
});
captureScreen('account', {
  login: 'employee',
  states: ['extreme'],
  open: openFromProfile('Privacy and account'),
});
for (const [name, buttonName] of Object.entries({
  'change-email': /^E-mail address/,
  'change-password': 'Change password',
  'privacy-notice': 'Privacy notice',
  'leave-organization': 'Leave organization',
  'delete-account': 'Delete account',
})) {
  captureScreen(name, {
    login: 'leader',
    open: openFromProfile('Privacy and account', buttonName),
  });
}

captureScreen('delete-account-confirm', {
  login: 'employee',
  open: openFromProfile(
    'Privacy and account',
    'Delete account',
    'Delete my account',
  ),
});
captureScreen('add-password', {
  login: 'signedOut',
  async open(page) {
    await signUp(page, createEmailAddress());
    await tapButton(page, 'Privacy and account');
    await tapButton(page, 'Set a password');
  },
});
captureScreen('confirm-email', {
  login: 'newOrganization',
  async open(page) {
    await openFromProfile('Privacy and account', /^E-mail address/)(page);
    await page.getByLabel('New e-mail address').fill(createEmailAddress());
    await tapButton(page, 'Send code');
  },
});

captureScreen('plan-active', {
  login: 'newOrganization',
  open: (page, { account }) => openPlan(page, account!, '/plan/active'),
});
captureScreen('plan-expired', {
  login: 'newOrganization',
  open: (page, { account }) => openPlan(page, account!, '/plan/expired'),
});
captureScreen('plan-requested', {
  login: 'newOrganization',
  async open(page, { account }) {
    const { organization } = await account!.call('GET', '/me');
    await queryDatabase(
      sql => sql`
        UPDATE organizations SET subscription_requested_at = now()
        WHERE id = ${organization.id}`,
    );
    await openPlan(page, account!, '/behavior/accept');
  },
});
captureScreen('plan-declined', {
  login: 'newOrganization',
  async open(page, { account }) {
    await openPlan(page, account!, '/behavior/refuse');
    await tapButton(page, 'Subscribe');
  },
});

captureScreen('account-unavailable', {
  login: 'employee',
  states: ['loading'],
  async open(page, { state }) {
    if (state === 'loading') {
      await page.route(`${getStackUrls().apiUrl}/me`, () => {});
      await restartWithoutCache(page);
    } else {
      await restartWithMeResponse({ status: 503 })(page);
    }
  },
});
captureScreen('update-required', {
  login: 'employee',
  open: restartWithMeResponse({ status: 426 }),
});
captureScreen('crash', {
  login: 'employee',
  open: restartWithMeResponse({ status: 200, json: { member: {} } }),
});
