import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NoResults } from '../../components/NoResults';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useStaff } from '../../hooks/useStaff';
import { matchesSearch } from '../../utils/text';
import { StaffRow } from './Staff/StaffRow';
import { StaffSheet } from './Staff/StaffSheet';

const STAFF_ROLES = ['teacher', 'admin'] as const;
const MIN_SEARCHABLE_MEMBER_COUNT = 8;

export function TeachersScreen(): ReactElement {
  const { t } = useTranslation('admin');
  const [role, setRole] = useState<Schemas['StaffRole']>('teacher');
  const [searchText, setSearchText] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const staff = useStaff(role);
  const memberCount = staff.data?.length ?? 0;
  const isSearchable = memberCount >= MIN_SEARCHABLE_MEMBER_COUNT;

  return (
    <Screen
      title={t(`staff.${role}.title`)}
      subtitle={staff.data && t(`staff.${role}.count`, { count: memberCount })}
      scroll={false}
      toolbar={
        <SegmentedControl
          options={STAFF_ROLES.map((value) => ({ value, label: t(`roles.${value}`) }))}
          value={role}
          onChange={setRole}
        />
      }
      mainAction={
        memberCount > 0
          ? { icon: 'add', label: t(`staff.${role}.add`), onPress: () => setIsAdding(true) }
          : undefined
      }
    >
      <QueryList
        query={staff}
        getItems={(members) =>
          members.filter(
            ({ displayName }) => !isSearchable || matchesSearch(displayName, searchText),
          )
        }
        getKey={({ id }) => id}
        renderItem={(member) => <StaffRow card member={member} />}
        header={isSearchable && <SearchField value={searchText} onChangeText={setSearchText} />}
        empty={
          memberCount > 0 ? (
            <NoResults />
          ) : (
            <EmptyState
              illustration="books"
              title={t('staff.emptyTitle')}
              message={t('staff.emptyMessage')}
            >
              <Button
                icon="person-add"
                label={t('staff.teacher.add')}
                onPress={() => setIsAdding(true)}
              />
            </EmptyState>
          )
        }
      />
      {isAdding && <StaffSheet staffRole={role} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
