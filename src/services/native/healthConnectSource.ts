import dayjs from 'dayjs';
import { Linking } from 'react-native';
import {
  aggregateGroupByPeriod,
  aggregateRecord,
  ExerciseType,
  getChanges,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
  type ReadRecordsOptions,
  type RecordResult,
} from 'react-native-health-connect';
import type {
  SleepSample,
  StepBucket,
  Workout,
} from '../../lib/activity/healthSamples';
import type { TimeSpan } from '../../lib/activity/timeSpans';
import type {
  HealthAccess,
  HealthAvailability,
  HealthSource,
  WorkoutDeletions,
} from '../HealthSource';

const PLAY_STORE_URL =
  'market://details?id=com.google.android.apps.healthdata&url=healthconnect%3A%2F%2Fonboarding';

const RECORD_TYPES = [
  'Steps',
  'WheelchairPushes',
  'SleepSession',
  'MindfulnessSession',
  'ExerciseSession',
  'Distance',
] as const;
type ReadableRecordType = (typeof RECORD_TYPES)[number];

const STEP_RECORD_TYPES = {
  steps: 'Steps',
  wheelchairPushes: 'WheelchairPushes',
} as const;

/** Health Connect defines this stage, but `SleepStageType` omits it. */
const AWAKE_IN_BED_STAGE = 7;
const AWAKE_STAGES: readonly number[] = [
  SleepStageType.AWAKE,
  SleepStageType.OUT_OF_BED,
  AWAKE_IN_BED_STAGE,
];

const WORKOUT_KINDS: Partial<Record<number, Workout['kind']>> = {
  [ExerciseType.RUNNING]: 'running',
  [ExerciseType.RUNNING_TREADMILL]: 'running',
  [ExerciseType.WHEELCHAIR]: 'running',
  [ExerciseType.BIKING]: 'cycling',
  [ExerciseType.BIKING_STATIONARY]: 'cycling',
};

/** The library accepts only UTC instants, even for local-time aggregates. */
function createFilter(span: TimeSpan): ReadRecordsOptions['timeRangeFilter'] {
  return {
    operator: 'between',
    startTime: span.startedAt.toISOString(),
    endTime: span.endedAt.toISOString(),
  };
}

/** Aggregates carry zoneless local times, which dayjs parses as local. */
function getTimeSpan(record: { startTime: string; endTime: string }): TimeSpan {
  return {
    startedAt: dayjs(record.startTime).toDate(),
    endedAt: dayjs(record.endTime).toDate(),
  };
}

async function getAvailability(): Promise<HealthAvailability> {
  switch (await getSdkStatus()) {
    case SdkAvailabilityStatus.SDK_AVAILABLE:
      return 'available';
    case SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED:
      return 'updateRequired';
    default:
      return 'unavailable';
  }
}

async function listGrantedTypes(): Promise<ReadableRecordType[]> {
  if ((await getAvailability()) !== 'available') {
    return [];
  }
  await initialize();
  const permissions = await getGrantedPermissions();
  return RECORD_TYPES.filter(type =>
    permissions.some(
      ({ accessType, recordType }) =>
        accessType === 'read' && recordType === type,
    ),
  );
}

async function isGranted(recordType: ReadableRecordType): Promise<boolean> {
  return (await listGrantedTypes()).includes(recordType);
}

async function getAccess(): Promise<HealthAccess> {
  return (await listGrantedTypes()).length > 0 ? 'granted' : 'denied';
}

