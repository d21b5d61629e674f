import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useConfirm } from '../../context/ConfirmContext';
import { useSession, useUserServices } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';
import { useStore } from '../../hooks/useStore';
import { UnsentEntryCounts } from './UnsentEntryCounts';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation('settings');
  const confirm = useConfirm();
  const toast = useToast();
  const { sessionManager } = useSession();
  const { userId, queues } = useUserServices();
  const hasUnsentEntries = useStore(queues.unsentCount) > 0;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function signOut(options?: { discardUnsentEntries: boolean }): Promise<void> {
    return sessionManager.signOut(userId, options).catch(toast.showError);
  }

  async function discardAndSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('signOut.discardTitle'),
      message: t('signOut.discardMessage'),
      confirmLabel: t('actions.delete'),
      destructive: true,
    });
    if (isConfirmed) await signOut({ discardUnsentEntries: true });
  }

  return (
    <>
      <ListRow icon="log-out" title={t('signOut.action')} onPress={() => setIsSheetOpen(true)} />
      <Sheet visible={isSheetOpen} title={t('signOut.title')} onClose={() => setIsSheetOpen(false)}>
        <AppText color="textSecondary">{t('signOut.message')}</AppText>
        {hasUnsentEntries ? (
          <>
            <Notice
              tone="amber"
              title={t('signOut.unsentTitle')}
              message={t('signOut.unsentMessage')}
            />
            <UnsentEntryCounts />
            <Button label={t('signOut.keep')} onPress={signOut} />
            <Button
              variant="text"
              tone="red"
              label={t('signOut.discard')}
              onPress={discardAndSignOut}
            />
          </>
        ) : (
          <Button label={t('signOut.action')} onPress={signOut} />
        )}
      </Sheet>
    </>
  );
}
