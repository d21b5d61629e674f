import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { useStudentDescription } from './useStudentDescription';

export function AdminStudentRow({ student }: { student: Schemas['AdminStudent'] }): ReactElement {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const describeStudent = useStudentDescription();

  return (
    <ListRow
      card
      leading={
        <Avatar name={student.displayName} tone={student.isActive ? undefined : 'neutral'} />
      }
      title={student.displayName}
      subtitle={describeStudent(student)}
      trailing={
        student.isActive &&
        student.userId === null && <Pill tone="amber" label={t('account.unregisteredShort')} />
      }
      onPress={() => navigation.navigate('AdminStudent', { studentId: student.id })}
    />
  );
}