async function readAllRecords<Type extends ReadableRecordType>(
  recordType: Type,
  span: TimeSpan,
): Promise<RecordResult<Type>[]> {
  if (!(await isGranted(recordType))) {
    return [];
  }
  const records: RecordResult<Type>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords(recordType, {
      timeRangeFilter: createFilter(span),
      ...(pageToken ? { pageToken } : {}),
    });
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

/**
 * An aggregate over several origins can count one walk once per app, so each
 * origin is aggregated separately.
 */
async function readBuckets(
  unit: StepBucket['unit'],
  span: TimeSpan,
): Promise<StepBucket[]> {
  const recordType = STEP_RECORD_TYPES[unit];
  if (!(await isGranted(recordType))) {
    return [];
  }
  const request = { recordType, timeRangeFilter: createFilter(span) };
  const { dataOrigins } = await aggregateRecord(request);
  // An empty filter selects every origin, which suffices for a single one.
  const originFilters =
    dataOrigins.length > 1 ? dataOrigins.map(origin => [origin]) : [[]];

  const buckets: StepBucket[] = [];
  for (const dataOriginFilter of originFilters) {
    const groups = await aggregateGroupByPeriod({
      ...request,
      timeRangeSlicer: { period: 'DAYS', length: 1 },
      dataOriginFilter,
    });
    for (const group of groups) {
      const { startedAt } = getTimeSpan(group);
      buckets.push({ startedAt, unit, count: group.result.COUNT_TOTAL });
    }
  }
  return buckets;
}

function getSleepSamples(session: RecordResult<'SleepSession'>): SleepSample[] {
  if (!session.stages?.length) {
    return [{ ...getTimeSpan(session), stage: 'asleep' }];
  }
  return session.stages.map(stage => ({
    ...getTimeSpan(stage),
    stage: AWAKE_STAGES.includes(stage.stage) ? 'awake' : 'asleep',
  }));
}

/** A session holds no distance; its app writes that as separate records. */
async function readDistanceMeters(
  span: TimeSpan,
  dataOrigin: string,
): Promise<number> {
  const { DISTANCE } = await aggregateRecord({
    recordType: 'Distance',
    timeRangeFilter: createFilter(span),
    dataOriginFilter: [dataOrigin],
  });
  return DISTANCE.inMeters;
}

async function readWorkoutDeletions(
  cursor: string | null,
): Promise<WorkoutDeletions> {
  if (!(await isGranted('ExerciseSession'))) {
    return { workoutIds: [], cursor };
  }
  const changes = await getChanges(
    cursor ? { changesToken: cursor } : { recordTypes: ['ExerciseSession'] },
  );
  if (changes.changesTokenExpired) {
    return readWorkoutDeletions(null);
  }
  const remainder = changes.hasMore
    ? await readWorkoutDeletions(changes.nextChangesToken)
    : { workoutIds: [], cursor: changes.nextChangesToken };
  return {
    workoutIds: [
      ...changes.deletionChanges.map(change => change.recordId),
      ...remainder.workoutIds,
    ],
    cursor: remainder.cursor,
  };
}

export const healthConnectSource: HealthSource = {
  storeName: 'healthConnect',
  getAvailability,
  getAccess,
  readWorkoutDeletions,

  async requestAccess() {
    await initialize();
    await requestPermission([
      ...RECORD_TYPES.map(recordType => ({
        accessType: 'read' as const,
        recordType,
      })),
      { accessType: 'read', recordType: 'ReadHealthDataHistory' },
      { accessType: 'read', recordType: 'BackgroundAccessPermission' },
    ]);
    return getAccess();
  },

  async openSettings() {
    if ((await getAvailability()) === 'available') {
      openHealthConnectSettings();
    } else {
      await Linking.openURL(PLAY_STORE_URL);
    }
  },

  async readStepBuckets(span) {
    return [
      ...(await readBuckets('steps', span)),
      ...(await readBuckets('wheelchairPushes', span)),
    ];
  },

  async readSleepSamples(span) {
    return (await readAllRecords('SleepSession', span)).flatMap(
      getSleepSamples,
    );
  },

  async readMindfulSessions(span) {
    return (await readAllRecords('MindfulnessSession', span)).map(getTimeSpan);
  },

  async readWorkouts(span) {
    if (!(await isGranted('Distance'))) {
      return [];
    }
    const workouts: Workout[] = [];
    for (const session of await readAllRecords('ExerciseSession', span)) {
      const kind = WORKOUT_KINDS[session.exerciseType];
      const { id, dataOrigin } = session.metadata ?? {};
      if (kind && id && dataOrigin) {
        const sessionSpan = getTimeSpan(session);
        const distanceMeters = await readDistanceMeters(
          sessionSpan,
          dataOrigin,
        );
        workouts.push({ ...sessionSpan, id, kind, distanceMeters });
      }
    }
    return workouts;
  },
};
