import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PictureRadio } from '../../../components/PictureRadio';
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
  ...radioProps
}: AccentSwatchProps): ReactElement {
  const { colors, gradient } = createTheme(useTheme().scheme, accent);
  return (
    <PictureRadio
      {...radioProps}
      className="flex-1"
      borderClassName="self-stretch rounded-button"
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
          {radioProps.isSelected && (
            <Check color={colors.onPrimary} size={18} />
          )}
        </View>
      </View>
    </PictureRadio>
  );
}
