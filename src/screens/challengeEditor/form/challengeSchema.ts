import { z } from 'zod';
import type { ChallengeDefinition } from '../../../api/challengeEditing';
import { i18n } from '../../../i18n';
import {
  addIssue,
  createTextSchema,
  findDateRangeError,
  findLengthError,
} from '../../../i18n/schemas';
import { CHALLENGE_KINDS } from '../../../lib/challengeKinds';
import { getToday } from '../../../lib/dates';
import { findGoalErrors, parseGoal } from './goalRules';

export const MAX_QUESTION_COUNT = 50;
export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 4;
const QUESTION_LENGTH = { min: 1, max: 200 };
const OPTION_LENGTH = { min: 1, max: 100 };

const fieldsSchema = z.object({
  title: createTextSchema({ min: 3, max: 60 }),
  description: createTextSchema({ min: 0, max: 500 }),
  prize: createTextSchema({ min: 0, max: 120 }),
  kind: z.enum(CHALLENGE_KINDS),
  goalType: z.enum(['total', 'daily', 'shared']),
  goal: z.string(),
  dailyTarget: z.string(),
  dailyCap: z.string(),
  scope: z.enum(['org', 'team']),
  scoring: z.enum(['total', 'teamAverage']),
  startDate: z.string(),
  endDate: z.string(),
  questions: z.array(
    z.object({
      text: z.string().trim(),
      options: z.array(z.object({ text: z.string().trim() })),
      correctIndex: z.number().nullable(),
    }),
  ),
});

/** Fields that the chosen kind or goal type hides keep their input, but are neither validated nor sent. */
export type ChallengeFormValues = z.input<typeof fieldsSchema>;
export type QuestionFormValues = ChallengeFormValues['questions'][number];

function validateGoal(
  values: ChallengeFormValues,
  context: z.RefinementCtx,
): void {
  for (const [field, message] of Object.entries(findGoalErrors(values))) {
    addIssue(context, [field], message);
  }
}

function validateDates(
  { startDate, endDate }: ChallengeFormValues,
  context: z.RefinementCtx,
): void {
  const pastError =
    endDate < getToday() ? i18n.t('editor:errors.endInPast') : undefined;
  addIssue(
    context,
    ['endDate'],
    findDateRangeError(startDate, endDate) ?? pastError,
  );
}

function validateQuestions(
  { kind, questions }: ChallengeFormValues,
  context: z.RefinementCtx,
): void {
  if (kind !== 'quiz') {
    return;
  }
  questions.forEach(({ text, options, correctIndex }, questionIndex) => {
    const path = ['questions', questionIndex];
    addIssue(
      context,
      [...path, 'text'],
      findLengthError(text, QUESTION_LENGTH),
    );
    options.forEach((option, optionIndex) => {
      addIssue(
        context,
        [...path, 'options', optionIndex, 'text'],
        findLengthError(option.text, OPTION_LENGTH),
      );
    });
    if (correctIndex === null) {
      addIssue(
        context,
        [...path, 'correctIndex'],
        i18n.t('editor:errors.noCorrectAnswer'),
      );
    }
  });
}

function toDefinition(values: ChallengeFormValues): ChallengeDefinition {
  const {
    title,
    description,
    prize,
    kind,
    scope,
    scoring,
    startDate,
    endDate,
  } = values;
  const { goal, ...goalSettings } = parseGoal(values);
  const questions = kind === 'quiz' ? values.questions : [];
  return {
    title,
    description: description || null,
    prize: prize || null,
    kind,
    scope,
    scoring,
    startDate,
    endDate,
    goal: Number(goal),
    ...goalSettings,
    questions: questions.map(({ text, options, correctIndex }) => ({
      text,
      options: options.map(option => option.text),
      correctIndex: Number(correctIndex),
    })),
  };
}

export const challengeSchema = fieldsSchema
  .superRefine(validateGoal)
  .superRefine(validateDates)
  .superRefine(validateQuestions)
  .transform(toDefinition);

/** An active challenge can change only its title and goal, so nothing else is validated. */
export const activeChallengeSchema = fieldsSchema
  .superRefine(validateGoal)
  .transform(toDefinition);
