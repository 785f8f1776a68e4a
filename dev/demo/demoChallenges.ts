import type { ChallengeKind } from '../../src/lib/challengeKinds';

export interface DemoChallenge {
  title: string;
  kind: ChallengeKind;
  goal: number;
  /** The first and last date, in days from today. */
  dayOffsets: [number, number];
  goalType?: 'daily' | 'shared';
  dailyTarget?: number;
  dailyCap?: number;
  description?: string;
  prize?: string;
  isDraft?: boolean;
  isTeamAverage?: boolean;
  /** Limits the challenge to the test logins' team. */
  isForTeam?: boolean;
  /** True if the test logins take part. */
  hasTestLogins?: boolean;
}

const ACTIVE_CHALLENGES: DemoChallenge[] = [
  {
    title: 'Step It Up',
    kind: 'steps',
    goal: 200_000,
    dayOffsets: [-13, 17],
    dailyCap: 30_000,
    description:
      'Take the stairs, walk the long way, make it a walking meeting.',
    prize: 'A team lunch',
    isTeamAverage: true,
    hasTestLogins: true,
  },
  {
    title: 'Steady 7K',
    kind: 'steps',
    goal: 20,
    goalType: 'daily',
    dailyTarget: 7_000,
    dayOffsets: [-20, 9],
    description: 'Every day on target counts the same, however far you go.',
  },
  {
    title: 'Ten Pages a Day',
    kind: 'reading',
    goal: 300,
    dayOffsets: [-11, 2],
    isForTeam: true,
    hasTestLogins: true,
  },
  {
    title: 'Lights Out',
    kind: 'sleep',
    goal: 195,
    dayOffsets: [-6, 23],
    dailyCap: 9,
    isTeamAverage: true,
    hasTestLogins: true,
  },
  {
    title: 'Coast to Coast',
    kind: 'running',
    goal: 3_000,
    goalType: 'shared',
    dayOffsets: [-18, 11],
    description: 'Every kilometre moves all of us closer to the other coast.',
    hasTestLogins: true,
  },
  { title: 'Pedal Power', kind: 'cycling', goal: 150, dayOffsets: [-9, 20] },
  { title: 'Daily Calm', kind: 'meditation', goal: 120, dayOffsets: [-8, 12] },
  { title: 'Sleep Myths Quiz', kind: 'quiz', goal: 4, dayOffsets: [-3, 6] },
];

const ENDED_CHALLENGES: DemoChallenge[] = [
  {
    title: 'Walk This Way',
    kind: 'steps',
    goal: 180_000,
    dayOffsets: [-42, -15],
    prize: 'An extra day off',
    hasTestLogins: true,
  },
  { title: 'First 40K', kind: 'running', goal: 40, dayOffsets: [-42, -22] },
  { title: 'Bike to Work', kind: 'cycling', goal: 120, dayOffsets: [-40, -13] },
  {
    title: 'Take a Breath',
    kind: 'meditation',
    goal: 120,
    dayOffsets: [-35, -15],
    hasTestLogins: true,
  },
  { title: 'Early Nights', kind: 'sleep', goal: 90, dayOffsets: [-30, -17] },
  { title: 'Book Club', kind: 'reading', goal: 400, dayOffsets: [-42, -15] },
  {
    title: 'Rest and Recovery Quiz',
    kind: 'quiz',
    goal: 3,
    dayOffsets: [-21, -15],
    hasTestLogins: true,
  },
];

const SCHEDULED_CHALLENGES: DemoChallenge[] = [
  {
    title: 'Mindful Mornings',
    kind: 'meditation',
    goal: 200,
    dayOffsets: [1, 21],
    description: 'Ten quiet minutes before the first message of the day.',
  },
  { title: 'Night Owl Quiz', kind: 'quiz', goal: 4, dayOffsets: [8, 14] },
  { title: 'Page Turners', kind: 'reading', goal: 500, dayOffsets: [10, 37] },
  { title: 'Marathon Month', kind: 'running', goal: 42, dayOffsets: [14, 43] },
  { title: 'Stair Season', kind: 'steps', goal: 200_000, dayOffsets: [18, 45] },
  { title: 'Century Ride', kind: 'cycling', goal: 100, dayOffsets: [21, 34] },
  { title: 'Well Rested', kind: 'sleep', goal: 100, dayOffsets: [25, 38] },
];

const DRAFT_GOALS: [title: string, kind: ChallengeKind, goal: number][] = [
  ['Park Laps', 'steps', 150_000],
  ['Trail Days', 'running', 30],
  ['Weekend Wheels', 'cycling', 80],
  ['Midday Reset', 'meditation', 150],
  ['Screens Off', 'sleep', 150],
  ['Short Stories', 'reading', 300],
  ['Bedtime Basics Quiz', 'quiz', 3],
];

export const DEMO_CHALLENGES: DemoChallenge[] = [
  ...ACTIVE_CHALLENGES,
  ...ENDED_CHALLENGES,
  ...SCHEDULED_CHALLENGES,
  ...DRAFT_GOALS.map(([title, kind, goal]): DemoChallenge => ({
    title,
    kind,
    goal,
    dayOffsets: [50, 70],
    isDraft: true,
  })),
];

export const DEMO_QUESTIONS = [
  {
    text: 'How much sleep do most adults need each night?',
    options: [
      '4 to 5 hours',
      '5 to 6 hours',
      '7 to 9 hours',
      '10 hours or more',
    ],
    correctIndex: 2,
  },
  {
    text: 'Which hormone rises in the evening and makes you sleepy?',
    options: ['Adrenaline', 'Melatonin', 'Insulin'],
    correctIndex: 1,
  },
  {
    text: 'Can an afternoon coffee still affect you at bedtime?',
    options: ['Yes', 'No'],
    correctIndex: 0,
  },
  {
    text: 'In which stage of sleep are dreams most vivid?',
    options: ['Light sleep', 'Deep sleep', 'REM sleep'],
    correctIndex: 2,
  },
  {
    text: 'Which bedroom is best for sleep?',
    options: ['Cool and dark', 'Warm and dark', 'Cool and bright'],
    correctIndex: 0,
  },
];
