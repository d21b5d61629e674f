import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';
import { AwardRow } from '../../components/AwardRow';
import { Card } from '../../components/Card';
import { Illustration } from '../../components/Illustration';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { ProgressRing } from '../../components/ProgressRing';
import { QueryState } from '../../components/QueryState';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonList } from '../../components/SkeletonList';
import { useStudentAwards } from '../../hooks/useRewards';
import { useReaderContext } from '../../i18n/useReaderContext';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { BadgeRow } from './BadgeRow';

export function AwardsScreen({ route }: ScreenProps<'Awards'>): ReactElement {
  const { t } = useTranslation('journey');
  const query = useStudentAwards(route.params.studentId);

  return (
    <Screen title={t('awards.title')} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<SkeletonList featureCard />}>
        {(awards) => (
          <>
            <AwardsSummary {...awards} />
            <MedalSection {...awards} />
            <BadgeSections {...awards} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function AwardsSummary({ badges, streakDayCount }: Schemas['StudentAwards']) {
  const { t } = useTranslation('journey');
  const context = useReaderContext();
  const count = badges.filter((badge) => badge.awardedAt).length;

  return (
    <Card variant="feature">
      <Row gap="lg">
        <ProgressRing
          progress={count / badges.length}
          text={`${count}/${badges.length}`}
          label={t('awards.earnedBadges')}
        />
        <View style={styles.summaryTexts}>
          <AppText variant="heading">
            {count > 0 ? t('awards.summary', { context, count }) : t('awards.noBadges')}
          </AppText>
          {streakDayCount > 0 ? (
            <Pill tone="brand" icon="flame" label={t('awards.streak', { count: streakDayCount })} />
          ) : (
            <AppText variant="caption" color="textSecondary">
              {t('awards.noStreak')}
            </AppText>
          )}
        </View>
      </Row>
    </Card>
  );
}

function MedalSection({ medals }: Schemas['StudentAwards']) {
  const { t } = useTranslation('journey');

  return (
    <>
      <SectionHeader title={t('awards.medals')} />
      <ListGroup>
        {medals.map((medal) => (
          <AwardRow key={medal.challengeId} award={medal} />
        ))}
        {medals.length === 0 && (
          <ListRow
            leading={<Illustration muted name="goldMedal" size={44} />}
            title={t('awards.noMedalsTitle')}
            subtitle={t('awards.noMedalsMessage')}
          />
        )}
      </ListGroup>
    </>
  );
}

function BadgeSections({ badges }: Schemas['StudentAwards']) {
  const { t } = useTranslation('journey');
  const categories = [...new Set(badges.map((badge) => badge.category))];

  return categories.map((category) => (
    <Fragment key={category}>
      <SectionHeader title={t(`awards.categories.${category}`)} />
      <ListGroup>
        {badges
          .filter((badge) => badge.category === category)
          .map((badge) => (
            <BadgeRow key={badge.badgeKey} badge={badge} />
          ))}
      </ListGroup>
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  summaryTexts: { flex: 1, gap: spacing.xs },
});
