import type { FeatureScreens } from '../screenConfig';

export type ChallengesParamList = Record<never, never>;

export const challengesScreens: FeatureScreens<ChallengesParamList> = {};
