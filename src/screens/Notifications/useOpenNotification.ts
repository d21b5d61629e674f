import { useNavigation } from '@react-navigation/native';
import type { Schemas } from '../../api/types';
import { useMarkNotificationRead } from '../../hooks/useNotifications';

export type NotificationLink = Pick<Schemas['Notification'], 'id' | 'target'>;

/** Returns a function that marks a notification as read and opens its target. */
export function useOpenNotification(): (notification: NotificationLink) => void {
  const navigation = useNavigation();
  const markRead = useMarkNotificationRead();

  return ({ id, target }) => {
    markRead.mutate({ params: { path: { notificationId: id } } });
    switch (target.type) {
      case 'thread':
        return navigation.navigate('Chat', { address: { threadId: target.threadId } });
      case 'recitation':
        return navigation.navigate('Feedback', { recitationId: target.recitationId });
      case 'piggyBank':
        return navigation.navigate('PiggyBank', { studentId: target.studentId });
      case 'radar':
        return navigation.navigate('Radar', { classId: target.classId });
      case 'staff':
        return navigation.navigate('Tabs', { screen: 'Teachers' }, { pop: true });
    }
  };
}
