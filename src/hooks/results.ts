import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryKeys } from '../api/queryKeys';
import { fetchResults, type ChallengeResults } from '../api/results';
import { useApi } from './runtime';

export function useResultsQuery(
  challengeId: string,
): UseQueryResult<ChallengeResults> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.results(challengeId),
    queryFn: () => fetchResults(api, challengeId),
  });
}
