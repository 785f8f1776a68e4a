import clsx from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from './Text';

interface PictureRadioProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  isSelected: boolean;
  onPress: () => void;
  className: string;
  /** The shape of the selection border, which must match the picture's. */
  borderClassName: string;
  children: ReactNode;
}

/** A radio button that renders `children` above its label, with a border while it is selected. */
export function PictureRadio({
  label,
  isLabelHidden = false,
  isSelected,
  onPress,
  className,
  borderClassName,
  children,
}: PictureRadioProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={clsx('items-center gap-1 active:opacity-70', className)}
    >
      <View
        className={clsx(
          'border-2 p-0.5',
          isSelected ? 'border-primary' : 'border-transparent',
          borderClassName,
        )}
      >
        {children}
      </View>
      {!isLabelHidden && (
        <Text
          variant="micro"
          weight="medium"
          color={isSelected ? 'primary' : 'text'}
        >
          {label}
        </Text>
      )}
    </Pressable>
  );
}
