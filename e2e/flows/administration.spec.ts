import { readFile } from 'node:fs/promises';
import { expect, test, type Page } from '@playwright/test';
import { getRelativeDate } from '../../dev/demo/dates';
import {
  addMember,
  createEmailAddress,
  createHrAdmin,
  type TestAccount,
} from '../support/accounts';
import { openApp } from '../support/app';
import {
  joinChallenge,
  publishChallenge,
  putEntry,
} from '../support/challenges';
import { listMail } from '../support/inbox';
import {
  createOrganization,
  openOrganization,
  signUp,
  tapButton,
  tapTab,
} from '../support/steps';

async function listOpenChallenges(account: TestAccount) {
  return (await account.call('GET', '/challenges')).items;
}

async function pickCsvFile(page: Page, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Pick a CSV file');
  await (
    await fileChooser
  ).setFiles({
    name: 'staff.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });
}

test('acceptance check 4: creating a team challenge', async ({ page }) => {
  const hrAdmin = await createHrAdmin();
  const leader = await addMember(hrAdmin, {
    alias: 'BoldLion',
    teamName: 'Sales',
    role: 'leader',
  });
  const teammate = await addMember(hrAdmin, {
    alias: 'BlueFox',
    teamName: 'Sales',
  });
  const otherTeamMember = await addMember(hrAdmin, {
    alias: 'CalmOwl',
    teamName: 'Support',
  });
  await openApp(page, leader);

  await tapTab(page, 'Browse');
  await tapButton(page, 'New challenge');
  await tapButton(page, /^Start from scratch/);
  await page.getByRole('radio', { name: 'Reading' }).click();
  await page.getByLabel('Title').fill('Sales Reads');
  await page.getByLabel('Goal per person').fill('300');
  await tapButton(page, 'Publish');

  await expect(
    page.getByRole('button', { name: 'More actions' }),
  ).toBeVisible();
  expect(await listOpenChallenges(teammate)).toMatchObject([
    {
      title: 'Sales Reads',
      kind: 'reading',
      goal: 300,
      state: 'scheduled',
      startDate: getRelativeDate(1),
      teamName: 'Sales',
    },
  ]);
  expect(await listOpenChallenges(otherTeamMember)).toEqual([]);
});

test('acceptance check 10: CSV report', async ({ page }) => {
  const hrAdmin = await createHrAdmin();
  const challenge = await publishChallenge(hrAdmin, {
    title: 'Ten Pages',
    kind: 'reading',
    goal: 300,
  });
  for (const [alias, teamName, value] of [
    ['BlueFox', 'Sales', 40],
    ['CalmOwl', 'Support', 25],
  ] as const) {
    const member = await addMember(hrAdmin, { alias, teamName });
    await joinChallenge(member, challenge.id);
    await putEntry(member, challenge.id, value);
  }
  await openApp(page, hrAdmin);

  await tapTab(page, 'Analytics');
  await tapButton(page, 'Reports');
  for (const name of ['CSV', 'Team', 'Last 7 days']) {
    await page.getByRole('radio', { name, exact: true }).click();
  }
  // In the preview, a download replaces the share sheet.
  const download = page.waitForEvent('download');
  await tapButton(page, 'Generate report');

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv.trim().split('\r\n').slice(1).sort()).toEqual([
    expect.stringMatching(/^General,0\.0,/),
    expect.stringMatching(/^Sales,100\.0,.*BlueFox/),
    expect.stringMatching(/^Support,100\.0,.*CalmOwl/),
  ]);
  expect(csv).not.toContain('@');
});

test('a new HR admin launches with a template and 50 invitations', async ({
  page,
}) => {
  const addresses = Array.from({ length: 50 }, createEmailAddress);
  const rows = addresses.map(
    (address, index) => `${address};${index % 2 === 0 ? 'Sales' : 'Support'}`,
  );
  await openApp(page);

  await signUp(page, createEmailAddress());
  await createOrganization(page, 'Acme Ops');

  await tapButton(page, /^Invite colleagues/);
  await tapButton(page, /^Invite by e-mail/);
  await pickCsvFile(page, ['\uFEFFE-mail;Team', ...rows].join('\r\n'));
  await tapButton(page, 'Send 50 invitations');
  await tapButton(page, 'Done');
  await tapButton(page, 'Back');
  await expect(page.getByText('2 of 3 steps done')).toBeVisible();

  await tapButton(page, /^Publish a challenge/);
  await tapButton(page, /^Step It Up/);
  await tapButton(page, 'Publish');
  await expect(page.getByText('Challenge published')).toBeVisible();

  await tapButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(page.getByText('Launch your programme')).toBeHidden();
  for (const address of addresses) {
    await expect.poll(() => listMail(address)).toHaveLength(1);
  }
});

test('an HR admin who gives up the role leaves the admin screens', async ({
  page,
}) => {
  const hrAdmin = await createHrAdmin();
  await addMember(hrAdmin, { alias: 'CalmOwl', role: 'hr' });
  await openApp(page, hrAdmin);

  await openOrganization(page);
  await tapButton(page, 'Members');
  await tapButton(page, /\(you\)/);
  await page.getByRole('radio', { name: 'Employee' }).click();
  await tapButton(page, 'Save changes');

  await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Organization/ }),
  ).toBeHidden();
});
