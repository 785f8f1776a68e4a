import type { Accounts } from './accounts';
import { createOrganization, createProfile } from './fixtures';
import { createProblem, type Router } from './Router';

export const INVITE_CODE = 'K7PM4XQD';

const TEAMS = [
  { id: 'team-1', name: 'Sales' },
  { id: 'team-2', name: 'Support' },
];

export function registerMembershipRoutes(
  router: Router,
  accounts: Accounts,
): void {
  router.route('post', '/invites/lookup', ({ body }) => {
    if (body.code !== INVITE_CODE) {
      throw createProblem(404, 'inviteNotFound', {
        detail: 'Code not found or expired',
      });
    }
    return {
      organizationName: 'Acme Ops',
      teams: TEAMS,
      teamId: null,
      suggestedAlias: 'SwiftOtter',
      suggestedAvatar: 'otter',
    };
  });

  router.route('post', '/organizations/join', ({ body }) => {
    const { alias, teamId, timeZone } = body;
    const teamName = TEAMS.find(team => team.id === teamId)!.name;
    const avatar = body.avatar ?? 'otter';
    const member = createProfile({ alias, avatar, teamId, teamName, timeZone });
    Object.assign(accounts.me, { member, organization: createOrganization() });
    return member;
  });

  router.route('post', '/organizations', ({ body }) => {
    const organization = createOrganization(body);
    const member = createProfile({ role: 'hr', teamName: 'General' });
    Object.assign(accounts.me, { member, organization });
    return organization;
  });

  router.route('post', '/organizations/leave', () => accounts.endMembership());

  router.route('post', '/subscription-requests', () =>
    Object.assign(accounts.me.organization!, {
      subscriptionRequestedAt: new Date().toISOString(),
    }),
  );
}
