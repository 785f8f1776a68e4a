import { formatGoal } from './goalRules';

test.each([
  ['steps', 'total', 200_000, null, '200,000 steps each'],
  ['sleep', 'daily', 10, 7, '7\u00A0h on 10\u00A0days'],
  ['cycling', 'shared', 3300, null, '3,300\u00A0km together'],
  ['quiz', 'total', 4, null, 'Aim for 4 points'],
  ['sleep', 'daily', 10, null, null],
] as const)(
  'formats a %s goal of type %s (%s, daily target %s) as %j',
  (kind, goalType, goal, dailyTarget, expected) => {
    expect(formatGoal(kind, { goalType, goal, dailyTarget })).toBe(expected);
  },
);
