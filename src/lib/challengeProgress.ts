import { isDecimalMetric, type Metric } from './challengeKinds';
import { countDates, type IsoDate } from './dates';

/** A challenge with a daily goal scores in days, whatever its metric. */
export type Unit = Metric | 'days';

export interface Goal {
  goalType: 'total' | 'daily' | 'shared';
  goal: number;
  metric: Metric;
}

export function getScoreUnit({ goalType, metric }: Omit<Goal, 'goal'>): Unit {
  return goalType === 'daily' ? 'days' : metric;
}

/** The figure that counts toward the goal: everyone's sum for a shared goal, otherwise `ownTotal`. */
export function getGoalTotal(
  { sharedTotal }: { sharedTotal: number | null },
  ownTotal: number,
): number {
  return sharedTotal ?? ownTotal;
}

/** Rounded down, so that 100% means that the goal is met. */
export function getGoalPercentage(total: number, goal: number): number {
  return Math.floor((total * 100) / goal);
}

interface PaceInput {
  goal: number;
  total: number;
  unit: Unit;
  /** The first date that counts for this total. */
  startDate: IsoDate;
  endDate: IsoDate;
  today: IsoDate;
}

export interface Pace {
  isOnPace: boolean;
  /** What each remaining date must add, today included. */
  dailyAmount: number;
}

/** Compares an unfinished total with an even pace over the dates before today. */
export function getPace({
  goal,
  total,
  unit,
  startDate,
  endDate,
  today,
}: PaceInput): Pace {
  const dayCount = Math.max(countDates(startDate, endDate), 1);
  const daysLeft = Math.min(Math.max(countDates(today, endDate), 1), dayCount);
  const expectedTotal = (goal * (dayCount - daysLeft)) / dayCount;
  const precision = unit !== 'days' && isDecimalMetric(unit) ? 10 : 1;
  // Totals have at most three decimals; rounding drops the binary error of the subtraction.
  const remainder = Math.round((goal - total) * 1000);
  return {
    isOnPace: total >= expectedTotal,
    dailyAmount:
      Math.ceil((remainder * precision) / (daysLeft * 1000)) / precision,
  };
}

/** Drops the decimals of a large team score, where they are insignificant. */
export function roundScore(score: number): number {
  return score >= 1000 ? Math.round(score) : score;
}
