import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { EmptyState } from '../../../components/EmptyState';
import { QueryList } from '../../../components/QueryList';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useToast } from '../../../context/ToastContext';
import { useMarkAlertHandled, useRadarAlerts, type AlertStatus } from '../../../hooks/useRadar';
import { useTaughtClass } from '../../../hooks/useTeacherHome';
import type { ScreenProps } from '../../../navigation/types';
import { toCalendarDate } from '../../../utils/calendarDate';
import { useFormatters } from '../../../utils/useFormatters';
import { AlertCard } from './AlertCard';

export function RadarScreen({ route }: ScreenProps<'Radar'>): ReactElement {
  const { t } = useTranslation('radar');
  const { formatDate } = useFormatters();
  const toast = useToast();
  const [status, setStatus] = useState<AlertStatus>('open');
  const schoolClass = useTaughtClass(route.params.classId).data;
  const alerts = useRadarAlerts(route.params.classId, status);
  const markHandled = useMarkAlertHandled();
  const savingAlertId = markHandled.isPending ? markHandled.variables.params.path.alertId : null;

  function getSubtitle({ name: className, radarDate }: Schemas['TaughtClass']): string {
    if (!radarDate) return t('notUpdated', { className });
    if (radarDate >= toCalendarDate(new Date())) return t('updatedTonight', { className });
    return t('updatedOn', { className, date: formatDate(radarDate) });
  }

  function markAlertHandled(alertId: string): void {
    markHandled.mutate(
      { params: { path: { alertId } } },
      {
        onSuccess: () => toast.showSuccess(t('markedHandled')),
        onError: (error) => toast.showError(error),
      },
    );
  }

  return (
    <Screen
      title={t('title')}
      subtitle={schoolClass ? getSubtitle(schoolClass) : undefined}
      scroll={false}
      toolbar={
        <SegmentedControl
          options={[
            { value: 'open', label: t('open', { count: schoolClass?.openAlertCount ?? 0 }) },
            { value: 'handled', label: t('handled') },
          ]}
          value={status}
          onChange={setStatus}
        />
      }
    >
      <QueryList
        key={status}
        query={alerts}
        getItems={(items) => items}
        getKey={(alert) => alert.id}
        renderItem={(alert) => (
          <AlertCard
            alert={alert}
            isSaving={alert.id === savingAlertId}
            onMarkHandled={() => markAlertHandled(alert.id)}
          />
        )}
        empty={
          <EmptyState
            illustration={status === 'open' ? 'sun' : 'clipboard'}
            title={t(`empty.${status}.title`)}
            message={t(`empty.${status}.message`)}
          />
        }
      />
    </Screen>
  );
}
