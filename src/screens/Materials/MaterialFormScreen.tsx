import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import inputLimits from '../../api/inputLimits.json';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormTextField } from '../../components/FormTextField';
import { IconTile } from '../../components/IconTile';
import { CATEGORY_APPEARANCE, MATERIAL_CATEGORIES } from '../../components/materialAppearance';
import { Screen } from '../../components/Screen';
import { SelectField } from '../../components/SelectField';
import { UploadProgress } from '../../components/UploadProgress';
import { useFormExit } from '../../components/useFormExit';
import { useCancellableUpload } from '../../hooks/useCancellableUpload';
import { buildMaterialUpload, useSaveMaterial } from '../../hooks/useMaterials';
import type { ScreenProps } from '../../navigation/types';
import { MaterialFileField, type MaterialFileValue } from './MaterialFileField';

const MAX_BODY_LENGTH = inputLimits.saveMaterial.body.maxLength;

interface MaterialValues {
  category: Schemas['MaterialCategory'];
  title: string;
  body: string;
  file: MaterialFileValue;
}

export function MaterialFormScreen({ route }: ScreenProps<'MaterialForm'>): ReactElement {
  const { material, category } = route.params;
  const { t } = useTranslation('materials');
  const save = useSaveMaterial();
  const upload = useCancellableUpload();
  // Every attempt uses one id, so a retry after a lost response creates no duplicate.
  const [materialId] = useState(() => material?.id ?? randomUUID());
  const { control, handleSubmit, formState } = useForm<MaterialValues>({
    defaultValues: {
      category: material?.category ?? category,
      title: material?.title ?? '',
      body: material?.body ?? '',
      file: material?.file ? 'stored' : null,
    },
  });
  const closeForm = useFormExit(formState.isDirty, t('states.saved'));

  const saveMaterial = handleSubmit(({ file, ...fields }) => {
    save.reset();
    upload.cancel();
    if (file === null || file === 'stored') {
      const body = { ...fields, removeFile: file === null };
      save.mutate({ params: { path: { materialId } }, body }, { onSuccess: closeForm });
    } else {
      upload.start(buildMaterialUpload(materialId, file.path, fields), closeForm);
    }
  });

  return (
    <Screen
      title={t(material ? 'editor.editTitle' : 'editor.newTitle')}
      subtitle={t('editor.audience')}
      footer={
        upload.isPending ? (
          <UploadProgress upload={upload} />
        ) : (
          <>
            <ErrorNotice error={upload.error ?? save.error} />
            <Button label={t('actions.save')} busy={save.isPending} onPress={saveMaterial} />
          </>
        )
      }
    >
      <Controller
        control={control}
        name="category"
        rules={{ required: t('editor.categoryRequired') }}
        render={({ field, fieldState }) => (
          <SelectField
            label={t('editor.category')}
            options={MATERIAL_CATEGORIES.map((value) => ({
              value,
              label: t(`categories.${value}`),
              leading: <IconTile {...CATEGORY_APPEARANCE[value]} />,
            }))}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
            disabled={upload.isPending}
          />
        )}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('editor.title')}
        required
        maxLength={inputLimits.saveMaterial.title.maxLength}
        disabled={upload.isPending}
      />
      <FormTextField
        control={control}
        name="body"
        label={t('editor.body')}
        hint={t('editor.bodyHint')}
        // A rule instead of the input's maxLength, which would cut a pasted text without a warning.
        rules={{
          maxLength: {
            value: MAX_BODY_LENGTH,
            message: t('form.maxLength', { max: MAX_BODY_LENGTH }),
          },
          validate: (body, { file }) =>
            body.trim() !== '' || file !== null || t('editor.contentRequired'),
        }}
        multiline
        inputStyle={styles.bodyInput}
        disabled={upload.isPending}
      />
      <Controller
        control={control}
        name="file"
        rules={{ deps: 'body' }}
        render={({ field }) => (
          <MaterialFileField
            material={material}
            value={field.value}
            onChange={field.onChange}
            disabled={upload.isPending}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  bodyInput: { minHeight: 160 },
});
