import clsx from 'clsx';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/Field';
import { KindTile } from '../../../components/Illustration';
import { Text } from '../../../components/Text';
import {
  CHALLENGE_KINDS,
  KIND_METRICS,
  type ChallengeKind,
} from '../../../lib/challengeKinds';
import { useChallengeForm } from '../form/useChallengeForm';

interface KindRadioProps {
  kind: ChallengeKind;
  isSelected: boolean;
  onPress: () => void;
}

function KindRadio({
  kind,
  isSelected,
  onPress,
}: KindRadioProps): ReactElement {
  const { t } = useTranslation('units');
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="min-w-[25%] items-center gap-1 py-1 active:opacity-70"
    >
      <View
        className={clsx(
          'rounded-card border-2 p-0.5',
          isSelected ? 'border-primary' : 'border-transparent',
        )}
      >
        <KindTile kind={kind} size={52} />
      </View>
      <Text
        variant="micro"
        weight="medium"
        color={isSelected ? 'primary' : 'text'}
      >
        {t(`kind.${kind}`)}
      </Text>
    </Pressable>
  );
}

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
            <KindRadio
              key={kind}
              kind={kind}
              isSelected={kind === field.value}
              onPress={() => field.onChange(kind)}
            />
          ))}
        </View>
      </Field>
    </Card>
  );
}
