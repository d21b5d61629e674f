import type { ReactElement } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import inputLimits from '../../api/inputLimits.json';
import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateField } from '../../components/DateField';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormTextField } from '../../components/FormTextField';
import { NumberStepper } from '../../components/NumberStepper';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SelectField } from '../../components/SelectField';
import { useFormExit } from '../../components/useFormExit';
import { useTaughtStudents } from '../../hooks/useTaughtStudents';
import { useTaughtClass } from '../../hooks/useTeacherHome';
import { toCalendarDate } from '../../utils/calendarDate';

type Metric = Schemas['ChallengeMetric'];

const METRICS: Metric[] = ['itemsPassed', 'practiceMinutes', 'recitations'];

export const TARGET_SETTINGS: Record<Metric, { initial: number; step: number; presets: number[] }> =
  {
    itemsPassed: { initial: 2, step: 1, presets: [1, 2, 3, 4, 5] },
    practiceMinutes: { initial: 60, step: 5, presets: [30, 60, 120, 300, 600] },
    recitations: { initial: 5, step: 1, presets: [3, 5, 10, 20, 30] },
  };

interface FormValues extends Required<Schemas['ChallengeInput']> {
  isGroup: boolean;
}

interface FieldsProps {
  control: Control<FormValues>;
}

interface ChallengeFormProps {
  title: string;
  submitLabel: string;
  successMessage: string;
  classId: string;
  initialInput: Schemas['ChallengeInput'];
  mutation: { error: unknown; isPending: boolean };
  onSubmit: (input: Schemas['ChallengeInput'], callbacks: { onSuccess: () => void }) => void;
}

/** The whole screen for creating or correcting a challenge. It goes back after saving. */
export function ChallengeForm({
  title,
  submitLabel,
  successMessage,
  classId,
  initialInput,
  mutation,
  onSubmit,
}: ChallengeFormProps): ReactElement {
  const { t } = useTranslation('challenges');
  const className = useTaughtClass(classId).data?.name;
  const { control, handleSubmit, formState } = useForm<FormValues>({
    defaultValues: {
      ...initialInput,
      isGroup: initialInput.studentIds !== undefined,
      studentIds: initialInput.studentIds ?? [],
    },
  });
  const onSuccess = useFormExit(formState.isDirty, successMessage);

  const submitForm = handleSubmit(({ isGroup, studentIds, ...values }) =>
    onSubmit({ ...values, studentIds: isGroup ? studentIds : undefined }, { onSuccess }),
  );

  return (
    <Screen
      title={title}
      subtitle={className}
      footer={
        <>
          <ErrorNotice error={mutation.error} />
          <Button label={submitLabel} busy={mutation.isPending} onPress={submitForm} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="title"
        label={t('editor.title')}
        required
        maxLength={inputLimits.createChallenge.title.maxLength}
      />
      <SectionHeader title={t('editor.metric')} />
      <TargetFields control={control} />
      <SectionHeader title={t('editor.dates')} />
      <DateFields control={control} />
      <SectionHeader title={t('editor.audience')} />
      <AudienceFields control={control} classId={classId} />
    </Screen>
  );
}

function TargetFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation('challenges');
  const metric = useController({ control, name: 'metric' }).field;
  const target = useController({ control, name: 'target' }).field;
  const { step, presets } = TARGET_SETTINGS[metric.value];
  const unit = t(`metricUnits.${metric.value}`, { count: target.value });

  function changeMetric(nextMetric: Metric): void {
    if (nextMetric === metric.value) return;
    metric.onChange(nextMetric);
    target.onChange(TARGET_SETTINGS[nextMetric].initial);
  }

  return (
    <Card>
      <SegmentedControl
        accessibilityLabel={t('editor.metric')}
        options={METRICS.map((value) => ({ value, label: t(`metrics.${value}`) }))}
        value={metric.value}
        onChange={changeMetric}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {t(`metricRules.${metric.value}`)}
      </AppText>
      <NumberStepper
        label={t('editor.target')}
        unit={t('editor.targetUnit', { unit })}
        min={step}
        max={inputLimits.createChallenge.target.max}
        step={step}
        presets={presets}
        value={target.value}
        onChange={target.onChange}
      />
    </Card>
  );
}

function DateFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation('challenges');
  const startDate = useController({ control, name: 'startDate', rules: { deps: 'endDate' } }).field;
  const { field: endDate, fieldState } = useController({
    control,
    name: 'endDate',
    rules: { validate: (date, values) => date >= values.startDate || t('editor.endBeforeStart') },
  });

  return (
    <>
      <DateField
        label={t('editor.startDate')}
        value={startDate.value}
        onChange={startDate.onChange}
      />
      <DateField
        label={t('editor.endDate')}
        minimumDate={toCalendarDate(new Date())}
        error={fieldState.error?.message}
        value={endDate.value}
        onChange={endDate.onChange}
      />
    </>
  );
}

function AudienceFields({ control, classId }: FieldsProps & { classId: string }): ReactElement {
  const { t } = useTranslation('challenges');
  const students = useTaughtStudents(classId);
  const isGroup = useController({ control, name: 'isGroup' }).field;
  const { field: studentIds, fieldState } = useController({
    control,
    name: 'studentIds',
    rules: {
      validate: (ids, values) => !values.isGroup || ids.length > 0 || t('editor.studentsRequired'),
    },
  });

  return (
    <>
      <SegmentedControl
        accessibilityLabel={t('editor.audience')}
        options={[
          { value: false, label: t('wholeClass') },
          { value: true, label: t('editor.group') },
        ]}
        value={isGroup.value}
        onChange={isGroup.onChange}
      />
      {isGroup.value && (
        <QueryState compact query={students}>
          {(items) => (
            <SelectField
              multiple
              icon="people-outline"
              label={t('editor.students')}
              options={items.map(({ id, displayName }) => ({
                value: id,
                label: displayName,
                leading: <Avatar name={displayName} size={36} />,
              }))}
              error={fieldState.error?.message}
              value={studentIds.value}
              onChange={studentIds.onChange}
            />
          )}
        </QueryState>
      )}
    </>
  );
}
