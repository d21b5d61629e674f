import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/ApiError';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { IconButton } from '../../components/IconButton';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonList } from '../../components/SkeletonList';
import { useConfirmedAction } from '../../components/useConfirmedAction';
import { useCurrentUser } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';
import { useChallenge, useDeleteChallenge, useJoinChallenge } from '../../hooks/useChallenges';
import type { ScreenProps } from '../../navigation/types';
import { ChallengeOverview } from './ChallengeOverview';
import { Leaderboard } from './Leaderboard';

export function ChallengeDetailScreen({ route }: ScreenProps<'ChallengeDetail'>): ReactElement {
  const { t } = useTranslation('challenges');
  const isTeacher = useCurrentUser().role === 'teacher';
  const challengeQuery = useChallenge(route.params.challengeId);
  const challenge = challengeQuery.data;
  const groupStudentIds = challenge?.participation?.groupStudentIds;
  const groupText = groupStudentIds && t('groupOf', { count: groupStudentIds.length });
  const canJoin = !isTeacher && challenge?.ownRow === null && challenge.status !== 'ended';

  // Cached data would otherwise keep showing a deleted challenge.
  if (hasErrorCode(challengeQuery.error, 'notFound')) {
    return (
      <Screen title={t('detailTitle')}>
        <EmptyState illustration="search" title={t('missingTitle')} message={t('missingMessage')} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('detailTitle')}
      subtitle={[challenge?.className, groupText].filter(Boolean).join(' · ')}
      actions={isTeacher && challenge && <TeacherActions challenge={challenge} />}
      footer={canJoin && <JoinButton challengeId={challenge.id} />}
      onRefresh={challengeQuery.refetch}
    >
      <QueryState query={challengeQuery} skeleton={<SkeletonList featureCard />}>
        {(detail) => (
          <>
            <ChallengeOverview challenge={detail} />
            <SectionHeader title={t('leaderboard.title')} />
            <Leaderboard challenge={detail} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function JoinButton({ challengeId }: { challengeId: string }): ReactElement {
  const { t } = useTranslation('challenges');
  const toast = useToast();
  const joinChallenge = useJoinChallenge();

  return (
    <>
      <ErrorNotice error={joinChallenge.error} />
      <Button
        icon="trophy"
        label={t('joinChallenge')}
        busy={joinChallenge.isPending}
        onPress={() =>
          joinChallenge.mutate(
            { params: { path: { challengeId } } },
            { onSuccess: () => toast.showSuccess(t('joinedToast')) },
          )
        }
      />
    </>
  );
}

function TeacherActions({ challenge }: { challenge: Schemas['ChallengeDetail'] }): ReactElement {
  const { t } = useTranslation('challenges');
  const navigation = useNavigation();
  const runConfirmedAction = useConfirmedAction();
  const deleteChallenge = useDeleteChallenge();
  const challengeId = challenge.id;

  async function confirmDeletion(): Promise<void> {
    const isDeleted = await runConfirmedAction({
      title: t('delete.title'),
      message: t('delete.message'),
      confirmLabel: t('actions.delete'),
      successMessage: t('states.deleted'),
      execute: () => deleteChallenge.mutateAsync({ params: { path: { challengeId } } }),
    });
    if (isDeleted && navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      {challenge.status !== 'ended' && (
        <IconButton
          icon="create-outline"
          label={t('edit')}
          onPress={() => navigation.navigate('EditChallenge', { challengeId })}
        />
      )}
      <IconButton
        icon="trash-outline"
        label={t('delete.label')}
        busy={deleteChallenge.isPending}
        onPress={confirmDeletion}
      />
    </>
  );
}
