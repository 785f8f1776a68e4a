import { randomInt } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { Athlete } from '../../dev/strava/fakeStravaState';
import { getStackUrls } from './stackUrls';
import { tapButton, tapTab } from './steps';

/** An athlete of the fake Strava that no other test uses. */
export class TestAthlete {
  readonly id = randomInt(1_000, 2 ** 40);

  update(changes: Partial<Athlete>): Promise<void> {
    return this.sendControl('PATCH', 'athlete', changes);
  }

  expireAccessToken(): Promise<void> {
    return this.sendControl('POST', 'expire');
  }

  /** Acts as the athlete removing the app in Strava's settings. */
  revokeGrant(): Promise<void> {
    return this.sendControl('POST', 'revoke');
  }

  private async sendControl(
    method: string,
    name: string,
    body?: object,
  ): Promise<void> {
    const url = `${getStackUrls().stravaUrl}/control/${name}?athlete_id=${this.id}`;
    const response = await fetch(url, { method, body: JSON.stringify(body) });
    if (!response.ok) {
      throw new Error(`${method} ${url} returned ${response.status}`);
    }
  }
}

export async function openConnections(page: Page): Promise<void> {
  await tapTab(page, 'Profile');
  await tapButton(page, /^Connections/);
}

/** Goes from Connections through the consent page, for a member who has consented. */
export async function connectStrava(
  page: Page,
  athlete: TestAthlete,
): Promise<void> {
  const popup = page.waitForEvent('popup');
  await tapButton(page, /connect with Strava$/i);
  const consentPage = await popup;
  await consentPage.getByLabel('Athlete ID').fill(String(athlete.id));
  await consentPage
    .getByRole('button', { name: 'Authorize' })
    .dispatchEvent('click');
  await page.getByRole('button', { name: 'Sync Strava now' }).waitFor();
}

/** Restarts the app with fields of a fake service overridden. */
export async function restartWithFake(
  page: Page,
  name: 'healthSource' | 'pushService',
  fields: object,
): Promise<void> {
  await page.evaluate(
    `localStorage.setItem('fake:${name}', ${JSON.stringify(JSON.stringify(fields))})`,
  );
  await page.reload();
}
