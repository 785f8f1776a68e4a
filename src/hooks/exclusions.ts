import {
  excludeParticipation,
  fetchExclusions,
  restoreParticipation,
  type ExclusionPage,
  type NewExclusion,
} from '../api/exclusions';
import { queryKeys } from '../api/queryKeys';
import { useInvalidatingMutation, type Mutation } from './invalidatingMutation';
import { usePagedQuery, type PagedQuery } from './pagedQuery';

export function useExclusionsQuery(
  challengeId: string,
): PagedQuery<ExclusionPage> {
  return usePagedQuery(queryKeys.exclusions(challengeId), (api, cursor) =>
    fetchExclusions(api, challengeId, cursor),
  );
}

export function useExcludeMutation(): Mutation<NewExclusion> {
  return useInvalidatingMutation(excludeParticipation);
}

export function useRestoreMutation(): Mutation<string> {
  return useInvalidatingMutation(restoreParticipation);
}
