import { screen } from '@testing-library/react-native';
import { enterEmailCode } from '../../../test/emailCode';
import { setLaunchUrl } from '../../../test/links';
import { renderApp, restartApp, type TestApp } from '../../../test/renderApp';
import {
  EMAIL_CODE,
  EMAIL_TOKEN,
  TEST_PASSWORD,
} from '../../../test/server/accounts';

const EMAIL = 'member@example.com';

function findHomeTab() {
  return screen.findByRole('tab', { name: 'Home' });
}

async function signIn(app: TestApp, email: string, password: string) {
  await app.fill('Work e-mail', email);
  await app.fill('Password', password);
  await app.press('Sign in');
}

async function requestEmail(buttonName: string) {
  const app = await renderApp({ isSignedIn: false });
  await app.fill('Work e-mail', EMAIL);
  await app.press(buttonName);
  return app;
}

describe('with a password', () => {
  test('the correct password opens Home', async () => {
    const app = await renderApp({ isSignedIn: false });

    await signIn(app, ` ${EMAIL} `, TEST_PASSWORD);

    expect(await findHomeTab()).toBeVisible();
  });

  test('a wrong password is explained', async () => {
    const app = await renderApp({ isSignedIn: false });

    await signIn(app, EMAIL, 'not the password');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Wrong e-mail/);
  });

  test('the address stays in its field after a wrong password', async () => {
    const app = await renderApp({ isSignedIn: false });

    await signIn(app, EMAIL, 'not the password');

    await screen.findByRole('alert');
    expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue(EMAIL);
  });

  test('a malformed address is not sent', async () => {
    const app = await renderApp({ isSignedIn: false });

    await signIn(app, 'member@example', TEST_PASSWORD);

    expect(await screen.findByRole('alert')).toHaveTextContent(/such as/);
    expect(app.server.requests).toEqual([]);
  });

  test('an unreachable server is explained', async () => {
    const app = await renderApp({ isSignedIn: false });
    app.server.isReachable = false;

    await signIn(app, EMAIL, TEST_PASSWORD);

    expect(await screen.findByRole('alert')).toHaveTextContent(/Can’t reach/);
  });
});

describe('by e-mail', () => {
  test('a pasted code signs in without another tap', async () => {
    await requestEmail('E-mail me a sign-in link');

    await enterEmailCode(` ${EMAIL_CODE} `);

    expect(await findHomeTab()).toBeVisible();
  });

  test('a wrong code is explained', async () => {
    await requestEmail('E-mail me a sign-in link');

    await enterEmailCode('000000');

    expect(await screen.findByRole('alert')).toHaveTextContent(/code is wrong/);
  });

  test('a new code can be requested', async () => {
    const app = await requestEmail('E-mail me a sign-in link');

    await app.press('Send a new code');

    await screen.findByText('New code sent');
    expect(app.server.findRequests('post', '/auth/magic')).toHaveLength(2);
  });

  test('a link signs in', async () => {
    setLaunchUrl(`tallywell://sign-in/${EMAIL_TOKEN}`);

    await renderApp({ isSignedIn: false });

    expect(await findHomeTab()).toBeVisible();
  });

  test('a used link is explained', async () => {
    setLaunchUrl('tallywell://sign-in/used-token');

    await renderApp({ isSignedIn: false });

    expect(await screen.findByText(/has expired/)).toBeOnTheScreen();
  });

  test('a forgotten password is replaced after the code', async () => {
    const app = await requestEmail('Forgot password?');
    await enterEmailCode(EMAIL_CODE);

    await app.fill('New password', ' spaces count ');
    await app.press('Save password');

    await findHomeTab();
    expect(app.server.accounts.password).toBe(' spaces count ');
  });
});

describe('a new account', () => {
  async function createAccount() {
    const app = await renderApp({
      role: 'none',
      isSignedIn: false,
      prepare: ({ server }) => (server.accounts.me.hasPassword = false),
    });
    await app.fill('Work e-mail', EMAIL);
    await app.press('Create an account');
    await app.press('Send code');
    await enterEmailCode(EMAIL_CODE);
    return app;
  }

  test('can skip the password', async () => {
    const app = await createAccount();

    await app.press('Not now');

    expect(await screen.findByText('Join your colleagues')).toBeVisible();
  });

  test('sees the allowed length of a password', async () => {
    const app = await createAccount();

    await app.fill('New password', 'short');
    await app.press('Save password');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Use 8 to 128 characters.',
    );
  });
});

test('an ended session leads to Sign in, with the reason', async () => {
  const app = await renderApp();
  app.server.accounts.revokeSession();

  await restartApp(app);

  expect(await screen.findByText(/Your session has ended/)).toBeVisible();
});
