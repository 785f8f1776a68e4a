import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { CHALLENGE_KINDS, KIND_METRICS } from '../../../lib/challengeKinds';
import { KIND_STYLES } from '../../../themes/challengeKinds';
import { useChallengeForm } from '../form/useChallengeForm';

export function KindSection(): ReactElement {
  const { t } = useTranslation(['editor', 'units']);
  const { control } = useChallengeForm();
  const { field, fieldState } = useController({ control, name: 'kind' });
  const label = t('activity.title');
  return (
    <Card title={label}>
      <Field
        label={label}
        isLabelHidden
        hint={t('activity.metric', {
          metric: t(`units:name.${KIND_METRICS[field.value]}`),
        })}
        error={fieldState.error?.message}
      >
        <View
          role="radiogroup"
          aria-label={label}
          className="flex-row flex-wrap gap-2 pb-1"
        >
          {CHALLENGE_KINDS.map(kind => (
            <Chip
              key={kind}
              label={t(`units:kind.${kind}`)}
              illustration={KIND_STYLES[kind].illustration}
              variant="field"
              isSelected={kind === field.value}
              onPress={() => field.onChange(kind)}
            />
          ))}
        </View>
      </Field>
    </Card>
  );
}
