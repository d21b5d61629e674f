import type { FeatureScreens } from '../screenConfig';

export type SettingsParamList = Record<never, never>;

export const settingsScreens: FeatureScreens<SettingsParamList> = {};
