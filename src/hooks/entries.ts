import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { shallowEqual } from 'react-redux';
import { fetchMyDays, type MyDays } from '../api/entries';
import { queryKeys } from '../api/queryKeys';
import {
  selectPendingEntries,
  type EntryDraft,
  type QueuedEntry,
} from '../store/entryQueueSlice';
import type { SubmitOutcome } from '../sync/EntryQueue';
import { useAccountSync } from './accountSync';
import { useApi } from './runtime';
import { useAppSelector } from './store';

/** Returns a function that queues a manual entry. See `EntryQueue.submit`. */
export function useLogEntry(): (draft: EntryDraft) => Promise<SubmitOutcome> {
  const { entryQueue } = useAccountSync();
  return draft => entryQueue.submit(draft);
}

export function usePendingEntries(challengeId: string): QueuedEntry[] {
  return useAppSelector(
    state =>
      selectPendingEntries(state).filter(
        entry => entry.challengeId === challengeId,
      ),
    shallowEqual,
  );
}

export function useMyDaysQuery(challengeId: string): UseQueryResult<MyDays> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.days(challengeId),
    queryFn: () => fetchMyDays(api, challengeId),
  });
}
