import { CreateInstitutionScreen } from '../../screens/Auth/CreateInstitutionScreen';
import { ForgotPasswordScreen } from '../../screens/Auth/ForgotPasswordScreen';
import { RegisterScreen } from '../../screens/Auth/RegisterScreen';
import { SignInScreen } from '../../screens/Auth/SignInScreen';
import type { ScreenConfig } from '../screenConfig';

export type AuthParamList = {
  SignIn: undefined;
  Register: { institutionCode: string };
  ForgotPassword: { institutionCode: string; username: string };
  CreateInstitution: undefined;
};

/** A back swipe would leave the whole form, where the back button leaves one step. */
const multiStepOptions = { gestureEnabled: false };

/** Shown while signed out and while adding an account. The first screen is the initial one. */
export const authScreens: Record<keyof AuthParamList, ScreenConfig> = {
  SignIn: { component: SignInScreen },
  Register: { component: RegisterScreen, options: multiStepOptions },
  ForgotPassword: { component: ForgotPasswordScreen, options: multiStepOptions },
  CreateInstitution: { component: CreateInstitutionScreen, options: multiStepOptions },
};
