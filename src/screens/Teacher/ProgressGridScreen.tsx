import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useProgressGrid } from '../../hooks/useClassProgress';
import type { ScreenProps } from '../../navigation/types';
import type { QueuedGrade } from '../../services/queues/inClassGradeQueue';
import { useStableCallback } from '../../utils/useStableCallback';
import { EmptyPlanState } from './ProgressGrid/EmptyPlanState';
import { hasAttempts, type GridSelection } from './ProgressGrid/gridCells';
import { GridSkeleton } from './ProgressGrid/GridSkeleton';
import { GridTable } from './ProgressGrid/GridTable';
import { InClassGradeSheet } from './ProgressGrid/InClassGradeSheet';
import { QuickGradePanel } from './ProgressGrid/QuickGradePanel';
import { useQuickGrades } from './ProgressGrid/useQuickGrades';

const DEFAULT_GRADE = 100;

export function ProgressGridScreen({
  route,
  navigation,
}: ScreenProps<'ProgressGrid'>): ReactElement {
  const { classId } = route.params;
  const { t } = useTranslation('review');
  const query = useProgressGrid(classId);
  const [selection, setSelection] = useState<GridSelection | null>(null);
  // Each visit starts without a preset, so that a tap on a grid opened for reading records nothing.
  const [presetGrade, setPresetGrade] = useState<number | null>(null);
  const quickGrades = useQuickGrades(classId);
  const grid = query.data;
  const subtitle =
    grid && `${grid.className} · ${t('units.students', { count: grid.students.length })}`;

  const openCell = useStableCallback((target: GridSelection, queuedGrade?: QueuedGrade) => {
    if (queuedGrade) void quickGrades.confirmUndoGrade(queuedGrade);
    else setSelection(target);
  });

  const gradeCell = useStableCallback((target: GridSelection, queuedGrade?: QueuedGrade) => {
    if (presetGrade === null || queuedGrade || hasAttempts(target.cell)) {
      return openCell(target, queuedGrade);
    }
    void quickGrades.addGrade(target, presetGrade);
  });

  function openHistory({ student, item }: GridSelection): void {
    setSelection(null);
    navigation.navigate('RecitationHistory', { studentId: student.id, planItemId: item.id });
  }

  if (!grid || grid.students.length === 0 || grid.items.length === 0) {
    return (
      <Screen title={t('grid.title')} subtitle={subtitle} onRefresh={query.refetch}>
        <QueryState query={query} skeleton={<GridSkeleton />}>
          {({ students }) =>
            students.length === 0 ? (
              <EmptyState
                illustration="backpack"
                title={t('emptyClass.title')}
                message={t('emptyClass.message')}
              />
            ) : (
              <EmptyPlanState classId={classId} />
            )
          }
        </QueryState>
      </Screen>
    );
  }

  return (
    <Screen
      title={t('grid.title')}
      subtitle={subtitle}
      scroll={false}
      footer={
        <QuickGradePanel
          presetGrade={presetGrade}
          passingGrade={grid.passingGrade}
          quickGrades={quickGrades}
          onChangePreset={setPresetGrade}
        />
      }
    >
      <GridTable
        grid={grid}
        queuedGrades={quickGrades.queuedGrades}
        onPressCell={gradeCell}
        onLongPressCell={openCell}
        onSelectStudent={(studentId) => navigation.navigate('StudentSummary', { studentId })}
        onRefresh={query.refetch}
      />
      {selection && (
        <InClassGradeSheet
          {...selection}
          initialGrade={presetGrade ?? DEFAULT_GRADE}
          passingGrade={grid.passingGrade}
          onOpenHistory={() => openHistory(selection)}
          onClose={() => setSelection(null)}
        />
      )}
    </Screen>
  );
}
