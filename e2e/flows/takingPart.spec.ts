import { expect, test, type Page } from '@playwright/test';
import { DEMO_QUESTIONS } from '../../dev/demo/demoChallenges';
import { addMember, createHrAdmin } from '../support/accounts';
import { openApp } from '../support/app';
import {
  joinNewChallenge,
  logAmount,
  publishChallenge,
} from '../support/challenges';
import { tapButton } from '../support/steps';

async function openJoinedChallenge(
  page: Page,
  fields: Parameters<typeof joinNewChallenge>[0],
) {
  const joined = await joinNewChallenge(fields);
  await openApp(page, joined.member);
  await page.getByRole('button', { name: fields.title }).click();
  return joined;
}

test('acceptance check 5: replacing a manual entry', async ({ page }) => {
  await openJoinedChallenge(page, {
    title: 'Daily Calm',
    kind: 'meditation',
    goal: 200,
  });

  await logAmount(page, '20');
  await expect(page.getByLabel('20 of 200 min', { exact: true })).toBeVisible();
  await logAmount(page, '30');

  await expect(page.getByLabel('30 of 200 min', { exact: true })).toBeVisible();
});

test('acceptance check 6: out-of-range value', async ({ page }) => {
  const { member, challengeId } = await openJoinedChallenge(page, {
    title: 'Lights Out',
    kind: 'sleep',
    goal: 100,
  });

  await logAmount(page, '20');

  await expect(page.getByRole('alert')).toHaveText('Enter between 0 and 16 h.');
  const days = await member.call('GET', `/challenges/${challengeId}/days`);
  expect(days.items).toEqual([]);
});

test('acceptance check 12: quiz submitted once', async ({ page }) => {
  await openJoinedChallenge(page, {
    title: 'Sleep Myths',
    kind: 'quiz',
    goal: 4,
    questions: DEMO_QUESTIONS,
  });
  await tapButton(page, 'Take quiz');

  for (const [index, { options, correctIndex }] of DEMO_QUESTIONS.entries()) {
    const optionIndex =
      index < 3 ? correctIndex : (correctIndex + 1) % options.length;
    await page
      .getByRole('radio', { name: options[optionIndex], exact: true })
      .click();
    await page.getByRole('button', { name: /Next|Submit answers/ }).click();
  }

  await expect(page.getByText('3 of 5 correct')).toBeVisible();
  await tapButton(page, 'Done');
  await expect(
    page.getByRole('button', { name: 'Quiz submitted' }),
  ).toBeDisabled();
});

test('a colleague consents, joins and logs, and HR sees the standings', async ({
  page,
}) => {
  const hrAdmin = await createHrAdmin();
  const member = await addMember(hrAdmin, {
    alias: 'BlueFox',
    teamName: 'Sales',
  });
  const { id } = await publishChallenge(hrAdmin, {
    title: 'Step It Up',
    kind: 'steps',
    goal: 100_000,
  });
  await openApp(page, member);

  await tapButton(page, 'Browse challenges');
  await page
    .getByRole('button', { name: /^Step It Up/ })
    .click({ position: { x: 40, y: 40 } });
  await tapButton(page, 'Join challenge');
  await tapButton(page, 'Agree and continue');
  await logAmount(page, '10,000');

  await expect(
    page.getByLabel('1st, BlueFox (you), 10,000 steps'),
  ).toBeVisible();
  const { teams } = await hrAdmin.call('GET', `/challenges/${id}/leaderboard`);
  expect(teams.items).toMatchObject([{ name: 'Sales', score: 10_000 }]);
});
