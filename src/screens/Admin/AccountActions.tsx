import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PersonPinSheet } from '../../components/PersonPinSheet';
import { ResetPinSheet } from '../../components/ResetPinSheet';

interface AccountActionsProps {
  displayName: string;
  /** Null if no registration PIN can be issued for the person. */
  pinTarget: { studentId: string } | { userId: string } | null;
  /** Null if the person has no password to reset. */
  resetUserId: string | null;
  /** Rows above the PIN actions. */
  children: ReactNode;
}

export function AccountActions({
  displayName,
  pinTarget,
  resetUserId,
  children,
}: AccountActionsProps): ReactElement {
  const { t } = useTranslation('admin');
  const [openSheet, setOpenSheet] = useState<'pin' | 'reset' | null>(null);
  const sheetProps = { displayName, onClose: () => setOpenSheet(null) };

  return (
    <>
      <ListGroup>
        {children}
        {pinTarget && (
          <ListRow
            icon="key"
            tone="amber"
            title={t('account.pin')}
            subtitle={t('account.pinHint')}
            onPress={() => setOpenSheet('pin')}
          />
        )}
        {resetUserId !== null && (
          <ListRow
            icon="lock-open"
            tone="violet"
            title={t('account.reset')}
            subtitle={t('account.resetHint')}
            onPress={() => setOpenSheet('reset')}
          />
        )}
      </ListGroup>
      {openSheet === 'pin' && pinTarget && <PersonPinSheet target={pinTarget} {...sheetProps} />}
      {openSheet === 'reset' && resetUserId !== null && (
        <ResetPinSheet userId={resetUserId} {...sheetProps} />
      )}
    </>
  );
}
