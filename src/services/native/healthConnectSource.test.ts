import * as healthConnect from 'react-native-health-connect';
import { createSpan } from '../../../test/fakes/FakeHealthSource';
import { healthConnectSource } from './healthConnectSource';

// The constants are the library's own; only the functions that need Android are mocked.
jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  aggregateGroupByPeriod: jest.fn(),
  aggregateRecord: jest.fn(),
  getChanges: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  readRecords: jest.fn(),
}));

const { ExerciseType, SdkAvailabilityStatus, SleepStageType } = healthConnect;
const library = jest.mocked(healthConnect);
const week = createSpan('2027-01-11T00:00', '2027-01-18T00:00');
const times = {
  startTime: '2027-01-13T02:30:00Z',
  endTime: '2027-01-13T03:10:00Z',
};
const span = createSpan(times.startTime, times.endTime);
const noChanges: healthConnect.GetChangesResults = {
  upsertionChanges: [],
  deletionChanges: [],
  nextChangesToken: 'next',
  changesTokenExpired: false,
  hasMore: false,
};

function grantTypes(...recordTypes: healthConnect.RecordType[]) {
  library.getGrantedPermissions.mockResolvedValue(
    recordTypes.map(recordType => ({ accessType: 'read', recordType })),
  );
}

function stubRecords<Type extends healthConnect.RecordType>(
  recordType: Type,
  records: healthConnect.RecordResult<Type>[],
) {
  grantTypes(recordType, 'Distance');
  library.readRecords.mockResolvedValue({ records } as never);
}

function stubStepCounts(countsByOrigin: Record<string, number>) {
  const dataOrigins = Object.keys(countsByOrigin);
  grantTypes('Steps');
  library.aggregateRecord.mockResolvedValue({ dataOrigins } as never);
  library.aggregateGroupByPeriod.mockImplementation(
    async ({ dataOriginFilter }) => {
      const origin = dataOriginFilter?.[0] ?? dataOrigins[0]!;
      const group: healthConnect.AggregationGroupResult<'Steps'> = {
        startTime: '2027-01-12T00:00',
        endTime: '2027-01-13T00:00',
        result: { COUNT_TOTAL: countsByOrigin[origin]!, dataOrigins: [origin] },
      };
      return [group] as never;
    },
  );
}

beforeEach(() => {
  library.getSdkStatus.mockResolvedValue(SdkAvailabilityStatus.SDK_AVAILABLE);
});

test.each([
  [SdkAvailabilityStatus.SDK_UNAVAILABLE, 'unavailable'],
  [
    SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED,
    'updateRequired',
  ],
  [SdkAvailabilityStatus.SDK_AVAILABLE, 'available'],
])('maps SDK status %i to %s', async (status, expected) => {
  library.getSdkStatus.mockResolvedValue(status);

  expect(await healthConnectSource.getAvailability()).toBe(expected);
});

test('reports access as denied when no type is granted', async () => {
  grantTypes();

  expect(await healthConnectSource.getAccess()).toBe('denied');
});

test('reads nothing of a type that is not granted', async () => {
  stubRecords('SleepSession', [times]);

  expect(await healthConnectSource.readMindfulSessions(week)).toEqual([]);
});

test('reads one step bucket per origin, at local midnight', async () => {
  stubStepCounts({ 'com.example.phone': 8000, 'com.example.watch': 7600 });
  const startedAt = new Date(2027, 0, 12);

  expect(await healthConnectSource.readStepBuckets(week)).toEqual([
    { startedAt, unit: 'steps', count: 8000 },
    { startedAt, unit: 'steps', count: 7600 },
  ]);
});

test('passes local midnight to the library as a UTC instant', async () => {
  stubStepCounts({ 'com.example.phone': 8000 });

  await healthConnectSource.readStepBuckets(week);

  expect(
    library.aggregateGroupByPeriod.mock.lastCall?.[0].timeRangeFilter,
  ).toEqual({
    operator: 'between',
    startTime: '2027-01-11T07:00:00.000Z',
    endTime: '2027-01-18T07:00:00.000Z',
  });
});

test('reads a sleep session without stages as asleep', async () => {
  stubRecords('SleepSession', [{ ...times, stages: [] }]);

  expect(await healthConnectSource.readSleepSamples(week)).toEqual([
    { ...span, stage: 'asleep' },
  ]);
});

test('maps each sleep stage', async () => {
  const awakeInBedStage = 7;
  const stages = [
    SleepStageType.DEEP,
    SleepStageType.AWAKE,
    SleepStageType.OUT_OF_BED,
    awakeInBedStage,
  ];
  stubRecords('SleepSession', [
    { ...times, stages: stages.map(stage => ({ ...times, stage })) },
  ]);

  const samples = await healthConnectSource.readSleepSamples(week);

  expect(samples.map(sample => sample.stage)).toEqual([
    'asleep',
    'awake',
    'awake',
    'awake',
  ]);
});

test('follows page tokens until one is empty', async () => {
  grantTypes('MindfulnessSession');
  library.readRecords.mockImplementation(
    async (_, { pageToken }) =>
      ({ records: [times], pageToken: pageToken ? '' : 'page-2' }) as never,
  );

  expect(await healthConnectSource.readMindfulSessions(week)).toEqual([
    span,
    span,
  ]);
});

test("takes a workout's distance from the app that recorded it", async () => {
  stubRecords('ExerciseSession', [
    {
      ...times,
      exerciseType: ExerciseType.BIKING,
      metadata: { id: 'ride-1', dataOrigin: 'com.example.watch' },
    },
    {
      ...times,
      exerciseType: ExerciseType.HIKING,
      metadata: { id: 'hike-1', dataOrigin: 'com.example.watch' },
    },
  ]);
  library.aggregateRecord.mockImplementation(
    async ({ dataOriginFilter }) =>
      ({
        DISTANCE: {
          inMeters:
            dataOriginFilter?.[0] === 'com.example.watch' ? 20_000 : 40_000,
        },
      }) as never,
  );

  expect(await healthConnectSource.readWorkouts(week)).toEqual([
    { ...span, id: 'ride-1', kind: 'cycling', distanceMeters: 20_000 },
  ]);
});

test('collects deletions from every page of changes', async () => {
  grantTypes('ExerciseSession');
  library.getChanges
    .mockResolvedValueOnce({
      ...noChanges,
      deletionChanges: [{ recordId: 'ride-1' }],
      hasMore: true,
    })
    .mockResolvedValueOnce({
      ...noChanges,
      deletionChanges: [{ recordId: 'ride-2' }],
      nextChangesToken: 'last',
    });

  expect(await healthConnectSource.readWorkoutDeletions('first')).toEqual({
    workoutIds: ['ride-1', 'ride-2'],
    cursor: 'last',
  });
});

test('starts from a new changes token when the stored one has expired', async () => {
  grantTypes('ExerciseSession');
  library.getChanges.mockImplementation(async ({ changesToken }) =>
    changesToken
      ? { ...noChanges, changesTokenExpired: true }
      : { ...noChanges, nextChangesToken: 'new' },
  );

  expect(await healthConnectSource.readWorkoutDeletions('expired')).toEqual({
    workoutIds: [],
    cursor: 'new',
  });
});
