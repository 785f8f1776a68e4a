import type {
  SleepSample,
  StepBucket,
  Workout,
} from '../../src/lib/activity/healthSamples';
import type { TimeSpan } from '../../src/lib/activity/timeSpans';
import type {
  HealthAccess,
  HealthAvailability,
  HealthSource,
  WorkoutDeletions,
} from '../../src/services/HealthSource';

/** `start` and `end` are ISO 8601 times, local unless they have an offset. */
export function createSpan(start: string, end: string): TimeSpan {
  return { startedAt: new Date(start), endedAt: new Date(end) };
}

/** A health store in memory. Assign its fields to change what it returns. */
export class FakeHealthSource implements HealthSource {
  storeName: HealthSource['storeName'] = 'healthConnect';
  availability: HealthAvailability = 'available';
  access: HealthAccess = 'granted';
  /** When true, every read rejects, as HealthKit does on a locked phone. */
  isLocked = false;
  settingsOpenCount = 0;

  stepBuckets: StepBucket[] = [];
  sleepSamples: SleepSample[] = [];
  mindfulSessions: TimeSpan[] = [];
  workouts: Workout[] = [];
  private readonly deletedWorkoutIds: string[] = [];

  /** Replaces the step count of `date`, given as `YYYY-MM-DD`. */
  setSteps(date: string, count: number): void {
    const startedAt = new Date(`${date}T00:00`);
    this.stepBuckets = [
      ...this.stepBuckets.filter(
        bucket => bucket.startedAt.getTime() !== startedAt.getTime(),
      ),
      { startedAt, unit: 'steps', count },
    ];
  }

  deleteWorkout(id: string): void {
    this.workouts = this.workouts.filter(workout => workout.id !== id);
    this.deletedWorkoutIds.push(id);
  }

  async getAvailability(): Promise<HealthAvailability> {
    return this.availability;
  }

  async requestAccess(): Promise<HealthAccess> {
    return this.access;
  }

  async getAccess(): Promise<HealthAccess> {
    return this.access;
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  async readStepBuckets(span: TimeSpan): Promise<StepBucket[]> {
    return this.selectRecords(this.stepBuckets, span);
  }

  async readSleepSamples(span: TimeSpan): Promise<SleepSample[]> {
    return this.selectRecords(this.sleepSamples, span);
  }

  async readMindfulSessions(span: TimeSpan): Promise<TimeSpan[]> {
    return this.selectRecords(this.mindfulSessions, span);
  }

  async readWorkouts(span: TimeSpan): Promise<Workout[]> {
    return this.selectRecords(this.workouts, span);
  }

  async readWorkoutDeletions(cursor: string | null): Promise<WorkoutDeletions> {
    const { deletedWorkoutIds } = this;
    return {
      workoutIds: cursor ? deletedWorkoutIds.slice(Number(cursor)) : [],
      cursor: String(deletedWorkoutIds.length),
    };
  }

  private selectRecords<Item extends { startedAt: Date }>(
    records: Item[],
    span: TimeSpan,
  ): Item[] {
    if (this.isLocked) {
      throw new Error(
        'The health store is inaccessible while isLocked is true',
      );
    }
    return records.filter(
      ({ startedAt }) =>
        startedAt >= span.startedAt && startedAt < span.endedAt,
    );
  }
}
