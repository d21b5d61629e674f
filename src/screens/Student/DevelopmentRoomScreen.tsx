import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonList } from '../../components/SkeletonList';
import { StudentChallenges } from '../../components/StudentChallenges';
import { useDevelopmentRoom } from '../../hooks/useDevelopmentRoom';
import { useRefetchActiveQueries } from '../../hooks/useRefetchActiveQueries';
import { GoalsSection } from './DevelopmentRoom/GoalsSection';
import { MentorshipSection } from './DevelopmentRoom/MentorshipSection';
import { MoodSection } from './DevelopmentRoom/MoodSection';

export function DevelopmentRoomScreen(): ReactElement {
  const { t } = useTranslation('journey');
  const query = useDevelopmentRoom();
  const refetchActiveQueries = useRefetchActiveQueries();
  const subtitle =
    query.data &&
    t(query.data.moodVisibleToParents ? 'room.sharedWithParents' : 'room.teacherOnly');

  return (
    <Screen title={t('room.title')} subtitle={subtitle} onRefresh={refetchActiveQueries}>
      <QueryState
        query={query}
        skeleton={
          <>
            <Skeleton height={220} radius="lg" />
            <SkeletonList rowCount={3} />
          </>
        }
      >
        {(room) => (
          <>
            <MoodSection room={room} />
            <GoalsSection goals={room.goals} />
            <StudentChallenges />
            <MentorshipSection {...room.mentorship} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
