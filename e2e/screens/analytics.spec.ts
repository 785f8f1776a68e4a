import { captureScreen } from '../support/captureScreen';
import { scrollToHeading, tapFirstButton, tapTab } from '../support/steps';

captureScreen('analytics', {
  login: 'hr',
  states: ['extreme', 'loading', 'error', 'offline', 'empty'],
  dataPath: /^\/analytics$/,
  open: page => tapTab(page, 'Analytics'),
});

captureScreen('analytics-leader', {
  login: 'leader',
  states: ['extreme'],
  open: page => tapTab(page, 'Analytics'),
});

captureScreen('analytics-filter', {
  login: 'hr',
  states: ['extreme'],
  open: async page => {
    await tapTab(page, 'Analytics');
    await tapFirstButton(page, 'Challenge: All challenges');
  },
});

captureScreen('analytics-challenge', {
  login: 'hr',
  open: async page => {
    await tapTab(page, 'Analytics');
    await tapFirstButton(page, 'Challenge: All challenges');
    await page.getByRole('radio', { name: 'Step It Up' }).click();
  },
});

captureScreen('analytics-team-score', {
  login: 'leader',
  states: ['extreme'],
  open: async page => {
    await tapTab(page, 'Analytics');
    await tapFirstButton(page, 'Challenge: All challenges');
    await page.getByRole('radio', { name: /^Step It Up/ }).click();
    await scrollToHeading(page, 'Team score');
  },
});

captureScreen('analytics-dates', {
  login: 'hr',
  open: async page => {
    await tapTab(page, 'Analytics');
    await tapFirstButton(page, /^Period:/);
    await page.getByRole('radio', { name: 'Custom dates' }).click();
    await page.getByRole('button', { name: 'Apply' }).waitFor();
  },
});

captureScreen('analytics-funnel', {
  login: 'hr',
  states: ['extreme'],
  open: async page => {
    await tapTab(page, 'Analytics');
    await page.getByText('Reached a goal').waitFor();
    await scrollToHeading(page, 'From staff to goal');
  },
});
