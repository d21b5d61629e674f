import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { usePendingReviewCount, type QueueFilter } from '../../hooks/useReviewQueue';
import type { TabScreenProps } from '../../navigation/types';
import { GradedList } from './ReviewQueue/GradedList';
import { PendingList } from './ReviewQueue/PendingList';
import { QueueFilters } from './ReviewQueue/QueueFilters';

const EMPTY_FILTER: QueueFilter = {
  classId: undefined,
  planItemId: undefined,
  assistantResult: undefined,
};

/** The filters are route params, so that a link to one class's queue replaces all of them. */
export function ReviewQueueScreen({
  route,
  navigation,
}: TabScreenProps<'ReviewQueue'>): ReactElement {
  const { showGraded = false, ...filter } = route.params ?? {};
  const { t } = useTranslation('review');
  const pendingCount = usePendingReviewCount();
  const pendingLabel =
    pendingCount > 0 ? `${t('queue.pending')} (${pendingCount})` : t('queue.pending');
  const clearFilter = () => navigation.setParams(EMPTY_FILTER);

  return (
    <Screen
      title={t('queue.title')}
      subtitle={t(showGraded ? 'queue.gradedSubtitle' : 'queue.pendingSubtitle')}
      scroll={false}
      toolbar={
        <>
          <SegmentedControl
            options={[
              { value: false, label: pendingLabel },
              { value: true, label: t('queue.graded') },
            ]}
            value={showGraded}
            onChange={(value) => navigation.setParams({ showGraded: value })}
          />
          <QueueFilters
            filter={filter}
            classOnly={showGraded}
            onClear={clearFilter}
            onChange={(change) => navigation.setParams(change)}
          />
        </>
      }
    >
      {showGraded ? (
        <GradedList classId={filter.classId} />
      ) : (
        <PendingList filter={filter} onClearFilter={clearFilter} />
      )}
    </Screen>
  );
}
