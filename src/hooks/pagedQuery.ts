import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { ApiClient } from '../api/client';
import { useApi } from './runtime';

interface Page<Item = unknown> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedQuery<ResponsePage> = UseInfiniteQueryResult<
  InfiniteData<ResponsePage>
>;

/** Queries a list that the API pages by cursor. */
export function usePagedQuery<ResponsePage extends Page>(
  queryKey: QueryKey,
  fetchPage: (api: ApiClient, cursor?: string) => Promise<ResponsePage>,
  options: { isTransient?: boolean } = {},
): PagedQuery<ResponsePage> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(api, pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    meta: options,
    subscribed: useIsFocused(),
  });
}

export function getPagedItems<Item>(query: PagedQuery<Page<Item>>): Item[] {
  return query.data?.pages.flatMap(page => page.items) ?? [];
}
