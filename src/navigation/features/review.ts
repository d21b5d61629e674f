import type { FeatureScreens } from '../screenConfig';

export type ReviewParamList = Record<never, never>;

export const reviewScreens: FeatureScreens<ReviewParamList> = {};
