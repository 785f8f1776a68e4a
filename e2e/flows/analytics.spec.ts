import { expect, test } from '@playwright/test';
import { addMember, createHrAdmin } from '../support/accounts';
import { openApp } from '../support/app';
import {
  joinChallenge,
  publishChallenge,
  putEntry,
} from '../support/challenges';
import { tapTab } from '../support/steps';

test('acceptance check 9: participation rate', async ({ page }) => {
  const hrAdmin = await createHrAdmin();
  const { id } = await publishChallenge(hrAdmin, {
    title: 'Book Club',
    kind: 'reading',
    goal: 300,
  });
  const colleagues = await Promise.all(
    Array.from({ length: 9 }, (_, index) =>
      addMember(hrAdmin, { alias: `Reader${index}` }),
    ),
  );
  for (const colleague of colleagues.slice(0, 4)) {
    await joinChallenge(colleague, id);
    await putEntry(colleague, id, 20);
  }

  await openApp(page, hrAdmin);
  await tapTab(page, 'Analytics');

  await expect(page.getByText('4 of 10 people')).toBeVisible();
  await expect(page.getByText('40.0%').first()).toBeVisible();
});
