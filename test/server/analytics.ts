import type { Analytics } from '../../src/api/analytics';
import { getRelativeDate } from './challengeFixtures';
import type { Challenges } from './challenges';
import type { Router } from './Router';

/** Returns the response for every filter, which a test can change. */
export function registerAnalyticsRoutes(
  router: Router,
  challenges: Challenges,
): Analytics {
  const analytics: Analytics = {
    participationRate: 40,
    activeMemberCount: 4,
    memberCount: 10,
    previousParticipationRate: 30,
    participationRateChange: 10,
    metric: null,
    trend: [1, 4, 2].map((activeMembers, index) => ({
      date: getRelativeDate(index - 2),
      activeMembers,
      value: null,
    })),
    teams: [
      {
        rank: 1,
        teamId: 'team-1',
        name: 'Sales',
        participationRate: 40,
        activeMemberCount: 4,
        memberCount: 10,
        score: null,
      },
      {
        rank: null,
        teamId: 'team-2',
        name: 'Support',
        participationRate: null,
        activeMemberCount: 0,
        memberCount: 0,
        score: null,
      },
    ],
    funnel: null,
  };
  router.route('get', '/analytics', () => analytics);
  router.route('get', '/analytics/challenges', () => challenges.toPage());
  return analytics;
}
