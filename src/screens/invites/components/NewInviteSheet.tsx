import { zodResolver } from '@hookform/resolvers/zod';
import admissionTickets from '@iconify-icons/fluent-emoji-flat/admission-tickets';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { applyServerErrors } from '../../../api/errorMessages';
import type { Invite } from '../../../api/invites';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/Field';
import { IllustrationTile } from '../../../components/Illustration';
import { FormError } from '../../../components/FormError';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SelectField } from '../../../components/Select';
import { Sheet, type SheetControlProps } from '../../../components/Sheet';
import { FormTextField } from '../../../components/TextField';
import { runAfterSheetCloses } from '../../../components/sheetDismissal';
import { useCreateInviteMutation } from '../../../hooks/invites';
import { useTeamOptions } from '../../../hooks/teams';
import { formatQuantity } from '../../../i18n/formatters';
import { createIntegerSchema } from '../../../i18n/schemas';

const LIFETIMES_IN_DAYS = [1, 7, 30, 90];

const inviteSchema = z.object({
  lifetimeInDays: z.string().transform(Number),
  maxUses: createIntegerSchema({ min: 1, max: 100_000 }),
  teamId: z.string().nullable(),
});

const DEFAULT_VALUES: z.input<typeof inviteSchema> = {
  lifetimeInDays: '30',
  maxUses: '100',
  teamId: null,
};

interface NewInviteSheetProps extends SheetControlProps {
  /** Called once this sheet has closed, so it may open another. */
  onCreated: (invite: Invite) => void;
}

/** Keeps its input when it is closed without creating an invite. */
export function NewInviteSheet({
  onCreated,
  ...sheetProps
}: NewInviteSheetProps): ReactElement {
  const { t } = useTranslation('invites');
  const teamOptions = useTeamOptions();
  const mutation = useCreateInviteMutation();
  const form = useForm({
    defaultValues: DEFAULT_VALUES,
    resolver: zodResolver(inviteSchema),
  });
  const {
    control,
    formState: { errors },
  } = form;
  const { field: lifetime } = useController({
    control,
    name: 'lifetimeInDays',
  });
  const { field: team } = useController({ control, name: 'teamId' });

  const submitForm = form.handleSubmit(({ lifetimeInDays, ...limits }) =>
    mutation.mutate(
      {
        ...limits,
        expiresAt: dayjs().add(lifetimeInDays, 'day').toISOString(),
      },
      {
        onSuccess: invite => {
          sheetProps.onClose();
          form.reset();
          runAfterSheetCloses(() => onCreated(invite));
        },
        onError: error => applyServerErrors(error, form),
      },
    ),
  );

  return (
    <Sheet
      {...sheetProps}
      title={t('create')}
      leading={<IllustrationTile source={admissionTickets} />}
      footer={
        <>
          <FormError control={control} />
          <Button
            label={t('form.submit')}
            isLoading={mutation.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <Field label={t('form.lifetime')}>
        <SegmentedControl
          label={t('form.lifetime')}
          options={LIFETIMES_IN_DAYS.map(dayCount => ({
            value: String(dayCount),
            label: formatQuantity(dayCount, 'days'),
          }))}
          value={lifetime.value}
          onChange={lifetime.onChange}
        />
      </Field>
      <FormTextField
        control={control}
        name="maxUses"
        label={t('form.maxUses')}
        inputMode="numeric"
      />
      <SelectField
        label={t('form.team')}
        hint={t('form.teamHint')}
        error={errors.teamId?.message}
        options={[{ value: null, label: t('form.noTeam') }, ...teamOptions]}
        value={team.value}
        onChange={team.onChange}
      />
    </Sheet>
  );
}
