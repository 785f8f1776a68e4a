import type { EditableChallenge } from '../../../api/challengeEditing';
import { i18n } from '../../../i18n';
import { isDecimalMetric, KIND_METRICS } from '../../../lib/challengeKinds';
import { addDays, countDates, getToday } from '../../../lib/dates';
import { formatNumber, formatNumberInput } from '../../../lib/format';
import type {
  ChallengeFormValues,
  QuestionFormValues,
} from './challengeSchema';
import {
  CHALLENGE_TEMPLATES,
  isQuizTemplate,
  TEMPLATE_CORRECT_INDEXES,
  type ChallengeTemplate,
  type TemplateId,
} from './templates';

const DEFAULT_DAY_COUNT = 14;

type Scope = ChallengeFormValues['scope'];
type GoalValues = Pick<
  ChallengeFormValues,
  'kind' | 'goalType' | 'goal' | 'dailyTarget' | 'dailyCap'
>;
type Dates = Pick<ChallengeFormValues, 'startDate' | 'endDate'>;

function getDatesFromTomorrow(dayCount: number): Dates {
  const today = getToday();
  return { startDate: addDays(today, 1), endDate: addDays(today, dayCount) };
}

function getGoalValues({
  kind,
  goalType,
  goal,
  dailyTarget,
  dailyCap,
}: Omit<ChallengeTemplate, 'dayCount'>): GoalValues {
  // A grouped number such as "3,300" is ambiguous in a field that takes decimals.
  const format = isDecimalMetric(KIND_METRICS[kind])
    ? formatNumberInput
    : formatNumber;
  return {
    kind,
    goalType,
    goal: format(goal),
    dailyTarget: dailyTarget ? format(dailyTarget) : '',
    dailyCap: dailyCap ? format(dailyCap) : '',
  };
}

function createQuestion(
  text: string,
  options: string[],
  correctIndex: number | null = null,
): QuestionFormValues {
  return {
    text,
    options: options.map(option => ({ text: option })),
    correctIndex,
  };
}

export function createBlankQuestion(): QuestionFormValues {
  return createQuestion('', ['', '']);
}

function getTemplateQuestions(id: TemplateId): QuestionFormValues[] {
  if (!isQuizTemplate(id)) {
    return [createBlankQuestion()];
  }
  return i18n
    .t(`templates:quizzes.${id}`, { returnObjects: true })
    .map(({ text, options }, index) =>
      createQuestion(text, options, TEMPLATE_CORRECT_INDEXES[id][index]),
    );
}

export function getBlankValues(scope: Scope): ChallengeFormValues {
  return {
    title: '',
    description: '',
    prize: '',
    kind: 'steps',
    goalType: 'total',
    goal: '',
    dailyTarget: '',
    dailyCap: '',
    scope,
    scoring: 'teamAverage',
    questions: [createBlankQuestion()],
    ...getDatesFromTomorrow(DEFAULT_DAY_COUNT),
  };
}

export function getTemplateValues(
  id: TemplateId,
  scope: Scope,
): ChallengeFormValues {
  const template: ChallengeTemplate = CHALLENGE_TEMPLATES[id];
  return {
    ...getBlankValues(scope),
    ...getDatesFromTomorrow(template.dayCount),
    title: i18n.t(`templates:challenges.${id}.title`),
    description: i18n.t(`templates:challenges.${id}.description`),
    ...getGoalValues(template),
    questions: getTemplateQuestions(id),
  };
}

export function getStoredValues({
  challenge,
  questions,
}: EditableChallenge): ChallengeFormValues {
  return {
    title: challenge.title,
    description: challenge.description ?? '',
    prize: challenge.prize ?? '',
    ...getGoalValues(challenge),
    scope: challenge.scope,
    scoring: challenge.scoring,
    startDate: challenge.startDate,
    endDate: challenge.endDate,
    questions:
      questions.length > 0
        ? questions.map(({ text, options, correctIndex }) =>
            createQuestion(text, options, correctIndex),
          )
        : [createBlankQuestion()],
  };
}

/** A copy lasts as long as its source, starts tomorrow, and is no wider than `widestScope`. */
export function getDuplicateValues(
  source: EditableChallenge,
  widestScope: Scope,
): ChallengeFormValues {
  const { startDate, endDate, scope } = source.challenge;
  return {
    ...getStoredValues(source),
    ...getDatesFromTomorrow(countDates(startDate, endDate)),
    scope: widestScope === 'team' ? 'team' : scope,
  };
}
