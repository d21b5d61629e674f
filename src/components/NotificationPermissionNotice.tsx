import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../context/PlatformContext';
import { useNotificationPermission } from '../hooks/useNotifications';
import { Notice } from './Notice';

/** Requests the permission, or opens the system settings. Renders nothing once it is granted. */
export function NotificationPermissionNotice(): ReactElement | null {
  const { t } = useTranslation('notifications');
  const { openSettings } = usePlatform();
  const { status, requestPermission } = useNotificationPermission();
  if (status === undefined || status === 'granted') return null;

  return (
    <Notice
      icon={status === 'denied' ? 'notifications-off' : 'notifications'}
      message={t(`permission.${status}.message`)}
      action={{
        label: t(`permission.${status}.action`),
        onPress: status === 'denied' ? openSettings : requestPermission,
      }}
    />
  );
}
