import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  excludeParticipation,
  fetchExclusions,
  fetchHiddenTotals,
  restoreParticipation,
  type ExclusionPage,
  type HiddenTotal,
  type NewExclusion,
} from '../api/exclusions';
import { queryKeys } from '../api/queryKeys';
import { useInvalidatingMutation, type Mutation } from './invalidatingMutation';
import { usePagedQuery, type PagedQuery } from './pagedQuery';
import { useApi } from './runtime';

export function useExclusionsQuery(
  challengeId: string,
): PagedQuery<ExclusionPage> {
  return usePagedQuery(queryKeys.exclusions(challengeId), (api, cursor) =>
    fetchExclusions(api, challengeId, cursor),
  );
}

export function useHiddenTotalsQuery(
  challengeId: string,
): UseQueryResult<HiddenTotal[]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.hiddenTotals(challengeId),
    queryFn: () => fetchHiddenTotals(api, challengeId),
  });
}

export function useExcludeMutation(): Mutation<NewExclusion> {
  return useInvalidatingMutation(excludeParticipation);
}

export function useRestoreMutation(): Mutation<string> {
  return useInvalidatingMutation(restoreParticipation);
}
