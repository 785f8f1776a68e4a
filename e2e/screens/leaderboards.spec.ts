import type { Page } from '@playwright/test';
import { addMember } from '../support/accounts';
import { openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import {
  findChallengeId,
  publishChallenge,
  putEntry,
} from '../support/challenges';
import { openStepsChallenge } from '../support/memberSteps';
import { tapFirstButton, tapTab } from '../support/steps';

const DATA_STATES = ['extreme', 'loading', 'error', 'offline'] as const;
const SPRING_STEPS = { title: 'Spring Steps', kind: 'steps', goal: 100_000 };

async function openTeamActions(page: Page) {
  await openStepsChallenge(page);
  await tapTab(page, 'Teams');
  await tapFirstButton(page, /^1st.*people/);
}

async function openExclusions(page: Page) {
  await tapFirstButton(page, 'More actions');
  await tapFirstButton(page, 'Excluded people');
}

captureScreen('leaderboard', {
  login: 'employee',
  states: [...DATA_STATES],
  dataPath: /\/leaderboard\/individuals$/,
  open: async page => {
    await openStepsChallenge(page);
    await tapFirstButton(page, 'See everyone');
  },
});

captureScreen('leaderboard-teams', {
  login: 'employee',
  states: ['loading', 'error', 'offline'],
  dataPath: /\/leaderboard\/teams$/,
  open: async page => {
    await openStepsChallenge(page);
    await tapTab(page, 'Teams');
    await tapFirstButton(page, 'See all teams');
  },
});

captureScreen('leaderboard-team-actions', {
  login: 'employee',
  open: openTeamActions,
});

captureScreen('team-report', {
  login: 'employee',
  open: async page => {
    await openTeamActions(page);
    await tapFirstButton(page, 'Report this team name');
  },
});

captureScreen('exclusion-reason', {
  login: 'hr',
  states: ['extreme'],
  open: async page => {
    await openStepsChallenge(page);
    await tapFirstButton(page, /^\d(st|nd|rd)(?!.*\(you\))/);
    await tapFirstButton(page, 'Exclude from ranking');
  },
});

captureScreen('exclusions', {
  login: 'hr',
  states: [...DATA_STATES],
  dataPath: /\/exclusions$/,
  open: async (page, { account }) => {
    const id = await findChallengeId(account!, 'Daily Calm');
    const { individuals } = await account!.call(
      'GET',
      `/challenges/${id}/leaderboard`,
    );
    const { participationId } = individuals.items[0];
    await account!.call('PUT', `/participations/${participationId}/exclusion`, {
      reason: 'Logged a whole weekend retreat as one session',
    });
    await openApp(page, undefined, `/challenge/${id}`);
    await openExclusions(page);
  },
});

captureScreen('exclusions-none', {
  login: 'hr',
  open: async page => {
    await openStepsChallenge(page);
    await openExclusions(page);
  },
});

captureScreen('exclusions-hidden', {
  login: 'newOrganization',
  open: async (page, { account }) => {
    const member = await addMember(account!, { alias: 'BlueFox' });
    const { id } = await publishChallenge(account!, SPRING_STEPS);
    await member.call('PATCH', '/me', { hasConsented: true, isHidden: true });
    await member.call('POST', `/challenges/${id}/join`);
    await putEntry(member, id, 48_200);
    await openApp(page, undefined, `/challenge/${id}`);
    await openExclusions(page);
  },
});
