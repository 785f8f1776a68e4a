import type { InvitationBatch } from '../../src/api/invitations';
import type { Invite } from '../../src/api/invites';
import type { ContentReport } from '../../src/api/moderation';
import type { PrizeClaim } from '../../src/api/prizes';
import type { Report } from '../../src/api/reports';
import type { Accounts } from './accounts';
import type { Collection } from './Collection';
import { registerDirectoryRoutes, type Directory } from './directory';
import { registerInvitationRoutes, registerInviteRoutes } from './invites';
import { registerModerationRoutes } from './moderation';
import { registerPrizeRoutes } from './prizes';
import { registerReportRoutes } from './reports';
import type { Router } from './Router';

/** What only an HR admin manages. */
export interface Administration extends Directory {
  contentReports: Collection<ContentReport>;
  invitationBatches: Collection<InvitationBatch>;
  invites: Collection<Invite>;
  prizeClaim: PrizeClaim;
  reports: Collection<Report>;
}

export function registerAdministrationRoutes(
  router: Router,
  accounts: Accounts,
): Administration {
  const state = {
    ...registerDirectoryRoutes(router),
    contentReports: registerModerationRoutes(router),
    invitationBatches: registerInvitationRoutes(router),
    invites: registerInviteRoutes(router),
    prizeClaim: registerPrizeRoutes(router),
    reports: registerReportRoutes(router),
  };

  router.route('get', '/organizations/current/overview', () => ({
    memberCount: state.members.items.length,
    teamCount: state.teams.items.length,
    activeInviteCount: state.invites.items.filter(
      ({ status }) => status === 'active',
    ).length,
    blockCount: state.blocks.items.length,
    openReportCount: state.contentReports.items.length,
    launchChecklist: null,
  }));
  router.route('patch', '/organizations/current', ({ body }) =>
    Object.assign(accounts.me.organization!, body),
  );
  router.route('delete', '/organizations/current', () =>
    accounts.endMembership(),
  );
  router.route('get', '/time-zones', () => ({
    items: ['America/New_York', 'Europe/London', 'UTC'],
  }));
  return state;
}
