import type { FeatureScreens } from '../screenConfig';

export type ClassroomParamList = Record<never, never>;

export const classroomScreens: FeatureScreens<ClassroomParamList> = {};
