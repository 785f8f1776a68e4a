import { randomUUID } from 'node:crypto';
import type { ChallengeKind, ManualKind } from '../../src/lib/challengeKinds';
import { isWeekend, listDayOffsets } from './dates';

import type { DemoOrganization } from './demoOrganizations';
import { getDemoEmail, ROLES, type Role } from './logins';
import type { SeededRandom } from './SeededRandom';

export const HISTORY_DAY_COUNT = 42;
const MAX_ALIAS_LENGTH = 24;

const ADJECTIVES =
  'Blue Calm Swift Red Bold Mint Sunny Brave Quiet Merry Lucky Amber Keen'.split(
    ' ',
  );
const ANIMALS =
  'Fox Owl Panda Otter Penguin Koala Lion Frog Tiger Rabbit Bear Cat Dog Hedgehog Turtle Dolphin'.split(
    ' ',
  );

interface ActivityModel {
  /** The share of members who do this activity. */
  popularity: number;
  /** The share of dates on which they do it. */
  frequency: number;
  range: [number, number];
  extremeRange: [number, number];
  decimalCount: number;
}

// prettier-ignore
const ACTIVITY_MODELS: Record<ManualKind, ActivityModel> = {
  steps: { popularity: 0.75, frequency: 0.9, range: [4_500, 13_500], extremeRange: [80_000, 100_000], decimalCount: 0 },
  running: { popularity: 0.35, frequency: 0.45, range: [3, 10], extremeRange: [80, 100], decimalCount: 1 },
  cycling: { popularity: 0.18, frequency: 0.4, range: [8, 32], extremeRange: [300, 400], decimalCount: 1 },
  meditation: { popularity: 0.3, frequency: 0.65, range: [5, 22], extremeRange: [450, 600], decimalCount: 0 },
  sleep: { popularity: 0.4, frequency: 0.95, range: [6.2, 8.6], extremeRange: [12, 16], decimalCount: 1 },
  reading: { popularity: 0.45, frequency: 0.7, range: [12, 45], extremeRange: [800, 1_000], decimalCount: 0 },
};

export interface DemoMember {
  id: string;
  accountId: string;
  email: string;
  alias: string;
  avatar: string;
  role: Role;
  teamName: string;
  isTestLogin: boolean;
  /** The value of each day offset, for each kind that the member does. */
  activity: Partial<Record<ChallengeKind, Map<number, number>>>;
}

function generateActivity(
  random: SeededRandom,
  organization: DemoOrganization,
  isTestLogin: boolean,
): DemoMember['activity'] {
  const activity: DemoMember['activity'] = {};
  const intensity = isTestLogin ? 0.9 : random.nextFloat(0.45, 1);
  // Some members stop logging, so that participation stays below 100%.
  const hasStopped = !isTestLogin && random.nextBoolean(0.12);
  const lastDayOffset = hasStopped ? random.nextInteger(-35, -8) : 0;

  for (const [kind, model] of Object.entries(ACTIVITY_MODELS)) {
    if (!isTestLogin && !random.nextBoolean(model.popularity)) {
      continue;
    }
    const [minimum, maximum] = organization.isExtreme
      ? model.extremeRange
      : model.range;
    const values = new Map<number, number>();
    for (const dayOffset of listDayOffsets(-HISTORY_DAY_COUNT, lastDayOffset)) {
      const frequency = model.frequency * (isWeekend(dayOffset) ? 0.65 : 1);
      if (random.nextBoolean(isTestLogin ? model.frequency : frequency)) {
        const value =
          minimum + random.nextFloat(0, maximum - minimum) * intensity;
        values.set(dayOffset, Number(value.toFixed(model.decimalCount)));
      }
    }
    activity[kind as ManualKind] = values;
  }
  return activity;
}

/** The first members are the test logins, the employee first. */
export function generateMembers(
  random: SeededRandom,
  organization: DemoOrganization,
): DemoMember[] {
  const loginRoles = [...ROLES].reverse();
  const teamNames = Object.entries(organization.teamSizes).flatMap(
    ([teamName, size]) => Array<string>(size).fill(teamName),
  );

  return teamNames.map((teamName, index) => {
    const loginRole = loginRoles[index];
    const isFirstOfTeam = teamNames[index - 1] !== teamName;
    // The two list lengths are coprime, so 208 aliases are distinct.
    const animal = ANIMALS[index % ANIMALS.length]!;
    const alias = ADJECTIVES[index % ADJECTIVES.length] + animal;
    return {
      id: randomUUID(),
      accountId: randomUUID(),
      email: loginRole
        ? getDemoEmail(organization, loginRole)
        : `member-${index}@${organization.emailDomain}`,
      alias: organization.isExtreme
        ? `${alias}OfTheWildWesternWoods`.slice(0, MAX_ALIAS_LENGTH)
        : alias,
      avatar: animal.toLowerCase(),
      role: loginRole ?? (isFirstOfTeam ? 'leader' : 'employee'),
      teamName,
      isTestLogin: loginRole !== undefined,
      activity: generateActivity(random, organization, loginRole !== undefined),
    };
  });
}
