import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  className?: string;
}

export function Badge({
  label,
  tone = 'primary',
  icon,
  className,
}: BadgeProps): ReactElement {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-[13px] px-2.5 py-1',
        backgroundClass,
        className,
      )}
    >
      {icon && <Icon icon={icon} color={color} size={14} />}
      <Text variant="footnote" weight="medium" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
