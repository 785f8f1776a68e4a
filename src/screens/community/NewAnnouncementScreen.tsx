import { zodResolver } from '@hookform/resolvers/zod';
import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { applyServerErrors } from '../../api/errorMessages';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateField } from '../../components/DateField';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Header } from '../../components/Header';
import { FormError } from '../../components/FormError';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SelectField } from '../../components/Select';
import { FormTextField } from '../../components/TextField';
import { showToast } from '../../components/Toast';
import { useCreateAnnouncementMutation } from '../../hooks/feed';
import { useIsHr } from '../../hooks/roles';
import { getToday } from '../../lib/dates';
import { formatTime } from '../../lib/format';
import {
  announcementSchema,
  getDefaultValues,
  getLocalTime,
} from './announcementForm';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

export function NewAnnouncementScreen({
  route,
}: StaticScreenProps<{ challengeId: string }>): ReactElement {
  const { t } = useTranslation('community', { keyPrefix: 'announcement' });
  const navigation = useNavigation();
  const isHr = useIsHr();
  const create = useCreateAnnouncementMutation(route.params.challengeId);
  const form = useForm({
    defaultValues: getDefaultValues(),
    resolver: zodResolver(announcementSchema),
  });
  const { control, formState } = form;
  const timing = useController({ control, name: 'timing' }).field;
  const date = useController({ control, name: 'date' }).field;
  const hour = useController({ control, name: 'hour' }).field;
  const isScheduled = timing.value === 'later';

  // `goBack` must run after the render that disables `DiscardGuard`.
  useEffect(() => {
    if (create.isSuccess) {
      navigation.goBack();
    }
  }, [create.isSuccess, navigation]);

  const submit = form.handleSubmit(announcement =>
    create.mutate(announcement, {
      onSuccess: () => showToast(t(isScheduled ? 'scheduled' : 'posted')),
      onError: error => applyServerErrors(error, form),
    }),
  );

  return (
    <Screen
      header={<Header title={t('title')} />}
      footer={
        <>
          <FormError control={control} />
          <Button
            label={t(isScheduled ? 'schedule' : 'post')}
            isLoading={create.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <Card>
        <FormTextField
          control={control}
          name="text"
          label={t('text')}
          hint={t(isHr ? 'hintHr' : 'hintLeader')}
          placeholder={t('placeholder')}
          multiline
        />
      </Card>
      <Card title={t('timing')}>
        <SegmentedControl
          role="radio"
          label={t('timing')}
          options={[
            { value: 'now', label: t('now') },
            { value: 'later', label: t('later') },
          ]}
          value={timing.value}
          onChange={timing.onChange}
        />
        {isScheduled && (
          <>
            <DateField
              label={t('date')}
              minimumDate={getToday()}
              value={date.value}
              onChange={date.onChange}
            />
            <SelectField
              label={t('time')}
              options={HOURS.map(value => ({
                value,
                label: formatTime(getLocalTime(date.value, value).valueOf()),
              }))}
              value={hour.value}
              onChange={hour.onChange}
              error={formState.errors.hour?.message}
            />
          </>
        )}
      </Card>
      <DiscardGuard isDirty={formState.isDirty && !create.isSuccess} />
    </Screen>
  );
}
