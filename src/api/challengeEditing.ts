import { fetchChallenge, type Challenge } from './challenges';
import type { ApiClient } from './client';
import { fetchQuiz, type Quiz } from './quizzes';
import type { RequestData } from './types';

export type ChallengeDefinition = Omit<
  RequestData<'post', '/challenges'>['body'],
  'publish'
>;

export interface ChallengeSubmission {
  /** The challenge to update, or null to create one. */
  existing: Challenge | null;
  definition: ChallengeDefinition;
  shouldPublish: boolean;
}

export async function saveChallenge(
  api: ApiClient,
  { existing, definition, shouldPublish }: ChallengeSubmission,
): Promise<Challenge> {
  if (!existing) {
    return api.post('/challenges', {
      body: { ...definition, publish: shouldPublish },
    });
  }
  const path = { id: existing.id };
  const { title, goal } = definition;
  const body = existing.state === 'active' ? { title, goal } : definition;
  const updated = await api.patch('/challenges/{id}', { path, body });
  return shouldPublish
    ? api.post('/challenges/{id}/publish', { path })
    : updated;
}

export function deleteDraft(api: ApiClient, id: string): Promise<void> {
  return api.delete('/challenges/{id}', { path: { id } });
}

export interface EditableChallenge {
  challenge: Challenge;
  questions: Quiz['questions'];
}

export async function fetchEditableChallenge(
  api: ApiClient,
  id: string,
): Promise<EditableChallenge> {
  const challenge = await fetchChallenge(api, id);
  const quiz = challenge.kind === 'quiz' ? await fetchQuiz(api, id) : null;
  return { challenge, questions: quiz?.questions ?? [] };
}
