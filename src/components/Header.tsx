import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FittedTitle } from './FittedTitle';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  actions?: ReactNode;
}

/** The header of a pushed screen. Back pops the screen unless `onBack` is given. */
export function Header({
  title,
  actions,
  onBack,
}: HeaderProps & { onBack?: () => void }): ReactElement {
  const { t } = useTranslation('components');
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-2 px-4 pb-3 pt-2">
      <IconButton
        icon={ChevronLeft}
        label={t('back')}
        onPress={onBack ?? navigation.goBack}
      />
      <Text
        variant="label"
        role="heading"
        numberOfLines={2}
        className="flex-1 text-center"
      >
        {title}
      </Text>
      <View className="min-w-11 flex-row justify-end gap-2">{actions}</View>
    </View>
  );
}

/** The header of a tab, with an optional line above the title. */
export function LargeHeader({
  title,
  overline,
  actions,
}: HeaderProps & { overline?: string }): ReactElement {
  return (
    <View className="min-h-16 flex-row items-center gap-2.5 px-4 pb-3 pt-2">
      <View className="flex-1">
        {overline !== undefined && (
          <Text variant="compact" weight="regular" numberOfLines={1}>
            {overline}
          </Text>
        )}
        <FittedTitle role="heading">{title}</FittedTitle>
      </View>
      {actions}
    </View>
  );
}
