import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { useCurrentUser } from '../../context/SessionContext';
import { usePlan } from '../../hooks/usePlan';
import { useReaderContext } from '../../i18n/useReaderContext';
import type { ScreenProps } from '../../navigation/types';
import { PlanOverview } from './Plan/PlanOverview';

export function StudentPlanScreen({ route, navigation }: ScreenProps<'StudentPlan'>): ReactElement {
  const { studentId } = route.params;
  const { t } = useTranslation('practice');
  const context = useReaderContext();
  const { role } = useCurrentUser();
  const plan = usePlan(studentId);

  function openItem(planItemId: string): void {
    if (role === 'student') navigation.navigate('Practice', { planItemId });
    else navigation.navigate('RecitationHistory', { studentId, planItemId });
  }

  return (
    <Screen
      title={t('plan.title', { context })}
      subtitle={plan.data && `${plan.data.studentName} · ${t('grade', { grade: plan.data.grade })}`}
      onRefresh={plan.refetch}
    >
      <PlanOverview plan={plan} onPressItem={openItem} />
    </Screen>
  );
}
