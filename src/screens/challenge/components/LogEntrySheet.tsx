import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Challenge } from '../../../api/challenges';
import { applyServerErrors } from '../../../api/errorMessages';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/Field';
import { FormError } from '../../../components/FormError';
import { KindTile } from '../../../components/Illustration';
import { Sheet, type SheetControlProps } from '../../../components/Sheet';
import { showToast } from '../../../components/Toast';
import { useLogEntry } from '../../../hooks/entries';
import { formatQuantity } from '../../../i18n/formatters';
import type { ManualKind } from '../../../lib/challengeKinds';
import { getToday, type IsoDate } from '../../../lib/dates';
import { listLoggableDates } from '../../../lib/loggableDates';
import { AmountInput } from './AmountInput';
import { DateStrip } from './DateStrip';
import { EntryHints } from './EntryHints';
import { createEntrySchema } from './entrySchema';

interface LogEntrySheetProps extends SheetControlProps {
  challenge: Challenge;
  /** The latest date that counts, by default. */
  initialDate?: IsoDate;
}

export function LogEntrySheet(props: LogEntrySheetProps): ReactElement | null {
  const { kind } = props.challenge;
  return kind === 'quiz' ? null : <EntryForm {...props} kind={kind} />;
}

/** The form's state is outside the sheet's children, so closing the sheet keeps a typed amount. */
function EntryForm({
  challenge,
  kind,
  initialDate,
  isOpen,
  onClose,
}: LogEntrySheetProps & { kind: ManualKind }): ReactElement {
  const { t } = useTranslation('logEntry');
  const logEntry = useLogEntry();
  const dates = listLoggableDates(challenge, getToday());
  const defaultDate = initialDate ?? dates.at(-1) ?? getToday();
  const form = useForm({
    defaultValues: { date: defaultDate, value: '' },
    resolver: zodResolver(createEntrySchema(kind, dates)),
  });
  const { control, setValue, clearErrors } = form;
  const { errors, isSubmitting } = form.formState;
  const { field: dateField } = useController({ control, name: 'date' });
  const { field: valueField } = useController({ control, name: 'value' });

  // Only opening sets the date: `defaultDate` changes at midnight, also while the sheet is open.
  const prepareForm = useEffectEvent(() => {
    setValue('date', defaultDate);
    clearErrors();
  });
  useEffect(() => {
    if (isOpen) {
      prepareForm();
    }
  }, [isOpen]);

  const saveEntry = form.handleSubmit(async ({ date, value }) => {
    try {
      const result = await logEntry({
        challengeId: challenge.id,
        challengeTitle: challenge.title,
        date,
        value,
        metric: challenge.metric,
      });
      onClose();
      form.reset({ date, value: '' });
      if (result === 'pending') {
        showToast(t('pending'), 'info');
      } else {
        showToast(
          t('saved', { amount: formatQuantity(value, challenge.metric) }),
        );
      }
    } catch (error) {
      applyServerErrors(error, form);
    }
  });

  const fieldError = errors.value?.message ?? errors.date?.message;
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`title.${kind}`)}
      subtitle={challenge.title}
      leading={<KindTile kind={kind} size={44} />}
      footer={
        <>
          {/* Errors render in the footer, which stays visible above the keyboard. */}
          {fieldError !== undefined && (
            <View className="items-center pb-1">
              <FieldError message={fieldError} />
            </View>
          )}
          <FormError control={control} />
          <Button
            label={t('save')}
            isLoading={isSubmitting}
            onPress={saveEntry}
          />
        </>
      }
    >
      <DateStrip
        dates={dates}
        value={dateField.value}
        onChange={dateField.onChange}
      />
      <AmountInput
        kind={kind}
        value={valueField.value}
        hasError={errors.value !== undefined}
        onChange={valueField.onChange}
        onSubmit={saveEntry}
      />
      <EntryHints challenge={challenge} date={dateField.value} />
    </Sheet>
  );
}
