import { expect, test } from '@playwright/test';
import { openApp } from '../support/app';
import { joinNewChallenge } from '../support/challenges';
import { tapButton } from '../support/steps';

// Every other flow runs with Reduce Motion on.
test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test('a sheet slides in, and closes when it is dragged down', async ({
  page,
}) => {
  const { member } = await joinNewChallenge({
    title: 'Book Club',
    kind: 'reading',
    goal: 300,
  });
  await openApp(page, member);
  await tapButton(page, /^Book Club/);
  await tapButton(page, 'Log entry');
  const title = page.getByRole('heading', { name: 'Log reading' });
  await expect(page.getByRole('button', { name: 'Save' })).toBeInViewport({
    ratio: 1,
  });

  await title.hover();
  await page.mouse.down();
  await page.mouse.move(195, 800, { steps: 10 });
  await page.mouse.up();

  await expect(title).toBeHidden();
});
