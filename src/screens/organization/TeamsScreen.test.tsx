import { screen } from '@testing-library/react-native';
import { openOrganization } from '../../../test/openOrganization';

test('adds a team to the list', async () => {
  const app = await openOrganization('Teams');

  await app.press('Add team');
  await app.fill('Team name', ' Finance ');
  await app.press('Save');

  expect(
    await screen.findByRole('button', { name: 'Finance' }),
  ).toHaveTextContent(/0 members/);
});

test('keeps a refused name in its field, beside the reason', async () => {
  const app = await openOrganization('Teams');

  await app.press('Add team');
  await app.fill('Team name', 'Sales');
  await app.press('Save');

  expect(
    await screen.findByText('A team with that name already exists.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Team name')).toHaveDisplayValue('Sales');
});

test('requires confirmation to discard a typed name', async () => {
  const app = await openOrganization('Teams');
  await app.press('Add team');
  await app.fill('Team name', 'Finance');

  await app.press('Close');
  await app.press('Keep editing');

  expect(screen.getByLabelText('Team name')).toHaveDisplayValue('Finance');
});

test('renames a team', async () => {
  const app = await openOrganization('Teams');

  await app.press(/^Support/);
  await app.press('Rename team');
  await app.fill('Team name', 'Customer Care');
  await app.press('Save');

  expect(
    await screen.findByRole('button', { name: /^Customer Care/ }),
  ).toBeOnTheScreen();
});

test('moves a deleted team’s members to the chosen team', async () => {
  const app = await openOrganization('Teams');

  await app.press(/^Support/);
  await app.press('Delete team');
  await app.press(/^Move its members to/);
  await app.press('Sales', 'radio');
  await app.press('Delete team');

  expect(
    await screen.findByRole('button', { name: '2 members' }),
  ).toHaveTextContent(/Sales/);
});

test('does not offer to delete the last team', async () => {
  const app = await openOrganization('Teams', ({ server }) =>
    server.administration.teams.remove('team-2'),
  );

  await app.press(/^Sales/);

  await screen.findByRole('button', { name: 'Rename team' });
  expect(
    screen.queryByRole('button', { name: 'Delete team' }),
  ).not.toBeOnTheScreen();
});
