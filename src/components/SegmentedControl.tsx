import clsx from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from './Text';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` switches what is shown; `radio` sets a form value. */
  role?: 'tab' | 'radio';
  isDisabled?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
  isDisabled = false,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className="flex-row flex-wrap rounded-field bg-field"
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role={role}
            aria-selected={role === 'tab' ? isSelected : undefined}
            aria-checked={role === 'radio' ? isSelected : undefined}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-11 grow items-center justify-center rounded-field border-[3px] border-field px-2 py-1 active:opacity-70',
              isSelected ? 'bg-surface' : 'bg-field',
            )}
          >
            <Text
              variant="caption"
              weight="medium"
              color={isSelected && !isDisabled ? 'text' : 'textMuted'}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
