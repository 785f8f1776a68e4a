import Ticket from 'lucide-react-native/icons/ticket';
import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField } from './TextField';

/** A form field for a code of capital letters and digits, such as an invite code or a claim code. */
export function CodeField<Values extends FieldValues>(
  props: ComponentProps<typeof FormTextField<Values, Values>>,
): ReactElement {
  return (
    <FormTextField
      icon={Ticket}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="go"
      {...props}
    />
  );
}
