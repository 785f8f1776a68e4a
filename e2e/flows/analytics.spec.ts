import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { getRelativeDate } from '../../dev/demo/dates';
import {
  addMember,
  createHrAdmin,
  publishChallenge,
} from '../support/accounts';
import { openApp } from '../support/app';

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
    await colleague.call('POST', `/challenges/${id}/join`);
    await colleague.call('PUT', '/entries', {
      clientId: randomUUID(),
      challengeId: id,
      date: getRelativeDate(0),
      value: 20,
      recordedAt: new Date().toISOString(),
    });
  }

  await openApp(page, hrAdmin);
  await page.getByRole('tab', { name: 'Analytics' }).click();

  await expect(page.getByText('4 of 10 people')).toBeVisible();
  await expect(page.getByText('40.0%').first()).toBeVisible();
});
