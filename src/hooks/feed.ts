import {
  useMutation,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import {
  cheerFeedItem,
  cheerTeammate,
  createAnnouncement,
  deleteAnnouncement,
  fetchFeedPage,
  type CheerSummary,
  type FeedItem,
  type FeedPage,
  type NewAnnouncement,
  type Reaction,
} from '../api/feed';
import { queryKeys } from '../api/queryKeys';
import { useInvalidatingMutation, type Mutation } from './invalidatingMutation';
import { usePagedQuery, type PagedQuery } from './pagedQuery';
import { useApi } from './runtime';

export function useFeedQuery(challengeId: string): PagedQuery<FeedPage> {
  return usePagedQuery(queryKeys.feed(challengeId), (api, cursor) =>
    fetchFeedPage(api, challengeId, cursor),
  );
}

export function useCreateAnnouncementMutation(
  challengeId: string,
): Mutation<NewAnnouncement, FeedItem> {
  return useInvalidatingMutation((api, announcement: NewAnnouncement) =>
    createAnnouncement(api, challengeId, announcement),
  );
}

export function useDeleteAnnouncementMutation(): Mutation<string> {
  return useInvalidatingMutation(deleteAnnouncement);
}

export function useCheerFeedItemMutation(
  challengeId: string,
  itemId: string,
): Mutation<Reaction, CheerSummary> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: reaction =>
      cheerFeedItem(api, { id: challengeId, itemId }, reaction),
    onSuccess: cheers =>
      queryClient.setQueryData<InfiniteData<FeedPage>>(
        queryKeys.feed(challengeId),
        feed =>
          feed && {
            ...feed,
            pages: feed.pages.map(page => ({
              ...page,
              items: page.items.map(item =>
                item.id === itemId ? { ...item, cheers } : item,
              ),
            })),
          },
      ),
  });
}

export function useCheerTeammateMutation(memberId: string): Mutation<Reaction> {
  const api = useApi();
  return useMutation({
    mutationFn: reaction => cheerTeammate(api, memberId, reaction),
  });
}
