import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { MoodIcon } from '../../../components/MoodIcon';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { spacing, type Tone } from '../../../theme';
import { useFormatters } from '../../../utils/useFormatters';

/** The facts for which one student is on a card. */
export function AlertEvidence({ evidence }: { evidence: Schemas['RadarEvidence'] }): ReactElement {
  const { t } = useTranslation('radar');
  const { formatDate, formatWeekday } = useFormatters();

  switch (evidence.type) {
    case 'moodDecline':
      return (
        <Row wrap gap="xs">
          {evidence.moods.map(({ date, mood }) => (
            <View key={date} accessible style={styles.moodDay}>
              <MoodIcon mood={mood} size={28} />
              <AppText compact variant="small" color="textSecondary">
                {formatWeekday(date)}
              </AppText>
            </View>
          ))}
        </Row>
      );
    case 'inactivity':
      return (
        <Pill
          tone="amber"
          label={
            evidence.lastActivityDate
              ? t('lastActivity', { date: formatDate(evidence.lastActivityDate) })
              : t('neverActive')
          }
        />
      );
    case 'repeatedFail':
      return (
        <View style={styles.items}>
          {evidence.items.map(({ title, previousScore, latestScore }, index) => (
            <Row key={index}>
              <AppText variant="caption" color="textSecondary" style={styles.itemTitle}>
                {title}
              </AppText>
              <ScoreChange previous={previousScore} latest={latestScore} previousTone="red" />
            </Row>
          ))}
        </View>
      );
    case 'scoreDrop':
      return (
        <ScoreChange
          previous={evidence.previousMean}
          latest={evidence.recentMean}
          previousTone="neutral"
        />
      );
  }
}

interface ScoreChangeProps {
  previous: number;
  latest: number;
  previousTone: Tone;
}

function ScoreChange({ previous, latest, previousTone }: ScoreChangeProps): ReactElement {
  const { t } = useTranslation('radar');
  const { formatNumber } = useFormatters();
  const scores = { previous: formatNumber(previous), latest: formatNumber(latest) };

  return (
    <Row accessible role="img" aria-label={t('scoreChange', scores)} gap="xs">
      <Pill tone={previousTone} label={scores.previous} />
      <Icon name="arrow-forward" size={14} color="textMuted" />
      <Pill tone="red" label={scores.latest} />
    </Row>
  );
}

const styles = StyleSheet.create({
  moodDay: { alignItems: 'center' },
  items: { flexShrink: 1, gap: spacing.xs },
  itemTitle: { flexGrow: 1, flexShrink: 1 },
});
