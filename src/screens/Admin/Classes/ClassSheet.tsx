import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import inputLimits from '../../../api/inputLimits.json';
import type { Schemas } from '../../../api/types';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { FormTextField } from '../../../components/FormTextField';
import { SelectField } from '../../../components/SelectField';
import { useToast } from '../../../context/ToastContext';
import { useCreateClass, useUpdateClass } from '../../../hooks/useAdminClasses';
import { useStaff } from '../../../hooks/useStaff';
import { EditorSheet } from '../EditorSheet';

const GRADES = Array.from({ length: inputLimits.createClass.grade.max }, (_, index) => index + 1);

interface ClassForm {
  name: string;
  grade: number;
  teacherIds: string[];
}

interface ClassSheetProps {
  /** Omitted for a new class. */
  schoolClass?: Schemas['AdminClass'];
  onClose: () => void;
}

export function ClassSheet({ schoolClass, onClose }: ClassSheetProps): ReactElement {
  const { t } = useTranslation('admin');
  const toast = useToast();
  const { data: teachers = [], error: teachersError } = useStaff('teacher');
  const createClass = useCreateClass();
  const updateClass = useUpdateClass();
  const [newId] = useState(randomUUID);
  const { control, handleSubmit, formState } = useForm<ClassForm>({
    defaultValues: {
      name: schoolClass?.name ?? '',
      grade: schoolClass?.grade,
      teacherIds: schoolClass?.teachers.map(({ id }) => id) ?? [],
    },
  });

  function onSuccess(): void {
    toast.showSuccess(t('states.saved'));
    onClose();
  }

  const saveClass = handleSubmit((body) =>
    schoolClass
      ? updateClass.mutate({ params: { path: { classId: schoolClass.id } }, body }, { onSuccess })
      : createClass.mutate({ body: { ...body, id: newId } }, { onSuccess }),
  );

  return (
    <EditorSheet
      title={t(schoolClass ? 'classes.edit' : 'classes.add')}
      isNew={!schoolClass}
      isDirty={formState.isDirty}
      mutation={schoolClass ? updateClass : createClass}
      onSubmit={saveClass}
      onClose={onClose}
    >
      <Controller
        control={control}
        name="grade"
        rules={{ required: t('form.required') }}
        render={({ field, fieldState }) => (
          <SelectField
            label={t('classes.grade')}
            icon="layers-outline"
            options={GRADES.map((grade) => ({ value: grade, label: t('grade', { grade }) }))}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('classes.name')}
        hint={t('classes.nameHint')}
        icon="school-outline"
        autoCorrect={false}
        maxLength={inputLimits.createClass.name.maxLength}
        required
      />
      {teachers.length > 0 ? (
        <Controller
          control={control}
          name="teacherIds"
          render={({ field }) => (
            <SelectField
              multiple
              label={t('staff.teacher.title')}
              icon="people-outline"
              options={teachers.map(({ id, displayName }) => ({ value: id, label: displayName }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      ) : (
        <ErrorNotice error={teachersError} />
      )}
    </EditorSheet>
  );
}
