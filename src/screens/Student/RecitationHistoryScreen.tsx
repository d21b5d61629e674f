import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { RecitationRow } from '../../components/RecitationRow';
import { Screen } from '../../components/Screen';
import { usePlan } from '../../hooks/usePlan';
import { useQueuedRecordings } from '../../hooks/useQueuedRecordings';
import { useRecitations } from '../../hooks/useRecitations';
import { useReaderContext } from '../../i18n/useReaderContext';
import type { ScreenProps } from '../../navigation/types';
import { QueuedRecordingRow } from './Plan/QueuedRecordingRow';

export function RecitationHistoryScreen({ route }: ScreenProps<'RecitationHistory'>): ReactElement {
  const { studentId, planItemId } = route.params;
  const { t } = useTranslation('practice');
  const context = useReaderContext();
  const recitations = useRecitations({ studentId, planItemId });
  const queuedRecordings = useQueuedRecordings(planItemId);
  const plan = usePlan(studentId).data;
  const itemTitle = plan?.entries.find((entry) => entry.planItemId === planItemId)?.title;
  const hasQueuedRecordings = queuedRecordings.length > 0;

  function renderRecitation(recitation: Schemas['RecitationSummary']): ReactElement {
    const attemptTitle = t('history.attempt', { number: recitation.attemptNumber });
    return <RecitationRow recitation={recitation} title={itemTitle && attemptTitle} />;
  }

  const emptyState = (
    <EmptyState
      illustration="microphone"
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage', { context })}
    />
  );

  return (
    <Screen
      title={t('history.title', { context })}
      subtitle={plan && itemTitle ? `${plan.studentName} · ${itemTitle}` : plan?.studentName}
      scroll={false}
    >
      <QueryList
        query={recitations}
        getItems={(items) => items}
        getKey={({ id }) => id}
        renderItem={renderRecitation}
        header={
          hasQueuedRecordings &&
          queuedRecordings.map((recording) => (
            <QueuedRecordingRow key={recording.clientId} recording={recording} />
          ))
        }
        empty={hasQueuedRecordings ? <></> : emptyState}
      />
    </Screen>
  );
}
