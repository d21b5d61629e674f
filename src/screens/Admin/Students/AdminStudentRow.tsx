import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Schemas } from '../../../api/types';
import { PersonRow } from '../PersonRow';
import { useStudentDescription } from './useStudentDescription';

export function AdminStudentRow({ student }: { student: Schemas['AdminStudent'] }): ReactElement {
  const navigation = useNavigation();
  const describeStudent = useStudentDescription();

  return (
    <PersonRow
      card
      displayName={student.displayName}
      description={describeStudent(student)}
      isAwaitingRegistration={student.isActive && student.userId === null}
      onPress={() => navigation.navigate('AdminStudent', { studentId: student.id })}
    />
  );
}
