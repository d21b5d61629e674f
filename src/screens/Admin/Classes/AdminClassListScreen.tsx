import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { Button } from '../../../components/Button';
import { ChipRow } from '../../../components/ChipRow';
import { EmptyState } from '../../../components/EmptyState';
import { QueryList } from '../../../components/QueryList';
import { Screen } from '../../../components/Screen';
import { useAdminClasses } from '../../../hooks/useAdminClasses';
import type { ScreenProps } from '../../../navigation/types';
import { ClassRow } from './ClassRow';
import { ClassSheet } from './ClassSheet';

export function AdminClassListScreen({ route }: ScreenProps<'AdminClassList'>): ReactElement {
  const { t } = useTranslation('admin');
  const classes = useAdminClasses();
  const [filter, setFilter] = useState<'all' | 'unassigned' | number>(
    route.params?.filter ?? 'all',
  );
  const [isAdding, setIsAdding] = useState(false);
  const grades = [...new Set(classes.data?.map(({ grade }) => grade))];

  function matchesFilter({ grade, studentCount, teachers }: Schemas['AdminClass']): boolean {
    if (filter === 'unassigned') return studentCount > 0 && teachers.length === 0;
    return filter === 'all' || filter === grade;
  }

  return (
    <Screen
      title={t('classes.title')}
      subtitle={classes.data && t('classes.count', { count: classes.data.length })}
      scroll={false}
      toolbar={
        <ChipRow
          value={filter}
          onChange={setFilter}
          options={[
            { value: 'all', label: t('all') },
            { value: 'unassigned', label: t('classes.unassigned') },
            ...grades.map((grade) => ({ value: grade, label: t('grade', { grade }) })),
          ]}
        />
      }
      footer={<Button icon="add" label={t('classes.add')} onPress={() => setIsAdding(true)} />}
    >
      <QueryList
        query={classes}
        getItems={(items) => items.filter(matchesFilter)}
        getKey={({ id }) => id}
        renderItem={(schoolClass) => <ClassRow card schoolClass={schoolClass} />}
        empty={
          filter === 'unassigned' ? (
            <EmptyState
              illustration="checkMark"
              title={t('classes.allAssignedTitle')}
              message={t('classes.allAssignedMessage')}
            />
          ) : (
            <EmptyState
              illustration="school"
              title={t('classes.emptyTitle')}
              message={t('classes.emptyMessage')}
            />
          )
        }
      />
      {isAdding && <ClassSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
