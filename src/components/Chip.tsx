import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView } from 'react-native';
import { Icon } from './Icon';
import { Illustration, type IllustrationSource } from './Illustration';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a radio button, or a checkbox with `role`. */
  isSelected?: boolean;
  role?: 'radio' | 'checkbox' | 'button';
  illustration?: IllustrationSource;
  trailingIcon?: LucideIcon;
  /** `surface` on the gradient; `field` on a card or sheet. */
  variant?: 'surface' | 'field';
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  role = isSelected === undefined ? 'button' : 'radio',
  illustration,
  trailingIcon,
  variant = 'surface',
  isDisabled = false,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const color = isSelected ? 'onPrimary' : 'text';
  const backgroundClass = variant === 'surface' ? 'bg-surface' : 'bg-field';
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'min-h-11 min-w-12 max-w-64 flex-row items-center justify-center rounded-full active:opacity-70',
        trailingIcon ? 'gap-0.5 pl-3.5 pr-2' : 'gap-1.5 px-3',
        isSelected ? 'bg-primary' : backgroundClass,
        isDisabled && 'opacity-50',
      )}
    >
      {illustration && <Illustration source={illustration} size={20} />}
      <Text
        variant="caption"
        weight="medium"
        color={color}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
    </Pressable>
  );
}

/** One line of chips that scrolls sideways, out to the edges of the screen or card. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
