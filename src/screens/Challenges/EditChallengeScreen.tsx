import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useChallenge, useUpdateChallenge } from '../../hooks/useChallenges';
import type { ScreenProps } from '../../navigation/types';
import { ChallengeForm } from './ChallengeForm';

export function EditChallengeScreen({ route }: ScreenProps<'EditChallenge'>): ReactElement {
  const { t } = useTranslation('challenges');
  const { challengeId } = route.params;
  const challenge = useChallenge(challengeId);
  const updateChallenge = useUpdateChallenge();

  if (!challenge.data) {
    return (
      <Screen title={t('edit')}>
        <QueryState query={challenge}>{() => null}</QueryState>
      </Screen>
    );
  }

  const { classId, title, metric, target, startDate, endDate, participation } = challenge.data;
  const studentIds = participation?.groupStudentIds ?? undefined;
  return (
    <ChallengeForm
      title={t('edit')}
      submitLabel={t('actions.save')}
      successMessage={t('states.saved')}
      classId={classId}
      initialInput={{ title, metric, target, startDate, endDate, studentIds }}
      mutation={updateChallenge}
      onSubmit={(body, callbacks) =>
        updateChallenge.mutate({ params: { path: { challengeId } }, body }, callbacks)
      }
    />
  );
}
