import type { ApiClient } from './client';
import type { ResponseData } from './types';

export type Quiz = ResponseData<'get', '/quiz/{id}'>;
export type QuizQuestion = Quiz['questions'][number];
export type QuizAttempt = NonNullable<Quiz['attempt']>;

export function fetchQuiz(api: ApiClient, challengeId: string): Promise<Quiz> {
  return api.get('/quiz/{id}', { path: { id: challengeId } });
}

export function submitQuizAttempt(
  api: ApiClient,
  challengeId: string,
  answers: number[],
): Promise<QuizAttempt> {
  return api.post('/quiz/{id}/attempt', {
    path: { id: challengeId },
    body: { answers },
  });
}
