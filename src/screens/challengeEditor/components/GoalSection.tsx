import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/Field';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { TextField } from '../../../components/TextField';
import { i18n } from '../../../i18n';
import { formatQuantity } from '../../../i18n/formatters';
import type { Unit } from '../../../lib/challengeProgress';
import { isDecimalMetric, KIND_METRICS } from '../../../lib/challengeKinds';
import { countDates } from '../../../lib/dates';
import type { ChallengeFormValues } from '../form/challengeSchema';
import { getGoalUnit, parseGoal } from '../form/goalRules';
import { useChallengeForm } from '../form/useChallengeForm';

const GOAL_TYPES = ['total', 'daily', 'shared'] as const;

interface QuantityFieldProps {
  name: 'goal' | 'dailyTarget' | 'dailyCap';
  label: string;
  unit: Unit;
  hint?: string;
}

function QuantityField({
  name,
  unit,
  ...props
}: QuantityFieldProps): ReactElement {
  const { t } = useTranslation('units');
  const { control } = useChallengeForm();
  // The daily cap decides whether the goal is reachable.
  const { field, fieldState } = useController({
    control,
    name,
    rules: { deps: ['goal'] },
  });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      suffix={t(`name.${unit}`)}
      inputMode={
        unit !== 'days' && isDecimalMetric(unit) ? 'decimal' : 'numeric'
      }
    />
  );
}

function GoalTypeField(): ReactElement {
  const { t } = useTranslation('editor');
  const { control } = useChallengeForm();
  const { field, fieldState } = useController({ control, name: 'goalType' });
  const label = t('goal.typeLabel');
  return (
    <Field
      label={label}
      isLabelHidden
      hint={t(`goal.typeHints.${field.value}`)}
      error={fieldState.error?.message}
    >
      <SegmentedControl
        label={label}
        options={GOAL_TYPES.map(value => ({
          value,
          label: t(`goal.types.${value}`),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

function getGoalHint(values: ChallengeFormValues): string | undefined {
  if (values.kind === 'quiz') {
    return i18n.t('editor:goal.quizHint');
  }
  const dayCount = Math.max(countDates(values.startDate, values.endDate), 1);
  if (values.goalType === 'daily') {
    return i18n.t('editor:goal.dayCountHint', {
      quantity: formatQuantity(dayCount, 'days'),
    });
  }
  const { goal } = parseGoal(values);
  if (!goal) {
    return undefined;
  }
  const metric = KIND_METRICS[values.kind];
  const precision = isDecimalMetric(metric) ? 10 : 1;
  const dailyPace = Math.ceil((goal / dayCount) * precision) / precision;
  return i18n.t(`editor:goal.paceHints.${values.goalType}`, {
    quantity: formatQuantity(dailyPace, metric),
  });
}

export function GoalSection({
  isGoalOnly = false,
}: {
  isGoalOnly?: boolean;
}): ReactElement {
  const { t } = useTranslation('editor');
  const { control } = useChallengeForm();
  const values = useWatch({
    control,
    compute: (current: ChallengeFormValues) => current,
  });
  const isQuiz = values.kind === 'quiz';
  const hasSettings = !isQuiz && !isGoalOnly;
  const metric = KIND_METRICS[values.kind];
  return (
    <Card title={t('goal.title')}>
      {hasSettings && <GoalTypeField />}
      {hasSettings && values.goalType === 'daily' && (
        <QuantityField
          name="dailyTarget"
          label={t('goal.dailyTarget')}
          unit={metric}
        />
      )}
      <QuantityField
        name="goal"
        label={t(`goal.labels.${isQuiz ? 'quiz' : values.goalType}`)}
        unit={getGoalUnit(values)}
        hint={getGoalHint(values)}
      />
      {hasSettings && values.goalType !== 'daily' && (
        <QuantityField
          name="dailyCap"
          label={t('goal.dailyCap')}
          unit={metric}
          hint={t('goal.dailyCapHint')}
        />
      )}
    </Card>
  );
}
