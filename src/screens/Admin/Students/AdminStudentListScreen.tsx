import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { NoResults } from '../../../components/NoResults';
import { QueryList } from '../../../components/QueryList';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { useAdminStudents, type StudentStatus } from '../../../hooks/useAdminStudents';
import { useDebouncedValue } from '../../../utils/useDebouncedValue';
import { AdminStudentRow } from './AdminStudentRow';
import { StudentSheet } from './StudentSheet';
import { StudentStatusControl } from './StudentStatusControl';

export function AdminStudentListScreen(): ReactElement {
  const { t } = useTranslation('admin');
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<StudentStatus>('active');
  const [isAdding, setIsAdding] = useState(false);
  const search = useDebouncedValue(searchText.trim());
  const students = useAdminStudents({ status, search });

  return (
    <Screen
      title={t('students.title')}
      mainAction={{ icon: 'add', label: t('students.add'), onPress: () => setIsAdding(true) }}
      scroll={false}
      toolbar={
        <>
          <SearchField
            label={t('students.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
          <StudentStatusControl value={status} onChange={setStatus} />
        </>
      }
    >
      <QueryList
        query={students}
        getItems={(items) => items}
        getKey={({ id }) => id}
        renderItem={(student) => <AdminStudentRow student={student} />}
        empty={
          search ? (
            <NoResults />
          ) : (
            <EmptyState
              illustration="backpack"
              title={t(`students.${status}.emptyTitle`)}
              message={t(`students.${status}.emptyMessage`)}
            />
          )
        }
      />
      {isAdding && <StudentSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
