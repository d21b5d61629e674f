import { AboutScreen } from '../../screens/Settings/AboutScreen';
import { AccountDeletionScreen } from '../../screens/Settings/AccountDeletionScreen';
import { AppLockSettingsScreen } from '../../screens/Settings/AppLock/AppLockSettingsScreen';
import { ChangePasswordScreen } from '../../screens/Settings/ChangePasswordScreen';
import { NotificationSettingsScreen } from '../../screens/Settings/NotificationSettingsScreen';
import { PasswordResetsScreen } from '../../screens/Settings/PasswordResetsScreen';
import { PrivacyScreen } from '../../screens/Settings/PrivacyScreen';
import { ProfileScreen } from '../../screens/Settings/ProfileScreen';
import { SettingsScreen } from '../../screens/Settings/SettingsScreen';
import { ALL_ROLES, type FeatureScreens } from '../screenConfig';

export type SettingsParamList = {
  Settings: undefined;
  Profile: undefined;
  NotificationSettings: undefined;
  AppLockSettings: undefined;
  ChangePassword: undefined;
  PasswordResets: undefined;
  Privacy: undefined;
  About: undefined;
  AccountDeletion: undefined;
};

export const settingsScreens: FeatureScreens<SettingsParamList> = {
  Settings: { component: SettingsScreen, roles: ALL_ROLES },
  Profile: { component: ProfileScreen, roles: ALL_ROLES },
  NotificationSettings: { component: NotificationSettingsScreen, roles: ALL_ROLES },
  AppLockSettings: { component: AppLockSettingsScreen, roles: ALL_ROLES },
  ChangePassword: { component: ChangePasswordScreen, roles: ALL_ROLES },
  PasswordResets: { component: PasswordResetsScreen, roles: ALL_ROLES },
  Privacy: { component: PrivacyScreen, roles: ALL_ROLES },
  About: { component: AboutScreen, roles: ALL_ROLES },
  AccountDeletion: { component: AccountDeletionScreen, roles: ALL_ROLES },
};
