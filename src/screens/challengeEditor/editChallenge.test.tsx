import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { getRelativeDate } from '../../../test/server/challengeFixtures';
import type { Challenge } from '../../api/challenges';

const DRAFT = { state: 'draft', startDate: getRelativeDate(1) } as const;

async function openEditor(
  action: 'Edit' | 'Duplicate',
  fields: Partial<Challenge> = {},
  role: 'hr' | 'leader' = 'hr',
) {
  const app = await renderApp({
    role,
    prepare: ({ server }) =>
      server.challenges.add({ canEdit: action === 'Edit', ...fields }),
  });
  await app.press('Browse', 'tab');
  if (fields.state === 'draft') {
    await app.press(/^Show:/);
    await app.press('Drafts', 'radio');
  }
  await app.press(/^Ten Pages a Day/);
  await app.press('More actions');
  await app.press(action);
  await screen.findByLabelText('Title');
  return app;
}

describe('an active challenge', () => {
  test('offers only its title and goal', async () => {
    await openEditor('Edit');

    expect(screen.getByLabelText('Goal per person')).toHaveDisplayValue('300');
    expect(
      screen.queryByRole('button', { name: /^End date/ }),
    ).not.toBeOnTheScreen();
  });

  test('sends only its title and goal', async () => {
    const app = await openEditor('Edit');

    await app.fill('Goal per person', '450');
    await app.press('Save changes');

    await screen.findByText('Changes saved');
    const [request] = app.server.findRequests(
      'patch',
      '/challenges/challenge-1',
    );
    expect(request?.body).toEqual({ title: 'Ten Pages a Day', goal: 450 });
  });
});

describe('a draft', () => {
  test('is published with its changes', async () => {
    const app = await openEditor('Edit', DRAFT);

    await app.fill('Title', 'Twenty Pages');
    await app.press('Publish');

    await screen.findByText('Challenge published');
    expect(app.server.challenges.items).toMatchObject([
      { title: 'Twenty Pages', state: 'scheduled' },
    ]);
  });

  test('is deleted on confirmation', async () => {
    const app = await openEditor('Edit', DRAFT);

    await app.press('Delete draft');
    await app.press('Delete');

    await screen.findByText('Draft deleted');
    expect(app.server.challenges.items).toEqual([]);
  });
});

describe('a duplicate', () => {
  test('starts tomorrow and lasts as long as its source', async () => {
    const app = await openEditor('Duplicate');

    await app.press('Publish');

    await screen.findByText('Challenge published');
    expect(app.server.challenges.items[1]).toMatchObject({
      title: 'Ten Pages a Day',
      goal: 300,
      startDate: getRelativeDate(1),
      endDate: getRelativeDate(10),
    });
  });

  test('is narrowed to a leader’s team', async () => {
    await openEditor('Duplicate', { scope: 'org' }, 'leader');

    expect(screen.getByRole('radio', { name: 'My team' })).toBeChecked();
  });

  test('requires the correct answers of a quiz that hides them', async () => {
    const app = await openEditor('Duplicate', { kind: 'quiz', goal: 2 });

    await app.press('Publish');

    expect(await screen.findAllByText('Mark the correct answer.')).toHaveLength(
      2,
    );
  });
});
