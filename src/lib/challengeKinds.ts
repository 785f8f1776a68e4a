export const CHALLENGE_KINDS = [
  'steps',
  'running',
  'cycling',
  'meditation',
  'sleep',
  'reading',
  'quiz',
] as const;

export type ChallengeKind = (typeof CHALLENGE_KINDS)[number];
export type ManualKind = Exclude<ChallengeKind, 'quiz'>;
export type Metric = 'steps' | 'km' | 'minutes' | 'hours' | 'points';

export const KIND_METRICS: Record<ChallengeKind, Metric> = {
  steps: 'steps',
  running: 'km',
  cycling: 'km',
  meditation: 'minutes',
  sleep: 'hours',
  reading: 'minutes',
  quiz: 'points',
};

/** The largest manual entry for one date. The server enforces the same limits. */
export const DAILY_LIMITS: Record<ManualKind, number> = {
  steps: 100_000,
  running: 100,
  cycling: 400,
  meditation: 600,
  sleep: 16,
  reading: 1000,
};

export function isDecimalMetric(metric: Metric): boolean {
  return metric === 'km' || metric === 'hours';
}
