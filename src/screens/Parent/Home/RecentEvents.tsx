import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { EmptyState } from '../../../components/EmptyState';
import { ListGroup } from '../../../components/ListGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { TimelineEventRow } from '../TimelineEventRow';

export function RecentEvents({ overview }: { overview: Schemas['ChildOverview'] }): ReactElement {
  const { t } = useTranslation('parent');
  const navigation = useNavigation();
  const { child, recentEvents } = overview;
  const hasEvents = recentEvents.length > 0;
  const openTimeline = () =>
    navigation.navigate('Timeline', { studentId: child.id, studentName: child.displayName });

  return (
    <>
      <SectionHeader
        title={t('timeline.recent')}
        action={hasEvents ? { label: t('actions.seeAll'), onPress: openTimeline } : undefined}
      />
      <ListGroup>
        {recentEvents.map((event) => (
          <TimelineEventRow key={event.id} event={event} studentId={child.id} />
        ))}
        {!hasEvents && (
          <EmptyState
            compact
            illustration="sprout"
            title={t('timeline.emptyTitle')}
            message={t('timeline.emptyMessage')}
          />
        )}
      </ListGroup>
    </>
  );
}
