import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Illustration } from '../../../components/Illustration';
import { Row } from '../../../components/Row';
import { BADGE_ILLUSTRATIONS, useRewardDisplay } from '../../../components/useRewardDisplay';
import { spacing } from '../../../theme';

const TILE_COUNT = 4;

interface AwardTilesProps {
  showcase: Schemas['Showcase'];
  onPress: () => void;
}

/** The newest awards, and in grey at least one badge that is still to be earned. */
export function AwardTiles({ showcase, onPress }: AwardTilesProps): ReactElement {
  const { t } = useTranslation('journey');
  const getRewardDisplay = useRewardDisplay();
  const { recentAwards, nextBadgeKeys } = showcase;

  const earnedTiles = recentAwards
    .slice(0, nextBadgeKeys.length > 0 ? TILE_COUNT - 1 : TILE_COUNT)
    .map((award) => ({ ...getRewardDisplay(award), isEarned: true }));
  const unearnedTiles = nextBadgeKeys.map((badgeKey) => ({
    illustration: BADGE_ILLUSTRATIONS[badgeKey],
    title: t(`badges.${badgeKey}.name`),
    isEarned: false,
  }));
  const tiles = [...earnedTiles, ...unearnedTiles].slice(0, TILE_COUNT);

  return (
    <Row>
      {tiles.map(({ illustration, title, isEarned }, index) => (
        <Card
          key={index}
          accessibilityLabel={isEarned ? title : t('awards.notEarned', { name: title })}
          onPress={onPress}
          style={styles.tile}
        >
          <Illustration name={illustration} muted={!isEarned} />
          <AppText compact variant="small" align="center" color={isEarned ? 'text' : 'textMuted'}>
            {title}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: 10,
  },
});
