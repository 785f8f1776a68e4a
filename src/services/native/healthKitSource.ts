import {
  AuthorizationRequestStatus,
  CategoryValueSleepAnalysis,
  getRequestStatusForAuthorization,
  isHealthDataAvailableAsync,
  queryCategorySamples,
  queryStatisticsCollectionForQuantity,
  queryWorkoutSamples,
  queryWorkoutSamplesWithAnchor,
  requestAuthorization,
  WorkoutActivityType,
  type DateFilter,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import type {
  SleepSample,
  StepBucket,
  Workout,
} from '../../lib/activity/healthSamples';
import type { TimeSpan } from '../../lib/activity/timeSpans';
import type { HealthAccess, HealthSource } from '../HealthSource';

const HEALTH_APP_URL = 'x-apple-health://';
const NO_LIMIT = 0;

const STEP_IDENTIFIERS = {
  steps: 'HKQuantityTypeIdentifierStepCount',
  wheelchairPushes: 'HKQuantityTypeIdentifierPushCount',
} as const;

const AUTHORIZATION_REQUEST = {
  toRead: [
    STEP_IDENTIFIERS.steps,
    STEP_IDENTIFIERS.wheelchairPushes,
    'HKCategoryTypeIdentifierSleepAnalysis',
    'HKCategoryTypeIdentifierMindfulSession',
    'HKWorkoutTypeIdentifier',
  ],
} as const;

const SLEEP_STAGES: Partial<Record<number, SleepSample['stage']>> = {
  [CategoryValueSleepAnalysis.inBed]: 'inBed',
  [CategoryValueSleepAnalysis.awake]: 'awake',
  [CategoryValueSleepAnalysis.asleepUnspecified]: 'asleep',
  [CategoryValueSleepAnalysis.asleepCore]: 'asleep',
  [CategoryValueSleepAnalysis.asleepDeep]: 'asleep',
  [CategoryValueSleepAnalysis.asleepREM]: 'asleep',
};

const WORKOUT_KINDS: Partial<Record<WorkoutActivityType, Workout['kind']>> = {
  [WorkoutActivityType.running]: 'running',
  [WorkoutActivityType.wheelchairWalkPace]: 'running',
  [WorkoutActivityType.wheelchairRunPace]: 'running',
  [WorkoutActivityType.cycling]: 'cycling',
  [WorkoutActivityType.handCycling]: 'cycling',
};

function createFilter(span: TimeSpan): { date: DateFilter } {
  return { date: { startDate: span.startedAt, endDate: span.endedAt } };
}

function getTimeSpan(sample: { startDate: Date; endDate: Date }): TimeSpan {
  return { startedAt: sample.startDate, endedAt: sample.endDate };
}

/** Querying a type that was never requested can crash, so that is `denied`. */
async function getAccess(): Promise<HealthAccess> {
  const status = await getRequestStatusForAuthorization(AUTHORIZATION_REQUEST);
  return status === AuthorizationRequestStatus.unnecessary
    ? 'undisclosed'
    : 'denied';
}

/** A statistics query merges phone and watch; raw samples would count twice. */
async function readBuckets(
  unit: StepBucket['unit'],
  span: TimeSpan,
): Promise<StepBucket[]> {
  const statistics = await queryStatisticsCollectionForQuantity(
    STEP_IDENTIFIERS[unit],
    ['cumulativeSum'],
    span.startedAt,
    { day: 1 },
    { filter: createFilter(span), unit: 'count' },
  );
  return statistics.flatMap(({ startDate, sumQuantity }) =>
    startDate && sumQuantity
      ? [{ startedAt: startDate, unit, count: sumQuantity.quantity }]
      : [],
  );
}

export const healthKitSource: HealthSource = {
  storeName: 'appleHealth',

  async getAvailability() {
    return (await isHealthDataAvailableAsync()) ? 'available' : 'unavailable';
  },

  async requestAccess() {
    await requestAuthorization(AUTHORIZATION_REQUEST);
    return getAccess();
  },

  getAccess,

  async openSettings() {
    await Linking.openURL(HEALTH_APP_URL);
  },

  async readStepBuckets(span) {
    return [
      ...(await readBuckets('steps', span)),
      ...(await readBuckets('wheelchairPushes', span)),
    ];
  },

  async readSleepSamples(span) {
    const samples = await queryCategorySamples(
      'HKCategoryTypeIdentifierSleepAnalysis',
      { filter: createFilter(span), limit: NO_LIMIT },
    );
    return samples.flatMap(sample => {
      const stage = SLEEP_STAGES[sample.value];
      return stage ? [{ ...getTimeSpan(sample), stage }] : [];
    });
  },

  async readMindfulSessions(span) {
    const samples = await queryCategorySamples(
      'HKCategoryTypeIdentifierMindfulSession',
      { filter: createFilter(span), limit: NO_LIMIT },
    );
    return samples.map(getTimeSpan);
  },

  async readWorkouts(span) {
    const workouts = await queryWorkoutSamples({
      filter: createFilter(span),
      limit: NO_LIMIT,
    });
    return workouts.flatMap(workout => {
      const kind = WORKOUT_KINDS[workout.workoutActivityType];
      // The library converts `totalDistance` to meters.
      const distanceMeters = workout.totalDistance?.quantity ?? 0;
      return kind
        ? [{ ...getTimeSpan(workout), id: workout.uuid, kind, distanceMeters }]
        : [];
    });
  },

  async readWorkoutDeletions(cursor) {
    const { deletedSamples, newAnchor } = await queryWorkoutSamplesWithAnchor({
      anchor: cursor ?? undefined,
      limit: NO_LIMIT,
    });
    return {
      workoutIds: deletedSamples.map(sample => sample.uuid),
      cursor: newAnchor,
    };
  },
};
