import type { FeatureScreens } from '../screenConfig';

export type JourneyParamList = Record<never, never>;

export const journeyScreens: FeatureScreens<JourneyParamList> = {};
