import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { QueryList } from '../../components/QueryList';
import { RankSummary } from '../../components/RankSummary';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonList } from '../../components/SkeletonList';
import { useRefetchActiveQueries } from '../../hooks/useRefetchActiveQueries';
import { usePointEntries, useStudentRank } from '../../hooks/useRewards';
import { useReaderContext } from '../../i18n/useReaderContext';
import type { ScreenProps } from '../../navigation/types';
import type { Tone } from '../../theme';
import { useFormatters } from '../../utils/useFormatters';
import { RankList } from './RankList';

const SOURCE_APPEARANCE: Record<Schemas['PointEntry']['source'], { icon: IconName; tone: Tone }> = {
  itemPassed: { icon: 'book', tone: 'green' },
  recitationGraded: { icon: 'mic', tone: 'blue' },
  mood: { icon: 'sunny', tone: 'brand' },
  deposit: { icon: 'heart', tone: 'violet' },
  challenge: { icon: 'trophy', tone: 'amber' },
};

export function PointHistoryScreen({ route }: ScreenProps<'PointHistory'>): ReactElement {
  const { t } = useTranslation('journey');
  const context = useReaderContext();
  const studentRank = useStudentRank(route.params.studentId).data;
  const entries = usePointEntries(route.params.studentId);
  const refetch = useRefetchActiveQueries();

  return (
    <Screen title={t('points.title', { context })} scroll={false}>
      <QueryList
        query={{ ...entries, refetch }}
        getItems={(items) => items}
        getKey={(entry) => entry.id}
        renderItem={(entry) => <PointEntryRow {...entry} />}
        skeleton={<SkeletonList featureCard={!studentRank} />}
        header={
          studentRank && (
            <>
              <Card variant="feature">
                <RankSummary progress={studentRank.progress} />
                <Divider />
                <RankList {...studentRank} />
              </Card>
              <SectionHeader title={t('points.history')} />
            </>
          )
        }
        empty={
          <EmptyState
            illustration="star"
            title={t('points.emptyTitle', { context })}
            message={t('points.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

function PointEntryRow({ source, points, title, virtue, createdAt }: Schemas['PointEntry']) {
  const { t } = useTranslation('journey');
  const { formatDateTime } = useFormatters();
  const isReversal = points < 0;
  const subject = virtue ? t(`virtues.${virtue}`) : title;

  return (
    <ListRow
      card
      icon={SOURCE_APPEARANCE[source].icon}
      tone={isReversal ? 'neutral' : SOURCE_APPEARANCE[source].tone}
      title={t(isReversal ? 'points.correction' : `points.sources.${source}`)}
      subtitle={[subject, formatDateTime(createdAt)].filter(Boolean).join(' · ')}
      trailing={
        isReversal ? <Pill label={`−${-points}`} /> : <Pill tone="green" label={`+${points}`} />
      }
    />
  );
}
