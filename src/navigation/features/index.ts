import type { FeatureScreens } from '../screenConfig';
import { adminScreens, type AdminParamList } from './admin';
import { challengesScreens, type ChallengesParamList } from './challenges';
import { classroomScreens, type ClassroomParamList } from './classroom';
import { journeyScreens, type JourneyParamList } from './journey';
import { materialsScreens, type MaterialsParamList } from './materials';
import { messagesScreens, type MessagesParamList } from './messages';
import { notificationsScreens, type NotificationsParamList } from './notifications';
import { parentScreens, type ParentParamList } from './parent';
import { pinsScreens, type PinsParamList } from './pins';
import { planScreens, type PlanParamList } from './plan';
import { practiceScreens, type PracticeParamList } from './practice';
import { radarScreens, type RadarParamList } from './radar';
import { reviewScreens, type ReviewParamList } from './review';
import { rosterScreens, type RosterParamList } from './roster';
import { settingsScreens, type SettingsParamList } from './settings';

export type FeatureParamList = AdminParamList &
  ChallengesParamList &
  ClassroomParamList &
  JourneyParamList &
  MaterialsParamList &
  MessagesParamList &
  NotificationsParamList &
  ParentParamList &
  PinsParamList &
  PlanParamList &
  PracticeParamList &
  RadarParamList &
  ReviewParamList &
  RosterParamList &
  SettingsParamList;

export const featureScreens: FeatureScreens<FeatureParamList> = {
  ...adminScreens,
  ...challengesScreens,
  ...classroomScreens,
  ...journeyScreens,
  ...materialsScreens,
  ...messagesScreens,
  ...notificationsScreens,
  ...parentScreens,
  ...pinsScreens,
  ...planScreens,
  ...practiceScreens,
  ...radarScreens,
  ...reviewScreens,
  ...rosterScreens,
  ...settingsScreens,
};
