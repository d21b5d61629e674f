import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { Button } from '../../../components/Button';
import { GoalRow } from '../../../components/GoalRow';
import { IconTile } from '../../../components/IconTile';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { useToast } from '../../../context/ToastContext';
import { useUpdateGoal } from '../../../hooks/useDevelopmentRoom';
import { GoalSheet } from './GoalSheet';

const COLLAPSED_DONE_GOAL_COUNT = 2;

export function GoalsSection({ goals }: { goals: Schemas['Goal'][] }): ReactElement {
  const { t } = useTranslation('journey');
  const [sheet, setSheet] = useState<{ goal?: Schemas['Goal'] } | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const doneGoals = goals.filter((goal) => goal.done);
  const hiddenGoals = isExpanded ? [] : doneGoals.slice(COLLAPSED_DONE_GOAL_COUNT);
  const visibleGoals = goals.filter((goal) => !hiddenGoals.includes(goal));

  return (
    <>
      <SectionHeader
        title={t('goals.title')}
        action={{
          icon: 'add',
          label: t('actions.add'),
          accessibilityLabel: t('goals.add'),
          onPress: () => setSheet({}),
        }}
      />
      {goals.length === 0 ? (
        <ListRow
          card
          leading={<IconTile illustration="target" />}
          title={t('goals.emptyTitle')}
          subtitle={t('goals.emptyMessage')}
          onPress={() => setSheet({})}
        />
      ) : (
        <ListGroup>
          {visibleGoals.map((goal) => (
            <EditableGoalRow key={goal.id} goal={goal} onEdit={() => setSheet({ goal })} />
          ))}
          {hiddenGoals.length > 0 && (
            <Button
              variant="text"
              size="small"
              label={t('goals.showAllDone', { goalCount: doneGoals.length })}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </ListGroup>
      )}
      {sheet && <GoalSheet goal={sheet.goal} onClose={() => setSheet(null)} />}
    </>
  );
}

function EditableGoalRow({ goal, onEdit }: { goal: Schemas['Goal']; onEdit: () => void }) {
  const { t } = useTranslation('journey');
  const toast = useToast();
  const updateGoal = useUpdateGoal();
  const pendingChanges = updateGoal.isPending ? updateGoal.variables.body : undefined;

  function toggleGoal(): void {
    if (updateGoal.isPending) return;
    updateGoal.mutate(
      { params: { path: { goalId: goal.id } }, body: { done: !goal.done } },
      {
        onSuccess: ({ done }) => done && toast.showSuccess(t('goals.completed')),
        onError: toast.showError,
      },
    );
  }

  return <GoalRow goal={{ ...goal, ...pendingChanges }} onToggle={toggleGoal} onEdit={onEdit} />;
}
