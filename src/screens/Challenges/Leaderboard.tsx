import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { Illustration } from '../../components/Illustration';
import { ListGroup } from '../../components/ListGroup';
import { Pill } from '../../components/Pill';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useReaderContext } from '../../i18n/useReaderContext';
import { spacing } from '../../theme';
import { abbreviateName } from '../../utils/text';

const POSITION_SIZE = 38;
const MEDAL_POSITION_COUNT = 3;

type Challenge = Schemas['ChallengeDetail'];

export function Leaderboard({ challenge }: { challenge: Challenge }): ReactElement {
  const { t } = useTranslation('challenges');
  const context = useReaderContext();

  if (challenge.leaderboard.length === 0) {
    return (
      <Card>
        <EmptyState
          compact
          illustration="rocket"
          title={t('leaderboard.emptyTitle')}
          message={
            challenge.status === 'ended' ? undefined : t('leaderboard.emptyMessage', { context })
          }
        />
      </Card>
    );
  }
  return (
    <>
      <ListGroup>
        {challenge.leaderboard.map((row) => (
          <LeaderboardRow key={row.studentId} challenge={challenge} row={row} />
        ))}
      </ListGroup>
      {!challenge.participation && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('leaderboard.studentHint')}
        </AppText>
      )}
    </>
  );
}

function LeaderboardRow({
  challenge,
  row,
}: {
  challenge: Challenge;
  row: Schemas['LeaderboardRow'];
}): ReactElement {
  const { t } = useTranslation('challenges');
  const { displayName, value, position, medal } = row;
  const isLargeText = useIsLargeText();
  const isOwnRow = row.studentId === challenge.ownRow?.studentId;
  const isCompleted = value >= challenge.target;
  const isLeading = value > 0 && position <= MEDAL_POSITION_COUNT;

  return (
    <Row gap="md" style={styles.row}>
      {medal ? (
        <Illustration name={`${medal}Medal`} size={POSITION_SIZE} label={t(`medals.${medal}`)} />
      ) : (
        <IconTile
          round
          size={POSITION_SIZE}
          tone={isLeading ? 'amber' : 'neutral'}
          text={value > 0 ? String(position) : '–'}
        />
      )}
      <View style={styles.details}>
        <Row wrap={isLargeText}>
          <AppText variant="bodyStrong" color={isOwnRow ? 'accent' : 'text'} style={styles.name}>
            {isOwnRow ? t('leaderboard.you') : abbreviateName(displayName)}
          </AppText>
          <Pill
            style={styles.value}
            tone={isCompleted ? 'green' : 'neutral'}
            icon={isCompleted ? 'checkmark' : undefined}
            label={`${value} ${t(`metricUnits.${challenge.metric}`, { count: value })}`}
          />
        </Row>
        <ProgressBar
          tone={isCompleted ? 'green' : 'brand'}
          progress={value / challenge.target}
          label={displayName}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  value: { flexShrink: 0 },
  details: { flex: 1, gap: spacing.sm },
  name: { flexGrow: 1, flexShrink: 1 },
});
