import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { PinIssueSheet } from '../../../components/pins/PinIssueSheet';
import { useReissueLockedPins } from '../../../hooks/usePins';

interface LockedPinsSheetProps {
  summary: Schemas['RegistrationSummary'];
  onClose: () => void;
}

export function LockedPinsSheet({ summary, onClose }: LockedPinsSheetProps): ReactElement {
  const { t } = useTranslation('pins');
  const reissuePins = useReissueLockedPins();
  const unlistedCount = summary.lockedHolderCount - summary.lockedHolders.length;

  return (
    <PinIssueSheet title={t('locked.sheetTitle')} mutation={reissuePins} onClose={onClose}>
      <AppText color="textSecondary">{t('locked.message')}</AppText>
      <ListGroup plain>
        {summary.lockedHolders.map(({ holderId, displayName, className }) => (
          <ListRow
            key={holderId}
            leading={<Avatar name={displayName} />}
            title={displayName}
            subtitle={className ?? t('slip.staff')}
          />
        ))}
      </ListGroup>
      {unlistedCount > 0 && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('locked.more', { count: unlistedCount })}
        </AppText>
      )}
      <ErrorNotice error={reissuePins.error} />
      <Button
        icon="refresh"
        label={t('locked.reissueAll')}
        busy={reissuePins.isPending}
        onPress={() => reissuePins.mutate({})}
      />
    </PinIssueSheet>
  );
}
