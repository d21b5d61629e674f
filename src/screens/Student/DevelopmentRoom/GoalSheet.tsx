import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import inputLimits from '../../../api/inputLimits.json';
import type { Schemas } from '../../../api/types';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { DateField } from '../../../components/DateField';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { FormTextField } from '../../../components/FormTextField';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { useConfirm } from '../../../context/ConfirmContext';
import { useToast } from '../../../context/ToastContext';
import { useCreateGoal, useDeleteGoal, useUpdateGoal } from '../../../hooks/useDevelopmentRoom';
import { toCalendarDate } from '../../../utils/calendarDate';

const SUGGESTION_KEYS = ['review', 'memorize', 'kindness'] as const;

interface GoalSheetProps {
  /** Undefined creates a goal. */
  goal?: Schemas['Goal'];
  onClose: () => void;
}

export function GoalSheet({ goal, onClose }: GoalSheetProps): ReactElement {
  const { t } = useTranslation('journey');
  const toast = useToast();
  const confirm = useConfirm();
  const createGoal = useCreateGoal();
  const updateGoal = useUpdateGoal();
  const deleteGoal = useDeleteGoal();
  const [goalId] = useState(() => goal?.id ?? randomUUID());
  const { control, handleSubmit, setValue, formState } = useForm({
    defaultValues: { title: goal?.title ?? '', targetDate: goal?.targetDate ?? null },
  });
  const params = { path: { goalId } };
  const suggestions = SUGGESTION_KEYS.map((key) => t(`goals.suggestions.${key}`));

  function closeWithToast(message: string): void {
    toast.showSuccess(message);
    onClose();
  }

  const saveGoal = handleSubmit((values) => {
    const options = { onSuccess: () => closeWithToast(t('states.saved')) };
    if (goal) updateGoal.mutate({ params, body: values }, options);
    else createGoal.mutate({ body: { ...values, id: goalId } }, options);
  });

  async function confirmAndDelete(title: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('goals.deleteTitle'),
      message: t('goals.deleteMessage', { title }),
      confirmLabel: t('actions.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    deleteGoal.mutate({ params }, { onSuccess: () => closeWithToast(t('states.deleted')) });
  }

  return (
    <Sheet
      visible
      title={t(goal ? 'goals.editTitle' : 'goals.newTitle')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        required
        showCounter
        control={control}
        name="title"
        icon="flag-outline"
        label={t('goals.name')}
        maxLength={inputLimits.createGoal.title.maxLength}
      />
      {!goal && !formState.dirtyFields.title && (
        <Row wrap gap="xs">
          {suggestions.map((title) => (
            <Chip
              key={title}
              icon="bulb-outline"
              label={title}
              onPress={() => setValue('title', title, { shouldDirty: true, shouldValidate: true })}
            />
          ))}
        </Row>
      )}
      <Controller
        control={control}
        name="targetDate"
        render={({ field }) => (
          <DateField
            label={t('goals.targetDate')}
            minimumDate={toCalendarDate(new Date())}
            value={field.value}
            onChange={field.onChange}
            onClear={() => field.onChange(null)}
          />
        )}
      />
      <ErrorNotice error={createGoal.error ?? updateGoal.error ?? deleteGoal.error} />
      <Button
        label={t('actions.save')}
        busy={createGoal.isPending || updateGoal.isPending}
        onPress={saveGoal}
      />
      {goal && (
        <Button
          variant="text"
          tone="red"
          icon="trash-outline"
          label={t('goals.deleteAction')}
          busy={deleteGoal.isPending}
          onPress={() => confirmAndDelete(goal.title)}
        />
      )}
    </Sheet>
  );
}
