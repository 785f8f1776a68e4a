import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { getRelativeDate } from '../../dev/demo/dates';
import { addMember, publishChallenge } from '../support/accounts';
import { openApp } from '../support/app';
import { controlBilling } from '../support/billing';
import { captureScreen } from '../support/captureScreen';
import { findChallengeId } from '../support/challenges';
import { scrollToHeading, tapButton, tapFirstButton } from '../support/steps';

const DATA_STATES = ['extreme', 'loading', 'error', 'offline'] as const;
const SPRING_STEPS = { title: 'Spring Steps', kind: 'steps', goal: 100_000 };
const CARD_CORNER = { position: { x: 40, y: 40 } };

async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

async function openFromBrowse(
  page: Page,
  kind: string,
  title: string,
  status = 'Open',
) {
  await openTab(page, 'Browse');
  await page.getByRole('radio', { name: kind }).click();
  await tapFirstButton(page, 'Show: Open');
  await page.getByRole('radio', { name: status }).click();
  await page
    .getByRole('button', { name: new RegExp(`^${title}`) })
    .click(CARD_CORNER);
}

function openSteps(page: Page) {
  return tapFirstButton(page, /^Step It Up/);
}

async function openExclusions(page: Page) {
  await tapFirstButton(page, 'More actions');
  await tapFirstButton(page, 'Excluded people');
}

captureScreen('home', {
  login: 'employee',
  states: [...DATA_STATES, 'empty'],
  dataPath: /^\/home$/,
});

captureScreen('browse', {
  login: 'leader',
  states: [...DATA_STATES, 'empty'],
  dataPath: /^\/challenges$/,
  open: page => openTab(page, 'Browse'),
});

captureScreen('challenge', {
  login: 'employee',
  states: [...DATA_STATES],
  dataPath: /^\/challenges\/[^/]+$/,
  open: openSteps,
});

for (const tab of ['Teams', 'Rules']) {
  captureScreen(`challenge-${tab.toLowerCase()}`, {
    login: 'employee',
    states: ['extreme'],
    open: async page => {
      await openSteps(page);
      await openTab(page, tab);
    },
  });
}

captureScreen('challenge-shared', {
  login: 'employee',
  states: ['extreme'],
  open: page => tapFirstButton(page, /^Coast to Coast/),
});

captureScreen('challenge-unjoined', {
  login: 'employee',
  states: ['extreme'],
  open: page => openFromBrowse(page, 'Steps', 'Steady 7K'),
});

captureScreen('challenge-ended', {
  login: 'employee',
  open: page => openFromBrowse(page, 'Steps', 'Walk This Way', 'Ended'),
});

captureScreen('challenge-scheduled', {
  login: 'employee',
  states: ['extreme'],
  open: page => openFromBrowse(page, 'Reading', 'Page Turners'),
});

captureScreen('challenge-draft', {
  login: 'hr',
  open: page => openFromBrowse(page, 'Steps', 'Park Laps', 'Drafts'),
});

captureScreen('challenge-unavailable', {
  login: 'employee',
  open: page => openApp(page, undefined, `/challenge/${randomUUID()}`),
});

captureScreen('challenge-leave', {
  login: 'employee',
  open: async page => {
    await openSteps(page);
    await tapFirstButton(page, 'More actions');
    await tapFirstButton(page, 'Leave challenge');
  },
});

captureScreen('challenge-renew', {
  login: 'newOrganization',
  open: async (page, { account }) => {
    const { id } = await publishChallenge(account!, SPRING_STEPS);
    await account!.call('PATCH', '/me', { hasConsented: true });
    await controlBilling(account!, '/plan/expired');
    await openApp(page, undefined, `/challenge/${id}`);
    await tapButton(page, 'Join challenge');
  },
});

captureScreen('challenge-menu', {
  login: 'hr',
  open: async page => {
    await openSteps(page);
    await tapFirstButton(page, 'More actions');
  },
});

captureScreen('leaderboard', {
  login: 'employee',
  states: [...DATA_STATES],
  dataPath: /\/leaderboard\/individuals$/,
  open: async page => {
    await openSteps(page);
    await tapFirstButton(page, 'See everyone');
  },
});

