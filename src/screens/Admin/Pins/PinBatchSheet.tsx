import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { CheckboxRow } from '../../../components/CheckboxRow';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { ListGroup } from '../../../components/ListGroup';
import { PinIssueSheet } from '../../../components/pins/PinIssueSheet';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useConfirm } from '../../../context/ConfirmContext';
import { useIssuePinBatch } from '../../../hooks/usePins';

const PARENT_COUNTS = [0, 1, 2];

interface PinBatchSheetProps {
  scope: Schemas['PinScope'];
  scopeName: string;
  onClose: () => void;
}

export function PinBatchSheet({ scope, scopeName, onClose }: PinBatchSheetProps): ReactElement {
  const { t } = useTranslation('pins');
  const confirm = useConfirm();
  const issueBatch = useIssuePinBatch();
  const [replaceUnused, setReplaceUnused] = useState(false);
  const [parentsPerStudent, setParentsPerStudent] = useState(1);

  const confirmReplacement = () =>
    confirm({
      title: t('batch.replaceTitle'),
      message: t('batch.replaceMessage'),
      confirmLabel: t('batch.replaceConfirm'),
      destructive: true,
    });

  async function submitBatch(): Promise<void> {
    if (replaceUnused && !(await confirmReplacement())) return;
    issueBatch.mutate({ body: { scope, parentsPerStudent, replaceUnused } });
  }

  return (
    <PinIssueSheet
      title={t('batch.title')}
      subtitle={scopeName}
      mutation={issueBatch}
      onClose={onClose}
    >
      <ListGroup plain>
        <CheckboxRow
          role="radio"
          icon="person-add"
          tone="green"
          title={t('batch.missingOnly')}
          subtitle={t('batch.missingOnlyHint')}
          checked={!replaceUnused}
          onChange={() => setReplaceUnused(false)}
        />
        <CheckboxRow
          role="radio"
          icon="refresh"
          tone="amber"
          title={t('batch.replaceAll')}
          subtitle={t('batch.replaceAllHint')}
          checked={replaceUnused}
          onChange={() => setReplaceUnused(true)}
        />
      </ListGroup>
      {scope.type !== 'staff' && (
        <>
          <AppText variant="bodyStrong">{t('batch.parentsPerStudent')}</AppText>
          <SegmentedControl
            accessibilityLabel={t('batch.parentsPerStudent')}
            options={PARENT_COUNTS.map((count) => ({
              value: count,
              label: count === 0 ? t('batch.noParents') : t('batch.parents', { count }),
            }))}
            value={parentsPerStudent}
            onChange={setParentsPerStudent}
          />
        </>
      )}
      <AppText variant="caption" color="textSecondary">
        {t('batch.validity')}
      </AppText>
      <ErrorNotice error={issueBatch.error} />
      <Button
        icon="key"
        label={t('batch.submit')}
        busy={issueBatch.isPending}
        onPress={submitBatch}
      />
    </PinIssueSheet>
  );
}
