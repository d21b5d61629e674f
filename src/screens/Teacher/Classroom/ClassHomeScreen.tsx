import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { ProgressRing } from '../../../components/ProgressRing';
import { QueryState } from '../../../components/QueryState';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { StatTile } from '../../../components/StatTile';
import { useTaughtClass } from '../../../hooks/useTeacherHome';
import type { ScreenProps } from '../../../navigation/types';
import { useFormatters } from '../../../utils/useFormatters';
import { getPlanProgress } from './getPlanProgress';
import { useClassShortcuts } from './useClassShortcuts';

interface SectionProps {
  schoolClass: Schemas['TaughtClass'];
}

export function ClassHomeScreen({ route }: ScreenProps<'ClassHome'>): ReactElement {
  const { t } = useTranslation('classroom');
  const taughtClass = useTaughtClass(route.params.classId);

  return (
    <Screen
      title={taughtClass.data?.name ?? t('classHome.title')}
      subtitle={taughtClass.data ? t('grade', { grade: taughtClass.data.grade }) : undefined}
      onRefresh={taughtClass.refetch}
    >
      <QueryState query={taughtClass}>
        {(schoolClass) =>
          schoolClass ? (
            <>
              <ClassOverview schoolClass={schoolClass} />
              <MainLinks schoolClass={schoolClass} />
              <SectionHeader title={t('classHome.tracking')} />
              <TrackingLinks classId={schoolClass.id} />
            </>
          ) : (
            <EmptyState
              illustration="school"
              title={t('classHome.unassignedTitle')}
              message={t('classHome.unassignedMessage')}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

function ClassOverview({ schoolClass }: SectionProps): ReactElement {
  const { t } = useTranslation('classroom');
  const { formatPercent } = useFormatters();
  const { studentCount, planItemCount, passedItemCount, passingGrade } = schoolClass;
  const progress = getPlanProgress(schoolClass);
  const passedText = t('classHome.passedItems', {
    passed: passedItemCount,
    total: planItemCount * studentCount,
  });

  return (
    <Card variant="feature">
      <ListRow
        leading={
          <ProgressRing
            size={76}
            progress={progress}
            text={formatPercent(progress)}
            label={t('plan')}
          />
        }
        title={t('plan')}
        subtitle={planItemCount > 0 ? passedText : t('emptyPlan')}
      />
      <Row>
        <StatTile tone="blue" value={studentCount} label={t('classHome.studentCount')} />
        <StatTile value={planItemCount} label={t('classHome.planItems')} />
        <StatTile tone="green" value={passingGrade} label={t('classHome.passingGrade')} />
      </Row>
    </Card>
  );
}

function MainLinks({ schoolClass }: SectionProps): ReactElement {
  const { t } = useTranslation(['classroom', 'messages']);
  const { students, reviews, radar, challenges, announcements } = useClassShortcuts(schoolClass.id);
  const { pendingReviewCount, openAlertCount, activeChallengeCount } = schoolClass;
  const links = [
    { ...students, subtitle: t('classHome.studentsHint') },
    { ...reviews, subtitle: t('pendingReviews', { count: pendingReviewCount }) },
    {
      ...radar,
      subtitle: t('classHome.radarHint'),
      status: openAlertCount > 0 && (
        <Pill tone="red" label={t('alerts', { count: openAlertCount })} />
      ),
    },
    { ...challenges, subtitle: t('classHome.activeChallenges', { count: activeChallengeCount }) },
    { ...announcements, subtitle: t('messages:announcements.hint') },
  ];

  return (
    <ListGroup>
      {links.map(({ label, ...rowProps }) => (
        <ListRow key={label} chevron title={label} {...rowProps} />
      ))}
    </ListGroup>
  );
}

function TrackingLinks({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation('classroom');
  const navigation = useNavigation();

  return (
    <ListGroup>
      <ListRow
        icon="grid"
        tone="green"
        title={t('classHome.progressGrid')}
        subtitle={t('classHome.progressGridHint')}
        onPress={() => navigation.navigate('ProgressGrid', { classId })}
      />
      <ListRow
        icon="text"
        tone="violet"
        title={t('classHome.missedWords')}
        subtitle={t('classHome.missedWordsHint')}
        onPress={() => navigation.navigate('MissedWords', { classId })}
      />
      <ListRow
        icon="document-text"
        tone="blue"
        title={t('termReport')}
        subtitle={t('classHome.termReportHint')}
        onPress={() => navigation.navigate('TermReport', { classId })}
      />
      <ListRow
        icon="options"
        tone="neutral"
        title={t('classHome.settings')}
        subtitle={t('classHome.settingsHint')}
        onPress={() => navigation.navigate('ClassSettings', { classId })}
      />
    </ListGroup>
  );
}
