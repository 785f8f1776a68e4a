import { screen } from '@testing-library/react-native';
import { pickDate } from '../../../test/datePicker';
import { openLink } from '../../../test/links';
import { openJoinedChallenge } from '../../../test/openChallenge';
import type { TestApp } from '../../../test/renderApp';
import { getRelativeDate } from '../../../test/server/challengeFixtures';
import { createFieldProblem } from '../../../test/server/Router';
import { queryKeys } from '../../api/queryKeys';
import * as dates from '../../lib/dates';

const AMOUNT_LABEL = /^Amount in/;

async function openSheet(...options: Parameters<typeof openJoinedChallenge>) {
  const app = await openJoinedChallenge(...options);
  await app.press('Log entry');
  return app;
}

async function saveAmount(app: TestApp, text: string) {
  await app.fill(AMOUNT_LABEL, text);
  await app.press('Save');
}

function listSentEntries({ server }: TestApp) {
  return server.findRequests('put', '/entries').map(({ body }) => body);
}

afterEach(() => jest.restoreAllMocks());

test('a saved entry updates the total', async () => {
  const app = await openSheet();

  await saveAmount(app, '40');

  expect(await screen.findByLabelText('40 of 300 min')).toBeVisible();
});

test.each([
  ['steps', '10,000', 10_000],
  ['sleep', '7,5', 7.5],
] as const)('%s typed as %j is saved as %d', async (kind, text, value) => {
  const app = await openSheet({ kind });

  await saveAmount(app, text);

  await screen.findByText(/^Saved/);
  expect(listSentEntries(app)).toMatchObject([
    { date: dates.getToday(), value },
  ]);
});

test.each([
  ['sleep', '20', 'Enter between 0 and 16 h.'],
  ['reading', '', 'Enter between 0 and 1,000 min.'],
  ['reading', '7.5', 'Enter a whole number.'],
  ['running', '5.2345', 'Use at most 3 decimal places.'],
  ['running', '5,250', /thousands or decimals/],
] as const)(
  '%s typed as %j is refused with an inline error',
  async (kind, text, message) => {
    const app = await openSheet({ kind });

    await saveAmount(app, text);

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
    expect(listSentEntries(app)).toEqual([]);
  },
);

test('a preset can be incremented', async () => {
  const app = await openSheet();

  await app.press('20 min');
  await app.press('Add 5 min');

  expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('25');
});

test('the calendar logs an earlier date', async () => {
  const app = await openSheet();
  await app.press('Choose another date');
  await pickDate(getRelativeDate(-5));

  await saveAmount(app, '15');

  await screen.findByText(/^Saved/);
  expect(listSentEntries(app)).toMatchObject([{ date: getRelativeDate(-5) }]);
});

test('a date outside the participation is refused', async () => {
  const app = await openSheet();
  await app.press('Choose another date');
  await pickDate(getRelativeDate(-6));

  await saveAmount(app, '15');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /in this challenge/,
  );
});

test('the sheet shows the existing value of the date', async () => {
  await openSheet(
    { kind: 'steps' },
    {
      prepare: ({ server }) =>
        server.entries.setDay('challenge-1', dates.getToday(), {
          manualValue: 5000,
          syncedValue: 6840,
        }),
    },
  );

  expect(
    await screen.findByText(
      /Replaces the 5,000 steps.*6,840 steps already synced. The larger figure counts/s,
    ),
  ).toBeVisible();
});

describe("after the server's refusal", () => {
  async function saveRefusedAmount() {
    const app = await openSheet();
    app.server.route('put', '/entries', () => {
      throw createFieldProblem('date', 'The standings are final.');
    });
    await saveAmount(app, '40');
  }

  test('the reason is shown', async () => {
    await saveRefusedAmount();

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'The standings are final.',
    );
  });

  test('the amount stays in its field', async () => {
    await saveRefusedAmount();

    await screen.findByRole('alert');
    expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('40');
  });
});

test('closing the sheet keeps a typed amount', async () => {
  const app = await openSheet();
  await app.fill(AMOUNT_LABEL, '40');

  await app.press('Close');
  await app.press('Log entry');

  expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('40');
});

test('the date stays when midnight passes while the sheet is open', async () => {
  const date = dates.getToday();
  const app = await openSheet();

  const nextDate = getRelativeDate(1);
  jest.spyOn(dates, 'getToday').mockReturnValue(nextDate);
  await saveAmount(app, '40');

  expect(listSentEntries(app)).toMatchObject([{ date }]);
});

test('a typed amount is not carried to the challenge that a link opens', async () => {
  const app = await openSheet();
  await app.fill(AMOUNT_LABEL, '40');
  await app.press('Close');
  const other = app.server.challenges.addJoined({
    title: 'Night Reads',
  });
  app.runtime.queryClient.setQueryData(queryKeys.challenge(other.id), other);

  await openLink(`tallywell://challenge/${other.id}`);
  await screen.findByRole('heading', { name: 'Night Reads' });
  await app.press('Log entry');

  expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('');
});
