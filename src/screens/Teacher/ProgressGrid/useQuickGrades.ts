import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../context/ConfirmContext';
import { usePlatform } from '../../../context/PlatformContext';
import { useToast } from '../../../context/ToastContext';
import { useQueue, useQueueEntries } from '../../../hooks/useQueue';
import { inClassGradeQueue, type QueuedGrade } from '../../../services/queues/inClassGradeQueue';
import { getCellKey, type GridSelection } from './gridCells';

export interface QuickGrades {
  /** The class's grades that have not reached the server, oldest first. */
  queuedGrades: QueuedGrade[];
  addGrade: (selection: GridSelection, teacherGrade: number) => Promise<void>;
  /** Shows an error instead if the grade has left the queue or is being sent. */
  undoGrade: (grade: QueuedGrade) => Promise<void>;
  confirmUndoGrade: (grade: QueuedGrade) => Promise<void>;
  retryGrade: (grade: QueuedGrade) => Promise<void>;
}

/** The grades that one tap on the grid of `classId` records. */
export function useQuickGrades(classId: string): QuickGrades {
  const { t } = useTranslation('review');
  const { triggerHaptic } = usePlatform();
  const confirm = useConfirm();
  const toast = useToast();
  const queue = useQueue(inClassGradeQueue);
  const entries = useQueueEntries(inClassGradeQueue);
  // A double tap can arrive before the first tap's entry has been stored.
  const storingCellKeys = useRef(new Set<string>());

  async function addGrade({ student, item }: GridSelection, teacherGrade: number): Promise<void> {
    const cellKey = getCellKey(student.id, item.id);
    if (storingCellKeys.current.has(cellKey)) return;
    storingCellKeys.current.add(cellKey);
    triggerHaptic('impact');
    await queue
      .enqueue({
        classId,
        studentId: student.id,
        studentName: student.displayName,
        planItemId: item.id,
        planItemTitle: item.title,
        teacherGrade,
      })
      .catch(toast.showError);
    storingCellKeys.current.delete(cellKey);
  }

  async function undoGrade({ clientId }: QueuedGrade): Promise<void> {
    const entry = queue.entries.getState().find((other) => other.clientId === clientId);
    if (!entry || entry.status === 'sending') return toast.showError(t('quickGrade.alreadySent'));
    await queue.discardEntry(clientId).catch(toast.showError);
  }

  async function confirmUndoGrade(grade: QueuedGrade): Promise<void> {
    // The footer offers the undo for this period, and a second tap is most likely a double tap.
    if (grade.status === 'delayed') return;
    const isConfirmed = await confirm({
      title: t('quickGrade.undoTitle'),
      message: t('quickGrade.undoMessage', { ...grade.payload }),
      confirmLabel: t('quickGrade.undo'),
      destructive: true,
    });
    if (isConfirmed) await undoGrade(grade);
  }

  return {
    queuedGrades: entries.filter(({ payload }) => payload.classId === classId),
    addGrade,
    undoGrade,
    confirmUndoGrade,
    retryGrade: ({ clientId }) => queue.retryEntry(clientId).catch(toast.showError),
  };
}
