import type { QueueFilter } from '../../hooks/useReviewQueue';
import { MissedWordsScreen } from '../../screens/Teacher/MissedWordsScreen';
import { ProgressGridScreen } from '../../screens/Teacher/ProgressGridScreen';
import { ReviewScreen } from '../../screens/Teacher/ReviewScreen';
import { TermReportScreen } from '../../screens/Teacher/TermReportScreen';
import type { FeatureScreens } from '../screenConfig';

export type ReviewParamList = {
  Review: { recitationId: string; queueFilter?: QueueFilter };
  ProgressGrid: { classId: string };
  MissedWords: { classId: string };
  TermReport: { classId: string; studentId?: string };
};

export const reviewScreens: FeatureScreens<ReviewParamList> = {
  Review: { component: ReviewScreen, roles: ['teacher'] },
  ProgressGrid: { component: ProgressGridScreen, roles: ['teacher'] },
  MissedWords: { component: MissedWordsScreen, roles: ['teacher'] },
  TermReport: { component: TermReportScreen, roles: ['teacher'] },
};
