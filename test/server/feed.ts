import type { FeedItem } from '../../src/api/feed';
import { getToday } from '../../src/lib/dates';
import type { Router } from './Router';

/** One feed, which every challenge shares. */
export class Feed {
  items: FeedItem[] = [];
  private addedCount = 0;

  add(content: FeedItem['content']): FeedItem {
    this.addedCount += 1;
    const item = {
      id: `feed-item-${this.addedCount}`,
      date: getToday(),
      content,
      cheers: { counts: [], ownReaction: null },
    };
    this.items.unshift(item);
    return item;
  }

  addAnnouncement(
    text: string,
    fields: { canDelete?: boolean; scheduledAt?: string | null } = {},
  ): FeedItem {
    return this.add({
      type: 'announcement',
      text,
      authorRole: 'hr',
      teamName: null,
      scheduledAt: null,
      canDelete: false,
      ...fields,
    });
  }
}

export function registerFeedRoutes(router: Router): Feed {
  const feed = new Feed();

  router.route('get', '/challenges/{id}/feed', () => ({
    items: feed.items,
    nextCursor: null,
  }));
  router.route('post', '/challenges/{id}/announcements', ({ body }) =>
    feed.addAnnouncement(body.text, {
      canDelete: true,
      scheduledAt: body.publishAt ?? null,
    }),
  );
  router.route('delete', '/announcements/{id}', ({ path }) => {
    feed.items = feed.items.filter(item => item.id !== path.id);
  });
  router.route(
    'post',
    '/challenges/{id}/feed/{itemId}/cheers',
    ({ path, body: { reaction } }) => {
      const item = feed.items.find(({ id }) => id === path.itemId)!;
      item.cheers = { counts: [{ reaction, count: 1 }], ownReaction: reaction };
      return item.cheers;
    },
  );
  router.route('post', '/members/{id}/cheers', () => undefined);
  router.route('post', '/content-reports', () => undefined);
  return feed;
}
