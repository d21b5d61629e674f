import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { useTimelineEvents } from '../../hooks/useParentHome';
import type { ScreenProps } from '../../navigation/types';
import { TimelineEventRow } from './TimelineEventRow';

export function TimelineScreen({ route }: ScreenProps<'Timeline'>): ReactElement {
  const { t } = useTranslation('parent');
  const { studentId, studentName } = route.params;
  const events = useTimelineEvents(studentId);

  return (
    <Screen title={t('timeline.title')} subtitle={studentName} scroll={false}>
      <QueryList
        query={events}
        getItems={(items) => items}
        getKey={(event) => event.id}
        renderItem={(event) => <TimelineEventRow card event={event} studentId={studentId} />}
        empty={
          <EmptyState
            illustration="sprout"
            title={t('timeline.emptyTitle')}
            message={t('timeline.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
