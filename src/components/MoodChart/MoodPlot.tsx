import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit';
import { Circle } from 'react-native-svg';
import type { Schemas } from '../../api/types';
import { makeStyles, useTheme } from '../../context/ThemeContext';
import { addDays, countDaysBetween } from '../../utils/calendarDate';
import { useFormatters } from '../../utils/useFormatters';
import { AppText } from '../AppText';
import { MoodIcon } from '../MoodIcon';
import { buildMoodSeries, MOOD_LEVELS } from './buildMoodSeries';

export const WEEK_DAY_COUNT = 7;

const AXIS_MOODS = ['great', 'okay', 'upset'] as const;
const ICON_SIZE = 22;
const AXIS_WIDTH = 26;
const PLOT_HEIGHT = 90;
/** LineChart plots in the upper three quarters of its height and keeps the rest for labels. */
const CHART_HEIGHT = PLOT_HEIGHT / 0.75;
const CHART_PADDING_TOP = ICON_SIZE / 4;

interface MoodPlotProps {
  /** The entries of the period, oldest first. */
  entries: Schemas['MoodEntry'][];
  startDate: string;
  dayCount: number;
}

export function MoodPlot({ entries, startDate, dayCount }: MoodPlotProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const [width, setWidth] = useState(0);
  const description = entries
    .map(({ date, mood }) => `${formatDate(date)}: ${t(`moods.${mood}`)}`)
    .join(', ');

  return (
    <View accessible role="img" aria-label={description}>
      <View style={styles.grid}>
        {AXIS_MOODS.map((mood) => (
          <View key={mood} style={styles.gridRow}>
            <MoodIcon decorative mood={mood} size={ICON_SIZE} />
            <View style={styles.gridLine} />
          </View>
        ))}
        <View
          testID="mood-plot"
          style={styles.plot}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          {width > 0 && <MoodLine {...{ entries, startDate, dayCount, width }} />}
        </View>
      </View>
      <DateAxis startDate={startDate} dayCount={dayCount} />
    </View>
  );
}

function MoodLine({ entries, startDate, dayCount, width }: MoodPlotProps & { width: number }) {
  const { colors } = useTheme();
  const points = buildMoodSeries(entries);
  const dayWidth = width / dayCount;
  const firstPointX = (countDaysBetween(startDate, entries[0]?.date ?? startDate) + 0.5) * dayWidth;
  const isWeek = dayCount === WEEK_DAY_COUNT;
  const strokeWidth = isWeek ? 2.5 : 2;

  // LineChart's own dots each add a touch responder, although the plot takes no touches.
  const dots = points.map(
    ({ level, isLogged }, index) =>
      isLogged && (
        <Circle
          key={index}
          cx={firstPointX + index * dayWidth}
          cy={CHART_PADDING_TOP + PLOT_HEIGHT * (1 - level / MOOD_LEVELS.great)}
          r={isWeek ? 4.5 : 2.5}
          fill={colors.surface}
          stroke={colors.brand}
          strokeWidth={strokeWidth}
        />
      ),
  );

  return (
    <LineChart
      data={{ labels: [], datasets: [{ data: points.map((point) => point.level) }] }}
      withDots={false}
      decorator={() => dots}
      width={firstPointX + points.length * dayWidth}
      height={CHART_HEIGHT}
      fromZero
      fromNumber={MOOD_LEVELS.great}
      transparent
      withHorizontalLabels={false}
      withVerticalLabels={false}
      withHorizontalLines={false}
      withVerticalLines={false}
      // LineChart draws its first point at `paddingRight`, and applies `paddingTop` twice.
      style={{ paddingRight: firstPointX, paddingTop: CHART_PADDING_TOP }}
      chartConfig={{
        color: () => colors.brand,
        strokeWidth,
        linejoinType: 'round',
        fillShadowGradientFrom: colors.brand,
        fillShadowGradientTo: colors.brand,
        fillShadowGradientFromOpacity: 0.24,
        fillShadowGradientToOpacity: 0.04,
      }}
    />
  );
}

function DateAxis({ startDate, dayCount }: Omit<MoodPlotProps, 'entries'>) {
  const styles = useStyles();
  const { formatShortDate, formatWeekday } = useFormatters();
  const isWeek = dayCount === WEEK_DAY_COUNT;
  const labels = isWeek
    ? Array.from({ length: dayCount }, (_, dayIndex) => formatWeekday(addDays(startDate, dayIndex)))
    : [0, dayCount / 2, dayCount - 1].map((dayIndex) =>
        formatShortDate(addDays(startDate, dayIndex)),
      );

  return (
    <View style={styles.dateAxis}>
      {labels.map((label) => (
        <AppText
          key={label}
          compact
          variant="small"
          color="textSecondary"
          align="center"
          style={isWeek && styles.weekday}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  grid: { height: PLOT_HEIGHT + ICON_SIZE, justifyContent: 'space-between' },
  gridRow: { flexDirection: 'row', alignItems: 'center', gap: AXIS_WIDTH - ICON_SIZE },
  gridLine: { flex: 1, height: 1, backgroundColor: colors.divider },
  plot: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: AXIS_WIDTH,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  dateAxis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: spacing.xxs,
    marginLeft: AXIS_WIDTH,
  },
  weekday: { flex: 1 },
}));
