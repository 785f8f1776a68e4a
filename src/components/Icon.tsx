import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../themes/palettes';
import { useTheme } from '../themes/ThemeProvider';

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
}

/** A decorative Lucide icon in a theme color. */
export function Icon({
  icon: Glyph,
  color = 'text',
  size = 20,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
