import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';
import { useAnnouncement } from './useAnnouncement';
import { useIsLargeText } from './useIsLargeText';

interface NoticeProps {
  message: string;
  /** `danger` is announced as an alert. */
  tone?: Tone;
  icon?: LucideIcon;
  /** A short status at the end of the line, such as "1 waiting". */
  detail?: string;
  action?: { label: string; onPress: () => void };
}

/** A banner within a screen, card or sheet. */
export function Notice({
  message,
  tone = 'primary',
  icon,
  detail,
  action,
}: NoticeProps): ReactElement {
  const { backgroundClass, color } = TONES[tone];
  const isLargeText = useIsLargeText();
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View
      className={clsx(
        'min-h-11 flex-row flex-wrap items-center justify-end gap-x-2 rounded-field px-3.5',
        backgroundClass,
      )}
    >
      <View
        className={clsx(
          'shrink grow flex-row items-center gap-2',
          isLargeText ? 'basis-full' : 'basis-[9rem]',
        )}
      >
        <Icon
          icon={icon ?? (isAlert ? CircleAlert : Info)}
          color={color}
          size={16}
        />
        <Text
          variant="caption"
          color={color}
          role={isAlert ? 'alert' : undefined}
          className="flex-1 py-3"
        >
          {message}
        </Text>
      </View>
      {detail !== undefined && (
        <Text variant="caption" weight="medium" color={color} className="py-2">
          {detail}
        </Text>
      )}
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 max-w-full items-end justify-center active:opacity-70"
        >
          <Text
            variant="caption"
            weight="medium"
            color={color === 'textMuted' ? 'primary' : color}
          >
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
