import type { TimeSpan } from './timeSpans';

/** One origin's count of steps or wheelchair pushes for one local date. */
export interface StepBucket {
  /** Local midnight at the start of the date. */
  startedAt: Date;
  unit: 'steps' | 'wheelchairPushes';
  count: number;
}

export interface SleepSample extends TimeSpan {
  stage: 'asleep' | 'awake' | 'inBed';
}

export interface Workout extends TimeSpan {
  /** The health store's own identifier. */
  id: string;
  kind: 'running' | 'cycling';
  distanceMeters: number;
}
