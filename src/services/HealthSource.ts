import type {
  SleepSample,
  StepBucket,
  Workout,
} from '../lib/activity/healthSamples';
import type { TimeSpan } from '../lib/activity/timeSpans';

export type HealthAvailability = 'available' | 'updateRequired' | 'unavailable';

/** HealthKit never reveals whether reading is allowed, hence `undisclosed`. */
export type HealthAccess = 'granted' | 'denied' | 'undisclosed';

export interface WorkoutDeletions {
  workoutIds: string[];
  /** The `cursor` argument of the next `readWorkoutDeletions` call. */
  cursor: string | null;
}

/**
 * The phone's health store. Implementations translate its records and leave
 * merging and date assignment to `lib/activity`.
 *
 * A read returns nothing for a type that the member has not allowed, and
 * rejects when the store cannot be read, as on a locked phone.
 */
export interface HealthSource {
  readonly storeName: 'appleHealth' | 'healthConnect';
  getAvailability(): Promise<HealthAvailability>;
  /** Shows the system's permission dialog, if the system still offers it. */
  requestAccess(): Promise<HealthAccess>;
  getAccess(): Promise<HealthAccess>;
  /** Opens the screen that changes access, or that installs the store. */
  openSettings(): Promise<void>;
  /** `span` starts and ends at local midnight. */
  readStepBuckets(span: TimeSpan): Promise<StepBucket[]>;
  readSleepSamples(span: TimeSpan): Promise<SleepSample[]>;
  readMindfulSessions(span: TimeSpan): Promise<TimeSpan[]>;
  readWorkouts(span: TimeSpan): Promise<Workout[]>;
  /** Lists workouts deleted since `cursor`; `null` starts tracking. */
  readWorkoutDeletions(cursor: string | null): Promise<WorkoutDeletions>;
}
