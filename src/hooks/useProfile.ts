import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../api/types';
import { usePreferences } from '../context/PreferencesContext';
import { useCurrentUser, useSession, useUserServices } from '../context/SessionContext';
import { useToast } from '../context/ToastContext';
import { useApi, type ApiMutation, type ApiQuery } from './useApi';
import { useAwaitedRefetch } from './useAwaitedRefetch';
import { useStore } from './useStore';

export function useProfile(): ApiQuery<Schemas['Profile']> {
  return useApi().useQuery('get', '/me/profile');
}

export function useSetDisplayName(): ApiMutation<'put', '/me/display-name'> {
  const { sessionManager } = useSession();
  return useApi().useMutation('put', '/me/display-name', {
    onSuccess: (user) => sessionManager.updateUser(user),
  });
}

export function useSaveNotificationSetting(): ApiMutation<'patch', '/me/notification-settings'> {
  return useApi().useMutation(
    'patch',
    '/me/notification-settings',
    useAwaitedRefetch('/me/profile'),
  );
}

export function useChangePassword(): ApiMutation<'put', '/me/password'> {
  return useApi().useMutation('put', '/me/password');
}

export function usePasswordResets(): ApiQuery<{ items: Schemas['PasswordReset'][] }> {
  return useApi().useQuery('get', '/me/password-resets');
}

/** Signing out unmounts the calling screen, so the hook shows the success message. */
export function useDeleteAccount(): ApiMutation<'post', '/me/deletion'> {
  const { t } = useTranslation('settings');
  const { sessionManager } = useSession();
  const { userId } = useUserServices();
  const toast = useToast();
  return useApi().useMutation('post', '/me/deletion', {
    meta: { invalidate: false },
    async onSuccess() {
      await sessionManager.signOut(userId, { discardUnsentEntries: true });
      toast.showSuccess(t('deletion.success'));
    },
  });
}

/** Saves the phone's language as the account's whenever they differ and the server is reachable. */
export function useLanguageSync(): void {
  const { language } = usePreferences();
  const accountLanguage = useCurrentUser().language;
  const { sessionManager } = useSession();
  const isConnected = useStore(useUserServices().socket.connectionState) === 'connected';
  const { mutate: saveLanguage } = useApi().useMutation('put', '/me/language', {
    onSuccess: (user) => sessionManager.updateUser(user),
  });

  useEffect(() => {
    if (isConnected && language !== accountLanguage) saveLanguage({ body: { language } });
  }, [isConnected, language, accountLanguage, saveLanguage]);
}
