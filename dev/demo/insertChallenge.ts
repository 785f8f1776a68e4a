import { randomUUID } from 'node:crypto';
import { getRelativeDate, getRelativeTime } from './dates';
import { DEMO_QUESTIONS, type DemoChallenge } from './demoChallenges';
import type { InsertedOrganization } from './insertOrganization';
import { insertRows, type Transaction } from './insertRows';

const MAX_TITLE_LENGTH = 60;
const EXTREME_TITLE_SUFFIX =
  ' for Every Office, Warehouse and Home Desk Worldwide';
const EXTREME_GOAL_FACTOR = 10;

/** Pads the title and raises the goal. The title keeps its prefix. */
function applyExtremeValues(challenge: DemoChallenge): DemoChallenge {
  const isScalable =
    !['quiz', 'sleep'].includes(challenge.kind) && !challenge.dailyTarget;
  return {
    ...challenge,
    title: (challenge.title + EXTREME_TITLE_SUFFIX)
      .slice(0, MAX_TITLE_LENGTH)
      .trim(),
    goal: challenge.goal * (isScalable ? EXTREME_GOAL_FACTOR : 1),
    dailyCap: undefined,
  };
}

/** Inserts a challenge with its quiz questions, and returns its id. */
export async function insertChallenge(
  sql: Transaction,
  organization: InsertedOrganization,
  demoChallenge: DemoChallenge,
): Promise<string> {
  const challenge = organization.isExtreme
    ? applyExtremeValues(demoChallenge)
    : demoChallenge;
  const challengeId = randomUUID();
  const [startDayOffset, endDayOffset] = challenge.dayOffsets;
  const createdAt = getRelativeTime(Math.min(startDayOffset, 0) - 3);
  const authorRole = challenge.isForTeam ? 'leader' : 'hr';
  const author = organization.members.find(({ role }) => role === authorRole)!;

  await insertRows(sql, 'challenges', [
    {
      id: challengeId,
      organizationId: organization.id,
      scope: challenge.isForTeam ? 'team' : 'org',
      teamId: challenge.isForTeam
        ? organization.teamIds[author.teamName]!
        : null,
      title: challenge.title,
      description: challenge.description ?? null,
      prize: challenge.prize ?? null,
      kind: challenge.kind,
      goalType: challenge.goalType ?? 'total',
      goal: challenge.goal,
      dailyTarget: challenge.dailyTarget ?? null,
      dailyCap: challenge.dailyCap ?? null,
      scoring: challenge.isTeamAverage ? 'team_average' : 'total',
      startDate: getRelativeDate(startDayOffset),
      endDate: getRelativeDate(endDayOffset),
      publishedAt: challenge.isDraft ? null : createdAt,
      createdBy: author.id,
      createdAt,
    },
  ]);
  if (challenge.kind === 'quiz') {
    await insertRows(
      sql,
      'quiz_questions',
      DEMO_QUESTIONS.map((question, questionIndex) => ({
        id: randomUUID(),
        organizationId: organization.id,
        challengeId,
        questionIndex,
        ...question,
      })),
    );
  }
  return challengeId;
}
