import { screen } from '@testing-library/react-native';
import { renderApp, restartApp } from '../../../test/renderApp';

async function openProfile(role: 'employee' | 'hr' = 'employee') {
  const app = await renderApp({ role });
  await app.press('Profile', 'tab');
  return app;
}

test('shows the team and the organization', async () => {
  await openProfile();

  expect(screen.getByText('Sales · Acme Ops')).toBeVisible();
});

test('shows an HR admin the trial countdown', async () => {
  await openProfile('hr');

  expect(
    screen.getByRole('button', { name: /^Organization/ }),
  ).toHaveTextContent(/Trial, 9 days left/);
});

test('offers an employee no organization settings', async () => {
  await openProfile();

  expect(
    screen.queryByRole('button', { name: /^Organization/ }),
  ).not.toBeOnTheScreen();
});

test('counts the cheers received', async () => {
  const app = await openProfile();

  await app.press('Badges');

  expect(
    await screen.findByText('Colleagues have cheered you 3 times.'),
  ).toBeVisible();
});

test('counts the earned badges', async () => {
  const app = await openProfile();

  await app.press('Badges');

  expect(
    await screen.findByRole('heading', { name: '2 of 3 earned' }),
  ).toBeVisible();
});

test('shows a new alias after it is saved', async () => {
  const app = await openProfile();

  await app.press('Edit profile');
  await app.fill('Alias', 'NightOwl');
  await app.press('Save');

  expect(await screen.findByText('NightOwl')).toBeVisible();
});

test('refuses an alias outside the allowed length', async () => {
  const app = await openProfile();

  await app.press('Edit profile');
  await app.fill('Alias', ' x ');
  await app.press('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Use 2 to 24 characters.',
  );
});

test('keeps the chosen accent after a restart', async () => {
  const app = await openProfile();
  await app.press(/^Appearance/);
  await app.press('Purple', 'radio');

  const restartedApp = await restartApp(app);
  await restartedApp.press('Profile', 'tab');
  await restartedApp.press(/^Appearance/);

  expect(screen.getByRole('radio', { name: 'Purple' })).toBeChecked();
});
