import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  deleteDraft,
  fetchEditableChallenge,
  saveChallenge,
  type ChallengeSubmission,
  type EditableChallenge,
} from '../api/challengeEditing';
import type { Challenge } from '../api/challenges';
import { queryKeys } from '../api/queryKeys';
import { useInvalidatingMutation, type Mutation } from './invalidatingMutation';
import { useApi } from './runtime';

export function useEditableChallengeQuery(
  id: string,
): UseQueryResult<EditableChallenge> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.editableChallenge(id),
    queryFn: () => fetchEditableChallenge(api, id),
    // A form reads its initial values once, so they must not come from an old cache entry.
    gcTime: 0,
    meta: { isTransient: true },
  });
}

export function useSaveChallengeMutation(): Mutation<
  ChallengeSubmission,
  Challenge
> {
  return useInvalidatingMutation(saveChallenge);
}

export function useDeleteDraftMutation(): Mutation<string> {
  return useInvalidatingMutation(deleteDraft);
}
