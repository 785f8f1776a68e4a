import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Field } from '../../components/Field';
import { FormError } from '../../components/FormError';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useMembership, useUpdateMeMutation } from '../../hooks/me';
import { useServerForm } from '../../hooks/useServerForm';
import { IdentityFields, identitySchema } from './components/IdentityFields';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const { alias, avatar, role, teamName } = useMembership().member;
  const updateMe = useUpdateMeMutation();
  const { form, control, isSubmitting, submit } = useServerForm({
    schema: identitySchema,
    defaultValues: { alias, avatar },
    async onSubmit(identity) {
      await updateMe.mutateAsync(identity);
      showToast(t('identity.saved'));
      navigation.goBack();
    },
  });
  const { isDirty } = form.formState;
  return (
    <Screen
      header={<Header title={t('edit')} />}
      footer={
        <>
          <FormError control={control} />
          <Button
            label={t('identity.save')}
            isLoading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <IdentityFields control={control}>
        <Field
          label={t('identity.team')}
          hint={t(
            role === 'hr' ? 'identity.teamHintForHr' : 'identity.teamHint',
          )}
        >
          <Text className="px-1">{teamName}</Text>
        </Field>
      </IdentityFields>
      <DiscardGuard isDirty={isDirty && !isSubmitting} />
    </Screen>
  );
}
