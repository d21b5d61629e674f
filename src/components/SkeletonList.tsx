import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme';
import { Card } from './Card';
import { Skeleton } from './Skeleton';

const FEATURE_PICTURE_SIZE = 68;

interface SkeletonListProps {
  rowCount?: number;
  /** Draws the first row as a larger feature card. */
  featureCard?: boolean;
}

/** The default loading state: cards in the shape of list rows. */
export function SkeletonList({
  rowCount = 5,
  featureCard = false,
}: SkeletonListProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-busy
      aria-label={t('states.loading')}
      style={styles.list}
    >
      {Array.from({ length: rowCount }, (_, index) => {
        const isFeature = featureCard && index === 0;
        const pictureSize = isFeature ? FEATURE_PICTURE_SIZE : sizes.iconTile;
        return (
          <Card key={index} variant={isFeature ? 'feature' : 'regular'} style={styles.row}>
            <Skeleton width={pictureSize} height={pictureSize} radius={isFeature ? 'full' : 'md'} />
            <View style={styles.texts}>
              <Skeleton width={index % 2 === 0 ? '65%' : '50%'} />
              <Skeleton width="35%" height={10} />
            </View>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: spacing.sm },
});
