import { NotificationInboxScreen } from '../../screens/Notifications/NotificationInboxScreen';
import { ALL_ROLES, type FeatureScreens } from '../screenConfig';

export type NotificationsParamList = { NotificationInbox: undefined };

export const notificationsScreens: FeatureScreens<NotificationsParamList> = {
  NotificationInbox: { component: NotificationInboxScreen, roles: ALL_ROLES },
};
