import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { TEST_PASSWORD } from '../../../test/server/accounts';

test('the right password opens the app', async () => {
  const app = await renderApp({ isSignedIn: false });

  await app.fill('Work e-mail', ' member@example.com ');
  await app.fill('Password', TEST_PASSWORD);
  await app.press('Sign in');

  expect(await screen.findByRole('tab', { name: 'Profile' })).toBeVisible();
});
