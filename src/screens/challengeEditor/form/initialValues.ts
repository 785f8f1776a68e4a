import type { EditableChallenge } from '../../../api/challengeEditing';
import { i18n } from '../../../i18n';
import { addDays, countDates, getToday } from '../../../lib/dates';
import { formatNumberInput } from '../../../lib/format';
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
type Dates = Pick<ChallengeFormValues, 'startDate' | 'endDate'>;

function getDatesFromTomorrow(dayCount: number): Dates {
  const today = getToday();
  return { startDate: addDays(today, 1), endDate: addDays(today, dayCount) };
}

function formatOptionalNumber(value: number | null | undefined): string {
  return typeof value === 'number' ? formatNumberInput(value) : '';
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
    kind: template.kind,
    goalType: template.goalType,
    goal: formatNumberInput(template.goal),
    dailyTarget: formatOptionalNumber(template.dailyTarget),
    dailyCap: formatOptionalNumber(template.dailyCap),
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
    kind: challenge.kind,
    goalType: challenge.goalType,
    goal: formatNumberInput(challenge.goal),
    dailyTarget: formatOptionalNumber(challenge.dailyTarget),
    dailyCap: formatOptionalNumber(challenge.dailyCap),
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
