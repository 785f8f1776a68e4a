import type { Exclusion, HiddenTotal } from '../../src/api/exclusions';
import type {
  IndividualStanding,
  OwnStanding,
  TeamStanding,
} from '../../src/api/leaderboards';
import { getPage } from './Collection';
import type { Router } from './Router';

/** The standings that every challenge reports. */
export interface Standings {
  individuals: IndividualStanding[];
  teams: TeamStanding[];
  currentMember: OwnStanding | null;
  currentTeam: TeamStanding | null;
  exclusions: Exclusion[];
  hiddenTotals: HiddenTotal[];
}

export function registerLeaderboardRoutes(router: Router): Standings {
  const standings: Standings = {
    individuals: [],
    teams: [],
    currentMember: null,
    currentTeam: null,
    exclusions: [],
    hiddenTotals: [],
  };
  const isRanked = ({ participationId }: HiddenTotal): boolean =>
    !standings.exclusions.some(
      exclusion => exclusion.participationId === participationId,
    );
  const listRanked = (): IndividualStanding[] =>
    standings.individuals.filter(isRanked);

  router.route('get', '/challenges/{id}/leaderboard', () => ({
    individuals: getPage(listRanked()),
    teams: getPage(standings.teams),
    currentMember: standings.currentMember,
    currentTeam: standings.currentTeam,
    sharedTotal: null,
    generatedAt: new Date().toISOString(),
  }));
  router.route('get', '/challenges/{id}/leaderboard/individuals', ({ query }) =>
    getPage(listRanked(), query.cursor),
  );
  router.route('get', '/challenges/{id}/leaderboard/teams', ({ query }) =>
    getPage(standings.teams, query.cursor),
  );

  router.route('get', '/challenges/{id}/exclusions', ({ query }) =>
    getPage(standings.exclusions, query.cursor),
  );
  router.route('get', '/challenges/{id}/hidden-totals', () => ({
    items: standings.hiddenTotals.filter(isRanked),
  }));
  router.route('put', '/participations/{id}/exclusion', ({ path, body }) => {
    const standing = standings.individuals.find(
      ({ participationId }) => participationId === path.id,
    );
    standings.exclusions.push({
      participationId: path.id,
      alias: standing?.alias ?? null,
      avatar: standing?.avatar ?? null,
      reason: body.reason,
    });
  });
  router.route('delete', '/participations/{id}/exclusion', ({ path }) => {
    standings.exclusions = standings.exclusions.filter(
      ({ participationId }) => participationId !== path.id,
    );
  });
  return standings;
}
