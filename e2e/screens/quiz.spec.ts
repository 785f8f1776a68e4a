import type { Page } from '@playwright/test';
import { DEMO_QUESTIONS } from '../../dev/demo/demoChallenges';
import { openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { endChallengeYesterday, joinNewChallenge } from '../support/challenges';
import { openFromBrowse, openNewChallenge } from '../support/memberSteps';
import { tapButton, tapFirstButton } from '../support/steps';

const QUIZ = {
  title: 'Sleep Myths',
  kind: 'quiz',
  goal: 4,
  questions: DEMO_QUESTIONS,
};

/** Answers every question of a new quiz correctly, and stops before submitting. */
async function answerNewQuiz(page: Page) {
  await openNewChallenge(page, QUIZ);
  await tapButton(page, 'Take quiz');
  for (const [index, { options, correctIndex }] of DEMO_QUESTIONS.entries()) {
    if (index > 0) {
      await tapButton(page, 'Next');
    }
    await page
      .getByRole('radio', { name: options[correctIndex], exact: true })
      .click();
  }
}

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

captureScreen('quiz-last-question', {
  login: 'signedOut',
  open: answerNewQuiz,
});

captureScreen('quiz-submitted', {
  login: 'signedOut',
  open: async page => {
    await answerNewQuiz(page);
    await tapButton(page, 'Submit answers');
  },
});

captureScreen('challenge-quiz-submitted', {
  login: 'signedOut',
  open: async page => {
    await answerNewQuiz(page);
    await tapButton(page, 'Submit answers');
    await tapButton(page, 'Done');
  },
});

captureScreen('quiz-closed', {
  login: 'signedOut',
  open: async page => {
    const { challengeId, member } = await joinNewChallenge(QUIZ);
    await openApp(page, member, `/challenge/${challengeId}`);
    await page.getByRole('button', { name: 'Take quiz' }).waitFor();
    await endChallengeYesterday(challengeId);
    await tapButton(page, 'Take quiz');
  },
});

captureScreen('quiz-result', {
  login: 'employee',
  open: async page => {
    await openFromBrowse(page, 'Quiz', 'Rest and Recovery Quiz', 'Ended');
    await tapFirstButton(page, 'See your score');
  },
});
