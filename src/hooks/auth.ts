import { useMutation } from '@tanstack/react-query';
import {
  logIn,
  sendSignInEmail,
  verifyEmailSecret,
  type Credentials,
  type EmailSecret,
} from '../api/auth';
import { emailVerified, signInEmailSent } from '../store/onboardingSlice';
import type { Mutation } from './invalidatingMutation';
import { useRuntime } from './runtime';

export type SignInEmailRequest = {
  email: string;
  /** Whether the user chooses a new password once the address is verified. */
  isReset: boolean;
};

export function useSignInMutation(): Mutation<Credentials> {
  const { api, session } = useRuntime();
  return useMutation({
    mutationFn: async credentials =>
      session.start(await logIn(api, credentials)),
  });
}

export function useSendSignInEmailMutation(): Mutation<SignInEmailRequest> {
  const { api, store } = useRuntime();
  return useMutation({
    mutationFn: async ({ email, isReset }) => {
      await sendSignInEmail(api, email);
      store.dispatch(signInEmailSent({ isReset }));
    },
  });
}

export function useVerifyEmailMutation(): Mutation<EmailSecret> {
  const { api, session, store } = useRuntime();
  return useMutation({
    mutationFn: async secret => {
      await session.start(await verifyEmailSecret(api, secret));
      store.dispatch(emailVerified());
    },
  });
}

export function useSignOutMutation(): Mutation<void> {
  const { session } = useRuntime();
  return useMutation({ mutationFn: () => session.signOut() });
}
