import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { openJoinedChallenge } from '../../../test/openChallenge';
import type { Feed } from '../../../test/server/feed';
import { createProblem } from '../../../test/server/Router';

const GOAL_MET_EVENT = {
  type: 'goalMet',
  memberId: 'member-2',
  alias: 'CalmOwl',
  avatar: 'owl',
  teamName: 'Sales',
} as const;

async function openFeed(
  addItems?: (feed: Feed) => unknown,
  role: 'employee' | 'hr' = 'employee',
) {
  const app = await openJoinedChallenge(
    {},
    { role, prepare: ({ server }) => addItems?.(server.feed) },
  );
  await app.press('Feed');
  return app;
}

async function openNewAnnouncement() {
  const app = await openFeed(undefined, 'hr');
  await app.press('New announcement');
  return app;
}

test('describes each kind of event', async () => {
  await openFeed(feed => {
    feed.add(GOAL_MET_EVENT);
    feed.add({ type: 'milestone', percent: 50 });
    feed.add({ type: 'leadChange', teamId: 'team-2', teamName: 'Support' });
    feed.add({
      type: 'memberLeadChange',
      memberId: 'member-9',
      alias: 'BoldOtter',
      avatar: 'otter',
    });
  });

  for (const name of [
    'CalmOwl reached the goal',
    '50% of the way there, together',
    'Support took the lead',
    'BoldOtter took the lead',
  ]) {
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  }
});

test('counts a cheer', async () => {
  const app = await openFeed(feed => feed.add(GOAL_MET_EVENT));

  await app.press('Cheer: On fire', 'radio');

  expect(
    await screen.findByRole('radio', {
      name: 'Cheer: On fire, 1 so far',
      checked: true,
    }),
  ).toBeOnTheScreen();
});

test('explains why a cheer was refused', async () => {
  const app = await openFeed(feed => feed.add(GOAL_MET_EVENT));
  app.server.route('post', '/challenges/{id}/feed/{itemId}/cheers', () => {
    throw createProblem(429, 'rateLimited', {
      detail: 'Try again in an hour.',
    });
  });

  await app.press('Cheer: On fire', 'radio');

  expect(await screen.findByText('Try again in an hour.')).toBeOnTheScreen();
});

test("offers no cheer on the member's own event", async () => {
  await openFeed(feed => feed.add({ ...GOAL_MET_EVENT, memberId: 'member-1' }));

  await screen.findByText('You reached the goal');

  expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
});

test('reports an announcement to HR', async () => {
  const app = await openFeed(feed => feed.addAnnouncement('Rude words'));

  await app.press('Report this announcement');
  await app.press('Report to HR');

  expect(app.server.findRequests('post', '/content-reports')).toMatchObject([
    { body: { kind: 'announcement', targetId: 'feed-item-1' } },
  ]);
});

test('offers an employee no New announcement button', async () => {
  await openFeed();

  await screen.findByText('Nothing has happened yet');

  expect(
    screen.queryByRole('button', { name: 'New announcement' }),
  ).not.toBeOnTheScreen();
});

describe('an announcement', () => {
  test('appears in the feed once posted', async () => {
    const app = await openNewAnnouncement();

    await app.fill('Message', 'Walk at noon');
    await app.press('Post');

    expect(await screen.findByText('Walk at noon')).toBeOnTheScreen();
  });

  test('is scheduled for 09:00 tomorrow by default', async () => {
    const app = await openNewAnnouncement();

    await app.fill('Message', 'Final week');
    await app.press('Later', 'radio');
    await app.press('Schedule');

    await screen.findByText(/^Scheduled for/);
    expect(app.server.feed.items[0]?.content).toMatchObject({
      scheduledAt: dayjs().add(1, 'day').hour(9).startOf('hour').toISOString(),
    });
  });

  test('is refused with an inline error when it is too long', async () => {
    const app = await openNewAnnouncement();

    await app.fill('Message', 'a'.repeat(501));
    await app.press('Post');

    expect(await screen.findByText(/1 to 500/)).toBeOnTheScreen();
    expect(app.server.feed.items).toEqual([]);
  });

  test('can be deleted by its author', async () => {
    const app = await openFeed(
      feed => feed.addAnnouncement('Walk at noon', { canDelete: true }),
      'hr',
    );

    await app.press('Delete this announcement');
    await app.press('Delete');

    expect(
      await screen.findByText('Nothing has happened yet'),
    ).toBeOnTheScreen();
  });
});
