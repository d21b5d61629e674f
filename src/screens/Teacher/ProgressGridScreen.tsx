import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useProgressGrid } from '../../hooks/useClassProgress';
import type { ScreenProps } from '../../navigation/types';
import { EmptyPlanState } from './ProgressGrid/EmptyPlanState';
import { GridSkeleton } from './ProgressGrid/GridSkeleton';
import { GridTable, type GridSelection } from './ProgressGrid/GridTable';
import { InClassGradeSheet } from './ProgressGrid/InClassGradeSheet';

export function ProgressGridScreen({
  route,
  navigation,
}: ScreenProps<'ProgressGrid'>): ReactElement {
  const { classId } = route.params;
  const { t } = useTranslation('review');
  const query = useProgressGrid(classId);
  const [selection, setSelection] = useState<GridSelection | null>(null);
  const grid = query.data;
  const subtitle =
    grid && `${grid.className} · ${t('units.students', { count: grid.students.length })}`;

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
    <Screen title={t('grid.title')} subtitle={subtitle} scroll={false}>
      <GridTable
        grid={grid}
        onSelectCell={setSelection}
        onSelectStudent={(studentId) => navigation.navigate('StudentSummary', { studentId })}
        onRefresh={query.refetch}
      />
      {selection && (
        <InClassGradeSheet
          {...selection}
          passingGrade={grid.passingGrade}
          onOpenHistory={() => openHistory(selection)}
          onClose={() => setSelection(null)}
        />
      )}
    </Screen>
  );
}
