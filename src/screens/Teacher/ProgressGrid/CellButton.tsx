import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppPressable } from '../../../components/AppPressable';
import type { QueuedGrade } from '../../../services/queues/inClassGradeQueue';
import { CellTile, QueuedGradeTile, useCellDescription } from './CellTile';
import type { GridSelection } from './gridCells';

export interface CellHandlers {
  onPressCell: (selection: GridSelection, queuedGrade: QueuedGrade | undefined) => void;
  onLongPressCell: CellHandlers['onPressCell'];
}

interface CellButtonProps extends GridSelection, CellHandlers {
  queuedGrade: QueuedGrade | undefined;
  width: number;
}

/** Memoized, so that scrolling renders only the cells that enter the rendered range. */
export const CellButton = memo(function CellButton({
  queuedGrade,
  width,
  onPressCell,
  onLongPressCell,
  ...selection
}: CellButtonProps): ReactElement {
  const { t } = useTranslation('review');
  const describeCell = useCellDescription();
  const { student, item, cell } = selection;
  const description = queuedGrade
    ? t(queuedGrade.error ? 'quickGrade.refused' : 'quickGrade.queued', { ...queuedGrade.payload })
    : describeCell(cell);

  return (
    <AppPressable
      aria-label={`${student.displayName}, ${item.title}: ${description}`}
      onPress={() => onPressCell(selection, queuedGrade)}
      onLongPress={() => onLongPressCell(selection, queuedGrade)}
      style={[styles.cell, { width }]}
    >
      {queuedGrade ? <QueuedGradeTile grade={queuedGrade} /> : <CellTile cell={cell} />}
    </AppPressable>
  );
});

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center' },
});
