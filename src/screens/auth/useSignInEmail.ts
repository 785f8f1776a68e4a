import { useNavigation } from '@react-navigation/native';
import {
  useSendSignInEmailMutation,
  type SignInEmailRequest,
} from '../../hooks/auth';

interface SignInEmail {
  /** Sends the e-mail, then opens the screen that verifies its code. */
  sendEmail: (request: SignInEmailRequest) => Promise<void>;
  pendingRequest: SignInEmailRequest | undefined;
}

export function useSignInEmail(): SignInEmail {
  const navigation = useNavigation();
  const { mutateAsync, isPending, variables } = useSendSignInEmailMutation();
  return {
    async sendEmail(request) {
      await mutateAsync(request);
      navigation.navigate('SignInCode', request);
    },
    pendingRequest: isPending ? variables : undefined,
  };
}
