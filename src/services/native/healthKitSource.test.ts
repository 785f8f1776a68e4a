import * as healthKit from '@kingstinct/react-native-healthkit';
import { createSpan } from '../../../test/fakes/FakeHealthSource';
import { healthKitSource } from './healthKitSource';

// The enums are the library's own; only the functions that need iOS are mocked.
jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  getRequestStatusForAuthorization: jest.fn(),
  queryCategorySamples: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
  queryWorkoutSamples: jest.fn(),
  queryWorkoutSamplesWithAnchor: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const { AuthorizationRequestStatus, WorkoutActivityType } = healthKit;
const library = jest.mocked(healthKit);
const week = createSpan('2027-01-11T00:00', '2027-01-18T00:00');
const span = createSpan('2027-01-12T19:30', '2027-01-12T20:10');
const dates = { startDate: span.startedAt, endDate: span.endedAt };

function stubWorkouts(...workouts: Partial<healthKit.WorkoutSample>[]) {
  library.queryWorkoutSamples.mockResolvedValue(workouts as never);
}

function stubSleepValues(...values: healthKit.CategoryValueSleepAnalysis[]) {
  const samples: Partial<healthKit.CategorySample>[] = values.map(value => ({
    ...dates,
    value,
  }));
  library.queryCategorySamples.mockResolvedValue(samples as never);
}

test('reports access as undisclosed once it has been requested', async () => {
  library.getRequestStatusForAuthorization.mockResolvedValue(
    AuthorizationRequestStatus.unnecessary,
  );

  expect(await healthKitSource.requestAccess()).toBe('undisclosed');
});

test('reports access as denied while a type is unrequested', async () => {
  library.getRequestStatusForAuthorization.mockResolvedValue(
    AuthorizationRequestStatus.shouldRequest,
  );

  expect(await healthKitSource.getAccess()).toBe('denied');
});

test('reads daily sums of steps and wheelchair pushes', async () => {
  const startDate = week.startedAt;
  library.queryStatisticsCollectionForQuantity.mockImplementation(
    async identifier => [
      {
        startDate,
        sources: [],
        sumQuantity: {
          unit: 'count',
          quantity:
            identifier === 'HKQuantityTypeIdentifierStepCount' ? 8000 : 40,
        },
      },
    ],
  );

  expect(await healthKitSource.readStepBuckets(week)).toEqual([
    { startedAt: startDate, unit: 'steps', count: 8000 },
    { startedAt: startDate, unit: 'wheelchairPushes', count: 40 },
  ]);
});

test('omits a date without a sum', async () => {
  library.queryStatisticsCollectionForQuantity.mockResolvedValue([
    { startDate: week.startedAt, sources: [] },
  ]);

  expect(await healthKitSource.readStepBuckets(week)).toEqual([]);
});

test('maps each sleep value to its stage', async () => {
  const { inBed, asleepUnspecified, awake, asleepCore, asleepDeep, asleepREM } =
    healthKit.CategoryValueSleepAnalysis;
  stubSleepValues(
    inBed,
    asleepUnspecified,
    awake,
    asleepCore,
    asleepDeep,
    asleepREM,
  );

  const samples = await healthKitSource.readSleepSamples(week);

  expect(samples.map(sample => sample.stage)).toEqual([
    'inBed',
    'asleep',
    'awake',
    'asleep',
    'asleep',
    'asleep',
  ]);
});

test('reads the time spans of mindful sessions', async () => {
  library.queryCategorySamples.mockResolvedValue([dates] as never);

  expect(await healthKitSource.readMindfulSessions(week)).toEqual([span]);
});

test.each([
  ['running', 'running'],
  ['wheelchairRunPace', 'running'],
  ['cycling', 'cycling'],
  ['handCycling', 'cycling'],
] as const)('reads a %s workout as %s', async (activityType, kind) => {
  stubWorkouts({
    ...dates,
    uuid: 'workout-1',
    workoutActivityType: WorkoutActivityType[activityType],
    totalDistance: { unit: 'meters', quantity: 5200 },
  });

  expect(await healthKitSource.readWorkouts(week)).toEqual([
    { ...span, id: 'workout-1', kind, distanceMeters: 5200 },
  ]);
});

test('omits workouts of other types', async () => {
  stubWorkouts({ ...dates, workoutActivityType: WorkoutActivityType.hiking });

  expect(await healthKitSource.readWorkouts(week)).toEqual([]);
});

test('reads deletions from the given anchor', async () => {
  library.queryWorkoutSamplesWithAnchor.mockImplementation(
    async ({ anchor }) => ({
      workouts: [],
      deletedSamples: anchor === 'anchor-1' ? [{ uuid: 'workout-1' }] : [],
      newAnchor: 'anchor-2',
    }),
  );

  expect(await healthKitSource.readWorkoutDeletions('anchor-1')).toEqual({
    workoutIds: ['workout-1'],
    cursor: 'anchor-2',
  });
});

test('rejects when the phone is locked', async () => {
  library.queryStatisticsCollectionForQuantity.mockRejectedValue(
    new Error('Protected health data is inaccessible'),
  );

  await expect(healthKitSource.readStepBuckets(week)).rejects.toThrow(
    'inaccessible',
  );
});
