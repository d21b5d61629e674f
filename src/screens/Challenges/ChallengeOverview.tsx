import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Pill } from '../../components/Pill';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { StatTile } from '../../components/StatTile';
import { useChallengeLabels } from '../../components/useChallengeLabels';
import { spacing } from '../../theme';
import { useFormatters } from '../../utils/useFormatters';

/** A challenge's terms, followed by the class's participation or the student's own progress. */
export function ChallengeOverview({
  challenge,
}: {
  challenge: Schemas['ChallengeDetail'];
}): ReactElement {
  const { t } = useTranslation('challenges');
  const { formatDate } = useFormatters();
  const { goal, timing, statusPill } = useChallengeLabels(challenge);
  const { metric, target, rewardPoints: points, participation, ownRow } = challenge;
  const isCompleted = ownRow !== null && ownRow.value >= target;

  return (
    <Card variant="feature" style={styles.card}>
      <View style={styles.heading}>
        <IconTile
          round
          size={84}
          tone="amber"
          illustration={ownRow?.medal ? `${ownRow.medal}Medal` : 'trophy'}
        />
        <AppText role="heading" variant="title" align="center">
          {challenge.title}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {formatDate(challenge.startDate)} – {formatDate(challenge.endDate)}
        </AppText>
      </View>
      <Row wrap justify="center">
        <Pill tone="brand" icon="flag" label={goal} />
        <Pill
          icon="time"
          tone={statusPill.tone}
          label={challenge.status === 'active' ? timing : statusPill.label}
        />
      </Row>
      <AppText variant="caption" color="textSecondary" align="center">
        {t(`metricRules.${metric}`)} {t('reward', { points })}
      </AppText>
      {participation && (
        <Row>
          <StatTile tone="blue" value={participation.joinedCount} label={t('joinedCount')} />
          <StatTile tone="green" value={participation.completedCount} label={t('completedCount')} />
        </Row>
      )}
      {ownRow && (
        <Card variant="muted">
          <Row wrap justify="space-between">
            <AppText variant="bodyStrong" color={isCompleted ? 'green' : 'text'}>
              {isCompleted ? t('ownCompleted', { points }) : t('ownProgress')}
            </AppText>
            <AppText variant="bodyStrong">
              {ownRow.value}/{target}
            </AppText>
          </Row>
          <ProgressBar
            tone={isCompleted ? 'green' : 'brand'}
            progress={ownRow.value / target}
            label={t('ownProgress')}
          />
        </Card>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { alignItems: 'center', gap: spacing.xs },
});
