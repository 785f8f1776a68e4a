import dayjs from 'dayjs';
import type { Challenge } from '../../src/api/challenges';
import type {
  IndividualStanding,
  TeamStanding,
} from '../../src/api/leaderboards';
import { KIND_METRICS } from '../../src/lib/challengeKinds';
import { addDays, getToday, type IsoDate } from '../../src/lib/dates';
import type { EntryDraft } from '../../src/store/entryQueueSlice';

export type Participation = NonNullable<Challenge['participation']>;

export function getRelativeDate(dayOffset: number): IsoDate {
  return addDays(getToday(), dayOffset);
}

/** Returns an active reading challenge on the sixth of its ten days, which the caller has not joined. */
export function createChallenge(fields: Partial<Challenge> = {}): Challenge {
  const { kind = 'reading', endDate = getRelativeDate(4) } = fields;
  return {
    id: 'challenge-1',
    title: 'Ten Pages a Day',
    description: null,
    prize: null,
    kind,
    metric: KIND_METRICS[kind],
    goalType: 'total',
    goal: 300,
    dailyTarget: null,
    dailyCap: null,
    scope: 'org',
    teamId: null,
    teamName: null,
    scoring: 'total',
    startDate: getRelativeDate(-5),
    endDate,
    state: 'active',
    finalAt: dayjs(endDate).add(4, 'day').toISOString(),
    isFinal: false,
    questionCount: 0,
    quizScore: null,
    canEdit: false,
    outlastsPlan: false,
    participation: null,
    participantCount: 0,
    participantAvatars: [],
    sharedTotal: null,
    ...fields,
  };
}

export function createParticipation(
  fields: Partial<Participation> = {},
): Participation {
  return {
    id: 'participation-1',
    total: 0,
    rank: 1,
    isJoined: true,
    joinedSpans: [{ from: getRelativeDate(-5), to: null }],
    goalMetAt: null,
    exclusionReason: null,
    ...fields,
  };
}

/** Returns an entry for today in the challenge of `createChallenge`. */
export function createEntryDraft(fields: Partial<EntryDraft> = {}): EntryDraft {
  const { id, title } = createChallenge();
  return {
    challengeId: id,
    challengeTitle: title,
    date: getToday(),
    value: 20,
    ...fields,
  };
}

/** Returns `count` standings, "Member 1" first, with totals that descend in steps of 10 and end at 10. */
export function createStandings(count: number): IndividualStanding[] {
  return Array.from({ length: count }, (_, index) => ({
    rank: index + 1,
    participationId: `other-participation-${index + 1}`,
    memberId: `other-member-${index + 1}`,
    alias: `Member ${index + 1}`,
    avatar: 'owl',
    teamName: 'Support',
    total: (count - index) * 10,
  }));
}

export function createTeamStanding(
  fields: Partial<TeamStanding> = {},
): TeamStanding {
  return {
    rank: 1,
    teamId: 'team-1',
    name: 'Sales',
    score: 120,
    total: 120,
    memberCount: 3,
    ...fields,
  };
}
