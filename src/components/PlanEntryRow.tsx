import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../api/types';
import { useIsOnline } from '../hooks/useIsOnline';
import { useQueueEntries } from '../hooks/useQueue';
import { useReaderContext } from '../i18n/useReaderContext';
import { recordingQueue, type QueuedRecording } from '../services/queues/recordingQueue';
import { ListRow } from './ListRow';
import { Pill } from './Pill';
import { STATUS_APPEARANCE, type DisplayStatus } from './statusAppearance';

interface PlanEntryRowProps {
  entry: Schemas['PlanEntry'];
  onPress?: () => void;
  /** False inside a `ListGroup`. */
  card?: boolean;
}

function getDisplayStatus(
  entry: Schemas['PlanEntry'],
  recordings: QueuedRecording[],
): DisplayStatus {
  if (recordings.some(({ status }) => status !== 'failed')) return 'uploading';
  if (recordings.length > 0) return 'refused';
  if (entry.isReviewDue) return 'reviewDue';
  if (entry.status === 'submitted') return entry.isAwaitingTeacher ? 'withTeacher' : 'analyzing';
  return entry.status === 'failed' ? 'tryAgain' : entry.status;
}

/** A plan item with its status, which includes the recordings that are still on this phone. */
export function PlanEntryRow({ entry, onPress, card = true }: PlanEntryRowProps): ReactElement {
  const { t } = useTranslation('practice');
  const context = useReaderContext();
  const isOnline = useIsOnline();
  const recordings = useQueueEntries(recordingQueue).filter(
    ({ payload }) => payload.planItemId === entry.planItemId,
  );
  const status = getDisplayStatus(entry, recordings);
  const { icon, tone } = STATUS_APPEARANCE[status];

  function getSubtitle(): string {
    if (status === 'uploading' && !isOnline) return t('plan.waitingForConnection');
    const { verseCount, kind, bestScore, isAwaitingTeacher } = entry;
    if (status === 'passed' && isAwaitingTeacher) return t('plan.teacherWillListen', { context });
    const length = verseCount
      ? t('units.verses', { count: verseCount })
      : t(`planItemKinds.${kind}`);
    return bestScore === null ? length : `${length} · ${t('plan.bestScore', { score: bestScore })}`;
  }

  return (
    <ListRow
      card={card}
      icon={icon}
      tone={tone}
      title={entry.title}
      subtitle={getSubtitle()}
      trailing={<Pill tone={tone} label={t(`statuses.${status}`, { context })} />}
      onPress={onPress}
    />
  );
}
