import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { SkeletonList } from '../../../components/SkeletonList';
import { useConfirmedAction } from '../../../components/useConfirmedAction';
import { useToast } from '../../../context/ToastContext';
import { useAdminStudent, useUpdateStudent } from '../../../hooks/useAdminStudents';
import type { ScreenProps } from '../../../navigation/types';
import { AccountActions } from '../AccountActions';
import { PersonCard } from '../PersonCard';
import { ParentLinks } from './ParentLinks';
import { StudentSheet } from './StudentSheet';
import { useStudentDescription } from './useStudentDescription';

export function AdminStudentScreen({ route }: ScreenProps<'AdminStudent'>): ReactElement {
  const { t } = useTranslation('admin');
  const query = useAdminStudent(route.params.studentId);
  return (
    <Screen title={t('roles.student')} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<SkeletonList featureCard rowCount={4} />}>
        {(student) => <StudentDetails student={student} />}
      </QueryState>
    </Screen>
  );
}

function StudentDetails({ student }: { student: Schemas['AdminStudentDetail'] }): ReactElement {
  const { id: studentId, displayName, isActive } = student;
  const { t } = useTranslation('admin');
  const toast = useToast();
  const describeStudent = useStudentDescription();
  const runConfirmedAction = useConfirmedAction();
  const updateStudent = useUpdateStudent();
  const [isEditing, setIsEditing] = useState(false);
  const params = { path: { studentId } };

  function confirmDeactivation(): Promise<boolean> {
    return runConfirmedAction({
      title: t('students.deactivateTitle', { displayName }),
      message: t('students.deactivateMessage'),
      confirmLabel: t('students.deactivate'),
      successMessage: t('students.deactivated'),
      execute: () => updateStudent.mutateAsync({ params, body: { isActive: false } }),
    });
  }

  function reactivateStudent(): void {
    updateStudent.mutate(
      { params, body: { isActive: true } },
      {
        onSuccess: () => toast.showSuccess(t('students.reactivated')),
        onError: (error) => toast.showError(error),
      },
    );
  }

  return (
    <>
      <PersonCard
        displayName={displayName}
        username={student.username}
        description={describeStudent(student)}
      />
      {!isActive && (
        <Notice
          tone="amber"
          icon="pause-circle"
          title={t('students.inactiveTitle')}
          message={t('students.inactiveMessage')}
          action={{
            label: t('students.reactivate'),
            busy: updateStudent.isPending,
            onPress: reactivateStudent,
          }}
        />
      )}
      <AccountActions
        displayName={displayName}
        pinTarget={isActive ? { studentId } : null}
        resetUserId={isActive ? student.userId : null}
      >
        <ListRow
          icon="create"
          tone="blue"
          title={t('account.edit')}
          subtitle={t(student.k12ExternalId ? 'students.editSyncedHint' : 'students.editHint')}
          onPress={() => setIsEditing(true)}
        />
      </AccountActions>
      <ParentLinks student={student} />
      {isActive && (
        <ListRow
          card
          destructive
          icon="pause-circle"
          title={t('students.deactivate')}
          chevron={false}
          disabled={updateStudent.isPending}
          onPress={confirmDeactivation}
        />
      )}
      {isEditing && (
        <StudentSheet
          student={student}
          classId={student.classId}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
