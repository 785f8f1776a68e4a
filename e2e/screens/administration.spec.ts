import type { Page } from '@playwright/test';
import { getRelativeDate } from '../../dev/demo/dates';
import { queryDatabase, type TestAccount } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { scrollToHeading, tapButton, tapFirstButton } from '../support/steps';

const LIST_STATES = ['empty', 'loading', 'error', 'offline'] as const;
const ADDRESS_LIST = [
  'one@example.com, Sales',
  'two@example.com, Legal',
  'three at example.com',
  'one@example.com, Sales',
  'Front Desk <front.desk@example.com>, Facilities',
].join('\n');

async function openOrganization(
  page: Page,
  ...buttonNames: (string | RegExp)[]
) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  for (const name of [/^Organization/, ...buttonNames]) {
    await tapButton(page, name);
  }
}

/** Captures the screen that `buttonNames` lead to from Organization. */
function captureAdminScreen(
  name: string,
  buttonNames: (string | RegExp)[],
  {
    arrange,
    act,
    ...options
  }: Pick<Parameters<typeof captureScreen>[1], 'states' | 'dataPath'> & {
    /** Creates what the screen lists, except in the empty state. */
    arrange?: (hrAdmin: TestAccount) => Promise<unknown>;
    act?: (page: Page) => Promise<unknown>;
  } = {},
) {
  captureScreen(name, {
    ...options,
    login: 'hr',
    open: async (page, { state, account }) => {
      if (state !== 'empty') {
        await arrange?.(account!);
      }
      await openOrganization(page, ...buttonNames);
      await act?.(page);
    },
  });
}

async function findClaimCode() {
  const [prize] = await queryDatabase(
    sql => sql`
      SELECT claim_code FROM prizes JOIN challenges ON challenges.id = challenge_id
      WHERE challenges.title = 'Walk This Way' ORDER BY rank LIMIT 1`,
  );
  return prize!.claimCode;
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
captureAdminScreen('member-remove', ['Members'], {
  act: async page => {
    await tapFirstButton(page, /Engineering/);
    await tapButton(page, 'Remove from organization');
  },
});
captureAdminScreen('removals', ['Removed people'], {
  states: [...LIST_STATES],
  dataPath: /^\/blocks$/,
  arrange: hrAdmin =>
    hrAdmin.call('POST', '/members/removals', { email: 'leaver@example.com' }),
});
captureAdminScreen('remove-by-email', ['Removed people', /^Remove by e-mail/]);

captureAdminScreen('invites', ['Invites'], {
  states: ['extreme', ...LIST_STATES],
  dataPath: /^\/invites$/,
});
captureAdminScreen('invite-new', ['Invites', 'New invite code']);
captureAdminScreen('invite', ['Invites', /^ACME2345/]);
captureAdminScreen('invitations', ['Invites', /^Invite by e-mail/]);
captureAdminScreen('invitations-preview', ['Invites', /^Invite by e-mail/], {
  act: async page => {
    await page.getByLabel('E-mail addresses').fill(ADDRESS_LIST);
    await tapButton(page, 'Review');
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
    arrange: hrAdmin =>
      hrAdmin.call('POST', '/invitations', { text: 'two@example.com' }),
  },
);

captureAdminScreen('templates', ['New challenge']);
captureAdminScreen('editor', ['New challenge', /^Mindful Mornings/]);
captureAdminScreen('editor-goal', ['New challenge', /^Step It Up/], {
  act: page => scrollToHeading(page, 'Dates'),
});
captureAdminScreen('editor-audience', ['New challenge', /^Steady Steps/], {
  states: ['extreme'],
  act: page => scrollToHeading(page, 'Goal'),
});
captureAdminScreen('editor-quiz', ['New challenge', /^Sleep Myths Quiz/], {
  act: page => scrollToHeading(page, 'Questions'),
});
captureAdminScreen('editor-discard', ['New challenge', /^Start from scratch/], {
  act: async page => {
    await page.getByLabel('Title').fill('Spring Steps');
    await tapButton(page, 'Back');
  },
});
captureAdminScreen('editor-invalid', [
  'New challenge',
  /^Start from scratch/,
  'Publish',
]);

captureAdminScreen('report-builder', ['Reports']);
captureAdminScreen('report-ready', ['Reports', 'Generate report'], {
  act: page => scrollToHeading(page, 'Period'),
});
captureAdminScreen('report-history', ['Reports', 'Recent reports'], {
  states: [...LIST_STATES],
  dataPath: /^\/reports$/,
  arrange: hrAdmin =>
    hrAdmin.call('POST', '/reports', {
      metrics: ['totals'],
      from: getRelativeDate(-6),
      to: getRelativeDate(0),
      groupBy: 'week',
      format: 'csv',
    }),
});

captureAdminScreen('moderation', [/^Reported content/], {
  states: ['extreme', ...LIST_STATES],
  dataPath: /^\/content-reports$/,
  arrange: async hrAdmin => {
    const [member] = (await hrAdmin.call('GET', '/members?role=employee'))
      .items;
    const [challenge] = (await hrAdmin.call('GET', '/challenges')).items;
    await hrAdmin.call('POST', '/content-reports', {
      kind: 'alias',
      targetId: member.id,
    });
    await hrAdmin.call('POST', '/content-reports', {
      kind: 'challenge',
      targetId: challenge.id,
    });
  },
});

captureAdminScreen('prize-claim', ['Prize claims']);
captureAdminScreen('prize-claim-valid', ['Prize claims'], {
  act: async page => {
    await page.getByLabel('Claim code').fill(await findClaimCode());
    await tapButton(page, 'Check code');
  },
});

async function openChallengeAction(page: Page, title: RegExp, action: string) {
  await tapButton(page, title);
  await tapButton(page, 'More actions');
  await tapButton(page, action);
}

captureScreen('editor-active', {
  login: 'hr',
  open: async page => {
    await page.getByRole('tab', { name: 'Browse' }).click();
    await openChallengeAction(page, /^Pedal Power/, 'Edit');
  },
});
captureScreen('prize-draw', {
  login: 'hr',
  open: async page => {
    await page.getByRole('tab', { name: 'Browse' }).click();
    await tapButton(page, /^Show:/);
    await page.getByRole('radio', { name: 'Ended' }).click();
    await openChallengeAction(page, /^Walk This Way/, 'Prize draw');
    await tapButton(page, 'Draw winners');
    await tapButton(page, 'Draw now');
  },
});
