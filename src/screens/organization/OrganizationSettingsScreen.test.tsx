import { screen } from '@testing-library/react-native';
import { openOrganization } from '../../../test/openOrganization';

const HEADCOUNT_LABEL = 'Number of staff (optional)';
const CONFIRMATION_LABEL = 'Type the organization’s name to confirm';

test('saves the name, time zone and headcount', async () => {
  const app = await openOrganization('Organization settings');

  await app.fill('Organization name', 'Acme Labs');
  await app.press('Time zone: UTC');
  await app.press('New York', 'radio');
  await app.fill(HEADCOUNT_LABEL, '1,200');
  await app.press('Save changes');

  await screen.findByText('Settings saved');
  expect(app.server.accounts.me.organization).toMatchObject({
    name: 'Acme Labs',
    timeZone: 'America/New_York',
    headcount: 1200,
  });
});

test('lists the current time zone first', async () => {
  const app = await openOrganization('Organization settings');

  await app.press('Time zone: UTC');

  await screen.findByRole('radio', { name: 'London' });
  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('UTC');
});

test('clears the headcount when its field is emptied', async () => {
  const app = await openOrganization('Organization settings', ({ server }) => {
    server.accounts.me.organization!.headcount = 200;
  });

  await app.user.clear(await screen.findByLabelText(HEADCOUNT_LABEL));
  await app.press('Save changes');

  await screen.findByText('Settings saved');
  expect(app.server.accounts.me.organization?.headcount).toBeNull();
});

test('refuses a headcount outside the allowed range', async () => {
  const app = await openOrganization('Organization settings');

  await app.fill(HEADCOUNT_LABEL, '0');
  await app.press('Save changes');

  expect(
    await screen.findByText('Enter a whole number from 1 to 1,000,000.'),
  ).toBeOnTheScreen();
});

test('keeps the organization when the typed name differs', async () => {
  const app = await openOrganization('Organization settings');

  await app.press(/^Delete organization/);
  await app.fill(CONFIRMATION_LABEL, 'Acme');
  await app.press('Delete for everyone');

  expect(
    await screen.findByText('Type “Acme Ops” to confirm.'),
  ).toBeOnTheScreen();
  expect(app.server.accounts.me.organization).not.toBeNull();
});

test('deletes the organization and returns to onboarding', async () => {
  const app = await openOrganization('Organization settings');

  await app.press(/^Delete organization/);
  await app.fill(CONFIRMATION_LABEL, 'acme ops');
  await app.press('Delete for everyone');

  expect(await screen.findByLabelText('Invite code')).toBeOnTheScreen();
});
