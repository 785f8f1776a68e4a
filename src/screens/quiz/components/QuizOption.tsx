import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { getOptionLetter } from '../../../lib/optionLetter';

interface QuizOptionProps {
  index: number;
  text: string;
  isSelected: boolean;
  onPress: () => void;
}

export function QuizOption({
  index,
  text,
  isSelected,
  onPress,
}: QuizOptionProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-label={text}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        'min-h-16 flex-row items-center gap-3 rounded-card border-2 bg-surface px-3.5 py-2 active:opacity-70',
        isSelected ? 'border-primary' : 'border-surface',
      )}
    >
      <View
        className={clsx(
          'h-9 w-9 items-center justify-center rounded-full',
          isSelected ? 'bg-primary' : 'bg-field',
        )}
      >
        {isSelected ? (
          <Icon icon={Check} color="onPrimary" size={18} />
        ) : (
          <Text variant="compact" weight="semibold" color="textMuted">
            {getOptionLetter(index)}
          </Text>
        )}
      </View>
      <Text className="flex-1">{text}</Text>
    </Pressable>
  );
}
