import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateChallenge } from '../../hooks/useChallenges';
import type { ScreenProps } from '../../navigation/types';
import { addDays, toCalendarDate } from '../../utils/calendarDate';
import { ChallengeForm, TARGET_SETTINGS } from './ChallengeForm';

const DEFAULT_DURATION_DAYS = 7;

export function NewChallengeScreen({ route }: ScreenProps<'NewChallenge'>): ReactElement {
  const { t } = useTranslation('challenges');
  const { classId } = route.params;
  const createChallenge = useCreateChallenge();
  // One id for the life of the screen, so a retry after a lost reply creates no duplicate.
  const [id] = useState(randomUUID);
  const today = toCalendarDate(new Date());

  return (
    <ChallengeForm
      title={t('create')}
      submitLabel={t('actions.create')}
      successMessage={t('editor.created')}
      classId={classId}
      initialInput={{
        title: '',
        metric: 'itemsPassed',
        target: TARGET_SETTINGS.itemsPassed.initial,
        startDate: today,
        endDate: addDays(today, DEFAULT_DURATION_DAYS - 1),
      }}
      mutation={createChallenge}
      onSubmit={(input, callbacks) =>
        createChallenge.mutate({ body: { ...input, id, classId } }, callbacks)
      }
    />
  );
}
