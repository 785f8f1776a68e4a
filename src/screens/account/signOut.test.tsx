import { act, screen } from '@testing-library/react-native';
import { renderApp, restartApp } from '../../../test/renderApp';
import { createEntryDraft } from '../../../test/server/challengeFixtures';

test('a signed-out phone starts at Sign in', async () => {
  const app = await renderApp();
  await app.press('Profile', 'tab');
  await app.press('Sign out');
  await screen.findByText('Sign out?');
  await app.user.press(
    screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!,
  );
  await screen.findByLabelText('Work e-mail');

  await restartApp(app);

  expect(await screen.findByLabelText('Work e-mail')).toBeVisible();
});

test('signing out warns about entries that are not uploaded', async () => {
  const app = await renderApp();
  await app.press('Profile', 'tab');
  app.server.isReachable = false;
  await act(() =>
    app.runtime.sync.account!.entryQueue.submit(createEntryDraft()),
  );

  await app.press('Sign out');

  expect(
    await screen.findByText(/1 entry hasn’t been uploaded/),
  ).toBeOnTheScreen();
});
