import type { Challenge, ChallengeStatus } from '../../src/api/challenges';
import { getToday } from '../../src/lib/dates';
import type { Accounts } from './accounts';
import { createChallenge, createParticipation } from './challengeFixtures';
import { Collection } from './Collection';
import { createProblem, type Router } from './Router';

const STATUS_BY_STATE: Record<Challenge['state'], ChallengeStatus> = {
  draft: 'draft',
  scheduled: 'open',
  active: 'open',
  ended: 'ended',
};

/** The challenges that the caller can see. */
export class Challenges extends Collection<Challenge> {
  constructor() {
    super('challenge', createChallenge);
  }

  /** Adds a challenge that the caller has been in since its start. */
  addJoined(fields: Partial<Challenge> = {}, total = 0): Challenge {
    const challenge = this.add({ participantCount: 1, ...fields });
    challenge.participation ??= createParticipation({
      total,
      joinedSpans: [{ from: challenge.startDate, to: null }],
    });
    return challenge;
  }
}

export function registerChallengeRoutes(
  router: Router,
  accounts: Accounts,
): Challenges {
  const challenges = new Challenges();

  router.route(
    'get',
    '/challenges',
    ({ query: { status = 'open', kind } }) => ({
      items: challenges.items.filter(
        item =>
          STATUS_BY_STATE[item.state] === status &&
          (!kind || item.kind === kind),
      ),
      nextCursor: null,
    }),
  );
  router.route('get', '/challenges/{id}', ({ path }) =>
    challenges.find(path.id),
  );

  router.route('post', '/challenges/{id}/join', ({ path }) => {
    if (accounts.me.organization?.planStatus === 'expired') {
      throw createProblem(402, 'planExpired');
    }
    const challenge = challenges.find(path.id);
    challenge.participation = createParticipation({
      joinedSpans: [{ from: getToday(), to: null }],
    });
    challenge.participantCount += 1;
    return challenge;
  });
  router.route('post', '/challenges/{id}/leave', ({ path }) => {
    const challenge = challenges.find(path.id);
    challenge.participation!.isJoined = false;
    challenge.participantCount -= 1;
    return challenge;
  });
  return challenges;
}
