import { createInvite, type TestAccount } from '../support/accounts';
import { captureAdminScreen, LIST_STATES } from '../support/captureAdminScreen';
import { captureScreen } from '../support/captureScreen';
import { openOrganization, tapButton, tapFirstButton } from '../support/steps';

const ADDRESS_LIST = [
  'one@example.com, Sales',
  'two@example.com, Legal',
  'three at example.com',
  'one@example.com, Sales',
  'Front Desk <front.desk@example.com>, Facilities',
].join('\n');
const TRIAL_INVITATION_LIMIT = 500;
const OVERSIZED_FILE = {
  name: 'All staff.csv',
  mimeType: 'text/csv',
  buffer: Buffer.alloc(4 * 1024 * 1024, 'a'),
};

function blockAddress(hrAdmin: TestAccount) {
  return hrAdmin.call('POST', '/members/removals', {
    email: 'leaver@example.com',
  });
}

function sendInvitation(hrAdmin: TestAccount) {
  return hrAdmin.call('POST', '/invitations', { text: 'two@example.com' });
}

captureScreen('launch-checklist', {
  login: 'newAccount',
  open: async page => {
    await page.getByRole('tab', { name: 'I’m setting up' }).click();
    await page.getByLabel('Organization name').fill('Acme Ops');
    for (const name of [
      'Create organization',
      /^Invite colleagues/,
      'New invite code',
      'Create code',
    ]) {
      await tapButton(page, name);
    }
    await page.getByRole('img', { name: /^QR code/ }).waitFor();
    await tapButton(page, 'Close');
    await tapButton(page, 'Back');
  },
});
captureAdminScreen('organization', [], {
  states: ['extreme', 'loading', 'error', 'offline'],
  dataPath: /overview$/,
});
captureAdminScreen('organization-settings', ['Organization settings'], {
  states: ['extreme'],
});
captureAdminScreen('organization-time-zone', [
  'Organization settings',
  /^Time zone:/,
]);
captureAdminScreen(
  'organization-delete',
  ['Organization settings', /^Delete organization/],
  { states: ['extreme'] },
);

captureAdminScreen('teams', ['Teams'], {
  states: ['extreme', ...LIST_STATES],
  dataPath: /^\/teams$/,
});
captureAdminScreen('team-add', ['Teams', 'Add team', 'Save']);
captureAdminScreen('team-actions', ['Teams', /^Support/]);
captureAdminScreen(
  'team-rename-discard',
  ['Teams', /^Support/, 'Rename team'],
  {
    act: async page => {
      await page.getByLabel('Team name').fill('Customer Care');
      await tapButton(page, 'Close');
    },
  },
);
captureAdminScreen('team-delete', ['Teams', /^Support/, 'Delete team']);
captureAdminScreen('members', ['Members'], {
  states: ['extreme', ...LIST_STATES],
  dataPath: /^\/members$/,
});
captureAdminScreen('members-no-match', ['Members'], {
  act: page => page.getByLabel('Search by alias').fill('zzz'),
});
captureAdminScreen('member', ['Members'], {
  states: ['extreme'],
  act: page => tapFirstButton(page, /Sales/),
});
captureScreen('member-self-demotion', {
  login: 'newOrganization',
  async open(page) {
    await openOrganization(page, 'Members', /\(you\)/);
    await page.getByRole('radio', { name: 'Employee' }).click();
  },
});
captureAdminScreen('member-remove', ['Members'], {
  act: async page => {
    await tapFirstButton(page, /Engineering/);
    await tapButton(page, 'Remove from organization');
  },
});
captureAdminScreen('removals', ['Removed people'], {
  states: [...LIST_STATES],
  dataPath: /^\/blocks$/,
  arrange: blockAddress,
});
captureAdminScreen('allow-back', ['Removed people'], {
  arrange: blockAddress,
  act: page => tapFirstButton(page, /^Allow back:/),
});
captureAdminScreen('allow-back-by-email', [
  'Removed people',
  /^Allow an address back/,
]);
captureAdminScreen('removals-uncached-offline', [], {
  act: async page => {
    await page.context().setOffline(true);
    await tapButton(page, 'Removed people');
  },
});
captureAdminScreen('remove-by-email', ['Removed people', /^Remove by e-mail/]);

captureAdminScreen('invites', ['Invites'], {
  states: ['extreme', ...LIST_STATES],
  dataPath: /^\/invites$/,
});
captureScreen('invites-revoked', {
  login: 'newOrganization',
  async open(page, { account }) {
    const { id } = await createInvite(account!);
    await account!.call('DELETE', `/invites/${id}`);
    await createInvite(account!);
    await openOrganization(page, 'Invites');
  },
});
captureAdminScreen('invite-new', ['Invites', 'New invite code']);
captureAdminScreen('invite', ['Invites', /^ACME2345/]);
captureAdminScreen('invite-revoke', ['Invites', /^ACME2345/, 'Revoke code']);
captureAdminScreen('invitations', ['Invites', /^Invite by e-mail/]);
captureAdminScreen('invitations-preview', ['Invites', /^Invite by e-mail/], {
  act: async page => {
    await page.getByLabel('E-mail addresses').fill(ADDRESS_LIST);
    await tapButton(page, 'Review');
  },
});
captureAdminScreen('invitations-nobody', ['Invites', /^Invite by e-mail/], {
  act: async page => {
    await page
      .getByLabel('E-mail addresses')
      .fill('one@example\ntwo@@example.com');
    await tapButton(page, 'Review');
  },
});
captureAdminScreen('invitations-invalid', ['Invites', /^Invite by e-mail/], {
  act: async page => {
    await page.getByLabel('E-mail addresses').fill('three at example.com');
    await tapButton(page, 'Review');
  },
});
captureScreen('invitations-over-limit', {
  login: 'newOrganization',
  async open(page) {
    const addresses = Array.from(
      { length: TRIAL_INVITATION_LIMIT + 1 },
      (_, index) => `invitee${index}@example.com`,
    );
    await openOrganization(page, 'Invites', /^Invite by e-mail/);
    await page.getByLabel('E-mail addresses').fill(addresses.join('\n'));
    await tapButton(page, 'Review');
  },
});
captureAdminScreen('invitations-file-error', ['Invites', /^Invite by e-mail/], {
  act: async page => {
    const fileChooser = page.waitForEvent('filechooser');
    await tapButton(page, 'Pick a CSV file');
    await (await fileChooser).setFiles(OVERSIZED_FILE);
    await page.getByText(/is larger than/).scrollIntoViewIfNeeded();
  },
});
captureAdminScreen('invitations-sent', ['Invites', /^Invite by e-mail/], {
  act: async page => {
    await page.getByLabel('E-mail addresses').fill('one@example.com');
    await tapButton(page, 'Review');
    await tapButton(page, 'Send 1 invitation');
  },
});
captureAdminScreen(
  'invitations-history',
  ['Invites', /^Invite by e-mail/, 'Sent invitations'],
  {
    states: [...LIST_STATES],
    dataPath: /^\/invitations$/,
    arrange: sendInvitation,
  },
);
captureAdminScreen(
  'invitations-revoke',
  ['Invites', /^Invite by e-mail/, 'Sent invitations'],
  {
    arrange: sendInvitation,
    act: page => tapFirstButton(page, /^Revoke 1 invitation/),
  },
);
