import { AwardsScreen } from '../../screens/Rewards/AwardsScreen';
import { PiggyBankScreen } from '../../screens/Rewards/PiggyBankScreen';
import { PointHistoryScreen } from '../../screens/Rewards/PointHistoryScreen';
import type { FeatureScreens } from '../screenConfig';

export type JourneyParamList = {
  PiggyBank: { studentId: string };
  Awards: { studentId: string };
  PointHistory: { studentId: string };
};

export const journeyScreens: FeatureScreens<JourneyParamList> = {
  PiggyBank: { component: PiggyBankScreen, roles: ['student', 'parent', 'teacher'] },
  Awards: { component: AwardsScreen, roles: ['student', 'parent', 'teacher'] },
  PointHistory: { component: PointHistoryScreen, roles: ['student', 'parent', 'teacher'] },
};
