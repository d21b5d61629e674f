import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../api/types';
import { useIsOnline } from '../hooks/useIsOnline';
import { useReaderContext } from '../i18n/useReaderContext';
import { ListRow } from './ListRow';
import { Pill } from './Pill';
import { STATUS_APPEARANCE, usePlanEntryStatus } from './statusAppearance';

interface PlanEntryRowProps {
  entry: Schemas['PlanEntry'];
  onPress?: () => void;
  /** False inside a `ListGroup`. */
  card?: boolean;
}

export function PlanEntryRow({ entry, onPress, card = true }: PlanEntryRowProps): ReactElement {
  const { t } = useTranslation('practice');
  const context = useReaderContext();
  const isOnline = useIsOnline();
  const status = usePlanEntryStatus(entry);
  const { icon, tone } = STATUS_APPEARANCE[status];

  function getSubtitle(): string {
    if (status === 'uploading' && !isOnline) return t('plan.waitingForConnection');
    const { verseCount, kind, bestScore, isAwaitingTeacher } = entry;
    if (status === 'passed' && isAwaitingTeacher) return t('plan.teacherWillListen', { context });
    const length = verseCount
      ? t('units.verses', { count: verseCount })
      : t(`planItemKinds.${kind}`);
    return bestScore === null ? length : `${length} · ${bestScore}`;
  }

  return (
    <ListRow
      card={card}
      icon={icon}
      tone={tone}
      title={entry.title}
      subtitle={getSubtitle()}
      status={<Pill tone={tone} label={t(`statuses.${status}`, { context })} />}
      onPress={onPress}
    />
  );
}
