import type { Page } from '@playwright/test';
import { openApp } from './app';
import { joinNewChallenge } from './challenges';
import { tapFirstButton, tapTab } from './steps';

/** A point of a Browse card that its Join button does not cover. */
const CARD_CORNER = { position: { x: 40, y: 40 } };

export async function filterBrowse(
  page: Page,
  kind: string,
  status: string,
): Promise<void> {
  await tapTab(page, 'Browse');
  await page.getByRole('radio', { name: kind }).click();
  await tapFirstButton(page, 'Show: Open');
  await page.getByRole('radio', { name: status }).click();
}

export async function openFromBrowse(
  page: Page,
  kind: string,
  title: string,
  status = 'Open',
): Promise<void> {
  await filterBrowse(page, kind, status);
  await page
    .getByRole('button', { name: new RegExp(`^${title}`) })
    .click(CARD_CORNER);
}

/** Opens the demo organization's steps challenge from Home. */
export function openStepsChallenge(page: Page): Promise<void> {
  return tapFirstButton(page, /^Step It Up/);
}

/** Opens a new challenge as its only participant, after `prepare` has run. */
export async function openNewChallenge(
  page: Page,
  fields: Parameters<typeof joinNewChallenge>[0],
  prepare?: (
    joined: Awaited<ReturnType<typeof joinNewChallenge>>,
  ) => Promise<unknown>,
): Promise<void> {
  const joined = await joinNewChallenge(fields);
  await prepare?.(joined);
  await openApp(page, joined.member, `/challenge/${joined.challengeId}`);
  await page.getByRole('heading', { name: fields.title }).waitFor();
}
