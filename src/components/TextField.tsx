import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type Ref } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../themes/ThemeProvider';
import { Field, FIELD_BOX_CLASSES, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { MAX_FONT_SCALE, Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'secureTextEntry'> {
  icon?: LucideIcon;
  /** A unit shown after the value. */
  suffix?: string;
  /** Masks the text and adds a button that reveals it. */
  isPassword?: boolean;
  /** `surface` on the gradient; `field` on a card or sheet. */
  variant?: 'surface' | 'field';
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  className,
  icon,
  suffix,
  isPassword = false,
  variant = 'field',
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation('components');
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const multilineHeightClass = useIsLargeText() ? 'min-h-48' : 'min-h-24';
  const focusBorderClass = isFocused ? 'border-primary' : 'border-transparent';
  return (
    <Field {...{ label, isLabelHidden, hint, error, className }}>
      <View
        className={clsx(
          FIELD_BOX_CLASSES,
          variant === 'surface' ? 'bg-surface' : 'bg-field',
          error ? 'border-danger' : focusBorderClass,
        )}
      >
        {icon && <Icon icon={icon} color="textMuted" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholder={isLabelHidden ? label : undefined}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          secureTextEntry={isPassword && !isRevealed}
          autoCapitalize={isPassword ? 'none' : undefined}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={clsx(
            'min-w-0 flex-1 px-0 py-3 font-rubik text-input',
            inputProps.multiline ? multilineHeightClass : 'min-h-12',
            inputProps.editable === false ? 'text-textMuted' : 'text-text',
          )}
          {...inputProps}
        />
        {suffix !== undefined && <Text color="textMuted">{suffix}</Text>}
        {isPassword && (
          <View className="-mr-2">
            <IconButton
              icon={isRevealed ? EyeOff : Eye}
              label={t(isRevealed ? 'hidePassword' : 'showPassword')}
              variant="plain"
              color="textMuted"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to a string field of a React Hook Form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
