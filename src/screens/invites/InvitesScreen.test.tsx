import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { openOrganization } from '../../../test/openOrganization';
import { INVITE_URL } from '../../../test/server/invites';
import { INVITE_CODE } from '../../../test/server/membership';

const MAX_USES_LABEL = 'How many people can use it';

async function openInvite() {
  const app = await openOrganization('Invites', ({ server }) =>
    server.administration.invites.add(),
  );
  await app.press(new RegExp(`^${INVITE_CODE}`));
  return app;
}

test('creates an invite with a lifetime, a limit and a team', async () => {
  const app = await openOrganization('Invites');

  await app.press('New invite code');
  await app.press('7 days', 'radio');
  await app.fill(MAX_USES_LABEL, '25');
  await app.press(/^Team:/);
  await app.press('Support', 'radio');
  await app.press('Create code');

  await screen.findByRole('img', { name: 'QR code of the invite link' });
  const [invite] = app.server.administration.invites.items;
  expect(invite).toMatchObject({ maxUses: 25, teamId: 'team-2' });
  expect(dayjs(invite?.expiresAt).isSame(dayjs().add(7, 'day'), 'day')).toBe(
    true,
  );
});

test('refuses a use limit outside the allowed range', async () => {
  const app = await openOrganization('Invites');

  await app.press('New invite code');
  await app.fill(MAX_USES_LABEL, '0');
  await app.press('Create code');

  expect(
    await screen.findByText('Enter a whole number from 1 to 100,000.'),
  ).toBeOnTheScreen();
});

test('shares the link and the code', async () => {
  const app = await openInvite();

  await app.press('Share invite');

  expect(app.services.textSharing.shareText).toHaveBeenCalledWith(
    `Join Acme Ops on Tallywell: ${INVITE_URL}\nOr enter the code ${INVITE_CODE} in the app.`,
  );
});

test('copies the link', async () => {
  const app = await openInvite();

  await app.press('Copy link');

  await screen.findByRole('button', { name: 'Copied' });
  expect(app.services.textSharing.copyText).toHaveBeenCalledWith(INVITE_URL);
});

test('revokes an invite on confirmation', async () => {
  const app = await openInvite();

  await app.press('Revoke code');
  await app.press('Revoke');

  expect(await screen.findByText('Revoked')).toBeOnTheScreen();
});
