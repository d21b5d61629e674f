import type { FeatureScreens } from '../screenConfig';

export type PlanParamList = Record<never, never>;

export const planScreens: FeatureScreens<PlanParamList> = {};
