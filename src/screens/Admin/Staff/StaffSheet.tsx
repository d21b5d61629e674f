import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { Notice } from '../../../components/Notice';
import { SelectField } from '../../../components/SelectField';
import { useToast } from '../../../context/ToastContext';
import { useCreateStaffMember, useUpdateStaffMember } from '../../../hooks/useStaff';
import { useClassFieldProps } from '../Classes/useClassFieldProps';
import { EditorSheet } from '../EditorSheet';
import { PersonNameField } from '../PersonNameField';

interface StaffSheetProps {
  staffRole: Schemas['StaffRole'];
  /** Omitted for a new staff member. */
  member?: Pick<Schemas['StaffMember'], 'id' | 'displayName'>;
  classIds?: string[];
  onClose: () => void;
}

export function StaffSheet({
  staffRole,
  member,
  classIds = [],
  onClose,
}: StaffSheetProps): ReactElement {
  const { t } = useTranslation('admin');
  const toast = useToast();
  const classFieldProps = useClassFieldProps();
  const createMember = useCreateStaffMember();
  const updateMember = useUpdateStaffMember();
  const [newId] = useState(randomUUID);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { displayName: member?.displayName ?? '', classIds },
  });

  function onSuccess({ displayName }: Schemas['StaffMember']): void {
    toast.showSuccess(member ? t('states.saved') : t('account.added', { displayName }));
    onClose();
  }

  const saveMember = handleSubmit((body) =>
    member
      ? updateMember.mutate({ params: { path: { userId: member.id } }, body }, { onSuccess })
      : createMember.mutate({ body: { ...body, id: newId, role: staffRole } }, { onSuccess }),
  );

  return (
    <EditorSheet
      title={member ? t('account.edit') : t(`staff.${staffRole}.add`)}
      isNew={!member}
      isDirty={formState.isDirty}
      mutation={member ? updateMember : createMember}
      onSubmit={saveMember}
      onClose={onClose}
    >
      <PersonNameField control={control} name="displayName" />
      {staffRole === 'teacher' && (
        <Controller
          control={control}
          name="classIds"
          render={({ field }) => (
            <SelectField
              {...classFieldProps}
              multiple
              label={t('staff.classes')}
              icon="school-outline"
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      {!member && <Notice icon="key" message={t(`staff.${staffRole}.addHint`)} />}
    </EditorSheet>
  );
}
