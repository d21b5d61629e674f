import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { ImportResultTiles } from '../RosterImport/ImportResultTiles';
import { countPendingDecisions } from './k12Review';
import { K12StatusRow } from './K12StatusRow';

/** The state of the latest sync, and what it left for the admin. */
export function K12SyncSummary({
  connection,
}: {
  connection: Schemas['K12Connection'];
}): ReactElement {
  const { t } = useTranslation('roster');
  const navigation = useNavigation();
  const { status, failureReason, lastResult, review } = connection;
  const decisionCount = countPendingDecisions(connection);
  const skippedCount = review?.counts.skipped ?? 0;

  return (
    <>
      <Card variant="feature">
        <K12StatusRow connection={connection} />
        {status === 'succeeded' && lastResult && <ImportResultTiles result={lastResult} />}
      </Card>
      {status === 'running' && <Notice icon="time" message={t('k12.runningMessage')} />}
      {failureReason && (
        <Notice
          tone="red"
          title={t('k12.failedTitle')}
          message={t(`k12.failures.${failureReason}`)}
        />
      )}
      {review && status !== 'running' && decisionCount + skippedCount > 0 && (
        <Notice
          tone={decisionCount > 0 ? 'amber' : 'blue'}
          title={
            decisionCount > 0
              ? t('k12.reviewTitle', { count: decisionCount })
              : t('k12.skippedTitle', { count: skippedCount })
          }
          message={t(decisionCount > 0 ? 'k12.reviewMessage' : 'sections.skipped.description')}
          action={{
            label: t('k12.review'),
            onPress: () =>
              navigation.navigate('RosterPreview', { rosterImportId: review.rosterImportId }),
          }}
        />
      )}
    </>
  );
}
