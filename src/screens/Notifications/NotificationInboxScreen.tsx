import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { NOTIFICATION_APPEARANCE } from '../../components/notificationAppearance';
import { NotificationPermissionNotice } from '../../components/NotificationPermissionNotice';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { useCurrentUser } from '../../context/SessionContext';
import { makeStyles } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import {
  useMarkAllNotificationsRead,
  useNotificationPermission,
  useNotifications,
  useUnreadCounts,
} from '../../hooks/useNotifications';
import { useFormatters } from '../../utils/useFormatters';
import { useOpenNotification } from './useOpenNotification';

export function NotificationInboxScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  const { role } = useCurrentUser();
  const toast = useToast();
  const notifications = useNotifications();
  const { notificationCount: unreadCount } = useUnreadCounts();
  const { status: permissionStatus = 'granted' } = useNotificationPermission();
  const markAllRead = useMarkAllNotificationsRead();
  const openNotification = useOpenNotification();
  const staffRole = role === 'teacher' || role === 'admin' ? role : undefined;

  return (
    <Screen
      title={t('title')}
      subtitle={unreadCount > 0 ? t('unreadCount', { count: unreadCount }) : null}
      scroll={false}
      actions={
        unreadCount > 0 && (
          <IconButton
            icon="checkmark-done"
            label={t('markAllRead')}
            busy={markAllRead.isPending}
            onPress={() => markAllRead.mutate({}, { onError: toast.showError })}
          />
        )
      }
    >
      <QueryList
        query={notifications}
        getItems={(items) => items}
        getKey={(notification) => notification.id}
        header={permissionStatus !== 'granted' && <NotificationPermissionNotice />}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        empty={
          <EmptyState
            illustration="bell"
            title={t('emptyTitle')}
            message={t('emptyMessage', { context: staffRole })}
          />
        }
      />
    </Screen>
  );
}

interface NotificationRowProps {
  notification: Schemas['Notification'];
  onPress: () => void;
}

function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { t } = useTranslation('notifications');
  const { formatTimeOrDay } = useFormatters();
  const styles = useStyles();
  const isUnread = notification.readAt === null;

  return (
    <ListRow
      card
      {...NOTIFICATION_APPEARANCE[notification.category]}
      title={notification.title}
      subtitle={notification.body}
      onPress={onPress}
      trailing={
        <View style={styles.status}>
          <AppText compact variant="small" color={isUnread ? 'accent' : 'textMuted'}>
            {formatTimeOrDay(notification.createdAt)}
          </AppText>
          {isUnread && <View role="img" aria-label={t('unread')} style={styles.unreadDot} />}
        </View>
      }
    />
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  status: { alignItems: 'flex-end', gap: spacing.sm },
  unreadDot: { width: 10, height: 10, borderRadius: radii.full, backgroundColor: colors.brand },
}));
