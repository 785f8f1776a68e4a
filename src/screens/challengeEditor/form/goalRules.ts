import { i18n } from '../../../i18n';
import { describeGoal } from '../../../i18n/challengeText';
import { formatQuantity } from '../../../i18n/formatters';
import { getScoreUnit, type Unit } from '../../../lib/challengeProgress';
import { findNumberError, toNumber } from '../../../i18n/schemas';
import {
  DAILY_LIMITS,
  isDecimalMetric,
  KIND_METRICS,
  type ChallengeKind,
  type ManualKind,
} from '../../../lib/challengeKinds';
import { countDates, type IsoDate } from '../../../lib/dates';
import type { GoalType } from './templates';

const MAX_SHARED_GOAL = 1_000_000_000_000;
const MIN_DECIMAL_VALUE = 0.01;

/** The form's values that decide the goal, with numbers as typed. */
export interface GoalInput {
  kind: ChallengeKind;
  goalType: GoalType;
  goal: string;
  dailyTarget: string;
  dailyCap: string;
  startDate: IsoDate;
  endDate: IsoDate;
  questions: readonly unknown[];
}

/** A number is null where its field is blank, invalid or not used by the goal type. */
export interface ParsedGoal {
  goalType: GoalType;
  goal: number | null;
  dailyTarget: number | null;
  dailyCap: number | null;
}

type GoalErrors = Partial<Record<'goal' | 'dailyTarget' | 'dailyCap', string>>;

export function parseGoal(input: GoalInput): ParsedGoal {
  const allowsDecimals = isDecimalMetric(KIND_METRICS[input.kind]);
  const defaults = { dailyTarget: null, dailyCap: null };
  if (input.kind === 'quiz') {
    return { ...defaults, goalType: 'total', goal: toNumber(input.goal) };
  }
  if (input.goalType === 'daily') {
    return {
      ...defaults,
      goalType: 'daily',
      goal: toNumber(input.goal),
      dailyTarget: toNumber(input.dailyTarget, allowsDecimals),
    };
  }
  return {
    ...defaults,
    goalType: input.goalType,
    goal: toNumber(input.goal, allowsDecimals),
    dailyCap: toNumber(input.dailyCap, allowsDecimals),
  };
}

export function getGoalUnit(input: GoalInput): Unit {
  const { goalType } = parseGoal(input);
  return getScoreUnit({ goalType, metric: KIND_METRICS[input.kind] });
}

function findQuantityError(
  text: string,
  kind: ManualKind,
  max: number,
): string | undefined {
  const allowsDecimals = isDecimalMetric(KIND_METRICS[kind]);
  return findNumberError(text, {
    min: allowsDecimals ? MIN_DECIMAL_VALUE : 1,
    max,
    allowsDecimals,
  });
}

function findUnreachableError(
  input: GoalInput,
  dayCount: number,
): string | undefined {
  const { goal, dailyCap } = parseGoal(input);
  if (goal === null || dailyCap === null) {
    return undefined;
  }
  // Rounding removes binary floating-point error: 0.7 × 3 must reach 2.1.
  const maxTotal = Math.round(dailyCap * dayCount * 100) / 100;
  return goal > maxTotal
    ? i18n.t('editor:errors.unreachable', {
        maxTotal: formatQuantity(maxTotal, KIND_METRICS[input.kind]),
      })
    : undefined;
}

export function findGoalErrors(input: GoalInput): GoalErrors {
  const { kind, goalType, goal } = input;
  if (kind === 'quiz') {
    return {
      goal: findNumberError(goal, { min: 1, max: input.questions.length }),
    };
  }
  const dailyLimit = DAILY_LIMITS[kind];
  const dayCount = Math.max(countDates(input.startDate, input.endDate), 1);
  if (goalType === 'daily') {
    return {
      goal: findNumberError(goal, { min: 1, max: dayCount }),
      dailyTarget: findQuantityError(input.dailyTarget, kind, dailyLimit),
    };
  }
  const dailyCap =
    input.dailyCap.trim() === ''
      ? undefined
      : findQuantityError(input.dailyCap, kind, dailyLimit);
  if (goalType === 'shared') {
    return { goal: findQuantityError(goal, kind, MAX_SHARED_GOAL), dailyCap };
  }
  return {
    goal:
      findQuantityError(goal, kind, dailyLimit * dayCount) ??
      (dailyCap ? undefined : findUnreachableError(input, dayCount)),
    dailyCap,
  };
}

/** "200,000 steps each", "7 h on 10 days", "3,300 km together"; null while a number is missing. */
export function formatGoal(
  kind: ChallengeKind,
  { goalType, goal, dailyTarget }: Omit<ParsedGoal, 'dailyCap'>,
): string | null {
  if (!goal || (goalType === 'daily' && !dailyTarget)) {
    return null;
  }
  const metric = KIND_METRICS[kind];
  const description = describeGoal({ goalType, goal, dailyTarget, metric });
  if (kind === 'quiz') {
    return i18n.t('editor:goalSummary.quiz', { goal: description });
  }
  return goalType === 'total'
    ? i18n.t('editor:goalSummary.total', { goal: description })
    : description;
}
