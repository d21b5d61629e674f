import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../api/types';
import { addDays } from '../../utils/calendarDate';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { Row } from '../Row';
import { SegmentedControl } from '../SegmentedControl';
import { MoodNotes } from './MoodNotes';
import { MoodPlot, WEEK_DAY_COUNT } from './MoodPlot';

const MONTH_DAY_COUNT = 30;

interface MoodChartProps {
  title: string;
  history: Schemas['MoodHistory'];
  /** Says what to do about a period without entries. */
  emptyMessage?: string;
  /** Content at the end of the card. */
  children?: ReactNode;
}

/** A card with the moods of the last week or month, and their notes. */
export function MoodChart({
  title,
  history,
  emptyMessage,
  children,
}: MoodChartProps): ReactElement {
  const { t } = useTranslation('journey');
  const [dayCount, setDayCount] = useState(WEEK_DAY_COUNT);
  const startDate = addDays(history.today, 1 - dayCount);
  const entries = history.entries.filter((entry) => entry.date >= startDate);

  return (
    <Card>
      <Row>
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        <SegmentedControl
          options={[
            { value: WEEK_DAY_COUNT, label: t('moodChart.week') },
            { value: MONTH_DAY_COUNT, label: t('moodChart.month') },
          ]}
          value={dayCount}
          onChange={setDayCount}
          style={styles.periods}
        />
      </Row>
      {entries.length > 0 ? (
        <MoodPlot entries={entries} startDate={startDate} dayCount={dayCount} />
      ) : (
        <EmptyState
          compact
          illustration="sun"
          title={t('moodChart.empty', { dayCount })}
          message={emptyMessage}
        />
      )}
      <MoodNotes entries={entries} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  periods: { width: 152 },
});
