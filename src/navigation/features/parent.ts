import type { FeatureScreens } from '../screenConfig';

export type ParentParamList = Record<never, never>;

export const parentScreens: FeatureScreens<ParentParamList> = {};
