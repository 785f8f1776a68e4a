import { getRelativeDate } from '../../../../test/server/challengeFixtures';
import { CHALLENGE_KINDS } from '../../../lib/challengeKinds';
import {
  activeChallengeSchema,
  challengeSchema,
  type ChallengeFormValues,
} from './challengeSchema';
import { getBlankValues, getTemplateValues } from './initialValues';
import { CHALLENGE_TEMPLATES, TEMPLATE_IDS } from './templates';

/** A valid step challenge of 14 days. */
function createValues(fields: Partial<ChallengeFormValues>) {
  return {
    ...getBlankValues('org'),
    title: 'Step It Up',
    goal: '70,000',
    ...fields,
  };
}

function listErrors(fields: Partial<ChallengeFormValues>) {
  const issues =
    challengeSchema.safeParse(createValues(fields)).error?.issues ?? [];
  return Object.fromEntries(
    issues.map(({ path, message }) => [path.join('.'), message]),
  );
}

describe('validation', () => {
  test.each<[string, Partial<ChallengeFormValues>, Record<string, string>]>([
    [
      'a title of spaces',
      { title: '     ' },
      { title: 'Use 3 to 60 characters.' },
    ],
    [
      'a goal of zero',
      { goal: '0' },
      { goal: 'Enter a whole number from 1 to 1,400,000.' },
    ],
    [
      'a fraction of a step',
      { goal: '7.5' },
      { goal: 'Enter a whole number from 1 to 1,400,000.' },
    ],
    [
      'a cap above the daily limit',
      { kind: 'sleep', goal: '90', dailyCap: '20' },
      { dailyCap: 'Enter a number from 0.01 to 16.' },
    ],
    [
      'a daily goal without a target',
      { goalType: 'daily', goal: '10' },
      { dailyTarget: 'Enter a whole number from 1 to 100,000.' },
    ],
    [
      'more days on target than days',
      { goalType: 'daily', goal: '15', dailyTarget: '7000' },
      { goal: 'Enter a whole number from 1 to 14.' },
    ],
    [
      'an end before the start',
      { endDate: getRelativeDate(0) },
      { endDate: 'The end date can’t be before the start date.' },
    ],
    [
      'an end in the past',
      { startDate: getRelativeDate(-9), endDate: getRelativeDate(-1) },
      { endDate: 'The end date can’t be in the past.' },
    ],
    [
      '367 days',
      { endDate: getRelativeDate(367) },
      { endDate: 'Choose a period of at most 366 days.' },
    ],
    [
      'a goal that the cap makes unreachable',
      { dailyCap: '4000' },
      {
        goal: 'With this daily cap, the most anyone can reach is 56,000 steps. Lower the goal or raise the cap.',
      },
    ],
    [
      'a blank quiz',
      { kind: 'quiz', goal: '1' },
      {
        'questions.0.text': 'Use 1 to 200 characters.',
        'questions.0.options.0.text': 'Use 1 to 100 characters.',
        'questions.0.options.1.text': 'Use 1 to 100 characters.',
        'questions.0.correctIndex': 'Mark the correct answer.',
      },
    ],
  ])('refuses %s', (_name, fields, expected) => {
    expect(listErrors(fields)).toEqual(expected);
  });

  test.each<[string, Partial<ChallengeFormValues>]>([
    ['a title of 60 emoji', { title: '🚲'.repeat(60) }],
    ['a start in the past', { startDate: getRelativeDate(-3) }],
    ['366 days', { endDate: getRelativeDate(366) }],
    [
      'a goal of exactly the cap on every day',
      { kind: 'running', goal: '9.8', dailyCap: '0.7' },
    ],
    [
      'a shared goal above what one member can reach',
      { goalType: 'shared', goal: '5,000,000', dailyCap: '4000' },
    ],
  ])('accepts %s', (_name, fields) => {
    expect(listErrors(fields)).toEqual({});
  });

  test('accepts an active challenge whose last day has passed in the phone’s time zone', () => {
    const values = createValues({
      startDate: getRelativeDate(-9),
      endDate: getRelativeDate(-1),
    });

    expect(activeChallengeSchema.safeParse(values).success).toBe(true);
  });
});

describe('output', () => {
  test('reads a decimal comma', () => {
    expect(
      challengeSchema.parse(createValues({ kind: 'running', goal: '42,2' }))
        .goal,
    ).toBe(42.2);
  });

  test('omits the input of hidden fields', () => {
    const values = {
      ...getTemplateValues('sleepQuiz', 'org'),
      kind: 'steps',
      dailyTarget: '7000',
    };

    expect(challengeSchema.parse(values)).toMatchObject({
      dailyTarget: null,
      questions: [],
    });
  });

  test('gives a quiz a total goal without a cap', () => {
    const values = {
      ...getTemplateValues('sleepQuiz', 'org'),
      goalType: 'shared',
      dailyCap: '5',
    };

    expect(challengeSchema.parse(values)).toMatchObject({
      goalType: 'total',
      dailyCap: null,
    });
  });
});

describe('templates', () => {
  test.each(TEMPLATE_IDS)('%s is valid without changes', id => {
    expect(
      challengeSchema.safeParse(getTemplateValues(id, 'org')).error,
    ).toBeUndefined();
  });

  test('cover every kind', () => {
    const kinds = Object.values(CHALLENGE_TEMPLATES).map(({ kind }) => kind);

    expect(new Set(kinds)).toEqual(new Set(CHALLENGE_KINDS));
  });

  test.each([
    [
      'sleepQuiz',
      [
        '7 to 9 hours',
        'Melatonin',
        'REM sleep',
        'No, it disrupts it',
        'Cool, dark and quiet',
      ],
    ],
    [
      'movementQuiz',
      ['150 minutes', 'Two days a week', 'Yes', 'Lentils', 'Salt'],
    ],
  ] as const)('%s marks the correct answers', (id, expected) => {
    const { questions } = getTemplateValues(id, 'org');

    expect(
      questions.map(
        ({ options, correctIndex }) => options[correctIndex!]?.text,
      ),
    ).toEqual(expected);
  });
});
