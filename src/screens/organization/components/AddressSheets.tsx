import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetControlProps } from '../../../components/Sheet';
import { TextPromptSheet } from '../../../components/TextPromptSheet';
import { showToast } from '../../../components/Toast';
import {
  useLiftBlockByEmailMutation,
  useRemoveMemberByEmailMutation,
} from '../../../hooks/members';
import { emailSchema } from '../../auth/schemas';

const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export function RemoveByEmailSheet(
  sheetProps: SheetControlProps,
): ReactElement {
  const { t } = useTranslation('organization');
  const mutation = useRemoveMemberByEmailMutation();
  return (
    <TextPromptSheet
      {...sheetProps}
      title={t('removals.byEmail')}
      message={t('removals.byEmailMessage')}
      label={t('removals.email')}
      schema={emailSchema}
      inputProps={EMAIL_INPUT_PROPS}
      submitLabel={t('removals.byEmailConfirm')}
      isDestructive
      onSubmit={async email => {
        await mutation.mutateAsync(email);
        showToast(t('removals.byEmailDone'));
      }}
    />
  );
}

export function LiftByEmailSheet(sheetProps: SheetControlProps): ReactElement {
  const { t } = useTranslation('organization');
  const mutation = useLiftBlockByEmailMutation();
  return (
    <TextPromptSheet
      {...sheetProps}
      title={t('removals.liftByEmail')}
      message={t('removals.liftByEmailMessage')}
      label={t('removals.email')}
      schema={emailSchema}
      inputProps={EMAIL_INPUT_PROPS}
      submitLabel={t('removals.liftConfirm')}
      onSubmit={async email => {
        await mutation.mutateAsync(email);
        showToast(t('removals.liftByEmailDone'));
      }}
    />
  );
}
