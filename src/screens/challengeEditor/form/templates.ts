import type { ChallengeDefinition } from '../../../api/challengeEditing';
import type { ChallengeKind } from '../../../lib/challengeKinds';

export type GoalType = NonNullable<ChallengeDefinition['goalType']>;

export interface ChallengeTemplate {
  kind: ChallengeKind;
  goalType: GoalType;
  dayCount: number;
  goal: number;
  dailyTarget?: number | null;
  dailyCap?: number | null;
}

/** Titles, descriptions and questions are in the `templates` namespace, under the same keys. */
export const CHALLENGE_TEMPLATES = {
  stepUp: {
    kind: 'steps',
    goalType: 'total',
    dayCount: 28,
    goal: 200_000,
    dailyCap: 25_000,
  },
  marathonMonth: {
    kind: 'running',
    goalType: 'total',
    dayCount: 30,
    goal: 42.2,
    dailyCap: 15,
  },
  bikeToWork: {
    kind: 'cycling',
    goalType: 'total',
    dayCount: 30,
    goal: 150,
    dailyCap: 50,
  },
  calmWeek: {
    kind: 'meditation',
    goalType: 'total',
    dayCount: 7,
    goal: 60,
    dailyCap: 30,
  },
  bookMonth: {
    kind: 'reading',
    goalType: 'total',
    dayCount: 30,
    goal: 300,
    dailyCap: 90,
  },
  steadySteps: {
    kind: 'steps',
    goalType: 'daily',
    dayCount: 21,
    goal: 15,
    dailyTarget: 7000,
  },
  mindfulMornings: {
    kind: 'meditation',
    goalType: 'daily',
    dayCount: 21,
    goal: 15,
    dailyTarget: 10,
  },
  lightsOut: {
    kind: 'sleep',
    goalType: 'daily',
    dayCount: 14,
    goal: 10,
    dailyTarget: 7,
  },
  walkToRome: {
    kind: 'steps',
    goalType: 'shared',
    dayCount: 28,
    goal: 2_500_000,
    dailyCap: 30_000,
  },
  grandTour: {
    kind: 'cycling',
    goalType: 'shared',
    dayCount: 21,
    goal: 3300,
    dailyCap: 100,
  },
  sleepQuiz: { kind: 'quiz', goalType: 'total', dayCount: 7, goal: 4 },
  movementQuiz: { kind: 'quiz', goalType: 'total', dayCount: 7, goal: 4 },
} satisfies Record<string, ChallengeTemplate>;

export type TemplateId = keyof typeof CHALLENGE_TEMPLATES;

export const TEMPLATE_IDS = Object.keys(CHALLENGE_TEMPLATES) as TemplateId[];

/** The index of each question's correct option. */
export const TEMPLATE_CORRECT_INDEXES = {
  sleepQuiz: [2, 0, 3, 1, 1],
  movementQuiz: [2, 1, 0, 3, 0],
};

export function isQuizTemplate(
  id: TemplateId,
): id is keyof typeof TEMPLATE_CORRECT_INDEXES {
  return id in TEMPLATE_CORRECT_INDEXES;
}
