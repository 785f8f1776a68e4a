import { screen } from '@testing-library/react-native';
import { openOrganization } from '../../../test/openOrganization';
import { CLAIM_CODE } from '../../../test/server/prizes';

async function checkCode(code: string, redeemedAt: string | null = null) {
  const app = await openOrganization('Prize claims');
  app.server.administration.prizeClaim.redeemedAt = redeemedAt;
  await app.fill('Claim code', code);
  await app.press('Check code');
  return app;
}

test('shows the winner and the prize of a valid code', async () => {
  await checkCode(CLAIM_CODE);

  await screen.findByRole('heading', { name: 'CalmOwl' });
  expect(screen.getByText('Came 1st in Ten Pages a Day')).toBeOnTheScreen();
  expect(screen.getByText('A book token')).toBeOnTheScreen();
});

test('keeps an unknown code in its field, beside the reason', async () => {
  await checkCode('AAAAAAAA');

  expect(await screen.findByText('No prize has that code.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Claim code')).toHaveDisplayValue('AAAAAAAA');
});

test('marks a prize as redeemed on confirmation', async () => {
  const app = await checkCode(CLAIM_CODE);

  await app.press('Mark as redeemed');
  await app.press('Yes, it’s redeemed');

  expect(await screen.findByText(/^Redeemed /)).toBeOnTheScreen();
});

test('does not offer to redeem a prize twice', async () => {
  await checkCode(CLAIM_CODE, '2026-03-04T19:00:00Z');

  await screen.findByText('Redeemed Mar 4, 2026');
  expect(
    screen.queryByRole('button', { name: 'Mark as redeemed' }),
  ).not.toBeOnTheScreen();
});
