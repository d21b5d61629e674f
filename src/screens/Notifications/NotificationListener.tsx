import { useNavigation } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { usePlatform } from '../../context/PlatformContext';
import { useSession, useUserServices } from '../../context/SessionContext';
import { useRegisterDevice } from '../../hooks/useNotifications';
import { useSocketEvent } from '../../hooks/useSocketEvent';
import { useStore } from '../../hooks/useStore';
import type { RootStackParamList } from '../../navigation/types';
import { useTopScreenName } from '../../navigation/useTopScreenName';
import { messageKeys } from '../../services/messages/messageKeys';
import type { NotificationData } from '../../services/platformServices';
import { useOpenNotification, type NotificationLink } from './useOpenNotification';

/** Connects the active account's notifications to those of the operating system. */
export function NotificationListener(): null {
  useDeviceRegistration();
  useSystemNotifications();
  useNotificationTaps();
  return null;
}

function useDeviceRegistration(): void {
  const { deviceId } = useSession();
  const isConnected = useStore(useUserServices().socket.connectionState) === 'connected';
  const { mutate: registerDevice, isSuccess: isRegistered } = useRegisterDevice();

  useEffect(() => {
    if (isConnected && !isRegistered) registerDevice({ body: { token: deviceId } });
  }, [isConnected, isRegistered, registerDevice, deviceId]);
}

function useSystemNotifications(): void {
  const channelName = useTranslation('notifications').t('title');
  const { notifications } = usePlatform();
  const { userId, queryClient } = useUserServices();
  const navigation = useNavigation();

  useEffect(() => void notifications.configureChannel(channelName), [notifications, channelName]);

  function isOpenChat(target: Schemas['NotificationTarget']): boolean {
    const topRoute = navigation.getState()?.routes.at(-1);
    if (target.type !== 'thread' || topRoute?.name !== 'Chat') return false;
    const { address } = topRoute.params as RootStackParamList['Chat'];
    const openThreadId = queryClient.getQueryData(messageKeys.threadId(address));
    return focusManager.isFocused() && openThreadId === target.threadId;
  }

  async function showNotification({ id, title, body, target }: Schemas['Notification']) {
    if (isOpenChat(target) || (await notifications.getPermission()) !== 'granted') return;
    await notifications.show({ id, title, body, data: { userId, id, target } });
  }

  useSocketEvent('notification:new', (notification) => void showNotification(notification));
}

function useNotificationTaps(): void {
  const { notifications } = usePlatform();
  const { userId } = useUserServices();
  const { isAddingAccount } = useSession();
  const openNotification = useOpenNotification();
  const canNavigate = useTopScreenName() !== undefined && !isAddingAccount;

  const handleTap = useEffectEvent((data: NotificationData) => {
    // Another account on this phone may have received the notification.
    if (data.userId === userId) openNotification(data as NotificationLink);
  });

  useEffect(() => {
    if (canNavigate) return notifications.subscribeToTaps((data) => handleTap(data));
  }, [canNavigate, notifications]);
}
