import { screen } from '@testing-library/react-native';
import { openJoinedChallenge } from '../../../test/openChallenge';
import type { Challenge } from '../../api/challenges';
import type { Day, DayEntry } from '../../api/entries';
import { getToday } from '../../lib/dates';

const STEP_CHALLENGE = { kind: 'steps' } as const;

function createEntry(
  source: DayEntry['source'],
  value: number,
  status: DayEntry['status'] = 'counted',
): DayEntry {
  return {
    id: `${source}-${value}`,
    source,
    value,
    status,
    startedAt: null,
    endedAt: null,
  };
}

const MANUAL_DAY = {
  countedValue: 5000,
  manualValue: 5000,
  entries: [createEntry('manual', 5000)],
};

async function openMyDays(challenge: Partial<Challenge>, day?: Partial<Day>) {
  const app = await openJoinedChallenge(challenge, {
    prepare: ({ server }) =>
      day && server.entries.setDay('challenge-1', getToday(), day),
  });
  await app.press('My days');
  return app;
}

test('explains that the larger of two step counts is counted', async () => {
  await openMyDays(STEP_CHALLENGE, {
    countedValue: 6840,
    syncedValue: 6840,
    manualValue: 5000,
    entries: [
      createEntry('healthStore', 6840),
      createEntry('manual', 5000, 'smaller'),
    ],
  });

  expect(
    await screen.findByText('Larger of 6,840 synced and 5,000 entered'),
  ).toBeOnTheScreen();
});

test('explains that a ride from two apps is counted once', async () => {
  await openMyDays(
    { kind: 'cycling' },
    {
      countedValue: 20,
      syncedValue: 20,
      entries: [
        createEntry('strava', 20),
        createEntry('healthStore', 19.8, 'duplicate'),
      ],
    },
  );

  expect(
    await screen.findByText('Same ride from two apps, counted once'),
  ).toBeOnTheScreen();
});

test('explains the daily cap', async () => {
  await openMyDays(
    { ...STEP_CHALLENGE, dailyCap: 4000 },
    { ...MANUAL_DAY, countedValue: 4000, isCapped: true },
  );

  expect(
    await screen.findByText('Limited to the daily cap of 4,000 steps'),
  ).toBeOnTheScreen();
});

test('gives the chart a text equivalent', async () => {
  await openMyDays(STEP_CHALLENGE, MANUAL_DAY);

  expect(
    await screen.findByRole('img', { name: /Best day: 5,000 steps/ }),
  ).toBeOnTheScreen();
});

test('corrects a manual entry', async () => {
  const app = await openMyDays(STEP_CHALLENGE, MANUAL_DAY);

  await app.press(/^Correct entry/);
  await app.fill(/^Amount/, '900');
  await app.press('Save');

  expect(
    await screen.findByRole('img', { name: /Best day: 900 steps/ }),
  ).toBeOnTheScreen();
});

test('removes a manual entry by writing 0', async () => {
  const app = await openMyDays(STEP_CHALLENGE, MANUAL_DAY);

  await app.press(/^Remove entry for/);
  await app.press('Remove entry');

  expect(
    app.server.entries.findDay('challenge-1', getToday())?.manualValue,
  ).toBe(0);
});

test('marks a removal made offline as pending', async () => {
  const app = await openMyDays(STEP_CHALLENGE, MANUAL_DAY);
  await app.press(/^Remove entry for/);
  app.setOnline(false);

  await app.press('Remove entry');

  expect(
    await screen.findByText('Your entry will be removed'),
  ).toBeOnTheScreen();
});

test('offers no correction once the standings are final', async () => {
  await openMyDays({ ...STEP_CHALLENGE, isFinal: true }, MANUAL_DAY);

  await screen.findByText('Entered by you');

  expect(
    screen.queryByRole('button', { name: /^Correct entry/ }),
  ).not.toBeOnTheScreen();
});

test('shows an empty state without entries', async () => {
  await openMyDays(STEP_CHALLENGE);

  expect(await screen.findByText('Nothing counted yet')).toBeOnTheScreen();
});
