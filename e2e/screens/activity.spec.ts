import type { Page } from '@playwright/test';
import { getRelativeTime } from '../../dev/demo/dates';
import type { TestAccount } from '../support/accounts';
import { openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { findChallengeId, logAmount } from '../support/challenges';
import {
  connectStrava,
  openConnections,
  restartWithFake,
  TestAthlete,
} from '../support/connections';
import { tapButton, tapFirstButton } from '../support/steps';

const DATA_STATES = ['loading', 'error', 'offline'] as const;

interface OpenContext {
  account?: TestAccount;
}

/** Returns an `open` function that follows a link of the challenge named `title`. */
function openFromChallenge(
  title: string,
  link: string | RegExp,
  status?: string,
) {
  return async (page: Page, context: OpenContext) => {
    const id = await findChallengeId(context.account!, title, status);
    await openApp(page, undefined, `/challenge/${id}`);
    await tapFirstButton(page, link);
  };
}

async function connectHealthStore(
  page: Page,
  { account }: OpenContext,
  fields: object = {},
) {
  await account!.call('PATCH', '/me', { hasConsented: true });
  await restartWithFake(page, 'healthSource', fields);
  await openConnections(page);
  await tapButton(page, /^Connect (Apple )?Health/);
}

captureScreen('connections', {
  login: 'employee',
  states: [...DATA_STATES],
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

captureScreen('my-days', {
  login: 'employee',
  states: [...DATA_STATES, 'extreme'],
  dataPath: /\/days$/,
  open: openFromChallenge('Step It Up', 'My days'),
});

captureScreen('my-days-workouts', {
  login: 'employee',
  open: openFromChallenge('Coast to Coast', 'My days'),
});

captureScreen('remove-entry', {
  login: 'employee',
  open: async (page, context) => {
    await openFromChallenge('Ten Pages a Day', 'My days')(page, context);
    await tapFirstButton(page, /^Remove entry/);
  },
});

captureScreen('feed', {
  login: 'leader',
  states: [...DATA_STATES, 'extreme'],
  dataPath: /\/feed$/,
  open: openFromChallenge('Coast to Coast', 'Feed'),
});

captureScreen('feed-announcements', {
  login: 'hr',
  open: async (page, context) => {
    const path = `/challenges/${await findChallengeId(context.account!, 'Lights Out')}/announcements`;
    await context.account!.call('POST', path, {
      text: 'One week in. Screens off at ten tonight?',
    });
    await context.account!.call('POST', path, {
      text: 'Final weekend: every hour counts.',
      publishAt: getRelativeTime(20),
    });
    await openFromChallenge('Lights Out', 'Feed')(page, context);
    await page
      .getByRole('radio', { name: /On fire/ })
      .first()
      .click();
  },
});

captureScreen('home-pending', {
  login: 'employee',
  open: async page => {
    await tapButton(page, /^Ten Pages a Day/);
    await page.getByRole('button', { name: 'Log entry' }).waitFor();
    await page.context().setOffline(true);
    await logAmount(page, '25');
    await tapButton(page, 'Back');
  },
});

captureScreen('feed-empty', {
  login: 'employee',
  open: openFromChallenge('Page Turners', 'Feed'),
});

captureScreen('new-announcement', {
  login: 'hr',
  open: async (page, context) => {
    await openFromChallenge('Step It Up', 'Feed')(page, context);
    await tapButton(page, 'New announcement');
    await page.getByRole('radio', { name: 'Later' }).click();
  },
});

captureScreen('member-actions', {
  login: 'employee',
  states: ['extreme'],
  open: openFromChallenge('Ten Pages a Day', /^\d(st|nd|rd)(?!.*\(you\))/),
});

captureScreen('results', {
  login: 'employee',
  states: [...DATA_STATES, 'extreme'],
  dataPath: /\/results$/,
  open: openFromChallenge('Walk This Way', 'Results', 'ended'),
});

captureScreen('results-claim-code', {
  login: 'employee',
  open: async (page, context) => {
    await openFromChallenge('Walk This Way', 'Results', 'ended')(page, context);
    await tapButton(page, 'Show my claim code');
    await page.getByRole('heading', { name: 'Teams' }).scrollIntoViewIfNeeded();
  },
});

captureScreen('inbox', {
  login: 'employee',
  states: [...DATA_STATES, 'extreme', 'empty'],
  dataPath: /^\/notifications$/,
  open: page => tapButton(page, /^Inbox/),
});

captureScreen('notification-settings', {
  login: 'employee',
  open: async page => {
    await restartWithFake(page, 'pushService', { hasPermission: false });
    await tapButton(page, /^Inbox/);
    await tapButton(page, 'Notification settings');
  },
});
