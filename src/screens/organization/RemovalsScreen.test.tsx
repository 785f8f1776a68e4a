import { screen } from '@testing-library/react-native';
import { openOrganization } from '../../../test/openOrganization';

test('lists a removal by e-mail without its address', async () => {
  const app = await openOrganization('Removed people');

  await app.press(/^Remove by e-mail/);
  await app.fill('E-mail address', 'leaver@example.com');
  await app.press('Remove access');

  expect(await screen.findByText('Unnamed person')).toBeOnTheScreen();
  expect(app.server.findRequests('post', '/members/removals')).toMatchObject([
    { body: { email: 'leaver@example.com' } },
  ]);
});

test('refuses a malformed address with an inline error', async () => {
  const app = await openOrganization('Removed people');

  await app.press(/^Remove by e-mail/);
  await app.fill('E-mail address', 'leaver');
  await app.press('Remove access');

  expect(await screen.findByRole('alert')).toHaveTextContent(/e-mail address/);
  expect(app.server.administration.blocks.items).toEqual([]);
});

test('lifts a block from the list', async () => {
  const app = await openOrganization('Removed people', ({ server }) =>
    server.administration.blocks.add({ alias: 'RedOtter' }),
  );

  await app.press('Allow back: RedOtter');
  await app.press('Let them rejoin');

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});

test('lifts a block by address', async () => {
  const app = await openOrganization('Removed people');

  await app.press(/^Allow an address back/);
  await app.fill('E-mail address', 'leaver@example.com');
  await app.press('Let them rejoin');

  await screen.findByText('That address can join again');
  expect(app.server.findRequests('post', '/blocks/lift')).toMatchObject([
    { body: { email: 'leaver@example.com' } },
  ]);
});
