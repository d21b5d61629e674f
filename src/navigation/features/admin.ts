import type { FeatureScreens } from '../screenConfig';

export type AdminParamList = Record<never, never>;

export const adminScreens: FeatureScreens<AdminParamList> = {};
