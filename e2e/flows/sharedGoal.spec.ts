import { expect, test } from '@playwright/test';
import { addMember } from '../support/accounts';
import { openApp } from '../support/app';
import {
  finalizeChallenge,
  joinChallenge,
  joinNewChallenge,
  logAmount,
} from '../support/challenges';
import { openOrganization, tapButton } from '../support/steps';

test('a reached shared goal gives a claim code that HR can redeem', async ({
  page,
  browser,
}) => {
  const { challengeId, hrAdmin, member } = await joinNewChallenge({
    title: 'Coast to Coast',
    kind: 'running',
    goalType: 'shared',
    goal: 20,
    prize: 'A team lunch',
  });
  const path = `/challenge/${challengeId}`;

  await test.step('two members reach the goal together', async () => {
    const colleague = await addMember(hrAdmin, { alias: 'CalmOwl' });
    await joinChallenge(colleague, challengeId);
    const colleaguePage = await browser.newPage();
    await openApp(colleaguePage, colleague, path);
    await logAmount(colleaguePage, '8');
    await colleaguePage.getByText('Saved 8 km').waitFor();
    await colleaguePage.close();

    await openApp(page, member, path);
    await logAmount(page, '12.5');
    await tapButton(page, 'Feed');
    await expect(page.getByText('The shared goal is reached')).toBeVisible();
  });

  const claimCode =
    await test.step('the winner reads the results', async () => {
      await finalizeChallenge(challengeId);
      await openApp(page, undefined, path);
      await tapButton(page, 'Results');
      await expect(page.getByText('You did it together!')).toBeVisible();
      await tapButton(page, 'Show my claim code');
      return page
        .getByText(/^[A-Z\d]{8}$/)
        .filter({ visible: true })
        .innerText();
    });

  await test.step('HR verifies and redeems the code', async () => {
    const hrPage = await browser.newPage();
    await openApp(hrPage, hrAdmin);
    await openOrganization(hrPage);
    await tapButton(hrPage, /^Prize/);
    await hrPage.getByRole('textbox', { name: 'Claim code' }).fill(claimCode);
    await tapButton(hrPage, 'Check code');
    await expect(hrPage.getByText('BlueFox')).toBeVisible();
    await tapButton(hrPage, 'Mark as redeemed');
    await tapButton(hrPage, 'Yes, it’s redeemed');
    await expect(hrPage.getByText(/^Redeemed/)).toBeVisible();
    await hrPage.close();
  });
});
