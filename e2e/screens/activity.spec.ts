import type { Page } from '@playwright/test';
import { getRelativeDate, getRelativeTime } from '../../dev/demo/dates';
import { queryDatabase, type TestAccount } from '../support/accounts';
import { openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import {
  endChallengeYesterday,
  finalizeChallenge,
  findChallengeId,
  joinNewChallenge,
  logAmount,
  putEntry,
} from '../support/challenges';
import { restartWithFake } from '../support/connections';
import { openNewChallenge } from '../support/memberSteps';
import { scrollToHeading, tapButton, tapFirstButton } from '../support/steps';

const DATA_STATES = ['loading', 'error', 'offline'] as const;
const FIRST_40K = { title: 'First 40K', kind: 'running', goal: 40 };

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

/** Opens the results of a shared goal that its only participant reached. Returns the challenge's id. */
async function openSharedGoalResults(page: Page): Promise<string> {
  const { challengeId, member } = await joinNewChallenge({
    ...FIRST_40K,
    goalType: 'shared',
    prize: 'A team lunch',
  });
  await putEntry(member, challengeId, 42.2);
  await finalizeChallenge(challengeId);
  await openApp(page, member, `/challenge/${challengeId}`);
  await tapButton(page, 'Results');
  await page.getByRole('button', { name: 'Show my claim code' }).waitFor();
  return challengeId;
}

captureScreen('my-days', {
  login: 'employee',
  states: [...DATA_STATES, 'extreme'],
  dataPath: /\/days$/,
  open: openFromChallenge('Step It Up', 'My days'),
});

captureScreen('my-days-manual', {
  login: 'employee',
  open: openFromChallenge('Coast to Coast', 'My days'),
});

captureScreen('my-days-empty', {
  login: 'signedOut',
  open: async page => {
    await openNewChallenge(page, FIRST_40K);
    await tapButton(page, 'My days');
  },
});

captureScreen('my-days-combined', {
  login: 'signedOut',
  open: async page => {
    await openNewChallenge(
      page,
      {
        title: 'Steady 7K',
        kind: 'steps',
        goalType: 'daily',
        goal: 8,
        dailyTarget: 7_000,
      },
      async ({ challengeId, member }) => {
        await putEntry(member, challengeId, 8_200);
        await member.call('POST', '/sync', {
          source: 'healthStore',
          items: [
            {
              externalId: 'steps-today',
              kind: 'steps',
              date: getRelativeDate(0),
              value: 6_140,
            },
          ],
        });
      },
    );
    await tapButton(page, 'My days');
  },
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
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    await tapButton(page, 'Back');
    await page.getByRole('heading', { name: 'Your challenges' }).waitFor();
  },
});

captureScreen('entry-refused', {
  login: 'signedOut',
  open: async page => {
    const { challengeId, member } = await joinNewChallenge(FIRST_40K);
    await openApp(page, member, `/challenge/${challengeId}`);
    await page.getByRole('button', { name: 'Log entry' }).waitFor();
    await page.context().setOffline(true);
    await logAmount(page, '5');
    await page.getByText('Pending', { exact: true }).last().waitFor();
    await endChallengeYesterday(challengeId);
    await page.context().setOffline(false);
    await page.getByRole('button', { name: 'Dismiss' }).waitFor();
  },
});

captureScreen('feed-delete', {
  login: 'hr',
  open: async (page, context) => {
    const id = await findChallengeId(context.account!, 'Daily Calm');
    await context.account!.call('POST', `/challenges/${id}/announcements`, {
      text: 'Five quiet minutes at noon, in room 2.',
    });
    await openFromChallenge('Daily Calm', 'Feed')(page, context);
    await tapFirstButton(page, 'Delete this announcement');
  },
});

captureScreen('feed-report', {
  login: 'signedOut',
  open: async page => {
    await openNewChallenge(page, FIRST_40K, ({ challengeId, hrAdmin }) =>
      hrAdmin.call('POST', `/challenges/${challengeId}/announcements`, {
        text: 'Lunchtime run on Friday, from the main door.',
      }),
    );
    await tapButton(page, 'Feed');
    await tapButton(page, 'Report this announcement');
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

captureScreen('results-not-joined', {
  login: 'employee',
  open: openFromChallenge('Bike to Work', 'Results', 'ended'),
});

captureScreen('results-claim-code', {
  login: 'employee',
  open: async (page, context) => {
    await openFromChallenge('Walk This Way', 'Results', 'ended')(page, context);
    await tapButton(page, 'Show my claim code');
    await scrollToHeading(page, 'You won a prize');
  },
});

captureScreen('results-shared-goal', {
  login: 'signedOut',
  open: async page => {
    await openSharedGoalResults(page);
  },
});

captureScreen('results-prize-collected', {
  login: 'signedOut',
  open: async page => {
    const challengeId = await openSharedGoalResults(page);
    await queryDatabase(
      sql =>
        sql`UPDATE prizes SET redeemed_at = now() WHERE challenge_id = ${challengeId}`,
    );
    await openApp(page, undefined, `/challenge/${challengeId}`);
    await tapButton(page, 'Results');
    await page.getByText(/^Collected/).waitFor();
    await scrollToHeading(page, 'You won a prize');
  },
});

captureScreen('results-winners', {
  login: 'employee',
  states: ['extreme'],
  open: async (page, context) => {
    await openFromChallenge('Walk This Way', 'Results', 'ended')(page, context);
    await scrollToHeading(page, 'Winners');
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
