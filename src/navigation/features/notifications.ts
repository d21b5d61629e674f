import type { FeatureScreens } from '../screenConfig';

export type NotificationsParamList = Record<never, never>;

export const notificationsScreens: FeatureScreens<NotificationsParamList> = {};
