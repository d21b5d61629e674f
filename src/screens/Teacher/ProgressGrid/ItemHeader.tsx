import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { sizes, spacing } from '../../../theme';

const TITLE_LENGTH = 96;

interface ItemHeaderProps {
  title: string;
  passedCount: number;
  studentCount: number;
  width: number;
}

export const ItemHeader = memo(function ItemHeader({
  title,
  passedCount,
  studentCount,
  width,
}: ItemHeaderProps): ReactElement {
  const { t } = useTranslation('review');
  const countColor = passedCount === studentCount ? 'green' : 'textSecondary';

  return (
    <View
      accessible
      role="group"
      aria-label={t('grid.passedCount', { title, passed: passedCount, total: studentCount })}
      style={[styles.header, { width }]}
    >
      <View style={styles.titleFrame}>
        <View style={styles.rotatedTitle}>
          <AppText compact variant="smallStrong" numberOfLines={2}>
            {title}
          </AppText>
        </View>
      </View>
      <AppText compact variant="small" color={countColor}>
        {`${passedCount}/${studentCount}`}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  header: { alignItems: 'center', justifyContent: 'center' },
  titleFrame: {
    width: sizes.touchTarget,
    height: TITLE_LENGTH,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
  },
  rotatedTitle: { width: TITLE_LENGTH, transform: [{ rotate: '-90deg' }] },
});
