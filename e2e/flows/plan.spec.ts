import { expect, test } from '@playwright/test';
import { addMember, createHrAdmin } from '../support/accounts';
import { openApp } from '../support/app';
import { controlBilling } from '../support/billing';
import { publishChallenge } from '../support/challenges';
import { openOrganization, tapButton } from '../support/steps';

test('acceptance check 11: expired plan', async ({ page }) => {
  const hrAdmin = await createHrAdmin();
  const member = await addMember(hrAdmin, { alias: 'BlueFox' });
  const { id } = await publishChallenge(hrAdmin, {
    title: 'Spring Steps',
    kind: 'steps',
    goal: 100_000,
  });
  await controlBilling(hrAdmin, '/plan/expired');
  await openApp(page, member, `/challenge/${id}`);

  await tapButton(page, /^Join/);

  await expect(page.getByRole('dialog')).toContainText(
    'Ask your HR admin to renew',
  );
  expect(await member.call('GET', `/challenges/${id}`)).toMatchObject({
    participation: null,
  });
});

test('subscribing reactivates an expired plan', async ({ page }) => {
  const hrAdmin = await createHrAdmin();
  await controlBilling(hrAdmin, '/plan/expired');
  await openApp(page, hrAdmin);
  await openOrganization(page);

  await tapButton(page, 'Subscribe');

  await expect(page.getByText(/^Paid until/)).toBeVisible();
});

test('a refused purchase leaves the plan unchanged', async ({ page }) => {
  const hrAdmin = await createHrAdmin();
  await controlBilling(hrAdmin, '/behavior/refuse');
  await openApp(page, hrAdmin);
  await openOrganization(page);

  await tapButton(page, 'Subscribe');

  await expect(page.getByRole('alert')).toContainText('declined');
  const { organization } = await hrAdmin.call('GET', '/me');
  expect(organization.planStatus).toBe('trial');
});
