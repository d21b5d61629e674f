import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';
import { STATUS_APPEARANCE, type DisplayStatus } from '../../../components/statusAppearance';
import { makeStyles } from '../../../context/ThemeContext';
import { useReaderContext } from '../../../i18n/useReaderContext';
import type { QueuedGrade } from '../../../services/queues/inClassGradeQueue';
import type { GridCell } from './gridCells';

const TILE_SIZE = 38;
const LEGEND_STATUSES = ['passed', 'submitted', 'failed', 'practicing'] as const;

const DISPLAY_STATUSES = {
  notStarted: 'notStarted',
  practicing: 'practicing',
  submitted: 'withTeacher',
  passed: 'passed',
  failed: 'tryAgain',
} as const satisfies Record<Schemas['ProgressStatus'], DisplayStatus>;

function useStatusLabel(): (status: GridCell['status']) => string {
  const { t } = useTranslation('practice');
  const context = useReaderContext();
  return (status) => t(`statuses.${DISPLAY_STATUSES[status]}`, { context });
}

/** Returns a formatter that gives "Geçti · Not bekliyor · en iyi puanı 84". */
export function useCellDescription(): (cell: GridCell) => string {
  const { t } = useTranslation('review');
  const getStatusLabel = useStatusLabel();

  return ({ status, isAwaitingTeacher, bestScore }) =>
    [
      getStatusLabel(status),
      status === 'passed' && isAwaitingTeacher && getStatusLabel('submitted'),
      bestScore !== null && t('grid.bestScore', { score: bestScore }),
    ]
      .filter(Boolean)
      .join(' · ');
}

/** A pass shows its score, with a dot while an attempt awaits the teacher. Other statuses show an icon. */
export function CellTile({ cell }: { cell: GridCell }): ReactElement {
  const styles = useStyles();
  const { icon, tone } = STATUS_APPEARANCE[DISPLAY_STATUSES[cell.status]];

  if (cell.status === 'notStarted') {
    return (
      <View style={styles.emptyTile}>
        <Icon name="add" size={16} color="textMuted" />
      </View>
    );
  }
  if (cell.status !== 'passed') return <IconTile size={TILE_SIZE} tone={tone} icon={icon} />;
  return (
    <View>
      <IconTile size={TILE_SIZE} tone={tone} text={String(cell.bestScore)} />
      {cell.isAwaitingTeacher && <View style={[styles.dot, styles.pendingDot]} />}
    </View>
  );
}

/** A grade that has not reached the server has a dashed outline. */
export function QueuedGradeTile({ grade }: { grade: QueuedGrade }): ReactElement {
  const styles = useStyles();
  if (grade.error) return <IconTile size={TILE_SIZE} {...STATUS_APPEARANCE.refused} />;

  return (
    <View style={[styles.emptyTile, styles.queuedTile]}>
      <AppText compact variant="bodyStrong" color="brand" numberOfLines={1} adjustsFontSizeToFit>
        {grade.payload.teacherGrade}
      </AppText>
    </View>
  );
}

export function GridLegend(): ReactElement {
  const styles = useStyles();
  const getStatusLabel = useStatusLabel();

  return (
    <Row wrap justify="center" style={styles.legend}>
      {LEGEND_STATUSES.map((status) => {
        const { icon, tone } = STATUS_APPEARANCE[DISPLAY_STATUSES[status]];
        return (
          <Row key={status} gap="xs">
            <IconTile size={22} tone={tone} icon={icon} />
            {status === 'submitted' && <View style={styles.dot} />}
            <AppText variant="small" color="textSecondary">
              {getStatusLabel(status)}
            </AppText>
          </Row>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing, tones }) => ({
  emptyTile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
  },
  queuedTile: {
    borderStyle: 'dashed',
    borderColor: tones.brand.foreground,
    backgroundColor: tones.brand.tint,
  },
  dot: { width: 10, height: 10, borderRadius: radii.full, backgroundColor: tones.blue.solid },
  pendingDot: { position: 'absolute', top: -spacing.xxs, right: -spacing.xxs },
  legend: { paddingVertical: spacing.lg, paddingHorizontal: spacing.xs },
}));
