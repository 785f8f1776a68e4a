import type { Page } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';

const DATA_STATES = ['extreme', 'loading', 'error', 'offline'] as const;
const CARD_CORNER = { position: { x: 40, y: 40 } };

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name }).first().click();
}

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
  await pressButton(page, 'Show: Open');
  await page.getByRole('radio', { name: status }).click();
  await page
    .getByRole('button', { name: new RegExp(`^${title}`) })
    .click(CARD_CORNER);
}

function openSteps(page: Page) {
  return pressButton(page, /^Step It Up/);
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
  open: page => pressButton(page, /^Coast to Coast/),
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

captureScreen('challenge-menu', {
  login: 'hr',
  open: async page => {
    await openSteps(page);
    await pressButton(page, 'More actions');
  },
});

captureScreen('leaderboard', {
  login: 'employee',
  states: [...DATA_STATES],
  dataPath: /\/leaderboard\/individuals$/,
  open: async page => {
    await openSteps(page);
    await pressButton(page, 'See everyone');
  },
});

captureScreen('exclusions', {
  login: 'hr',
  open: async page => {
    await openSteps(page);
    await pressButton(page, 'More actions');
    await pressButton(page, 'Excluded people');
  },
});

captureScreen('log-entry', {
  login: 'employee',
  states: ['extreme'],
  open: async (page, { state }) => {
    await pressButton(page, /^Ten Pages a Day/);
    await pressButton(page, 'Log entry');
    await page
      .getByLabel('Amount in')
      .fill(state === 'extreme' ? '1,000,000' : '40');
    if (state === 'extreme') {
      await pressButton(page, 'Save');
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
    await pressButton(page, /^Join/);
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
    await pressButton(page, 'Take quiz');
    if (state === 'loaded') {
      await page.getByRole('radio', { name: '7 to 9 hours' }).click();
    }
  },
});

captureScreen('quiz-result', {
  login: 'employee',
  open: async page => {
    await openFromBrowse(page, 'Quiz', 'Rest and Recovery Quiz', 'Ended');
    await pressButton(page, 'See your score');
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
    await pressButton(page, 'Challenge: All challenges');
    await page.getByRole('radio', { name: 'Step It Up' }).click();
  },
});
