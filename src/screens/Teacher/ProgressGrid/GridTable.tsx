import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, useWindowDimensions, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { useBottomInset } from '../../../components/useBottomInset';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { makeStyles } from '../../../context/ThemeContext';
import { sizes } from '../../../theme';
import { abbreviateName } from '../../../utils/text';
import { CellTile, GridLegend, useCellDescription } from './CellTile';

const NAME_COLUMN_WIDTH = 120;
const END_PADDING = 6;
const ROW_HEIGHT = 52;
const TITLE_LENGTH = 96;

type Grid = Schemas['ProgressGrid'];
type GridStudent = Grid['students'][number];

export interface GridSelection {
  student: GridStudent;
  item: Grid['items'][number];
  cell: Schemas['ProgressGridCell'];
}

interface CellRowProps {
  student: GridStudent;
  items: Grid['items'];
  onSelectCell: (selection: GridSelection) => void;
}

/** Memoized, so that saving one grade renders one row and not the whole class. */
const CellRow = memo(function CellRow({
  student,
  items,
  onSelectCell,
}: CellRowProps): ReactElement {
  const styles = useStyles();
  const describeCell = useCellDescription();

  return (
    <View style={styles.row}>
      {items.map((item, index) => {
        const cell = student.cells[index];
        return (
          cell && (
            <AppPressable
              key={item.id}
              aria-label={`${student.displayName}, ${item.title}: ${describeCell(cell)}`}
              onPress={() => onSelectCell({ student, item, cell })}
              style={styles.cell}
            >
              <CellTile cell={cell} />
            </AppPressable>
          )
        );
      })}
    </View>
  );
});

function ItemHeaders({ grid: { items, students } }: { grid: Grid }): ReactElement[] {
  const { t } = useTranslation('review');
  const styles = useStyles();
  const total = students.length;

  return items.map(({ id, title }, index) => {
    const passed = students.filter(({ cells }) => cells[index]?.status === 'passed').length;
    return (
      <View
        key={id}
        accessible
        role="group"
        aria-label={t('grid.passedCount', { title, passed, total })}
        style={styles.cell}
      >
        <View style={styles.titleFrame}>
          <View style={styles.rotatedTitle}>
            <AppText compact variant="smallStrong" numberOfLines={2}>
              {title}
            </AppText>
          </View>
        </View>
        <AppText compact variant="small" color={passed === total ? 'green' : 'textSecondary'}>
          {`${passed}/${total}`}
        </AppText>
      </View>
    );
  });
}

interface GridTableProps extends Pick<CellRowProps, 'onSelectCell'> {
  grid: Grid;
  onSelectStudent: (studentId: string) => void;
  onRefresh: () => Promise<unknown>;
}

/** Scrolls both ways. The names stay at the left edge and the item titles at the top. */
export function GridTable({
  grid,
  onSelectCell,
  onSelectStudent,
  onRefresh,
}: GridTableProps): ReactElement {
  const { t } = useTranslation('review');
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useBottomInset();
  const [scrollX] = useState(() => new Animated.Value(0));
  const visibleWidth = useWindowDimensions().width - NAME_COLUMN_WIDTH;
  const width = Math.max(visibleWidth, grid.items.length * sizes.touchTarget + END_PADDING);

  return (
    <>
      <View style={styles.header}>
        <View style={styles.corner}>
          <AppText compact variant="small" color="textSecondary">
            {t('grid.hint')}
          </AppText>
        </View>
        <View style={styles.headerViewport}>
          <Animated.View
            style={[
              styles.itemHeaders,
              { width, transform: [{ translateX: Animated.multiply(scrollX, -1) }] },
            ]}
          >
            <ItemHeaders grid={grid} />
          </Animated.View>
        </View>
      </View>
      <ScrollView refreshControl={refreshControl} contentContainerStyle={{ paddingBottom }}>
        <View style={styles.body}>
          <View>
            {grid.students.map(({ id, displayName }) => (
              <AppPressable
                key={id}
                aria-label={displayName}
                onPress={() => onSelectStudent(id)}
                style={[styles.row, styles.nameCell]}
              >
                <AppText compact variant="label" numberOfLines={2} style={styles.name}>
                  {abbreviateName(displayName)}
                </AppText>
              </AppPressable>
            ))}
          </View>
          <Animated.ScrollView
            horizontal
            bounces={false}
            scrollEventThrottle={16}
            onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
              useNativeDriver: true,
            })}
          >
            <View style={{ width }}>
              {grid.students.map((student) => (
                <CellRow
                  key={student.id}
                  student={student}
                  items={grid.items}
                  onSelectCell={onSelectCell}
                />
              ))}
            </View>
          </Animated.ScrollView>
        </View>
        <GridLegend />
      </ScrollView>
    </>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  header: {
    flexDirection: 'row',
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  corner: {
    width: NAME_COLUMN_WIDTH,
    justifyContent: 'flex-end',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  headerViewport: { flex: 1, overflow: 'hidden' },
  itemHeaders: { flexDirection: 'row', paddingRight: END_PADDING },
  titleFrame: {
    width: sizes.touchTarget,
    height: TITLE_LENGTH,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
  },
  rotatedTitle: { width: TITLE_LENGTH, transform: [{ rotate: '-90deg' }] },
  body: { flexDirection: 'row', backgroundColor: colors.surface },
  row: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    paddingRight: END_PADDING,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  nameCell: {
    width: NAME_COLUMN_WIDTH,
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: 0,
  },
  name: { flex: 1 },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
