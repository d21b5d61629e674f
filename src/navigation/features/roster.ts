import type { FeatureScreens } from '../screenConfig';

export type RosterParamList = Record<never, never>;

export const rosterScreens: FeatureScreens<RosterParamList> = {};
