import type { ComponentProps, ReactElement } from 'react';
import { getErrorMessage } from '../../../api/errorMessages';
import { Button } from '../../../components/Button';
import { showToast } from '../../../components/Toast';
import { useMe } from '../../../hooks/me';
import { useSignInEmail } from '../../auth/useSignInEmail';

/** Starts a password reset for the signed-in account. */
export function SendResetCodeButton(
  props: Omit<ComponentProps<typeof Button>, 'onPress'>,
): ReactElement {
  const { email } = useMe();
  const { sendEmail, pendingRequest } = useSignInEmail();
  return (
    <Button
      {...props}
      isLoading={pendingRequest !== undefined}
      onPress={() =>
        sendEmail({ email, isReset: true }).catch(error =>
          showToast(getErrorMessage(error), 'error'),
        )
      }
    />
  );
}
