import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useCurrentUser } from '../../context/SessionContext';
import { usePlan } from '../../hooks/usePlan';
import { useQueuedRecordings } from '../../hooks/useQueuedRecordings';
import type { TabScreenProps } from '../../navigation/types';
import { useRefusalCause } from './Feedback/useRefusalCause';
import { PlanOverview } from './Plan/PlanOverview';

export function PlanScreen({ navigation }: TabScreenProps<'Plan'>): ReactElement {
  const { t } = useTranslation('practice');
  const { studentId } = useCurrentUser();
  const plan = usePlan();
  const recordings = useQueuedRecordings();
  const getRefusalCause = useRefusalCause();

  return (
    <Screen
      title={t('plan.title')}
      subtitle={plan.data && t('grade', { grade: plan.data.grade })}
      onRefresh={plan.refetch}
      actions={
        studentId !== null && (
          <IconButton
            icon="time-outline"
            label={t('history.title')}
            onPress={() => navigation.navigate('RecitationHistory', { studentId })}
          />
        )
      }
    >
      {recordings.map(
        ({ clientId, payload, error }) =>
          error && (
            <Notice
              key={clientId}
              tone="red"
              title={t('refusal.title', { title: payload.planItemTitle })}
              message={getRefusalCause(error)}
              action={{
                label: t('refusal.open'),
                onPress: () => navigation.navigate('Feedback', { recitationId: clientId }),
              }}
            />
          ),
      )}
      <PlanOverview
        plan={plan}
        onPressItem={(planItemId) => navigation.navigate('Practice', { planItemId })}
      />
    </Screen>
  );
}
