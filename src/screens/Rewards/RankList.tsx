import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';
import { RankIcon } from '../../components/RankIcon';
import { spacing } from '../../theme';
import { useFormatters } from '../../utils/useFormatters';

/** Every rank with its threshold. Those that are not reached yet are grey. */
export function RankList({ ranks, progress }: Schemas['StudentRank']): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  return (
    <View style={styles.ranks}>
      {ranks.map(({ key, minPoints }) => (
        <View key={key} accessible style={styles.rank}>
          <RankIcon rank={key} size={44} muted={minPoints > progress.points} />
          <AppText
            compact
            variant="smallStrong"
            color={key === progress.rank.key ? 'accent' : 'text'}
            align="center"
            style={styles.name}
          >
            {t(`ranks.${key}`)}
          </AppText>
          <AppText compact variant="small" color="textSecondary">
            {formatNumber(minPoints)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ranks: { flexDirection: 'row', marginTop: spacing.xs, marginHorizontal: -spacing.sm },
  rank: { flexGrow: 1, flexShrink: 1, alignItems: 'center' },
  name: { marginTop: spacing.xs },
});
