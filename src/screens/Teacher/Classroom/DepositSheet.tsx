import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import inputLimits from '../../../api/inputLimits.json';
import type { Schemas } from '../../../api/types';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { FormTextField } from '../../../components/FormTextField';
import { Illustration } from '../../../components/Illustration';
import { NumberStepper } from '../../../components/NumberStepper';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { makeStyles } from '../../../context/ThemeContext';
import { useToast } from '../../../context/ToastContext';
import { useCreateDeposits } from '../../../hooks/useTaughtStudents';

const VIRTUES = ['kindness', 'honesty', 'respect', 'diligence', 'generosity', 'patience'] as const;
const POINT_PRESETS = [1, 2, 3, 5, 10];

interface DepositValues {
  virtue: Schemas['Virtue'];
  points: number;
  note: string;
}

interface DepositSheetProps {
  students: Pick<Schemas['TaughtStudent'], 'id' | 'displayName'>[];
  onSaved?: () => void;
  onClose: () => void;
}

export function DepositSheet({ students, onSaved, onClose }: DepositSheetProps): ReactElement {
  const { t } = useTranslation('classroom');
  const toast = useToast();
  const createDeposits = useCreateDeposits();
  // One id for the life of the sheet, so a retry after a lost reply pays nobody twice.
  const [id] = useState(randomUUID);
  const { control, handleSubmit, formState } = useForm<DepositValues>({
    defaultValues: { virtue: 'kindness', points: 3, note: '' },
  });
  const virtue = useController({ control, name: 'virtue' }).field;
  const points = useController({ control, name: 'points' }).field;
  const recipient =
    students.length > 2
      ? t('units.students', { count: students.length })
      : students.map((student) => student.displayName).join(', ');

  const saveDeposit = handleSubmit((values) =>
    createDeposits.mutate(
      { body: { ...values, id, studentIds: students.map((student) => student.id) } },
      {
        onSuccess: () => {
          toast.showSuccess(
            t('deposit.added', {
              recipient,
              virtue: t(`virtues.${values.virtue}`),
              points: values.points,
            }),
          );
          onSaved?.();
          onClose();
        },
      },
    ),
  );

  return (
    <Sheet
      visible
      title={t('deposit.title')}
      subtitle={recipient}
      hasUnsavedChanges={formState.dirtyFields.note}
      onClose={onClose}
    >
      <Row wrap role="radiogroup" aria-label={t('deposit.virtue')}>
        {VIRTUES.map((option) => (
          <VirtueOption
            key={option}
            virtue={option}
            selected={option === virtue.value}
            onPress={() => virtue.onChange(option)}
          />
        ))}
      </Row>
      <NumberStepper
        label={t('deposit.points')}
        unit={t('deposit.pointUnit', { count: points.value })}
        {...inputLimits.createDeposits.points}
        presets={POINT_PRESETS}
        value={points.value}
        onChange={points.onChange}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('deposit.note')}
        hint={t('deposit.noteHint')}
        maxLength={inputLimits.createDeposits.note.maxLength}
        showCounter
      />
      <ErrorNotice error={createDeposits.error} />
      <Button
        label={t('deposit.submit', { count: points.value })}
        busy={createDeposits.isPending}
        onPress={saveDeposit}
      />
    </Sheet>
  );
}

interface VirtueOptionProps {
  virtue: Schemas['Virtue'];
  selected: boolean;
  onPress: () => void;
}

function VirtueOption({ virtue, selected, onPress }: VirtueOptionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <AppPressable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.option, selected && styles.selectedOption]}
    >
      <Illustration name={virtue} size={36} />
      <AppText compact variant="smallStrong" color={selected ? 'violet' : 'text'}>
        {t(`virtues.${virtue}`)}
      </AppText>
    </AppPressable>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing, tones }) => ({
  option: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceMuted,
  },
  selectedOption: { borderColor: tones.violet.solid, backgroundColor: tones.violet.tint },
}));
