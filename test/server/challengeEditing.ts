import type { ChallengeDefinition } from '../../src/api/challengeEditing';
import type { Challenge } from '../../src/api/challenges';
import { getToday } from '../../src/lib/dates';
import type { Challenges } from './challenges';
import type { Router } from './Router';

function publishChallenge(challenge: Challenge): Challenge {
  challenge.state = challenge.startDate > getToday() ? 'scheduled' : 'active';
  return challenge;
}

function toChallengeFields({
  goalType,
  questions,
  ...fields
}: ChallengeDefinition): Partial<Challenge> {
  return {
    ...fields,
    goalType: goalType ?? 'total',
    questionCount: questions?.length ?? 0,
  };
}

export function registerChallengeEditingRoutes(
  router: Router,
  challenges: Challenges,
): void {
  router.route(
    'post',
    '/challenges',
    ({ body: { publish, ...definition } }) => {
      const draft = challenges.add({
        ...toChallengeFields(definition),
        state: 'draft',
        canEdit: true,
      });
      return publish ? publishChallenge(draft) : draft;
    },
  );
  router.route('patch', '/challenges/{id}', ({ path, body }) =>
    Object.assign(challenges.find(path.id), body),
  );
  router.route('post', '/challenges/{id}/publish', ({ path }) =>
    publishChallenge(challenges.find(path.id)),
  );
  router.route('delete', '/challenges/{id}', ({ path }) =>
    challenges.remove(path.id),
  );
}
