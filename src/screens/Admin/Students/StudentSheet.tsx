import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import inputLimits from '../../../api/inputLimits.json';
import type { Schemas } from '../../../api/types';
import { FormTextField } from '../../../components/FormTextField';
import { SelectField } from '../../../components/SelectField';
import { useToast } from '../../../context/ToastContext';
import { useCreateStudent, useUpdateStudent } from '../../../hooks/useAdminStudents';
import { useClassFieldProps } from '../Classes/useClassFieldProps';
import { EditorSheet } from '../EditorSheet';
import { PersonNameField } from '../PersonNameField';

interface StudentSheetProps {
  /** Omitted for a new student. */
  student?: Schemas['AdminStudent'];
  /** The class that is selected at first. */
  classId?: string;
  onClose: () => void;
}

export function StudentSheet({ student, classId = '', onClose }: StudentSheetProps): ReactElement {
  const { t } = useTranslation('admin');
  const toast = useToast();
  const classFieldProps = useClassFieldProps();
  const createStudent = useCreateStudent();
  const updateStudent = useUpdateStudent();
  const [newId] = useState(randomUUID);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      displayName: student?.displayName ?? '',
      studentNumber: student?.studentNumber ?? '',
      classId,
    },
  });

  function onSuccess({ displayName }: Schemas['AdminStudent']): void {
    toast.showSuccess(student ? t('states.saved') : t('account.added', { displayName }));
    onClose();
  }

  const saveStudent = handleSubmit((values) => {
    const body = { ...values, studentNumber: values.studentNumber.trim() || null };
    if (student)
      updateStudent.mutate({ params: { path: { studentId: student.id } }, body }, { onSuccess });
    else createStudent.mutate({ body: { ...body, id: newId } }, { onSuccess });
  });

  return (
    <EditorSheet
      title={t(student ? 'account.edit' : 'students.add')}
      isNew={!student}
      isDirty={formState.isDirty}
      mutation={student ? updateStudent : createStudent}
      onSubmit={saveStudent}
      onClose={onClose}
    >
      <PersonNameField control={control} name="displayName" />
      <FormTextField
        control={control}
        name="studentNumber"
        label={t('students.number')}
        hint={t('students.numberHint')}
        icon="id-card-outline"
        inputMode="numeric"
        maxLength={inputLimits.createStudent.studentNumber.maxLength}
      />
      <Controller
        control={control}
        name="classId"
        rules={{ required: t('form.required') }}
        render={({ field, fieldState }) => (
          <SelectField
            {...classFieldProps}
            label={t('students.class')}
            icon="school-outline"
            value={field.value}
            onChange={field.onChange}
            error={classFieldProps.error ?? fieldState.error?.message}
          />
        )}
      />
    </EditorSheet>
  );
}
