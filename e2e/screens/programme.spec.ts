import type { Page } from '@playwright/test';
import { getRelativeDate } from '../../dev/demo/dates';
import { queryDatabase, type TestAccount } from '../support/accounts';
import { openApp, restartWithoutCache } from '../support/app';
import { controlBilling } from '../support/billing';
import { captureAdminScreen, LIST_STATES } from '../support/captureAdminScreen';
import { captureScreen } from '../support/captureScreen';
import { findChallengeId, publishChallenge } from '../support/challenges';
import { getStackUrls } from '../support/stackUrls';
import {
  openOrganization,
  scrollToHeading,
  tapButton,
  tapFirstButton,
} from '../support/steps';

const SPRING_STEPS = { title: 'Spring Steps', kind: 'steps', goal: 100_000 };

/** Moves the end date to yesterday, so the standings are not final yet. */
function endChallenge(id: string) {
  return queryDatabase(
    sql =>
      sql`UPDATE challenges SET end_date = ${getRelativeDate(-1)} WHERE id = ${id}`,
  );
}

/** Checks the claim code of the demo winner at `rank`. */
async function checkClaimCode(page: Page, rank: number) {
  const [prize] = await queryDatabase(
    sql => sql`
      SELECT claim_code FROM prizes JOIN challenges ON challenges.id = challenge_id
      WHERE challenges.title = 'Walk This Way' AND rank = ${rank}`,
  );
  await page.getByLabel('Claim code').fill(prize!.claimCode);
  await tapButton(page, 'Check code');
}

async function reportContent(hrAdmin: TestAccount) {
  const [member] = (await hrAdmin.call('GET', '/members?role=employee')).items;
  const [challenge] = (await hrAdmin.call('GET', '/challenges')).items;
  await hrAdmin.call('POST', '/content-reports', {
    kind: 'alias',
    targetId: member.id,
  });
  await hrAdmin.call('POST', '/content-reports', {
    kind: 'challenge',
    targetId: challenge.id,
  });
}

async function selectMenuAction(
  page: Page,
  challengeId: string,
  action: string,
) {
  await openApp(page, undefined, `/challenge/${challengeId}`);
  await tapButton(page, 'More actions');
  await tapButton(page, action);
}

async function openPrizeDraw(page: Page, hrAdmin: TestAccount) {
  const challengeId = await findChallengeId(hrAdmin, 'Walk This Way', 'ended');
  await selectMenuAction(page, challengeId, 'Prize draw');
}

captureAdminScreen('templates', ['New challenge']);
captureScreen('templates-plan-expired', {
  login: 'newOrganization',
  async open(page, { account }) {
    await controlBilling(account!, '/plan/expired');
    await restartWithoutCache(page);
    await openOrganization(page, 'New challenge');
  },
});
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
captureAdminScreen('editor-remove-question', [
  'New challenge',
  /^Sleep Myths Quiz/,
  'Remove question 1',
]);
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
captureScreen('editor-active', {
  login: 'hr',
  async open(page, { account }) {
    const challengeId = await findChallengeId(account!, 'Pedal Power');
    await selectMenuAction(page, challengeId, 'Edit');
  },
});
captureScreen('editor-scheduled-quiz', {
  login: 'hr',
  states: ['loading', 'error'],
  dataPath: /^\/quiz\//,
  async open(page, { account }) {
    const challengeId = await findChallengeId(account!, 'Night Owl Quiz');
    await selectMenuAction(page, challengeId, 'Edit');
  },
});
captureScreen('editor-delete-draft', {
  login: 'hr',
  async open(page, { account }) {
    const challengeId = await findChallengeId(account!, 'Park Laps', 'draft');
    await selectMenuAction(page, challengeId, 'Edit');
    await tapButton(page, 'Delete draft');
  },
});
captureScreen('editor-locked', {
  login: 'newOrganization',
  async open(page, { account }) {
    const { id } = await publishChallenge(account!, SPRING_STEPS);
    await openApp(page, undefined, `/challenge/${id}`);
    await tapButton(page, 'More actions');
    await endChallenge(id);
    await tapButton(page, 'Edit');
  },
});

captureAdminScreen('report-builder', ['Reports']);
captureAdminScreen('report-ready', ['Reports', 'Generate report'], {
  act: page => scrollToHeading(page, 'Period'),
});
captureAdminScreen('report-download-failed', ['Reports'], {
  act: async page => {
    await page.route(`${getStackUrls().apiUrl}/reports/*/file`, route =>
      route.abort(),
    );
    await tapButton(page, 'Generate report');
  },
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
  arrange: reportContent,
});
captureAdminScreen('moderation-remove', [/^Reported content/], {
  arrange: reportContent,
  act: page => tapFirstButton(page, /^Remove:/),
});

captureAdminScreen('prize-claim', ['Prize claims']);
captureAdminScreen('prize-claim-unknown', ['Prize claims'], {
  act: async page => {
    await page.getByLabel('Claim code').fill('ABCD2345');
    await tapButton(page, 'Check code');
  },
});
captureAdminScreen('prize-claim-valid', ['Prize claims'], {
  act: page => checkClaimCode(page, 1),
});
captureAdminScreen('prize-redeem', ['Prize claims'], {
  act: async page => {
    await checkClaimCode(page, 1);
    await tapButton(page, 'Mark as redeemed');
  },
});
captureAdminScreen('prize-redeemed', ['Prize claims'], {
  act: async page => {
    await checkClaimCode(page, 2);
    await tapButton(page, 'Mark as redeemed');
    await tapButton(page, 'Yes, it’s redeemed');
  },
});

captureScreen('prize-draw-confirm', {
  login: 'hr',
  async open(page, { account }) {
    await openPrizeDraw(page, account!);
    await tapButton(page, 'Draw winners');
  },
});
captureScreen('prize-draw', {
  login: 'hr',
  async open(page, { account }) {
    await openPrizeDraw(page, account!);
    await tapButton(page, 'Draw winners');
    await tapButton(page, 'Draw now');
  },
});
captureScreen('prize-draw-not-final', {
  login: 'newOrganization',
  async open(page, { account }) {
    const { id } = await publishChallenge(account!, SPRING_STEPS);
    await endChallenge(id);
    await selectMenuAction(page, id, 'Prize draw');
  },
});
