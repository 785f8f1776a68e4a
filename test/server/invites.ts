import dayjs from 'dayjs';
import type {
  InvitationBatch,
  InvitationPreview,
} from '../../src/api/invitations';
import type { Invite } from '../../src/api/invites';
import { Collection } from './Collection';
import { INVITE_CODE } from './membership';
import type { Router } from './Router';

export const INVITE_URL = `https://tallywell.example/invite/${INVITE_CODE}`;

function createLifetime(): Pick<Invite, 'createdAt' | 'expiresAt'> {
  return {
    createdAt: dayjs().toISOString(),
    expiresAt: dayjs().add(30, 'day').toISOString(),
  };
}

export function registerInviteRoutes(router: Router): Collection<Invite> {
  const invites = new Collection<Invite>('invite', () => ({
    ...createLifetime(),
    orgId: 'organization-1',
    code: INVITE_CODE,
    url: INVITE_URL,
    status: 'active',
    teamId: null,
    teamName: null,
    maxUses: 10,
    uses: 0,
  }));
  router.route('get', '/invites', () => invites.toPage());
  router.route('post', '/invites', ({ body }) => invites.add(body));
  router.route('delete', '/invites/{id}', ({ path }) => {
    invites.find(path.id).status = 'revoked';
  });
  return invites;
}

/** Reads one `address,team` row from each line. Every team is new. */
function previewList(text: string): InvitationPreview {
  const rows = text.split('\n').map((line, index) => {
    const [email = '', teamName = null] = line.split(',');
    return { row: index + 1, email, teamName };
  });
  const invitees = rows.filter(({ email }) => email.includes('@'));
  const errors = rows
    .filter(row => !invitees.includes(row))
    .map(({ row, email }) => ({
      row,
      message: `“${email}” is not an e-mail address.`,
    }));
  return {
    invitationCount: invitees.length,
    invitees: invitees.slice(0, 20),
    duplicateCount: 0,
    newTeamNames: [
      ...new Set(invitees.flatMap(({ teamName }) => teamName ?? [])),
    ],
    errorCount: errors.length,
    errors,
    dailyLimit: 500,
  };
}

export function registerInvitationRoutes(
  router: Router,
): Collection<InvitationBatch> {
  const batches = new Collection<InvitationBatch>('batch', () => ({
    ...createLifetime(),
    invitationCount: 1,
    revokedAt: null,
  }));
  router.route('post', '/invitations/preview', ({ body }) =>
    previewList(body.text),
  );
  router.route('post', '/invitations', ({ body }) =>
    batches.add({ invitationCount: previewList(body.text).invitationCount }),
  );
  router.route('get', '/invitations', () => batches.toPage());
  router.route('delete', '/invitations/{id}', ({ path }) => {
    batches.find(path.id).revokedAt = dayjs().toISOString();
  });
  return batches;
}
