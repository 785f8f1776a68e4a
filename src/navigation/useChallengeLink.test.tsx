import { screen } from '@testing-library/react-native';
import { openLink } from '../../test/links';
import { openOrganization } from '../../test/openOrganization';

const FIELD_LABEL = 'Team name';

async function openLinkOverSheet() {
  const app = await openOrganization('Teams', ({ server }) =>
    server.challenges.addJoined({ title: 'Winter Wheels' }),
  );
  await app.press('Add team');
  await app.fill(FIELD_LABEL, 'Finance');
  await openLink('tallywell://challenge/challenge-1');
  await screen.findByRole('heading', { name: 'Winter Wheels' });
  return app;
}

test('a link hides the sheet of the previous screen', async () => {
  await openLinkOverSheet();

  // A modal is visible even if its screen is hidden.
  expect(
    screen.queryByLabelText(FIELD_LABEL, { includeHiddenElements: true }),
  ).not.toBeOnTheScreen();
});

test('going back from a link restores the sheet with its text', async () => {
  const app = await openLinkOverSheet();

  await app.press('Back');

  expect(await screen.findByLabelText(FIELD_LABEL)).toHaveDisplayValue(
    'Finance',
  );
});
