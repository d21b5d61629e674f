import type { FeatureScreens } from '../screenConfig';

export type RadarParamList = Record<never, never>;

export const radarScreens: FeatureScreens<RadarParamList> = {};
