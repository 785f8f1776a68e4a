import { screen } from '@testing-library/react-native';
import { setLaunchUrl } from '../../../test/links';
import { renderApp } from '../../../test/renderApp';
import { INVITE_CODE } from '../../../test/server/membership';
import { createFieldProblem } from '../../../test/server/Router';

async function submitCode(code: string) {
  const app = await renderApp({ role: 'none' });
  await app.fill('Invite code', code);
  await app.press('Continue');
  return app;
}

test('joining stores the chosen alias, avatar and team', async () => {
  const app = await submitCode('k7pm-4xqd ');

  await app.fill('Alias', 'BlueFox');
  await app.press('Owl', 'radio');
  await app.press(/^Team/);
  await app.press('Support', 'radio');
  await app.press('Join');

  await screen.findByRole('tab', { name: 'Home' });
  expect(app.server.accounts.me.member).toMatchObject({
    alias: 'BlueFox',
    avatar: 'owl',
    teamName: 'Support',
  });
});

test('the join form suggests an alias', async () => {
  await submitCode(INVITE_CODE);

  expect(await screen.findByLabelText('Alias')).toHaveDisplayValue(
    'SwiftOtter',
  );
});

test('joining needs a team', async () => {
  const app = await submitCode(INVITE_CODE);

  await app.press('Join');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Choose your team.',
  );
});

test('a taken alias is explained at its field', async () => {
  const app = await submitCode(INVITE_CODE);
  app.server.route('post', '/organizations/join', () => {
    throw createFieldProblem('alias', 'That alias is taken.');
  });

  await app.press(/^Team/);
  await app.press('Sales', 'radio');
  await app.press('Join');

  expect(
    await screen.findByHintText('That alias is taken.'),
  ).toHaveDisplayValue('SwiftOtter');
});

test('an unknown code is refused', async () => {
  await submitCode('AAAABBBB');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Code not found or expired',
  );
});

test('an invite link fills in the code', async () => {
  setLaunchUrl(`https://example.com/invite/${INVITE_CODE}`);

  await renderApp({ role: 'none' });

  expect(await screen.findByDisplayValue(INVITE_CODE)).toBeVisible();
});

test('an invite link shows a notice to an existing member', async () => {
  setLaunchUrl(`tallywell://invite/${INVITE_CODE}`);

  await renderApp();

  expect(
    await screen.findByText(/already a member of Acme Ops/),
  ).toBeOnTheScreen();
});

test('a new organization takes the phone’s time zone', async () => {
  const app = await renderApp({
    role: 'none',
    prepare: ({ services }) =>
      (services.locale.getTimeZone = () => 'Asia/Tokyo'),
  });

  await app.press('I’m setting up', 'tab');
  await app.fill('Organization name', ' Northwind ');
  await app.press('Create organization');

  await screen.findByRole('tab', { name: 'Home' });
  expect(app.server.accounts.me.organization).toMatchObject({
    name: 'Northwind',
    timeZone: 'Asia/Tokyo',
  });
});
