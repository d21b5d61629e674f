import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Pill } from '../../../components/Pill';
import { ProgressBar } from '../../../components/ProgressBar';
import { RankIcon } from '../../../components/RankIcon';
import { Row } from '../../../components/Row';
import { StatTile } from '../../../components/StatTile';
import { useFormatters } from '../../../utils/useFormatters';
import { getPlanProgress } from './getPlanProgress';

/** The top of the student summary: rank, key figures, open alerts and plan progress. */
export function StudentOverview({ summary }: { summary: Schemas['StudentSummary'] }): ReactElement {
  const { t } = useTranslation(['classroom', 'radar']);
  const navigation = useNavigation();
  const { formatDay, formatPercent } = useFormatters();
  const { student, rankProgress, lastActivityDate } = summary;
  const { passedItemCount: passed, planItemCount: total } = student;
  const planProgress = getPlanProgress(student);

  return (
    <>
      <Card variant="feature">
        <ListRow
          leading={<RankIcon rank={rankProgress.rank.key} size={56} />}
          title={t(`ranks.${rankProgress.rank.key}`)}
          subtitle={
            lastActivityDate
              ? t('summary.lastActivity', { day: formatDay(lastActivityDate) })
              : t('summary.noActivity')
          }
        />
        <Row>
          <StatTile value={student.points} label={t('deposit.points')} />
          <StatTile tone="violet" value={summary.kumbaraPoints} label={t('summary.kumbara')} />
          <StatTile
            tone="blue"
            value={summary.weekPracticeMinutes}
            label={t('summary.weekMinutes')}
          />
        </Row>
      </Card>
      {!student.userId && <Notice message={t('summary.unregistered')} />}
      {student.openAlertTypes.length > 0 && (
        <ListRow
          card
          icon="radio"
          tone="red"
          title={t('summary.alertTitle')}
          subtitle={student.openAlertTypes.map((type) => t(`radar:types.${type}`)).join(' · ')}
          onPress={() => navigation.navigate('Radar', { classId: student.classId }, { pop: true })}
        />
      )}
      <ListRow
        card
        chevron
        icon="book"
        title={t('plan')}
        subtitle={total > 0 ? t('classHome.passedItems', { passed, total }) : t('emptyPlan')}
        status={<Pill tone="brand" label={formatPercent(planProgress)} />}
        onPress={() => navigation.navigate('StudentPlan', { studentId: student.id })}
      >
        <ProgressBar progress={planProgress} label={t('plan')} />
      </ListRow>
    </>
  );
}
