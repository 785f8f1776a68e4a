import { getScoreUnit, type Goal } from '../lib/challengeProgress';
import {
  countDates,
  countDaysBetween,
  getToday,
  type IsoDate,
} from '../lib/dates';
import { formatDate, formatNumber, NO_BREAK_SPACE } from '../lib/format';
import { formatQuantity } from './formatters';
import { i18n } from './index';

interface Schedule {
  state: 'draft' | 'scheduled' | 'active' | 'ended';
  startDate: IsoDate;
  endDate: IsoDate;
}

/** Joins the parts of a secondary line, skipping absent ones. No line starts with the separator. */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(`${NO_BREAK_SPACE}· `);
}

function describeStart(startDate: IsoDate): string {
  const dayCount = countDaysBetween(getToday(), startDate);
  if (dayCount <= 1) {
    return i18n.t(
      dayCount === 1
        ? 'challenge:timing.startsTomorrow'
        : 'challenge:timing.startsToday',
    );
  }
  return i18n.t('challenge:timing.starts', {
    date: formatDate(startDate, dayCount < 7 ? 'weekday' : 'short'),
  });
}

/** "Starts Monday", "17 days left", "Ended 31 Jan". */
export function describeTiming({
  state,
  startDate,
  endDate,
}: Schedule): string {
  switch (state) {
    case 'draft':
      return i18n.t('challenge:timing.draft');
    case 'scheduled':
      return describeStart(startDate);
    case 'active':
      return i18n.t('challenge:timing.daysLeft', {
        count: Math.max(countDates(getToday(), endDate), 1),
      });
    case 'ended':
      return i18n.t('challenge:timing.ended', { date: formatDate(endDate) });
  }
}

/** "150 km", "8,000 steps on 20 days", "5,000 km together". */
export function describeGoal(
  challenge: Goal & { dailyTarget: number | null },
): string {
  return i18n.t(`challenge:goal.${challenge.goalType}`, {
    goal: formatQuantity(challenge.goal, getScoreUnit(challenge)),
    target: formatQuantity(challenge.dailyTarget ?? 0, challenge.metric),
  });
}

/** The text after a total: "of 250,000 steps", "of 20 days on target". */
export function describeGoalSuffix(challenge: Goal): string {
  // "5 of 4 points" would read as a score out of 4.
  if (challenge.metric === 'points' && challenge.goalType === 'total') {
    return i18n.t('challenge:goalSuffix.quiz', {
      goal: formatNumber(challenge.goal),
    });
  }
  return i18n.t(`challenge:goalSuffix.${challenge.goalType}`, {
    goal: formatQuantity(challenge.goal, getScoreUnit(challenge)),
  });
}
