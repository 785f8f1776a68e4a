import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { useTheme } from '../themes/ThemeProvider';
import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { containerClass: 'bg-primary', color: 'onPrimary' },
  secondary: { containerClass: 'bg-primarySoft', color: 'primary' },
  outline: {
    containerClass: 'border-[1.5px] border-primary bg-surface',
    color: 'primary',
  },
  neutral: { containerClass: 'bg-field', color: 'text' },
  danger: { containerClass: 'bg-dangerSoft', color: 'danger' },
  text: { containerClass: 'bg-transparent', color: 'primary' },
} as const;

const DISABLED_VARIANT = {
  containerClass: 'bg-track',
  color: 'textMuted',
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A second action is `secondary` on a card or sheet, and `outline` on the screen's background. */
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers where several buttons share one. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { containerClass, color } = isDisabled
    ? DISABLED_VARIANT
    : VARIANTS[variant];
  const isSmall = size === 'small';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 py-2 active:opacity-70',
        isSmall ? 'min-h-11 rounded-field' : 'min-h-13 rounded-button',
        variant === 'text' ? 'px-2' : 'px-4',
        containerClass,
        className,
      )}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && icon && (
        <Icon icon={icon} color={color} size={isSmall ? 18 : 20} />
      )}
      <Text
        variant={isSmall ? 'caption' : 'subheading'}
        weight="medium"
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
