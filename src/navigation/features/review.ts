import type { FeatureScreens } from '../screenConfig';

export type ReviewParamList = {
  Review: { recitationId: string };
  ProgressGrid: { classId: string };
  MissedWords: { classId: string };
  TermReport: { classId: string; studentId?: string };
};

export const reviewScreens = {} as FeatureScreens<ReviewParamList>;
