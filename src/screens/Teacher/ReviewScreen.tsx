import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { PassageSkeleton } from '../../components/PassageSkeleton';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonList } from '../../components/SkeletonList';
import { useRecitation } from '../../hooks/useRecitations';
import { useStoredChoice } from '../../hooks/useStoredChoice';
import type { ScreenProps } from '../../navigation/types';
import { RecitationReview } from './Review/RecitationReview';
import { useQueueRun } from './Review/useQueueRun';

/** Opened with `queueFilter`, saving moves on through the queue. Without it, saving goes back. */
export function ReviewScreen({ route, navigation }: ScreenProps<'Review'>): ReactElement {
  const { recitationId, queueFilter } = route.params;
  const { t } = useTranslation('review');
  const recitation = useRecitation(recitationId);
  const run = useQueueRun(recitationId, queueFilter);
  const [rate, setRate] = useStoredChoice<number>('reviewRate');
  const [initialRecitationId] = useState(recitationId);
  const [isFinished, setIsFinished] = useState(false);

  async function continueAfterSave(): Promise<void> {
    if (!run) return navigation.goBack();
    const nextRecitationId = await run.completeRecitation();
    if (nextRecitationId) navigation.setParams({ recitationId: nextRecitationId });
    else setIsFinished(true);
  }

  if (run && isFinished) {
    return (
      <Screen title={t('queue.title')}>
        <EmptyState
          illustration="party"
          title={t('finished.title')}
          message={t('finished.message', { count: run.gradedCount })}
        >
          <Button label={t('finished.back')} onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }

  if (!recitation.data) {
    return (
      <Screen title={t('recitation.title')}>
        {recitation.error ? (
          <ErrorState error={recitation.error} onRetry={recitation.refetch} />
        ) : (
          <>
            <Skeleton height={72} radius="lg" />
            <PassageSkeleton />
            <SkeletonList rowCount={2} />
          </>
        )}
      </Screen>
    );
  }

  return (
    <RecitationReview
      key={recitationId}
      recitation={recitation.data}
      run={run}
      rate={rate ?? 1}
      setRate={setRate}
      autoPlay={recitationId !== initialRecitationId}
      onOpenRecitation={(selectedId) => navigation.setParams({ recitationId: selectedId })}
      onSaved={() => void continueAfterSave()}
      onRefresh={recitation.refetch}
    />
  );
}
