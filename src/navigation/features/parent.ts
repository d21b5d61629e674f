import { CoStudyHistoryScreen } from '../../screens/Parent/CoStudyHistoryScreen';
import { TimelineScreen } from '../../screens/Parent/TimelineScreen';
import type { FeatureScreens } from '../screenConfig';

export type ParentParamList = {
  Timeline: { studentId: string; studentName: string };
  CoStudyHistory: { studentId: string };
};

export const parentScreens: FeatureScreens<ParentParamList> = {
  Timeline: { component: TimelineScreen, roles: ['parent'] },
  CoStudyHistory: { component: CoStudyHistoryScreen, roles: ['parent', 'teacher'] },
};
