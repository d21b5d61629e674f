import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import inputLimits from '../../../api/inputLimits.json';
import type { Schemas } from '../../../api/types';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { NumberStepper } from '../../../components/NumberStepper';
import { SelectField } from '../../../components/SelectField';
import { Sheet } from '../../../components/Sheet';
import { useToast } from '../../../context/ToastContext';
import { useRecordCoStudy } from '../../../hooks/useCoStudies';
import { toCalendarDate } from '../../../utils/calendarDate';
import { getGivenName } from '../../../utils/text';

const MINUTE_RANGE = { ...inputLimits.recordCoStudy.minutes, step: 5 };
const MINUTE_PRESETS = [10, 15, 30, 45, 60];
const DEFAULT_MINUTES = 15;

interface CoStudySheetProps {
  overview: Schemas['ChildOverview'];
  onClose: () => void;
}

export function CoStudySheet({ overview, onClose }: CoStudySheetProps): ReactElement {
  const { t } = useTranslation('parent');
  const { child, coStudyLimit } = overview;
  // Fixed at opening, so that the refetch after the day's last entry does not unmount its form.
  const [isLimitReached] = useState(
    overview.today === toCalendarDate(new Date()) &&
      coStudyLimit.todayCount >= coStudyLimit.maxCount,
  );

  return (
    <Sheet
      visible
      title={t('coStudy.action')}
      subtitle={t('coStudy.subtitle', { name: getGivenName(child.displayName), ...coStudyLimit })}
      onClose={onClose}
    >
      {isLimitReached ? (
        <DailyLimitState overview={overview} onClose={onClose} />
      ) : (
        <CoStudyForm overview={overview} onClose={onClose} />
      )}
    </Sheet>
  );
}

function DailyLimitState({ overview, onClose }: CoStudySheetProps) {
  const { t } = useTranslation(['parent', 'errors']);
  const navigation = useNavigation();
  const { maxCount } = overview.coStudyLimit;

  function openHistory(): void {
    onClose();
    navigation.navigate('CoStudyHistory', { studentId: overview.child.id });
  }

  return (
    <EmptyState
      compact
      illustration="crescent"
      title={t('coStudy.limitTitle')}
      message={t('errors:dailyCoStudyLimitReached', { maxCount })}
    >
      <Button variant="outline" label={t('coStudy.showEntries')} onPress={openHistory} />
    </EmptyState>
  );
}

function CoStudyForm({ overview, onClose }: CoStudySheetProps) {
  const { t } = useTranslation('parent');
  const toast = useToast();
  const recordCoStudy = useRecordCoStudy();
  const { child, planEntries, activeEntries } = overview;
  const [id] = useState(() => randomUUID());
  const [planItemId, setPlanItemId] = useState((activeEntries[0] ?? planEntries[0])?.planItemId);
  const [minutes, setMinutes] = useState(DEFAULT_MINUTES);

  if (!planItemId) {
    return (
      <EmptyState
        compact
        illustration="openBook"
        title={t('coStudy.emptyPlanTitle')}
        message={t('coStudy.emptyPlanMessage')}
      />
    );
  }

  const saveCoStudy = () =>
    recordCoStudy.mutate(
      { body: { id, studentId: child.id, planItemId, minutes } },
      {
        onSuccess: () => {
          toast.showSuccess(t('coStudy.saved'));
          onClose();
        },
      },
    );

  return (
    <>
      <SelectField
        icon="book-outline"
        label={t('coStudy.planItem')}
        options={planEntries.map((entry) => ({ value: entry.planItemId, label: entry.title }))}
        value={planItemId}
        onChange={setPlanItemId}
      />
      <NumberStepper
        {...MINUTE_RANGE}
        presets={MINUTE_PRESETS}
        label={t('coStudy.duration')}
        unit={t('coStudy.minuteUnit')}
        value={minutes}
        onChange={setMinutes}
      />
      <ErrorNotice error={recordCoStudy.error} />
      <Button label={t('actions.save')} busy={recordCoStudy.isPending} onPress={saveCoStudy} />
    </>
  );
}
