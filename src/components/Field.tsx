import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useIsLargeText } from './useIsLargeText';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

export function FieldError({ message }: { message: string }): ReactElement {
  const isLargeText = useIsLargeText();
  useAnnouncement(message);
  return (
    <View className="flex-row gap-1.5 px-1">
      <View className={isLargeText ? 'pt-2.5' : 'pt-0.5'}>
        <Icon icon={CircleAlert} color="danger" size={15} />
      </View>
      <Text variant="caption" color="danger" role="alert" className="shrink">
        {message}
      </Text>
    </View>
  );
}

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  className,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View className={clsx('gap-1.5', className)}>
      {!isLabelHidden && (
        <Text variant="caption" weight="medium" color="text" className="px-1">
          {label}
        </Text>
      )}
      {children}
      {error ? <FieldError message={error} /> : null}
      {!error && hint !== undefined && (
        <Text variant="caption" className="px-1">
          {hint}
        </Text>
      )}
    </View>
  );
}

export const FIELD_BOX_CLASSES =
  'min-h-13 flex-row items-center gap-2.5 rounded-field border-2 px-3';

interface PickerFieldProps extends FieldProps {
  /** The chosen value as text, or undefined before a choice. */
  valueText: string | undefined;
  placeholder?: string;
  icon: LucideIcon;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A field that opens a picker. */
export function PickerField({
  valueText,
  placeholder,
  icon,
  isDisabled = false,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation('components');
  const value = valueText ?? placeholder ?? t('choose');
  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={t('labelledValue', { label: fieldProps.label, value })}
        disabled={isDisabled}
        onPress={onPress}
        className={clsx(
          FIELD_BOX_CLASSES,
          'bg-field active:opacity-70',
          fieldProps.error ? 'border-danger' : 'border-transparent',
        )}
      >
        <Text
          color={valueText === undefined || isDisabled ? 'textMuted' : 'text'}
          className="flex-1 py-2"
        >
          {value}
        </Text>
        {!isDisabled && <Icon icon={icon} color="textMuted" />}
      </Pressable>
    </Field>
  );
}
