import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  ScrollView,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
} from 'react-native';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { useFontScale } from '../../../components/useFontScale';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { makeStyles } from '../../../context/ThemeContext';
import type { QueuedGrade } from '../../../services/queues/inClassGradeQueue';
import { maxFontScale, sizes } from '../../../theme';
import { abbreviateName } from '../../../utils/text';
import { CellButton, type CellHandlers } from './CellButton';
import { GridLegend } from './CellTile';
import { getCellKey, type Grid, type GridStudent } from './gridCells';
import { ItemHeader } from './ItemHeader';
import { useRenderedRange } from './useRenderedRange';

const NAME_COLUMN_WIDTH = 120;
const END_PADDING = 6;
const ROW_HEIGHT = 52;
const SCROLL_EVENT_INTERVAL_MS = 16;

interface GridTableProps extends CellHandlers {
  grid: Grid;
  queuedGrades: QueuedGrade[];
  onSelectStudent: (studentId: string) => void;
  onRefresh: () => Promise<unknown>;
}

function countPasses(students: GridStudent[], columnIndex: number): number {
  return students.filter(({ cells }) => cells[columnIndex]?.status === 'passed').length;
}

/**
 * Scrolls both ways, and renders only the rows and columns near the viewport. The names stay at
 * the left edge and the item titles at the top.
 */
export function GridTable({
  grid: { students, items },
  queuedGrades,
  onSelectStudent,
  onRefresh,
  ...cellHandlers
}: GridTableProps): ReactElement {
  const { t } = useTranslation('review');
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  const windowSize = useWindowDimensions();
  const [scrollX] = useState(() => new Animated.Value(0));

  const nameColumnWidth = NAME_COLUMN_WIDTH * useFontScale(maxFontScale.compact);
  const viewportWidth = windowSize.width - nameColumnWidth;
  const columnWidth = Math.max(sizes.touchTarget, (viewportWidth - END_PADDING) / items.length);
  const width = items.length * columnWidth + END_PADDING;
  const [rowRange, setScrollTop] = useRenderedRange(ROW_HEIGHT, windowSize.height);
  const [columnRange, setScrollLeft] = useRenderedRange(columnWidth, viewportWidth);
  const renderedStudents = students.slice(rowRange.start, rowRange.end);
  const renderedItems = items.slice(columnRange.start, columnRange.end);
  const rowsStyle = {
    height: students.length * ROW_HEIGHT,
    paddingTop: rowRange.start * ROW_HEIGHT,
  };
  const columnsStyle = { width, paddingLeft: columnRange.start * columnWidth };
  const gradesByCellKey = new Map(
    queuedGrades.map((grade) => [
      getCellKey(grade.payload.studentId, grade.payload.planItemId),
      grade,
    ]),
  );

  const handleHorizontalScroll = Animated.event<NativeScrollEvent>(
    [{ nativeEvent: { contentOffset: { x: scrollX } } }],
    {
      useNativeDriver: true,
      listener: ({ nativeEvent }) => setScrollLeft(nativeEvent.contentOffset.x),
    },
  );

  function renderCells(student: GridStudent) {
    return renderedItems.map((item, index) => {
      const cell = student.cells[columnRange.start + index];
      return (
        cell && (
          <CellButton
            key={item.id}
            {...{ student, item, cell, ...cellHandlers }}
            queuedGrade={gradesByCellKey.get(getCellKey(student.id, item.id))}
            width={columnWidth}
          />
        )
      );
    });
  }

  return (
    <>
      <View style={styles.header}>
        <View style={[styles.corner, { width: nameColumnWidth }]}>
          <AppText compact variant="small" color="textSecondary">
            {t('grid.hint')}
          </AppText>
        </View>
        <View style={styles.headerViewport}>
          <Animated.View
            style={[
              styles.itemHeaders,
              columnsStyle,
              { transform: [{ translateX: Animated.multiply(scrollX, -1) }] },
            ]}
          >
            {renderedItems.map(({ id, title }, index) => (
              <ItemHeader
                key={id}
                title={title}
                passedCount={countPasses(students, columnRange.start + index)}
                studentCount={students.length}
                width={columnWidth}
              />
            ))}
          </Animated.View>
        </View>
      </View>
      <ScrollView
        testID="grid-rows"
        refreshControl={refreshControl}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={({ nativeEvent }) => setScrollTop(nativeEvent.contentOffset.y)}
      >
        <View style={styles.body}>
          <View style={[rowsStyle, { width: nameColumnWidth }]}>
            {renderedStudents.map(({ id, displayName }) => (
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
            testID="grid-columns"
            horizontal
            bounces={false}
            scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
            onScroll={handleHorizontalScroll}
          >
            <View style={[rowsStyle, { width }]}>
              {renderedStudents.map((student) => (
                <View key={student.id} style={[styles.row, columnsStyle]}>
                  {renderCells(student)}
                </View>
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
    justifyContent: 'flex-end',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  headerViewport: { flex: 1, overflow: 'hidden' },
  itemHeaders: { flexDirection: 'row' },
  body: { flexDirection: 'row', backgroundColor: colors.surface },
  row: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  nameCell: { alignItems: 'center', paddingLeft: spacing.lg },
  name: { flex: 1 },
}));
