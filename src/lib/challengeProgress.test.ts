import { getGoalPercentage, getPace } from './challengeProgress';

const TEN_DAYS = {
  goal: 100,
  unit: 'minutes',
  startDate: '2027-03-10',
  endDate: '2027-03-19',
} as const;

test('a total of zero is on pace on the first day', () => {
  expect(getPace({ ...TEN_DAYS, total: 0, today: '2027-03-10' }).isOnPace).toBe(
    true,
  );
});

test.each([
  [50, true],
  [49, false],
])(
  'after five of ten days, a total of %d gives isOnPace %s',
  (total, isOnPace) => {
    expect(getPace({ ...TEN_DAYS, total, today: '2027-03-15' }).isOnPace).toBe(
      isOnPace,
    );
  },
);

test('the daily amount rounds up to a whole unit', () => {
  expect(
    getPace({ ...TEN_DAYS, total: 49, today: '2027-03-15' }).dailyAmount,
  ).toBe(11);
});

test('the daily amount of a decimal unit is free of binary rounding errors', () => {
  expect(
    getPace({ ...TEN_DAYS, unit: 'km', total: 99.1, today: '2027-03-19' })
      .dailyAmount,
  ).toBe(0.9);
});

test('a phone that is past the end date gets the whole remainder as the daily amount', () => {
  expect(
    getPace({ ...TEN_DAYS, total: 70, today: '2027-03-20' }).dailyAmount,
  ).toBe(30);
});

test('the percentage stays below 100 until the goal is met', () => {
  expect(getGoalPercentage(999, 1000)).toBe(99);
});
