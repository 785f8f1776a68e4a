import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { InviteLookup } from '../../api/membership';
import { Button } from '../../components/Button';
import { FormError } from '../../components/FormError';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SelectField } from '../../components/Select';
import { showToast } from '../../components/Toast';
import { useJoinOrganizationMutation } from '../../hooks/membership';
import { useServerForm } from '../../hooks/useServerForm';
import { i18n } from '../../i18n';
import {
  IdentityFields,
  identitySchema,
} from '../profile/components/IdentityFields';

const schema = identitySchema.extend({
  teamId: z.string().min(1, i18n.t('onboarding:profile.teamRequired')),
});

function getInitialTeamId({ teamId, teams }: InviteLookup): string {
  const onlyTeam = teams.length === 1 ? teams[0] : undefined;
  return teamId ?? onlyTeam?.id ?? '';
}

export function JoinOrganizationScreen({
  route,
}: StaticScreenProps<{ code: string; invite: InviteLookup }>): ReactElement {
  const { t } = useTranslation('onboarding');
  const { code, invite } = route.params;
  const name = invite.organizationName;
  const joinOrganization = useJoinOrganizationMutation();
  const { control, isSubmitting, submit } = useServerForm({
    schema,
    defaultValues: {
      alias: invite.suggestedAlias,
      avatar: invite.suggestedAvatar,
      teamId: getInitialTeamId(invite),
    },
    async onSubmit(values) {
      await joinOrganization.mutateAsync({ code, ...values });
      showToast(t('profile.joined', { name }));
    },
  });
  const team = useController({ control, name: 'teamId' });
  return (
    <Screen
      header={<Header title={t('profile.header', { name })} />}
      footer={
        <>
          <FormError control={control} />
          <Button
            label={t('profile.submit')}
            isLoading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <IdentityFields control={control}>
        <SelectField
          label={t('profile.team')}
          placeholder={t('profile.teamPlaceholder')}
          options={invite.teams.map(option => ({
            value: option.id,
            label: option.name,
          }))}
          value={team.field.value}
          onChange={team.field.onChange}
          error={team.fieldState.error?.message}
        />
      </IdentityFields>
    </Screen>
  );
}
