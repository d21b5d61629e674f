import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../api/types';
import { useReaderContext } from '../i18n/useReaderContext';
import { spacing, typography } from '../theme';
import { useFormatters } from '../utils/useFormatters';
import { AppText } from './AppText';
import { useIsOnGradient } from './BrandGradient';
import { ProgressBar } from './ProgressBar';
import { RankIcon } from './RankIcon';
import { Row } from './Row';

/** The point total, the rank and the distance to the next rank. */
export function RankSummary({ progress }: { progress: Schemas['RankProgress'] }): ReactElement {
  const { t } = useTranslation('journey');
  const context = useReaderContext();
  const { formatNumber } = useFormatters();
  const isOnGradient = useIsOnGradient();
  const color = isOnGradient ? 'onPrimary' : 'text';
  const { points, rank, nextRank } = progress;
  const fraction = nextRank ? (points - rank.minPoints) / (nextRank.minPoints - rank.minPoints) : 1;

  return (
    <Row gap="md">
      <RankIcon rank={rank.key} />
      <View style={styles.details}>
        <AppText variant="display" color={color} style={styles.total}>
          {formatNumber(points)}
          <AppText compact variant="bodyStrong" color={color} style={styles.unit}>
            {` ${t('showcase.pointsAndRank', { count: points, rank: t(`ranks.${rank.key}`) })}`}
          </AppText>
        </AppText>
        <ProgressBar progress={fraction} label={t('rank.progress')} />
        <AppText compact variant="caption" color={isOnGradient ? 'onPrimary' : 'textSecondary'}>
          {nextRank
            ? t('rank.remaining', {
                context,
                count: nextRank.minPoints - points,
                rank: t(`ranks.${nextRank.key}`),
              })
            : t('rank.highest', { context })}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, gap: spacing.xs },
  total: { marginVertical: -spacing.xs },
  // Android applies the line height of nested text to the whole line, which would clip the total.
  unit: { lineHeight: typography.display.lineHeight },
});
