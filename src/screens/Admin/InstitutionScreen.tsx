import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { HomeActions } from '../../components/HomeActions';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SkeletonList } from '../../components/SkeletonList';
import { useCurrentUser } from '../../context/SessionContext';
import { useInstitutionOverview } from '../../hooks/useInstitutionOverview';
import type { TabScreenProps } from '../../navigation/types';
import { ClassSheet } from './Classes/ClassSheet';
import { InstitutionDashboard } from './Institution/InstitutionDashboard';
import { K12StatusRow } from './K12/K12StatusRow';

export function InstitutionScreen({ navigation }: TabScreenProps<'Institution'>): ReactElement {
  const { t } = useTranslation('admin');
  const { institution } = useCurrentUser();
  const query = useInstitutionOverview();
  const [isAddingClass, setIsAddingClass] = useState(false);
  const openK12Sync = () => navigation.navigate('K12Sync');

  return (
    <Screen
      title={institution.name}
      subtitle={t('institution.code', { code: institution.code })}
      actions={<HomeActions />}
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<SkeletonList featureCard />}>
        {(overview) =>
          overview.classCount > 0 ? (
            <InstitutionDashboard overview={overview} />
          ) : (
            <EmptyState
              illustration="school"
              title={t('classes.emptyTitle')}
              message={t('institution.emptyMessage')}
            >
              <Button
                icon="documents"
                label={t('institution.importFile')}
                onPress={() => navigation.navigate('RosterImport')}
              />
              {overview.k12Connection ? (
                <K12StatusRow card connection={overview.k12Connection} onPress={openK12Sync} />
              ) : (
                <Button
                  variant="outline"
                  label={t('institution.connectK12')}
                  onPress={openK12Sync}
                />
              )}
              <Button
                variant="text"
                label={t('institution.createClass')}
                onPress={() => setIsAddingClass(true)}
              />
            </EmptyState>
          )
        }
      </QueryState>
      {isAddingClass && <ClassSheet onClose={() => setIsAddingClass(false)} />}
    </Screen>
  );
}
