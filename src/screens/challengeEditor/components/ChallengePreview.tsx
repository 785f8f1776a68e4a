import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Illustration } from '../../../components/Illustration';
import { Text } from '../../../components/Text';
import { formatDateRange } from '../../../lib/format';
import { KIND_STYLES } from '../../../themes/challengeKinds';
import type { ChallengeFormValues } from '../form/challengeSchema';
import { formatGoal, parseGoal } from '../form/goalRules';
import { useChallengeForm } from '../form/useChallengeForm';

/** A banner that summarizes the form as it is typed. */
export function ChallengePreview(): ReactElement {
  const { t } = useTranslation('editor');
  const { control } = useChallengeForm();
  const values = useWatch({
    control,
    compute: (current: ChallengeFormValues) => current,
  });
  const { bannerColor, illustration } = KIND_STYLES[values.kind];
  const goal = formatGoal(values.kind, parseGoal(values));
  return (
    <View
      className="min-h-32 flex-row items-center gap-3 overflow-hidden rounded-card p-5"
      style={{ backgroundColor: bannerColor }}
    >
      <View className="absolute -right-10 -top-8 h-48 w-48 rounded-full bg-white opacity-10" />
      <View className="flex-1 gap-1">
        <Text variant="footnote" weight="medium" color="white">
          {formatDateRange(values.startDate, values.endDate)}
        </Text>
        <Text variant="heading" color="white" numberOfLines={3}>
          {values.title.trim() || t('untitled')}
        </Text>
        {goal !== null && (
          <Text variant="caption" color="white">
            {goal}
          </Text>
        )}
      </View>
      <Illustration source={illustration} size={76} />
    </View>
  );
}
