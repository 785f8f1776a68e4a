import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/Field';
import { KindTile } from '../../../components/Illustration';
import { PictureRadio } from '../../../components/PictureRadio';
import { CHALLENGE_KINDS, KIND_METRICS } from '../../../lib/challengeKinds';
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
          className="-mx-2 -mt-1 flex-row flex-wrap"
        >
          {CHALLENGE_KINDS.map(kind => (
            <PictureRadio
              key={kind}
              label={t(`units:kind.${kind}`)}
              isSelected={kind === field.value}
              onPress={() => field.onChange(kind)}
              className="min-w-[25%] py-1"
              borderClassName="rounded-card"
            >
              <KindTile kind={kind} size={52} />
            </PictureRadio>
          ))}
        </View>
      </Field>
    </Card>
  );
}
