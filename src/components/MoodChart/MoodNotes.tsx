import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../api/types';
import { spacing } from '../../theme';
import { useFormatters } from '../../utils/useFormatters';
import { Button } from '../Button';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { MoodIcon } from '../MoodIcon';

/** Collapsed at first, because the notes are personal and phones are shared. */
export function MoodNotes({ entries }: { entries: Schemas['MoodEntry'][] }): ReactElement | null {
  const { t } = useTranslation('journey');
  const { formatDay } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const notedEntries = entries.filter((entry) => entry.note).reverse();
  if (notedEntries.length === 0) return null;

  return (
    <ListGroup plain>
      <Button
        variant="text"
        size="small"
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        label={
          isExpanded
            ? t('moodChart.hideNotes')
            : t('moodChart.showNotes', { noteCount: notedEntries.length })
        }
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      />
      {isExpanded &&
        notedEntries.map(({ date, mood, note }) => (
          <ListRow
            key={date}
            leading={<MoodIcon mood={mood} size={32} />}
            title={formatDay(date)}
            subtitle={note}
          />
        ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  toggle: { marginVertical: -spacing.xs },
});
