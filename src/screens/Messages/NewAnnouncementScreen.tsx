import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import inputLimits from '../../api/inputLimits.json';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SelectField } from '../../components/SelectField';
import { useFormExit } from '../../components/useFormExit';
import { useTeacherHome } from '../../hooks/useTeacherHome';
import { usePostAnnouncement } from '../../hooks/useThreads';
import type { ScreenProps } from '../../navigation/types';

export function NewAnnouncementScreen({ route }: ScreenProps<'NewAnnouncement'>): ReactElement {
  const { t } = useTranslation('messages');
  const home = useTeacherHome();
  if (home.data) {
    return <AnnouncementForm classes={home.data.classes} classId={route.params?.classId} />;
  }

  return (
    <Screen title={t('announcements.create')}>
      <QueryState query={home}>{() => null}</QueryState>
    </Screen>
  );
}

interface AnnouncementFormProps {
  classes: Schemas['TaughtClass'][];
  classId: string | undefined;
}

function AnnouncementForm({ classes, classId }: AnnouncementFormProps): ReactElement {
  const { t } = useTranslation('messages');
  const postAnnouncement = usePostAnnouncement();
  const initialClasses = classes.filter(({ id }) => id === classId || classes.length === 1);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { classIds: initialClasses.map(({ id }) => id), body: '' },
  });
  const exitForm = useFormExit(formState.isDirty, t('announcements.posted'));

  const submitForm = handleSubmit((values) => {
    // A retry keeps its `clientId`. Edited text needs a new one, or the server would ignore it.
    const previousAttempt = postAnnouncement.variables?.body;
    const clientId =
      previousAttempt?.body === values.body ? previousAttempt.clientId : randomUUID();
    postAnnouncement.mutate({ body: { ...values, clientId } }, { onSuccess: exitForm });
  });

  return (
    <Screen
      title={t('announcements.create')}
      footer={
        <>
          <ErrorNotice error={postAnnouncement.error} />
          <Button
            icon="megaphone"
            label={t('announcements.submit')}
            busy={postAnnouncement.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <Controller
        control={control}
        name="classIds"
        rules={{ required: t('announcements.classesRequired') }}
        render={({ field, fieldState }) => (
          <SelectField
            multiple
            icon="people"
            label={t('announcements.classes')}
            options={classes.map(({ id, name, studentCount }) => ({
              value: id,
              label: name,
              description: t('units.students', { count: studentCount }),
            }))}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        required
        multiline
        showCounter
        control={control}
        name="body"
        label={t('announcements.body')}
        maxLength={inputLimits.postAnnouncement.body.maxLength}
        inputStyle={styles.bodyInput}
      />
      <Notice message={t('announcements.audience')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  bodyInput: { minHeight: 160 },
});
