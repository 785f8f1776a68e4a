import { randomUUID } from 'node:crypto';
import { getRelativeDate, getRelativeTime, listDayOffsets } from './dates';
import { DEMO_QUESTIONS, type DemoChallenge } from './demoChallenges';
import type { DemoMember } from './demoMembers';
import type { InsertedOrganization } from './insertOrganization';
import { insertRows, type Transaction } from './insertRows';
import type { SeededRandom } from './SeededRandom';

/** Every nth participant leaves midway, and every mth joined from another team. */
const LEAVING_INTERVAL = 29;
const TEAM_CHANGE_INTERVAL = 31;

interface Participation {
  id: string;
  member: DemoMember;
  teamId: string;
  leftDayOffset: number | null;
  /** The value of each day offset. */
  values: [number, number][];
  quizAnswers: number[] | null;
}

function isParticipant(
  random: SeededRandom,
  organization: InsertedOrganization,
  challenge: DemoChallenge,
  member: DemoMember,
): boolean {
  if (member.isTestLogin) {
    return challenge.hasTestLogins === true;
  }
  const loginTeamName = organization.members[0]!.teamName;
  if (challenge.isForTeam && member.teamName !== loginTeamName) {
    return false;
  }
  if (challenge.kind === 'quiz') {
    return random.nextBoolean(0.33);
  }
  const probability = challenge.dayOffsets[0] > 0 ? 0.6 : 0.92;
  return challenge.kind in member.activity && random.nextBoolean(probability);
}

function generateParticipation(
  random: SeededRandom,
  organization: InsertedOrganization,
  challenge: DemoChallenge,
  member: DemoMember,
  ordinal: number,
): Participation {
  const [startDayOffset, endDayOffset] = challenge.dayOffsets;
  const pastDayOffsets = listDayOffsets(
    startDayOffset,
    Math.min(endDayOffset, 0),
  );
  const hasStarted = pastDayOffsets.length > 0;
  const hasChangedTeam =
    hasStarted && !challenge.isForTeam && ordinal % TEAM_CHANGE_INTERVAL === 0;
  const teamName = hasChangedTeam
    ? organization.members[0]!.teamName
    : member.teamName;
  const participation: Participation = {
    id: randomUUID(),
    member,
    teamId: organization.teamIds[teamName]!,
    leftDayOffset: null,
    values: [],
    quizAnswers: null,
  };
  if (!hasStarted) {
    return participation;
  }

  if (challenge.kind === 'quiz') {
    const quizAnswers = DEMO_QUESTIONS.map(({ correctIndex, options }) =>
      random.nextBoolean(0.7)
        ? correctIndex
        : (correctIndex + 1) % options.length,
    );
    const score = DEMO_QUESTIONS.filter(
      (question, index) => question.correctIndex === quizAnswers[index],
    ).length;
    const dayOffset = pastDayOffsets[ordinal % pastDayOffsets.length]!;
    return { ...participation, quizAnswers, values: [[dayOffset, score]] };
  }

  const leftDayOffset =
    ordinal % LEAVING_INTERVAL === 0
      ? pastDayOffsets[Math.floor(pastDayOffsets.length / 2)]!
      : null;
  const lastDayOffset = leftDayOffset ?? endDayOffset;
  const values = [...member.activity[challenge.kind]!].filter(
    ([dayOffset]) => dayOffset >= startDayOffset && dayOffset <= lastDayOffset,
  );
  return { ...participation, leftDayOffset, values };
}

/** Inserts a challenge's participations, entries and quiz attempts. */
export async function insertParticipations(
  sql: Transaction,
  random: SeededRandom,
  organization: InsertedOrganization,
  challenge: DemoChallenge,
  challengeId: string,
): Promise<void> {
  const organizationId = organization.id;
  const joinedDayOffset = Math.min(challenge.dayOffsets[0], 0) - 1;
  const joinedDate = getRelativeDate(joinedDayOffset);
  const participations = organization.members
    .filter(member => isParticipant(random, organization, challenge, member))
    .map((member, index) =>
      generateParticipation(random, organization, challenge, member, index + 1),
    );

  await insertRows(
    sql,
    'participations',
    participations.map(({ id, member, teamId, leftDayOffset }) => ({
      id,
      organizationId,
      challengeId,
      memberId: member.id,
      teamId,
      joinedAt: getRelativeTime(joinedDayOffset),
      leftAt: leftDayOffset === null ? null : getRelativeTime(leftDayOffset),
      joinedSpans: [
        leftDayOffset === null
          ? `[${joinedDate},)`
          : `[${joinedDate},${getRelativeDate(leftDayOffset)}]`,
      ],
    })),
  );

  const isSynced = challenge.kind === 'steps' || challenge.kind === 'sleep';
  await insertRows(
    sql,
    'activity_entries',
    participations.flatMap(({ id, values }) =>
      values.map(([dayOffset, value]) => {
        const date = getRelativeDate(dayOffset);
        const createdAt = getRelativeTime(dayOffset);
        return {
          organizationId,
          participationId: id,
          date,
          value,
          source: isSynced ? 'health_store' : 'manual',
          externalId: isSynced ? `demo:${challenge.kind}:${date}` : null,
          recordedAt: isSynced ? null : createdAt,
          createdAt,
        };
      }),
    ),
  );

  await insertRows(
    sql,
    'quiz_attempts',
    participations.flatMap(({ member, quizAnswers, values }) =>
      quizAnswers === null
        ? []
        : values.map(([dayOffset, score]) => ({
            id: randomUUID(),
            organizationId,
            challengeId,
            memberId: member.id,
            answers: quizAnswers,
            score,
            submittedAt: getRelativeTime(dayOffset),
          })),
    ),
  );
}
