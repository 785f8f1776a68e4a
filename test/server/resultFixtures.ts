import type { ChallengeResults } from '../../src/api/results';

/** Returns the results of a challenge without winners, which the caller took no part in. */
export function createResults(
  fields: Partial<ChallengeResults> = {},
): ChallengeResults {
  return {
    activeCount: 12,
    goalMetCount: 3,
    combinedTotal: 1_200_000,
    winners: [],
    winnerCount: 0,
    drawnWinners: [],
    drawnWinnerCount: 0,
    drawCandidateCount: 0,
    topTeams: [],
    teamCount: 0,
    ownTeam: null,
    recap: null,
    ownPrize: null,
    ...fields,
  };
}
