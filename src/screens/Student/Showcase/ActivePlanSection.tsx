import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { STATUS_APPEARANCE, usePlanEntryStatus } from '../../../components/statusAppearance';
import { makeStyles } from '../../../context/ThemeContext';

export function ActivePlanSection({ showcase }: { showcase: Schemas['Showcase'] }): ReactElement {
  const { t } = useTranslation('journey');
  const navigation = useNavigation();
  const hasPlan = showcase.planItemCount > 0;

  return (
    <>
      <SectionHeader
        title={t('showcase.nextItems')}
        action={{
          label: t('showcase.myPlan'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Plan' }),
        }}
      />
      {showcase.activeEntries.map((entry, index) => (
        <ActiveEntryRow key={entry.planItemId} entry={entry} isPrimary={index === 0} />
      ))}
      {showcase.activeEntries.length === 0 && (
        <ListRow
          card
          leading={<IconTile illustration={hasPlan ? 'party' : 'openBook'} />}
          title={t(hasPlan ? 'showcase.planDoneTitle' : 'showcase.emptyPlanTitle')}
          subtitle={t(hasPlan ? 'showcase.planDoneMessage' : 'showcase.emptyPlanMessage')}
        />
      )}
    </>
  );
}

function ActiveEntryRow({ entry, isPrimary }: { entry: Schemas['PlanEntry']; isPrimary: boolean }) {
  const { t } = useTranslation('practice');
  const styles = useStyles();
  const navigation = useNavigation();
  const status = usePlanEntryStatus(entry);
  const description = entry.verseCount
    ? t('units.verses', { count: entry.verseCount })
    : t(`planItemKinds.${entry.kind}`);

  return (
    <ListRow
      card
      {...STATUS_APPEARANCE[status]}
      title={entry.title}
      subtitle={`${description} · ${t(`statuses.${status}`)}`}
      trailing={
        <View style={[styles.playButton, isPrimary && styles.primaryPlayButton]}>
          <Icon name="play" size={20} color={isPrimary ? 'onPrimary' : 'brand'} />
        </View>
      }
      onPress={() => navigation.navigate('Practice', { planItemId: entry.planItemId })}
    />
  );
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing, tones }) => ({
  playButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: tones.brand.tint,
  },
  primaryPlayButton: { backgroundColor: colors.primary },
}));
