import type { FeatureScreens } from '../screenConfig';

export type PracticeParamList = Record<never, never>;

export const practiceScreens: FeatureScreens<PracticeParamList> = {};
