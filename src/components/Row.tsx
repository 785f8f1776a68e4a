import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

const ROW_CLASSES = 'min-h-13 flex-row items-center gap-3 py-2';

interface RowContentProps {
  title: string;
  subtitle?: string;
  /** An icon on a tinted tile. Use `leading` for an avatar or another picture. */
  icon?: LucideIcon;
  leading?: ReactNode;
  value?: string;
  isDestructive?: boolean;
}

function RowContent({
  title,
  subtitle,
  icon,
  leading,
  value,
  isDestructive = false,
  children,
}: PropsWithChildren<RowContentProps>): ReactElement {
  return (
    <>
      {leading}
      {icon && (
        <View
          className={clsx(
            'h-9 w-9 items-center justify-center rounded-tile',
            isDestructive ? 'bg-dangerSoft' : 'bg-primarySoft',
          )}
        >
          <Icon
            icon={icon}
            color={isDestructive ? 'danger' : 'primary'}
            size={18}
          />
        </View>
      )}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text color={isDestructive ? 'danger' : 'text'} className="shrink">
            {title}
          </Text>
          {value !== undefined && (
            <Text variant="caption" className="shrink">
              {value}
            </Text>
          )}
        </View>
        {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
        {children}
      </View>
    </>
  );
}

interface RowProps extends RowContentProps {
  /** Replaces the chevron. With `onPress` it must not be a control. */
  trailing?: ReactNode;
  /** Replaces the chevron, or sits below the text at large text sizes. */
  badge?: ReactElement;
  onPress?: () => void;
}

/** A line of a `RowGroup`, a grouped `List` or a sheet. */
export function Row({
  trailing,
  badge,
  onPress,
  ...contentProps
}: RowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const content = (
    <RowContent {...contentProps}>
      {isLargeText && badge && (
        <View className="items-start pt-1">{badge}</View>
      )}
    </RowContent>
  );
  const accessory = badge && !isLargeText ? badge : trailing;
  if (!onPress) {
    return (
      <View className={ROW_CLASSES}>
        {content}
        {accessory}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={clsx(ROW_CLASSES, 'active:opacity-60')}
    >
      {content}
      {accessory === undefined ? (
        <Icon icon={ChevronRight} color="textMuted" size={18} />
      ) : (
        accessory
      )}
    </Pressable>
  );
}

interface ActionRowProps {
  title: string;
  subtitle: string;
  leading: ReactNode;
  /** A button or badge. It moves below the text when both do not fit on a line. */
  action: ReactNode;
}

export function ActionRow({
  title,
  subtitle,
  leading,
  action,
}: ActionRowProps): ReactElement {
  return (
    <View className={ROW_CLASSES}>
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-2">
        <View className="shrink">
          <Text>{title}</Text>
          <Text variant="caption">{subtitle}</Text>
        </View>
        {action}
      </View>
    </View>
  );
}

interface SwitchRowProps extends Omit<RowContentProps, 'value'> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, so that the touch target and the label are one. */
export function SwitchRow({
  value,
  onChange,
  isDisabled = false,
  ...content
}: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className={clsx(ROW_CLASSES, 'active:opacity-60')}
    >
      <RowContent {...content} />
      <View
        className={clsx(
          'h-8 w-13 justify-center rounded-full px-1',
          value ? 'items-end bg-primary' : 'items-start bg-track',
          isDisabled && 'opacity-50',
        )}
      >
        <View
          className={clsx(
            'rounded-full',
            value ? 'h-6 w-6 bg-onPrimary' : 'ml-0.5 h-5 w-5 bg-textMuted',
          )}
        />
      </View>
    </Pressable>
  );
}

interface ChoiceRowProps extends RowContentProps {
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function ChoiceRow({
  isSelected,
  onPress,
  role = 'radio',
  ...content
}: ChoiceRowProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={clsx(ROW_CLASSES, 'active:opacity-60')}
    >
      <RowContent {...content} />
      <View
        className={clsx(
          'h-6 w-6 items-center justify-center',
          role === 'radio' ? 'rounded-full' : 'rounded-[7px]',
          isSelected ? 'bg-primary' : 'border-[1.5px] border-textMuted',
        )}
      >
        {isSelected && <Icon icon={Check} color="onPrimary" size={16} />}
      </View>
    </Pressable>
  );
}

/** A card of rows. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="rounded-card bg-surface px-4 py-1.5">{children}</View>
  );
}
