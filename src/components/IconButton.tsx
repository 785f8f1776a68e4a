import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { ColorToken } from '../themes/palettes';
import { Icon } from './Icon';

const BACKGROUND_CLASSES = {
  surface: 'bg-surface',
  field: 'bg-field',
  plain: 'bg-transparent',
};

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** `surface` on the gradient; `field` or `plain` on a card. */
  variant?: keyof typeof BACKGROUND_CLASSES;
  color?: ColorToken;
  /** Renders an attention dot. `label` must describe what the dot means. */
  hasDot?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color,
  hasDot = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-70',
        BACKGROUND_CLASSES[variant],
        isDisabled && 'opacity-40',
      )}
    >
      <Icon icon={icon} color={color} size={22} />
      {hasDot && (
        <View className="absolute right-2 top-2 h-3 w-3 rounded-full border-2 border-surface bg-danger" />
      )}
    </Pressable>
  );
}
