import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../../api/types';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { QueryList } from '../../../components/QueryList';
import { useToast } from '../../../context/ToastContext';
import { useGradeRecitation } from '../../../hooks/useGrading';
import { useReviewQueue, type QueueFilter } from '../../../hooks/useReviewQueue';
import { spacing } from '../../../theme';
import { countDaysBetween } from '../../../utils/calendarDate';
import { abbreviateName } from '../../../utils/text';
import { useFormatters } from '../../../utils/useFormatters';

type QueueEntry = Schemas['ReviewQueueEntry'];

function ScoreTile({ entry }: { entry: QueueEntry }): ReactElement {
  if (entry.aiScore === null) {
    return (
      <IconTile tone="neutral" icon={entry.failureReason === 'noSpeech' ? 'mic-off' : 'help'} />
    );
  }
  return (
    <IconTile
      tone={entry.assistantResult === 'passed' ? 'green' : 'amber'}
      text={String(entry.aiScore)}
    />
  );
}

interface PendingListProps {
  filter: QueueFilter;
  onClearFilter: () => void;
}

export function PendingList({ filter, onClearFilter }: PendingListProps): ReactElement {
  const { t } = useTranslation('review');
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const toast = useToast();
  const queue = useReviewQueue(filter);
  const gradeRecitation = useGradeRecitation();
  const savingId = gradeRecitation.isPending && gradeRecitation.variables.params.path.recitationId;

  function describeEntry(entry: QueueEntry): string {
    const dayCount = countDaysBetween(entry.pendingSince, new Date());
    const wait =
      dayCount > 1 ? t('queue.daysAgo', { count: dayCount }) : formatDateTime(entry.pendingSince);
    const details = [
      wait,
      entry.pendingAttemptCount > 1 &&
        t('queue.attemptCount', { count: entry.pendingAttemptCount }),
      entry.failureReason && t(`failures.${entry.failureReason}.title`),
    ];
    return `${entry.planItemTitle} · ${entry.className}\n${details.filter(Boolean).join(' · ')}`;
  }

  // `mutate` would report only the last of several quick taps.
  function acceptScore({ recitationId, studentName }: QueueEntry, grade: number): Promise<void> {
    return gradeRecitation
      .mutateAsync({ params: { path: { recitationId } }, body: { teacherGrade: grade } })
      .then(
        () => toast.showSuccess(t('gradeForm.saved', { name: studentName, grade })),
        toast.showError,
      );
  }

  function renderEntry(entry: QueueEntry): ReactElement {
    const { recitationId, studentName, aiScore } = entry;
    // A failing score is accepted on the Review screen, where the teacher can hear it first.
    const canAccept = aiScore !== null && entry.assistantResult === 'passed';
    return (
      <ListRow
        card
        leading={<ScoreTile entry={entry} />}
        title={abbreviateName(studentName)}
        subtitle={describeEntry(entry)}
        onPress={() => navigation.navigate('Review', { recitationId, queueFilter: filter })}
        action={
          canAccept && (
            <Button
              variant="outline"
              size="small"
              label={t('queue.accept')}
              accessibilityLabel={t('queue.acceptLabel', { name: studentName, score: aiScore })}
              busy={savingId === recitationId}
              onPress={() => acceptScore(entry, aiScore)}
              style={styles.acceptButton}
            />
          )
        }
      />
    );
  }

  return (
    <QueryList
      query={queue}
      getItems={(entries) => entries}
      getKey={(entry) => entry.recitationId}
      renderItem={renderEntry}
      empty={
        Object.values(filter).some(Boolean) ? (
          <EmptyState
            illustration="search"
            title={t('queue.filteredEmptyTitle')}
            message={t('queue.filteredEmptyMessage')}
          >
            <Button variant="outline" label={t('queue.clearFilters')} onPress={onClearFilter} />
          </EmptyState>
        ) : (
          <EmptyState
            illustration="headphones"
            title={t('queue.noEntries')}
            message={t('queue.emptyMessage')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  acceptButton: { paddingHorizontal: spacing.md },
});
