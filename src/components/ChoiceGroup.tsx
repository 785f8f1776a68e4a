import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FieldError } from './Field';
import { ChoiceRow } from './Row';

export interface Choice<Value> {
  value: Value;
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
}

interface ChoiceGroupProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

/** Radio buttons as rows, for choices that need a line of explanation. */
export function ChoiceGroup<Value extends string>({
  label,
  choices,
  value,
  onChange,
  error,
}: ChoiceGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      {choices.map(({ value: choice, ...content }) => (
        <ChoiceRow
          key={choice}
          {...content}
          isSelected={choice === value}
          onPress={() => onChange(choice)}
        />
      ))}
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}
