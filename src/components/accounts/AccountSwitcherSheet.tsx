import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useConfirm } from '../../context/ConfirmContext';
import { useSession } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';
import { Button } from '../Button';
import { ListGroup } from '../ListGroup';
import { Pill } from '../Pill';
import { Sheet } from '../Sheet';
import { AccountRow } from './AccountRow';
import { UnlockAccountForm } from './UnlockAccountForm';

interface AccountSwitcherSheetProps {
  /** Skips the list and asks for this account's PIN or password. */
  initialUserId?: string;
  onClose: () => void;
}

/** Mount it to open it. The active account stays active until another one is unlocked. */
export function AccountSwitcherSheet({
  initialUserId,
  onClose,
}: AccountSwitcherSheetProps): ReactElement {
  const { t } = useTranslation('settings');
  const confirm = useConfirm();
  const toast = useToast();
  const { accounts, activeUserId, sessionManager } = useSession();
  const [selectedUserId, setSelectedUserId] = useState(initialUserId);
  const selectedAccount = accounts.find(({ id }) => id === selectedUserId);
  const appLock = selectedAccount && sessionManager.findAppLock(selectedAccount.id);

  function addAccount(): void {
    onClose();
    sessionManager.setAddingAccount(true);
  }

  async function removeAccount({ id, displayName }: Schemas['CurrentUser']): Promise<void> {
    const isConfirmed = await confirm({
      title: t('accounts.removeTitle', { name: displayName }),
      message: t('accounts.removeMessage'),
      confirmLabel: t('actions.remove'),
      destructive: true,
    });
    if (isConfirmed) await sessionManager.signOut(id).then(onClose, toast.showError);
  }

  if (selectedAccount && appLock) {
    return (
      <Sheet
        visible
        title={selectedAccount.displayName}
        subtitle={selectedAccount.username}
        onClose={onClose}
      >
        <UnlockAccountForm
          account={selectedAccount}
          appLock={appLock}
          onPinVerified={() => sessionManager.switchAccount(selectedAccount.id)}
          secondaryAction={{
            label: t('accounts.remove'),
            onPress: () => removeAccount(selectedAccount),
          }}
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      visible
      title={t('accounts.title')}
      subtitle={t('accounts.onThisPhone')}
      onClose={onClose}
    >
      <ListGroup plain>
        {accounts.map((account) =>
          account.id === activeUserId ? (
            <AccountRow
              key={account.id}
              account={account}
              status={<Pill tone="green" icon="checkmark" label={t('accounts.active')} />}
            />
          ) : (
            <AccountRow
              key={account.id}
              account={account}
              onPress={() => setSelectedUserId(account.id)}
            />
          ),
        )}
      </ListGroup>
      <Button variant="outline" icon="person-add" label={t('accounts.add')} onPress={addAccount} />
    </Sheet>
  );
}
