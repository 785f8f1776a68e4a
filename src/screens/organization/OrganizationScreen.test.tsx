import { screen } from '@testing-library/react-native';
import { openOrganization } from '../../../test/openOrganization';
import { createProblem } from '../../../test/server/Router';

test('Retry loads an overview that failed', async () => {
  let isFailing = true;
  const app = await openOrganization(undefined, ({ server }) =>
    server.addGuard(({ url }) => {
      if (isFailing && url === '/organizations/current/overview') {
        throw createProblem(500, 'internal');
      }
    }),
  );
  await screen.findByText('The overview didn’t load.');

  isFailing = false;
  await app.press('Retry');

  expect(await screen.findByText(/^open invites?$/)).toBeOnTheScreen();
});
