import { SignInScreen } from '../../screens/Auth/SignInScreen';
import type { ScreenConfig } from '../screenConfig';

export type AuthParamList = {
  SignIn: undefined;
};

/** Shown while signed out and while adding an account. The first screen is the initial one. */
export const authScreens: Record<keyof AuthParamList, ScreenConfig> = {
  SignIn: { component: SignInScreen },
};
