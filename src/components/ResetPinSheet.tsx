import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIssueResetPin } from '../hooks/useAccounts';
import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Notice } from './Notice';
import { PinCard } from './pins/PinCard';
import { Sheet } from './Sheet';

const RESET_FACTS = [
  { key: 'validity', icon: 'time', tone: 'amber' },
  { key: 'signOut', icon: 'log-out', tone: 'blue' },
  { key: 'record', icon: 'shield-checkmark', tone: 'green' },
] as const;

interface ResetPinSheetProps {
  userId: string;
  displayName: string;
  onClose: () => void;
}

/** For a teacher or an admin: issues the PIN with which a user replaces a forgotten password. */
export function ResetPinSheet({ userId, displayName, onClose }: ResetPinSheetProps): ReactElement {
  const { t } = useTranslation('pins');
  const issueResetPin = useIssueResetPin();

  return (
    <Sheet visible title={t('reset.title')} subtitle={displayName} onClose={onClose}>
      {issueResetPin.data ? (
        <>
          <PinCard label={t('reset.pin')} {...issueResetPin.data} />
          <Notice tone="amber" message={t('reset.ownerOnly')} />
          <Button label={t('issued.noted')} onPress={onClose} />
        </>
      ) : (
        <>
          <AppText color="textSecondary">{t('reset.intro')}</AppText>
          <ListGroup plain>
            {RESET_FACTS.map(({ key, ...appearance }) => (
              <ListRow
                key={key}
                title={t(`reset.${key}Title`)}
                subtitle={t(`reset.${key}Hint`)}
                {...appearance}
              />
            ))}
          </ListGroup>
          <ErrorNotice error={issueResetPin.error} />
          <Button
            icon="key"
            label={t('reset.submit')}
            busy={issueResetPin.isPending}
            onPress={() => issueResetPin.mutate({ params: { path: { userId } } })}
          />
        </>
      )}
    </Sheet>
  );
}
