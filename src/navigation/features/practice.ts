import { FeedbackScreen } from '../../screens/Student/FeedbackScreen';
import { PracticeScreen } from '../../screens/Student/PracticeScreen';
import { RecitationHistoryScreen } from '../../screens/Student/RecitationHistoryScreen';
import { ReciteScreen } from '../../screens/Student/ReciteScreen';
import { StudentPlanScreen } from '../../screens/Student/StudentPlanScreen';
import type { FeatureScreens } from '../screenConfig';

export type PracticeParamList = {
  /** `verseIndex` starts a loop on that verse. */
  Practice: { planItemId: string; verseIndex?: number };
  Recite: { planItemId: string; planItemTitle: string };
  Feedback: { recitationId: string };
  StudentPlan: { studentId: string };
  RecitationHistory: { studentId: string; planItemId?: string };
};

export const practiceScreens: FeatureScreens<PracticeParamList> = {
  Practice: { component: PracticeScreen, roles: ['student'] },
  Recite: { component: ReciteScreen, roles: ['student'], options: { gestureEnabled: false } },
  Feedback: { component: FeedbackScreen, roles: ['student', 'parent'] },
  StudentPlan: { component: StudentPlanScreen, roles: ['student', 'parent', 'teacher'] },
  RecitationHistory: {
    component: RecitationHistoryScreen,
    roles: ['student', 'parent', 'teacher'],
  },
};
