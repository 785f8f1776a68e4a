import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '../../../components/Text';
import { createTheme, type Accent } from '../../../themes/palettes';
import { useTheme } from '../../../themes/ThemeProvider';

interface AccentSwatchProps {
  accent: Accent;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** A radio button drawn as a miniature of a screen in `accent`. */
export function AccentSwatch({
  accent,
  label,
  isSelected,
  onPress,
}: AccentSwatchProps): ReactElement {
  const { colors, gradient } = createTheme(useTheme().scheme, accent);
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-w-14 grow items-center gap-1.5 active:opacity-70"
    >
      <View
        className={clsx(
          'self-stretch rounded-button border-2 p-0.5',
          isSelected ? 'border-primary' : 'border-transparent',
        )}
      >
        <View
          className="h-24 items-center justify-between rounded-tile p-2"
          style={{ backgroundColor: gradient[1] }}
        >
          <View className="gap-1 self-stretch rounded-[6px] bg-surface p-1.5">
            <View className="h-1 w-1/2 rounded-full bg-track" />
            <View
              className="h-1 rounded-full"
              style={{ backgroundColor: colors.primary }}
            />
          </View>
          <View
            aria-hidden
            className="mb-1.5 h-8 w-8 items-center justify-center rounded-full"
            style={{ backgroundColor: colors.primary }}
          >
            {isSelected && <Check color={colors.onPrimary} size={18} />}
          </View>
        </View>
      </View>
      <Text variant="caption" color={isSelected ? 'text' : 'textMuted'}>
        {label}
      </Text>
    </Pressable>
  );
}
