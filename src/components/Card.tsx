import clsx from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from './Text';

const CARD_CLASSES = 'gap-3 rounded-card bg-surface p-4';

interface CardProps {
  title?: string;
  className?: string;
  children: ReactNode;
}

export function Card({ title, className, children }: CardProps): ReactElement {
  return (
    <View className={clsx(CARD_CLASSES, className)}>
      {title !== undefined && (
        <Text variant="subheading" role="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

interface PressableCardProps extends Omit<CardProps, 'title'> {
  /** The accessibility label, which replaces the card's content. */
  label: string;
  onPress: () => void;
}

/** A card that is one button. It must hold no other control. */
export function PressableCard({
  label,
  onPress,
  className,
  children,
}: PressableCardProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={clsx(CARD_CLASSES, 'active:opacity-70', className)}
    >
      {children}
    </Pressable>
  );
}
