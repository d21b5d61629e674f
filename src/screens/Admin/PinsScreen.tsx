import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonList } from '../../components/SkeletonList';
import { useCurrentUser } from '../../context/SessionContext';
import { useClassRegistrations, useRegistrationSummary } from '../../hooks/usePins';
import type { TabScreenProps } from '../../navigation/types';
import { ClassRegistrationRow } from './Pins/ClassRegistrationRow';
import { LockedPinsSheet } from './Pins/LockedPinsSheet';
import { PinBatchSheet } from './Pins/PinBatchSheet';
import { RegistrationSummaryCard } from './Pins/RegistrationSummaryCard';

export function PinsScreen({ navigation }: TabScreenProps<'Pins'>): ReactElement {
  const { t } = useTranslation('pins');
  const { institution } = useCurrentUser();
  const summaryQuery = useRegistrationSummary();
  const classesQuery = useClassRegistrations();
  const [openSheet, setOpenSheet] = useState<'batch' | 'locked' | null>(null);

  const closeSheet = () => setOpenSheet(null);
  const refetch = () => Promise.all([summaryQuery.refetch(), classesQuery.refetch()]);

  const renderHeader = (summary: Schemas['RegistrationSummary']) => (
    <>
      {summary.lockedHolderCount > 0 && (
        <Notice
          tone="amber"
          icon="lock-closed"
          title={t('locked.title', { count: summary.lockedHolderCount })}
          message={t('locked.message')}
          action={{ label: t('locked.review'), onPress: () => setOpenSheet('locked') }}
        />
      )}
      {summary.studentCount > 0 && (
        <RegistrationSummaryCard summary={summary} onGenerate={() => setOpenSheet('batch')} />
      )}
      <ListRow
        card
        icon="briefcase"
        tone="blue"
        title={t('staff')}
        subtitle={t('overview.staffCounts', {
          registered: summary.registeredStaffCount,
          total: summary.staffCount,
        })}
        onPress={() => navigation.navigate('StaffPins')}
      />
      <SectionHeader title={t('overview.classes')} />
    </>
  );

  return (
    <Screen
      title={t('title')}
      subtitle={t('institutionCode', { code: institution.code })}
      scroll={false}
    >
      <QueryList
        query={{
          ...classesQuery,
          data: summaryQuery.data && classesQuery.data,
          error: summaryQuery.error ?? classesQuery.error,
          refetch,
        }}
        header={summaryQuery.data && renderHeader(summaryQuery.data)}
        skeleton={<SkeletonList featureCard={!summaryQuery.data} />}
        getItems={(registrations) => registrations}
        getKey={(registration) => registration.id}
        renderItem={(registration) => (
          <ClassRegistrationRow
            registration={registration}
            onPress={() =>
              navigation.navigate('ClassPins', {
                classId: registration.id,
                className: registration.name,
              })
            }
          />
        )}
        empty={
          <EmptyState
            compact
            illustration="school"
            title={t('overview.emptyTitle')}
            message={t('overview.emptyMessage')}
          >
            <Button
              variant="outline"
              label={t('overview.emptyAction')}
              onPress={() => navigation.navigate('Institution')}
            />
          </EmptyState>
        }
      />
      {openSheet === 'batch' && (
        <PinBatchSheet
          scope={{ type: 'institution' }}
          scopeName={t('wholeInstitution')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'locked' && summaryQuery.data && (
        <LockedPinsSheet summary={summaryQuery.data} onClose={closeSheet} />
      )}
    </Screen>
  );
}
