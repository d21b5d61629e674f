import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { ProgressRing } from '../../../components/ProgressRing';
import type { TabScreenProps } from '../../../navigation/types';
import { useFormatters } from '../../../utils/useFormatters';
import { getSetupStep, SETUP_STEPS, type SetupStep } from './getSetupStep';

/** Shows the next setup step, and afterwards how many students have registered. */
export function SetupCard({
  overview,
}: {
  overview: Schemas['InstitutionOverview'];
}): ReactElement {
  const { t } = useTranslation('admin');
  const { formatPercent } = useFormatters();
  const navigation = useNavigation<TabScreenProps<'Institution'>['navigation']>();
  const step = getSetupStep(overview);
  const stepActions: Record<SetupStep, () => void> = {
    addStudents: () => navigation.navigate('RosterImport'),
    addTeachers: () => navigation.navigate('Teachers'),
    assignTeachers: () => navigation.navigate('AdminClassList', { filter: 'unassigned' }),
    issuePins: () => navigation.navigate('Pins'),
  };

  if (!step) {
    const registeredRatio = overview.students.registeredCount / overview.students.activeCount;
    return (
      <ListRow
        card
        leading={
          <ProgressRing
            tone="green"
            progress={registeredRatio}
            text={formatPercent(registeredRatio)}
            label={t('setup.registration')}
          />
        }
        title={t('setup.registration')}
        subtitle={t('students.registeredRatio', overview.students)}
        onPress={stepActions.issuePins}
      />
    );
  }

  const completedCount = SETUP_STEPS.indexOf(step);
  return (
    <Card variant="feature">
      <ListRow
        leading={
          <ProgressRing
            progress={completedCount / SETUP_STEPS.length}
            text={`${completedCount}/${SETUP_STEPS.length}`}
            label={t('setup.progress')}
          />
        }
        title={t(`setup.${step}.title`)}
        subtitle={
          step === 'assignTeachers'
            ? t('setup.assignTeachers.message', { count: overview.unassignedClassCount })
            : t(`setup.${step}.message`)
        }
      />
      <Button label={t(`setup.${step}.action`)} onPress={stepActions[step]} />
    </Card>
  );
}
