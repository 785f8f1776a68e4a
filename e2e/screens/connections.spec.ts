import type { Page } from '@playwright/test';
import { signIn, type TestAccount } from '../support/accounts';
import { openApp, restartWithoutCache } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import {
  connectStrava,
  openConnections,
  restartWithFake,
  TestAthlete,
} from '../support/connections';
import { tapButton, tapTab } from '../support/steps';

async function connectHealthStore(
  page: Page,
  { account }: { account?: TestAccount },
  fields: object = {},
) {
  await account!.call('PATCH', '/me', { hasConsented: true });
  await restartWithFake(page, 'healthSource', fields);
  await openConnections(page);
  await tapButton(page, /^Connect (Apple )?Health/);
}

captureScreen('connections', {
  login: 'employee',
  states: ['loading', 'error', 'offline'],
  dataPath: /^\/connections$/,
  open: openConnections,
});

captureScreen('connections-connected', {
  login: 'leader',
  open: async (page, context) => {
    await connectHealthStore(page, context);
    const athlete = new TestAthlete();
    await athlete.update({ failure: 'outage' });
    await connectStrava(page, athlete);
  },
});

captureScreen('connections-disconnect', {
  login: 'employee',
  open: async (page, context) => {
    await connectHealthStore(page, context, { access: 'denied' });
    await tapButton(page, /^Disconnect/);
  },
});

captureScreen('connections-denied', {
  login: 'employee',
  open: (page, context) =>
    connectHealthStore(page, context, { access: 'denied' }),
});

captureScreen('connections-awaiting-data', {
  login: 'employee',
  open: (page, context) =>
    connectHealthStore(page, context, {
      storeName: 'appleHealth',
      access: 'undisclosed',
      stepBuckets: [],
      sleepSamples: [],
      mindfulSessions: [],
    }),
});

captureScreen('connections-revoked', {
  login: 'hr',
  open: async page => {
    const athlete = new TestAthlete();
    await openConnections(page);
    await connectStrava(page, athlete);
    await page.getByText('just now', { exact: true }).waitFor();
    await athlete.revokeGrant();
    await restartWithFake(page, 'healthSource', {
      availability: 'updateRequired',
    });
    await openConnections(page);
  },
});

captureScreen('connections-other-phone', {
  login: 'newOrganization',
  open: async (page, { account }) => {
    await account!.call('PATCH', '/me', { hasConsented: true });
    const otherPhone = await page.context().browser()!.newPage();
    await openApp(otherPhone, await signIn(account!.email));
    await openConnections(otherPhone);
    await connectStrava(otherPhone, new TestAthlete());
    await otherPhone.getByText('just now', { exact: true }).waitFor();
    await otherPhone.close();
    await restartWithoutCache(page);
    await openConnections(page);
    await page.getByText('Not connected on this phone').waitFor();
  },
});

captureScreen('connections-unavailable', {
  login: 'employee',
  open: async page => {
    await restartWithFake(page, 'healthSource', {
      availability: 'unavailable',
    });
    await openConnections(page);
  },
});

captureScreen('home-access-denied', {
  login: 'employee',
  open: async (page, context) => {
    await connectHealthStore(page, context, { access: 'denied' });
    await page.getByText('Access denied').waitFor();
    await tapButton(page, 'Back');
    await tapTab(page, 'Home');
  },
});
