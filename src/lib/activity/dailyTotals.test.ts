import { createSpan } from '../../../test/fakes/FakeHealthSource';
import {
  sumMindfulMinutesByDate,
  sumSleepHoursByDate,
  sumStepsByDate,
} from './dailyTotals';
import type { SleepSample } from './healthSamples';

// Jest runs in America/Denver, and times without an offset are local.

function createSleep(
  start: string,
  end: string,
  stage: SleepSample['stage'] = 'asleep',
) {
  return { ...createSpan(start, end), stage };
}

function getSleepHours(samples: SleepSample[]) {
  return Object.fromEntries(sumSleepHoursByDate(samples));
}

describe('sumSleepHoursByDate', () => {
  const night = [
    createSleep('2027-01-11T22:30', '2027-01-12T06:10', 'inBed'),
    createSleep('2027-01-11T23:00', '2027-01-12T06:00'),
    createSleep('2027-01-11T23:00', '2027-01-12T01:30'),
    createSleep('2027-01-12T01:30', '2027-01-12T06:00'),
  ];

  test('counts overlapping samples once, on the date of waking', () => {
    expect(getSleepHours(night)).toEqual({ '2027-01-12': 7 });
  });

  test('adds a nap to the night', () => {
    const nap = createSleep('2027-01-12T14:00', '2027-01-12T15:30');

    expect(getSleepHours([nap, ...night])).toEqual({ '2027-01-12': 8.5 });
  });

  test('keeps a night on one date when it is interrupted before midnight', () => {
    expect(
      getSleepHours([
        createSleep('2027-01-11T22:00', '2027-01-11T23:30'),
        createSleep('2027-01-11T23:30', '2027-01-12T00:00', 'awake'),
        createSleep('2027-01-12T00:00', '2027-01-12T06:00'),
      ]),
    ).toEqual({ '2027-01-11': 0, '2027-01-12': 7.5 });
  });

  test.each([
    ['forward', '2027-03-13T23:00', '2027-03-14', 6],
    ['back', '2026-10-31T23:00', '2026-11-01', 8],
  ])('counts elapsed hours when clocks go %s', (_, start, date, hours) => {
    expect(getSleepHours([createSleep(start, `${date}T06:00`)])).toEqual({
      [date]: hours,
    });
  });

  test('ignores a sample that ends before it starts', () => {
    expect(
      getSleepHours([createSleep('2027-01-12T06:00', '2027-01-11T23:00')]),
    ).toEqual({});
  });
});

describe('sumStepsByDate', () => {
  const startedAt = new Date('2027-01-12T00:00');

  test('takes the largest of several origins', () => {
    const totals = sumStepsByDate([
      { startedAt, unit: 'steps', count: 8000 },
      { startedAt, unit: 'steps', count: 7600 },
    ]);

    expect(totals.get('2027-01-12')).toBe(8000);
  });

  test('adds wheelchair pushes to steps', () => {
    const totals = sumStepsByDate([
      { startedAt, unit: 'steps', count: 200 },
      { startedAt, unit: 'wheelchairPushes', count: 3000 },
    ]);

    expect(totals.get('2027-01-12')).toBe(3200);
  });
});

test('sumMindfulMinutesByDate counts overlapping sessions once', () => {
  const totals = sumMindfulMinutesByDate([
    createSpan('2027-01-12T19:00', '2027-01-12T19:20'),
    createSpan('2027-01-12T19:10', '2027-01-12T19:25'),
    createSpan('2027-01-12T07:00', '2027-01-12T07:05'),
  ]);

  expect(Object.fromEntries(totals)).toEqual({ '2027-01-12': 30 });
});
