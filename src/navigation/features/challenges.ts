import { ChallengeDetailScreen } from '../../screens/Challenges/ChallengeDetailScreen';
import { ChallengesScreen } from '../../screens/Challenges/ChallengesScreen';
import { EditChallengeScreen } from '../../screens/Challenges/EditChallengeScreen';
import { NewChallengeScreen } from '../../screens/Challenges/NewChallengeScreen';
import type { FeatureScreens } from '../screenConfig';

export type ChallengesParamList = {
  Challenges: { classId: string };
  ChallengeDetail: { challengeId: string };
  NewChallenge: { classId: string };
  EditChallenge: { challengeId: string };
};

export const challengesScreens: FeatureScreens<ChallengesParamList> = {
  Challenges: { component: ChallengesScreen, roles: ['teacher'] },
  ChallengeDetail: { component: ChallengeDetailScreen, roles: ['teacher', 'student'] },
  NewChallenge: { component: NewChallengeScreen, roles: ['teacher'] },
  EditChallenge: { component: EditChallengeScreen, roles: ['teacher'] },
};
