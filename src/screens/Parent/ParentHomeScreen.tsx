import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/ApiError';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { HomeActions } from '../../components/HomeActions';
import { HomeScreenLayout } from '../../components/HomeScreenLayout';
import { QueryState } from '../../components/QueryState';
import { useCurrentUser } from '../../context/SessionContext';
import { useParentHome } from '../../hooks/useParentHome';
import type { TabScreenProps } from '../../navigation/types';
import { getGivenName } from '../../utils/text';
import { ChildOverview } from './Home/ChildOverview';

export function ParentHomeScreen({
  navigation,
  route,
}: TabScreenProps<'ParentHome'>): ReactElement {
  const { t } = useTranslation('parent');
  const { displayName } = useCurrentUser();
  const studentId = route.params?.studentId;
  const { query, children } = useParentHome(studentId);
  const firstChildId = children[0]?.id;
  const isChildUnlinked = hasErrorCode(query.error, 'notFound') && !query.isFetching;
  const openAddChild = () => navigation.navigate('AddChild');

  useEffect(() => {
    if (isChildUnlinked) navigation.setParams({ studentId: undefined });
  }, [isChildUnlinked, navigation]);

  function selectChild(childId: string | undefined): void {
    // The first child is cached without an id, as it was loaded at launch.
    navigation.setParams({ studentId: childId === firstChildId ? undefined : childId });
  }

  return (
    <HomeScreenLayout
      greeting={t('home.greeting')}
      name={displayName}
      actions={<HomeActions />}
      onRefresh={query.refetch}
      headerContent={
        children.length > 0 && (
          <ChipRow
            options={children.map((child) => ({
              value: child.id,
              label: `${getGivenName(child.displayName)} · ${child.className}`,
            }))}
            value={studentId ?? firstChildId}
            onChange={selectChild}
          >
            <Chip iconOnly icon="add" label={t('home.addChild')} onPress={openAddChild} />
          </ChipRow>
        )
      }
    >
      <QueryState home query={query}>
        {({ overview }) =>
          overview ? (
            <ChildOverview key={overview.child.id} overview={overview} />
          ) : (
            <Card variant="feature">
              <EmptyState
                illustration="backpack"
                title={t('home.noChildTitle')}
                message={t('home.noChildMessage')}
              >
                <Button icon="add" label={t('home.addChild')} onPress={openAddChild} />
              </EmptyState>
            </Card>
          )
        }
      </QueryState>
    </HomeScreenLayout>
  );
}
