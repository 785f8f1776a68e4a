import { randomUUID } from 'node:crypto';
import { getRelativeDate } from '../../dev/demo/dates';
import { openApp } from '../support/app';
import { controlBilling } from '../support/billing';
import { captureScreen } from '../support/captureScreen';
import {
  endChallengeYesterday,
  joinNewChallenge,
  publishChallenge,
  putEntry,
} from '../support/challenges';
import {
  filterBrowse,
  openFromBrowse,
  openNewChallenge,
  openStepsChallenge,
} from '../support/memberSteps';
import { tapButton, tapFirstButton, tapTab } from '../support/steps';

const DATA_STATES = ['extreme', 'loading', 'error', 'offline'] as const;
const SPRING_STEPS = { title: 'Spring Steps', kind: 'steps', goal: 100_000 };

captureScreen('home', {
  login: 'employee',
  states: [...DATA_STATES, 'empty'],
  dataPath: /^\/home$/,
});

captureScreen('home-plan-expired', {
  login: 'signedOut',
  open: async page => {
    const { challengeId, hrAdmin, member } =
      await joinNewChallenge(SPRING_STEPS);
    await putEntry(member, challengeId, 100_000);
    await controlBilling(hrAdmin, '/plan/expired');
    await openApp(page, member);
    await page.getByText('Goal met').waitFor();
  },
});

captureScreen('browse', {
  login: 'leader',
  states: [...DATA_STATES, 'empty'],
  dataPath: /^\/challenges$/,
  open: page => tapTab(page, 'Browse'),
});

captureScreen('browse-status', {
  login: 'hr',
  open: async page => {
    await tapTab(page, 'Browse');
    await tapFirstButton(page, 'Show: Open');
  },
});

for (const status of ['Ended', 'Drafts']) {
  captureScreen(`browse-${status.toLowerCase()}`, {
    login: 'hr',
    open: page => filterBrowse(page, 'All', status),
  });
}

captureScreen('browse-no-match', {
  login: 'newOrganization',
  open: page => filterBrowse(page, 'Running', 'Open'),
});

captureScreen('challenge', {
  login: 'employee',
  states: [...DATA_STATES],
  dataPath: /^\/challenges\/[^/]+$/,
  open: openStepsChallenge,
});

for (const tab of ['Teams', 'Rules']) {
  captureScreen(`challenge-${tab.toLowerCase()}`, {
    login: 'employee',
    states: ['extreme'],
    open: async page => {
      await openStepsChallenge(page);
      await tapTab(page, tab);
    },
  });
}

captureScreen('challenge-shared', {
  login: 'employee',
  states: ['extreme'],
  open: page => tapFirstButton(page, /^Coast to Coast/),
});

captureScreen('challenge-daily', {
  login: 'signedOut',
  open: page =>
    openNewChallenge(
      page,
      { ...SPRING_STEPS, goalType: 'daily', goal: 8, dailyTarget: 7_000 },
      ({ member, challengeId }) => putEntry(member, challengeId, 8_200),
    ),
});

captureScreen('challenge-awaiting-start', {
  login: 'signedOut',
  open: page =>
    openNewChallenge(page, {
      ...SPRING_STEPS,
      startDate: getRelativeDate(3),
      prize: 'A team lunch',
    }),
});

captureScreen('challenge-left', {
  login: 'signedOut',
  open: page =>
    openNewChallenge(page, SPRING_STEPS, ({ member, challengeId }) =>
      member.call('POST', `/challenges/${challengeId}/leave`),
    ),
});

captureScreen('challenge-excluded', {
  login: 'signedOut',
  open: page =>
    openNewChallenge(
      page,
      SPRING_STEPS,
      async ({ challengeId, hrAdmin, member }) => {
        await putEntry(member, challengeId, 100_000);
        const { currentMember } = await member.call(
          'GET',
          `/challenges/${challengeId}/leaderboard`,
        );
        await hrAdmin.call(
          'PUT',
          `/participations/${currentMember.participationId}/exclusion`,
          { reason: 'One entry looks mistyped' },
        );
      },
    ),
});

captureScreen('challenge-late-entries', {
  login: 'signedOut',
  open: page =>
    openNewChallenge(page, SPRING_STEPS, ({ challengeId }) =>
      endChallengeYesterday(challengeId),
    ),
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
    await openStepsChallenge(page);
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
    await openStepsChallenge(page);
    await tapFirstButton(page, 'More actions');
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

captureScreen('log-entry-synced', {
  login: 'employee',
  open: async page => {
    await openStepsChallenge(page);
    await tapFirstButton(page, 'Log entry');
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
    await tapTab(page, 'Browse');
    await tapFirstButton(page, /^Join/);
  },
});
