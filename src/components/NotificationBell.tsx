import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadCounts } from '../hooks/useNotifications';
import { IconButton } from './IconButton';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const { notificationCount } = useUnreadCounts();

  return (
    <IconButton
      icon="notifications-outline"
      label={t('title')}
      badgeCount={notificationCount}
      onPress={() => navigation.navigate('NotificationInbox')}
    />
  );
}
