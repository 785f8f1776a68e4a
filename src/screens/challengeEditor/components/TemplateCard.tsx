import clsx from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Illustration } from '../../../components/Illustration';
import { Text } from '../../../components/Text';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { formatQuantity } from '../../../i18n/formatters';
import { KIND_STYLES } from '../../../themes/challengeKinds';
import { formatGoal } from '../form/goalRules';
import {
  CHALLENGE_TEMPLATES,
  type ChallengeTemplate,
  type TemplateId,
} from '../form/templates';
import { TEMPLATE_ILLUSTRATIONS } from './templateIllustrations';

export function TemplateCard({
  id,
  onPress,
}: {
  id: TemplateId;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('templates');
  const { kind, goalType, goal, dailyTarget, dayCount }: ChallengeTemplate =
    CHALLENGE_TEMPLATES[id];
  const { bannerColor } = KIND_STYLES[kind];
  const isLargeText = useIsLargeText();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={clsx(
        'overflow-hidden rounded-card bg-surface active:opacity-70',
        isLargeText ? 'w-64' : 'w-[10.5rem]',
      )}
    >
      <View
        className="h-20 items-center justify-center overflow-hidden"
        style={{ backgroundColor: bannerColor }}
      >
        <View className="absolute h-28 w-28 rounded-full bg-white opacity-20" />
        <Illustration source={TEMPLATE_ILLUSTRATIONS[id]} size={52} />
      </View>
      <View className="gap-0.5 p-3">
        <Text weight="medium">{t(`challenges.${id}.title`)}</Text>
        <Text variant="footnote">
          {formatGoal(kind, {
            goalType,
            goal,
            dailyTarget: dailyTarget ?? null,
          })}
        </Text>
        <Text variant="footnote">
          {t('duration', { duration: formatQuantity(dayCount, 'days') })}
        </Text>
      </View>
    </Pressable>
  );
}