captureScreen('leaderboard-teams', {
  login: 'employee',
  states: ['loading', 'error', 'offline'],
  dataPath: /\/leaderboard\/teams$/,
  open: async page => {
    await openSteps(page);
    await openTab(page, 'Teams');
    await tapFirstButton(page, 'See all teams');
  },
});

captureScreen('team-report', {
  login: 'employee',
  open: async page => {
    await openSteps(page);
    await openTab(page, 'Teams');
    await tapFirstButton(page, /^1st.*people/);
    await tapFirstButton(page, 'Report this team name');
  },
});

captureScreen('exclusion-reason', {
  login: 'hr',
  states: ['extreme'],
  open: async page => {
    await openSteps(page);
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
    await openSteps(page);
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
    await member.call('PUT', '/entries', {
      clientId: randomUUID(),
      challengeId: id,
      date: getRelativeDate(0),
      value: 48_200,
      recordedAt: new Date().toISOString(),
    });
    await openApp(page, undefined, `/challenge/${id}`);
    await openExclusions(page);
  },
});

captureScreen('log-entry-date', {
  login: 'employee',
  open: async page => {
    await tapFirstButton(page, /^Ten Pages a Day/);
    await tapFirstButton(page, 'Log entry');
    await tapFirstButton(page, 'Choose another date');
  },
});

captureScreen('log-entry', {
  login: 'employee',
  states: ['extreme'],
  open: async (page, { state }) => {
    await tapFirstButton(page, /^Ten Pages a Day/);
    await tapFirstButton(page, 'Log entry');
    await page
      .getByLabel('Amount in')
      .fill(state === 'extreme' ? '1,000,000' : '40');
    if (state === 'extreme') {
      await tapFirstButton(page, 'Save');
    }
  },
});

captureScreen('consent', {
  login: 'employee',
  open: async page => {
    await page.route('**/me', async route => {
      const response = await route.fetch();
      const me = await response.json();
      await route.fulfill({
        response,
        json: { ...me, member: { ...me.member, hasConsented: false } },
      });
    });
    await page.evaluate(
      'Object.keys(localStorage).filter(key => /cache/i.test(key)).forEach(key => localStorage.removeItem(key))',
    );
    await page.reload();
    await openTab(page, 'Browse');
    await tapFirstButton(page, /^Join/);
  },
});

captureScreen('quiz', {
  login: 'leader',
  states: ['loading', 'error'],
  dataPath: /^\/quiz\//,
  open: async (page, { state, account }) => {
    const { items } = await account!.call('GET', '/challenges?kind=quiz');
    await account!.call('POST', `/challenges/${items[0].id}/join`);
    await openFromBrowse(page, 'Quiz', 'Sleep Myths Quiz');
    await tapFirstButton(page, 'Take quiz');
    if (state === 'loaded') {
      await page.getByRole('radio', { name: '7 to 9 hours' }).click();
    }
  },
});

captureScreen('quiz-result', {
  login: 'employee',
  open: async page => {
    await openFromBrowse(page, 'Quiz', 'Rest and Recovery Quiz', 'Ended');
    await tapFirstButton(page, 'See your score');
  },
});

captureScreen('analytics', {
  login: 'hr',
  states: [...DATA_STATES, 'empty'],
  dataPath: /^\/analytics$/,
  open: page => openTab(page, 'Analytics'),
});

captureScreen('analytics-challenge', {
  login: 'hr',
  open: async page => {
    await openTab(page, 'Analytics');
    await tapFirstButton(page, 'Challenge: All challenges');
    await page.getByRole('radio', { name: 'Step It Up' }).click();
  },
});

captureScreen('analytics-dates', {
  login: 'hr',
  open: async page => {
    await openTab(page, 'Analytics');
    await tapFirstButton(page, /^Period:/);
    await page.getByRole('radio', { name: 'Custom dates' }).click();
    await page.getByRole('button', { name: 'Apply' }).waitFor();
  },
});

captureScreen('analytics-funnel', {
  login: 'hr',
  states: ['extreme'],
  open: async page => {
    await openTab(page, 'Analytics');
    await page.getByText('Reached a goal').waitFor();
    await scrollToHeading(page, 'From staff to goal');
  },
});
