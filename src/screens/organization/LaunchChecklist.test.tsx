import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';

function openHome() {
  return renderApp({
    role: 'hr',
    prepare: ({ server }) => {
      server.home.launchChecklist = {
        hasTeams: true,
        hasInvitations: false,
        hasChallenge: false,
      };
    },
  });
}

test('counts the completed steps', async () => {
  await openHome();

  expect(await screen.findByText('1 of 3 steps done')).toBeOnTheScreen();
});

test('opens the screen of a step', async () => {
  const app = await openHome();

  await app.press(/^Invite colleagues/);

  expect(
    await screen.findByRole('button', { name: 'New invite code' }),
  ).toBeOnTheScreen();
});

test('dismisses the checklist for the organization', async () => {
  const app = await openHome();

  await app.press('Hide the checklist');

  await waitFor(() =>
    expect(
      app.server.findRequests('patch', '/organizations/current'),
    ).toMatchObject([{ body: { isChecklistDismissed: true } }]),
  );
});
