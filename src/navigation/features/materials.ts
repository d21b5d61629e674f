import type { FeatureScreens } from '../screenConfig';

export type MaterialsParamList = Record<never, never>;

export const materialsScreens: FeatureScreens<MaterialsParamList> = {};
