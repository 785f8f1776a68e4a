import { screen } from '@testing-library/react-native';
import { openOrganization } from '../../../test/openOrganization';

const RESOLVE_URL = '/content-reports/content-1/resolve';

function openQueue() {
  return openOrganization(/^Reported content/, ({ server }) =>
    server.administration.contentReports.add(),
  );
}

test('shows the number of open reports on the Organization screen', async () => {
  await openOrganization(undefined, ({ server }) =>
    server.administration.contentReports.add(),
  );

  expect(
    await screen.findByRole('button', { name: '1 waiting' }),
  ).toHaveTextContent(/^Reported content/);
});

test('resets an alias on confirmation', async () => {
  const app = await openQueue();

  await app.press('Reset: RudeOtter');
  await app.press('Reset alias');

  await screen.findByText('Nothing to review');
  expect(app.server.findRequests('post', RESOLVE_URL)).toMatchObject([
    { body: { action: 'remove' } },
  ]);
});

test('dismisses the report of a text that is kept', async () => {
  const app = await openQueue();

  await app.press('Keep: RudeOtter');

  await screen.findByText('Nothing to review');
  expect(app.server.findRequests('post', RESOLVE_URL)).toMatchObject([
    { body: { action: 'dismiss' } },
  ]);
});
