import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { QueueFilter } from '../hooks/useReviewQueue';
import type { FeatureParamList } from './features';
import type { AuthParamList } from './features/auth';

export type TabParamList = {
  Showcase: undefined;
  Plan: undefined;
  DevelopmentRoom: undefined;
  TeacherHome: undefined;
  ReviewQueue: (QueueFilter & { showGraded?: boolean }) | undefined;
  ParentHome: { studentId: string } | undefined;
  Institution: undefined;
  Teachers: undefined;
  Pins: undefined;
  Materials: undefined;
  ThreadList: undefined;
};

export type RootStackParamList = AuthParamList &
  FeatureParamList & { Tabs: NavigatorScreenParams<TabParamList> | undefined };

export type TabName = keyof TabParamList;
export type ScreenName = keyof RootStackParamList;

export type ScreenProps<Name extends ScreenName> = StackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends TabName> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  ScreenProps<'Tabs'>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
