import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { AppPressable } from '../../components/AppPressable';
import { HomeActions } from '../../components/HomeActions';
import { HomeScreenLayout } from '../../components/HomeScreenLayout';
import { KumbaraCard } from '../../components/KumbaraCard';
import { QueryState } from '../../components/QueryState';
import { RankSummary } from '../../components/RankSummary';
import { SectionHeader } from '../../components/SectionHeader';
import { useCurrentUser } from '../../context/SessionContext';
import { useShowcase } from '../../hooks/useShowcase';
import type { TabScreenProps } from '../../navigation/types';
import { getGivenName } from '../../utils/text';
import { useFormatters } from '../../utils/useFormatters';
import { ActivePlanSection } from './Showcase/ActivePlanSection';
import { AwardTiles } from './Showcase/AwardTiles';
import { MoodPrompt } from './Showcase/MoodPrompt';

export function ShowcaseScreen({ navigation }: TabScreenProps<'Showcase'>): ReactElement {
  const { t } = useTranslation('journey');
  const { formatDay } = useFormatters();
  const { displayName, studentId } = useCurrentUser();
  const query = useShowcase();

  function openScreen(screenName: 'PointHistory' | 'PiggyBank' | 'Awards'): void {
    if (studentId) navigation.navigate(screenName, { studentId });
  }

  function describeDeposit(deposit: Schemas['Deposit'] | null): string {
    if (!deposit) return t('kumbara.waiting');
    return t('kumbara.latestDeposit', {
      day: formatDay(deposit.createdAt),
      points: deposit.points,
      virtue: t(`virtues.${deposit.virtue}`),
    });
  }

  return (
    <HomeScreenLayout
      greeting={t('showcase.greeting')}
      name={getGivenName(displayName)}
      actions={<HomeActions />}
      onRefresh={query.refetch}
      headerContent={
        query.data && (
          <AppPressable
            accessibilityHint={t('points.history')}
            onPress={() => openScreen('PointHistory')}
          >
            <RankSummary progress={query.data.rankProgress} />
          </AppPressable>
        )
      }
    >
      <QueryState home query={query}>
        {(showcase) => (
          <>
            <MoodPrompt showcase={showcase} />
            <ActivePlanSection showcase={showcase} />
            <KumbaraCard
              title={t('kumbara.title')}
              subtitle={describeDeposit(showcase.latestDeposit)}
              total={showcase.kumbaraTotal}
              onPress={() => openScreen('PiggyBank')}
            />
            <SectionHeader
              title={t('awards.title')}
              action={{ label: t('actions.seeAll'), onPress: () => openScreen('Awards') }}
            />
            <AwardTiles showcase={showcase} onPress={() => openScreen('Awards')} />
          </>
        )}
      </QueryState>
    </HomeScreenLayout>
  );
}
