import { AccountLoadingScreen } from '../../screens/auth/AccountLoadingScreen';
import { OnboardingChildScreen } from '../../screens/auth/OnboardingChildScreen';
import { OnboardingProfileScreen } from '../../screens/auth/OnboardingProfileScreen';
import { PasswordResetScreen } from '../../screens/auth/PasswordResetScreen';
import { PlanInactiveScreen } from '../../screens/auth/PlanInactiveScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { SignUpScreen } from '../../screens/auth/SignUpScreen';
import { DataDeletionScreen } from '../../screens/settings/DataDeletionScreen';
import { Stack } from '../Stack';

export type AuthParamList = {
  SignIn: undefined;
  SignUp: { email: string };
  PasswordReset: { email: string };
  AccountLoading: undefined;
  PlanInactive: undefined;
  InactiveDataDeletion: undefined;
  OnboardingProfile: undefined;
  OnboardingChild: undefined;
};

/** The only screens that exist in each phase before Home. */
export const gateScreens = {
  signedOut: (
    <>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
    </>
  ),
  loading: <Stack.Screen name="AccountLoading" component={AccountLoadingScreen} />,
  planInactive: (
    <>
      <Stack.Screen name="PlanInactive" component={PlanInactiveScreen} />
      <Stack.Screen name="InactiveDataDeletion" component={DataDeletionScreen} />
    </>
  ),
  onboarding: (
    <>
      <Stack.Screen name="OnboardingProfile" component={OnboardingProfileScreen} />
      <Stack.Screen name="OnboardingChild" component={OnboardingChildScreen} />
    </>
  ),
};
