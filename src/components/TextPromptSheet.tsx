import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { z } from 'zod';
import { getErrorMessage } from '../api/errorMessages';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet, type SheetControlProps } from './Sheet';
import { Text } from './Text';
import { FormTextField } from './TextField';

interface TextPromptSheetProps extends SheetControlProps {
  title: string;
  message?: string;
  leading?: ReactNode;
  label: string;
  initialText?: string;
  inputProps?: Pick<
    TextInputProps,
    'autoCapitalize' | 'autoCorrect' | 'inputMode' | 'placeholder'
  >;
  schema: z.ZodType<string, string>;
  submitLabel: string;
  isDestructive?: boolean;
  /** The sheet closes when the promise resolves, and shows the error when it rejects. */
  onSubmit: (text: string) => Promise<void>;
}

/** A sheet with one text field. Closing it with unsaved text requires confirmation. */
export function TextPromptSheet({
  message,
  label,
  initialText = '',
  inputProps,
  schema,
  submitLabel,
  isDestructive = false,
  onSubmit,
  onClose,
  ...sheetProps
}: TextPromptSheetProps): ReactElement {
  const { t } = useTranslation('components');
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const {
    control,
    formState: { isDirty, isSubmitting },
    handleSubmit,
    reset,
    setError,
  } = useForm({
    defaultValues: { text: initialText },
    resolver: zodResolver(z.object({ text: schema })),
  });

  const closeSheet = (): void => {
    onClose();
    setIsConfirmingDiscard(false);
    reset();
  };

  const submitText = handleSubmit(async ({ text }) => {
    try {
      await onSubmit(text);
      closeSheet();
    } catch (error) {
      setError('text', { message: getErrorMessage(error) });
    }
  });

  return (
    <Sheet
      {...sheetProps}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : closeSheet}
      footer={
        isConfirmingDiscard ? (
          <>
            <Notice tone="warning" message={t('discard.title')} />
            <Button
              label={t('discard.confirm')}
              variant="danger"
              onPress={closeSheet}
            />
            <Button
              label={t('discard.cancel')}
              variant="neutral"
              onPress={() => setIsConfirmingDiscard(false)}
            />
          </>
        ) : (
          <Button
            label={submitLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isSubmitting}
            onPress={submitText}
          />
        )
      }
    >
      {message !== undefined && <Text color="textMuted">{message}</Text>}
      <FormTextField
        {...inputProps}
        control={control}
        name="text"
        label={label}
        returnKeyType="done"
        onSubmitEditing={isSubmitting ? undefined : () => submitText()}
      />
    </Sheet>
  );
}
