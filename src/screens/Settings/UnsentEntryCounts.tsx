import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useQueueEntries } from '../../hooks/useQueue';
import { inClassGradeQueue } from '../../services/queues/inClassGradeQueue';
import { messageQueue } from '../../services/queues/messageQueue';
import { practiceSessionQueue } from '../../services/queues/practiceSessionQueue';
import { recordingQueue } from '../../services/queues/recordingQueue';

export function UnsentEntryCounts(): ReactElement {
  const { t } = useTranslation('settings');
  const rows = [
    { kind: 'recordings', icon: 'mic', count: useQueueEntries(recordingQueue).length },
    { kind: 'grades', icon: 'ribbon', count: useQueueEntries(inClassGradeQueue).length },
    { kind: 'messages', icon: 'chatbubble', count: useQueueEntries(messageQueue).length },
    { kind: 'practiceSessions', icon: 'time', count: useQueueEntries(practiceSessionQueue).length },
  ] as const;

  return (
    <ListGroup plain>
      {rows
        .filter(({ count }) => count > 0)
        .map(({ kind, icon, count }) => (
          <ListRow key={kind} icon={icon} tone="amber" title={t(`signOut.${kind}`, { count })} />
        ))}
    </ListGroup>
  );
}
