import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getData } from '../api/client';
import type { Schemas } from '../api/types';
import { usePlatform } from '../context/PlatformContext';
import { useUserServices } from '../context/SessionContext';
import { messageKeys } from '../services/messages/messageKeys';
import type { PermissionStatus } from '../services/platformServices';
import { useApi, type ApiMutation } from './useApi';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useUnreadCounts(): Schemas['UnreadCounts'] {
  const { client } = useUserServices();
  const { data } = useQuery({
    queryKey: messageKeys.unreadCounts,
    queryFn: () => getData(client.GET('/unread-counts')),
  });
  return data ?? { messageCount: 0, notificationCount: 0 };
}

export function useNotifications(): PagedQuery<Schemas['Notification']> {
  return usePagedQuery({
    queryKey: messageKeys.notifications,
    fetchPage: (client, cursor) => client.GET('/notifications', { params: { query: { cursor } } }),
  });
}

export function useMarkNotificationRead(): ApiMutation<
  'put',
  '/notifications/{notificationId}/read'
> {
  return useApi().useMutation('put', '/notifications/{notificationId}/read');
}

export function useMarkAllNotificationsRead(): ApiMutation<'put', '/notifications/read'> {
  return useApi().useMutation('put', '/notifications/read');
}

export function useRegisterDevice(): ApiMutation<'put', '/notifications/device'> {
  return useApi().useMutation('put', '/notifications/device', { meta: { invalidate: false } });
}

interface NotificationPermission {
  /** Undefined until it has been read. */
  status: PermissionStatus | undefined;
  requestPermission: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const { t } = useTranslation('notifications');
  const { notifications } = usePlatform();
  const { data: status, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
    // It is read again when the user returns from the system settings.
    staleTime: 0,
    meta: { persist: false },
  });

  async function requestPermission(): Promise<void> {
    await notifications.configureChannel(t('title'));
    await notifications.requestPermission();
    await refetch();
  }

  return { status, requestPermission };
}
