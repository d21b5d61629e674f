import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useConfirmDiscard } from '../../../components/useDiscardGuard';
import { useToast } from '../../../context/ToastContext';
import { useRecordInClassRecitation } from '../../../hooks/useGrading';
import type { GradeDraft, GradeRequest } from '../Review/gradeDraft';
import { GradeForm } from '../Review/GradeForm';
import { CellTile, useCellDescription } from './CellTile';
import { hasAttempts, type GridSelection } from './gridCells';

interface InClassGradeSheetProps extends GridSelection {
  initialGrade: number;
  passingGrade: number;
  onOpenHistory: () => void;
  onClose: () => void;
}

export function InClassGradeSheet({
  student,
  item,
  cell,
  initialGrade,
  passingGrade,
  onOpenHistory,
  onClose,
}: InClassGradeSheetProps): ReactElement {
  const { t } = useTranslation('review');
  const toast = useToast();
  const confirmDiscard = useConfirmDiscard();
  const describeCell = useCellDescription();
  const recordRecitation = useRecordInClassRecitation();
  // Every retry from this sheet sends the same id, so the server stores one recitation.
  const [id] = useState(() => randomUUID());
  const [draft, setDraft] = useState<GradeDraft>({
    teacherGrade: initialGrade,
    teacherComment: '',
    passOverride: null,
  });
  const hasComment = draft.teacherComment.trim() !== '';

  function saveRecitation(grade: GradeRequest): void {
    recordRecitation.mutate(
      { body: { id, studentId: student.id, planItemId: item.id, ...grade } },
      {
        onSuccess() {
          toast.showSuccess(
            t('gradeForm.saved', { name: student.displayName, grade: grade.teacherGrade }),
          );
          onClose();
        },
      },
    );
  }

  async function openHistory(): Promise<void> {
    if (!hasComment || (await confirmDiscard())) onOpenHistory();
  }

  return (
    <Sheet
      visible
      title={student.displayName}
      subtitle={t('grid.sheetSubtitle', { title: item.title })}
      hasUnsavedChanges={hasComment}
      onClose={onClose}
    >
      {hasAttempts(cell) && (
        <ListRow
          leading={<CellTile cell={cell} />}
          title={t('grid.earlierAttempts')}
          subtitle={describeCell(cell)}
          onPress={openHistory}
        />
      )}
      <GradeForm
        draft={draft}
        passingGrade={passingGrade}
        submitLabel={t('actions.save')}
        isSaving={recordRecitation.isPending}
        error={recordRecitation.error}
        onChange={(change) => setDraft({ ...draft, ...change })}
        onSubmit={saveRecitation}
      />
    </Sheet>
  );
}
