import { AccountScreen } from '../../screens/account/AccountScreen';
import { ChangeEmailScreen } from '../../screens/account/ChangeEmailScreen';
import { ChangePasswordScreen } from '../../screens/account/ChangePasswordScreen';
import { ConfirmEmailScreen } from '../../screens/account/ConfirmEmailScreen';
import { DeleteAccountScreen } from '../../screens/account/DeleteAccountScreen';
import { PrivacyNoticeScreen } from '../../screens/account/PrivacyNoticeScreen';
import { CreateAccountScreen } from '../../screens/auth/CreateAccountScreen';
import { SetPasswordScreen } from '../../screens/auth/SetPasswordScreen';
import { SignInCodeScreen } from '../../screens/auth/SignInCodeScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { JoinOrganizationScreen } from '../../screens/onboarding/JoinOrganizationScreen';
import { WelcomeScreen } from '../../screens/onboarding/WelcomeScreen';
import { AppearanceScreen } from '../../screens/profile/AppearanceScreen';
import { BadgesScreen } from '../../screens/profile/BadgesScreen';
import { EditProfileScreen } from '../../screens/profile/EditProfileScreen';

export const signedOutRoutes = {
  SignIn: SignInScreen,
  CreateAccount: CreateAccountScreen,
};

export const passwordRoutes = {
  SetPassword: SetPasswordScreen,
};

export const onboardingRoutes = {
  Welcome: WelcomeScreen,
  JoinOrganization: JoinOrganizationScreen,
};

export const profileRoutes = {
  Appearance: AppearanceScreen,
  Badges: BadgesScreen,
  EditProfile: EditProfileScreen,
};

/** Screens for every signed-in account, with or without an organization. */
export const accountRoutes = {
  Account: AccountScreen,
  ChangeEmail: ChangeEmailScreen,
  ChangePassword: ChangePasswordScreen,
  ConfirmEmail: ConfirmEmailScreen,
  DeleteAccount: DeleteAccountScreen,
};

/** Screens for every stage. */
export const publicRoutes = {
  PrivacyNotice: PrivacyNoticeScreen,
  SignInCode: SignInCodeScreen,
};
