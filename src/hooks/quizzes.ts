import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { queryKeys } from '../api/queryKeys';
import {
  fetchQuiz,
  submitQuizAttempt,
  type Quiz,
  type QuizAttempt,
} from '../api/quizzes';
import { invalidateActivityQueries } from '../sync/queryInvalidation';
import type { Mutation } from './invalidatingMutation';
import { useApi } from './runtime';

export function useQuizQuery(challengeId: string): UseQueryResult<Quiz> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.quiz(challengeId),
    queryFn: () => fetchQuiz(api, challengeId),
  });
}

export function useSubmitQuizMutation(
  challengeId: string,
): Mutation<number[], QuizAttempt> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: answers => submitQuizAttempt(api, challengeId, answers),
    onSuccess: attempt =>
      queryClient.setQueryData<Quiz>(
        queryKeys.quiz(challengeId),
        quiz => quiz && { ...quiz, attempt },
      ),
    // Also after a failure: the attempt may have been stored although its response was lost.
    onSettled: () => invalidateActivityQueries(queryClient),
  });
}
