import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { QueryList } from '../../../components/QueryList';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { useConfirmedAction } from '../../../components/useConfirmedAction';
import { useAdminClass, useDeleteClass } from '../../../hooks/useAdminClasses';
import { useAdminStudents, type StudentStatus } from '../../../hooks/useAdminStudents';
import { useStaff } from '../../../hooks/useStaff';
import type { ScreenProps } from '../../../navigation/types';
import { StaffSheet } from '../Staff/StaffSheet';
import { AdminStudentRow } from '../Students/AdminStudentRow';
import { StudentSheet } from '../Students/StudentSheet';
import { StudentStatusControl } from '../Students/StudentStatusControl';
import { ClassOverview } from './ClassOverview';
import { ClassSheet } from './ClassSheet';

export function AdminClassScreen({ route, navigation }: ScreenProps<'AdminClass'>): ReactElement {
  const { classId } = route.params;
  const { t } = useTranslation('admin');
  const runConfirmedAction = useConfirmedAction();
  const classQuery = useAdminClass(classId);
  const schoolClass = classQuery.data;
  const hasNoTeachers = useStaff('teacher').data?.length === 0;
  const deleteClass = useDeleteClass();
  const [openSheet, setOpenSheet] = useState<'class' | 'student' | 'teacher' | null>(null);
  const [selectedStatus, setSelectedStatus] = useState<StudentStatus>('active');
  const hasInactiveStudents = Boolean(schoolClass?.inactiveStudentCount);
  const students = useAdminStudents({
    classId,
    status: hasInactiveStudents ? selectedStatus : 'active',
  });
  const closeSheet = () => setOpenSheet(null);

  async function confirmDeletion(name: string): Promise<void> {
    const isDeleted = await runConfirmedAction({
      title: t('classes.deleteTitle', { name }),
      message: t('classes.deleteMessage'),
      confirmLabel: t('actions.delete'),
      successMessage: t('states.deleted'),
      execute: () => deleteClass.mutateAsync({ params: { path: { classId } } }),
    });
    if (isDeleted && navigation.isFocused()) navigation.goBack();
  }

  if (!schoolClass) {
    return (
      <Screen title={t('classes.single')}>
        <QueryState query={classQuery}>{() => null}</QueryState>
      </Screen>
    );
  }

  return (
    <Screen
      title={schoolClass.name}
      subtitle={`${t('grade', { grade: schoolClass.grade })} · ${t('units.students', { count: schoolClass.studentCount })}`}
      actions={
        <IconButton
          icon="create-outline"
          label={t('classes.edit')}
          onPress={() => setOpenSheet('class')}
        />
      }
      scroll={false}
      footer={
        <Button
          icon="person-add"
          label={t('students.add')}
          onPress={() => setOpenSheet('student')}
        />
      }
    >
      <QueryList
        query={{
          ...students,
          refetch: () => Promise.all([students.refetch(), classQuery.refetch()]),
        }}
        getItems={(items) => items}
        getKey={({ id }) => id}
        renderItem={(student) => <AdminStudentRow student={student} />}
        header={
          <>
            <ClassOverview
              schoolClass={schoolClass}
              onEditTeachers={() => setOpenSheet(hasNoTeachers ? 'teacher' : 'class')}
            />
            <SectionHeader title={t('students.title')} />
            {hasInactiveStudents && (
              <StudentStatusControl value={selectedStatus} onChange={setSelectedStatus} />
            )}
          </>
        }
        empty={
          <EmptyState
            compact
            illustration="backpack"
            title={t('classes.noStudentsTitle')}
            message={t('classes.noStudentsMessage')}
          >
            {!hasInactiveStudents && (
              <Button
                variant="text"
                tone="red"
                icon="trash-outline"
                label={t('classes.delete')}
                busy={deleteClass.isPending}
                onPress={() => confirmDeletion(schoolClass.name)}
              />
            )}
          </EmptyState>
        }
      />
      {openSheet === 'class' && <ClassSheet schoolClass={schoolClass} onClose={closeSheet} />}
      {openSheet === 'student' && <StudentSheet classId={classId} onClose={closeSheet} />}
      {openSheet === 'teacher' && (
        <StaffSheet staffRole="teacher" classIds={[classId]} onClose={closeSheet} />
      )}
    </Screen>
  );
}
