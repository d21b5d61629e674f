import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ApiError, ApiErrorCode } from '../../../api/ApiError';
import inputLimits from '../../../api/inputLimits.json';
import type { Schemas } from '../../../api/types';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { FormTextField } from '../../../components/FormTextField';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { useFormExit } from '../../../components/useFormExit';
import {
  useAddPlanItems,
  useClassSettings,
  useUpdatePlanItem,
} from '../../../hooks/usePlanEditing';
import { useErrorMessage } from '../../../i18n/useErrorMessage';
import type { ScreenProps } from '../../../navigation/types';
import { arabicTypography } from '../../../theme';

const MAX_TEXT_LENGTH = inputLimits.updatePlanItem.source.text.maxLength;

const FIELDS_BY_ERROR_CODE: Partial<Record<ApiErrorCode, 'text' | 'transliteration'>> = {
  prayerNotArabic: 'text',
  prayerNotVocalized: 'text',
  prayerTooLong: 'text',
  planItemDuplicate: 'text',
  transliterationMismatch: 'transliteration',
};

function getDefaultValues(item: Schemas['PlanItemSettings'] | undefined) {
  const { tr, en } = item?.meaning ?? { tr: '', en: '' };
  return {
    title: item?.title ?? '',
    text: item?.text ?? '',
    transliteration: item?.transliteration ?? '',
    // The server stores the Turkish meaning for English too when that is left empty.
    meaning: { tr, en: en === tr ? '' : en },
  };
}

export function PrayerFormScreen({ route }: ScreenProps<'PrayerForm'>): ReactElement {
  const { classId, item } = route.params;
  const { t } = useTranslation('plan');
  const getErrorMessage = useErrorMessage();
  const { data: settings } = useClassSettings(classId);
  const addition = useAddPlanItems();
  const update = useUpdatePlanItem();
  const { error, isPending } = item ? update : addition;
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: getDefaultValues(item),
  });
  const closeForm = useFormExit(formState.isDirty, t(item ? 'states.saved' : 'add.added'));
  const multilineProps = {
    control,
    multiline: true,
    rules: {
      maxLength: { value: MAX_TEXT_LENGTH, message: t('form.maxLength', { max: MAX_TEXT_LENGTH }) },
    },
  };

  function showFieldError(refusal: ApiError): void {
    const field = FIELDS_BY_ERROR_CODE[refusal.code];
    if (!field) return;
    const word = refusal.details?.word;
    const wordHint = word ? ` ${t('prayer.checkWord', { word })}` : '';
    setError(field, { message: getErrorMessage(refusal) + wordHint }, { shouldFocus: true });
  }

  const savePrayer = handleSubmit((values) => {
    const source = { type: 'typed' as const, ...values };
    const callbacks = { onSuccess: closeForm, onError: showFieldError };
    if (item)
      update.mutate({ params: { path: { planItemId: item.id } }, body: { source } }, callbacks);
    else addition.mutate({ params: { path: { classId } }, body: { sources: [source] } }, callbacks);
  });

  return (
    <Screen
      title={t(item ? 'edit.title' : 'add.typed.title')}
      subtitle={settings && t('add.scope', { grade: settings.grade })}
      footer={
        <>
          {error && !FIELDS_BY_ERROR_CODE[error.code] && <ErrorNotice error={error} />}
          <Button
            label={t(item ? 'actions.save' : 'add.submit')}
            busy={isPending}
            onPress={savePrayer}
          />
        </>
      }
    >
      {item?.hasRecitations && <Notice icon="lock-closed" message={t('edit.textFixed')} />}
      <FormTextField
        control={control}
        name="title"
        label={t('prayer.name')}
        required
        maxLength={inputLimits.updatePlanItem.source.title.maxLength}
      />
      <FormTextField
        {...multilineProps}
        name="text"
        label={t('prayer.text')}
        hint={t('prayer.textHint')}
        required
        autoCorrect={false}
        disabled={item?.hasRecitations}
        inputStyle={styles.arabicInput}
      />
      <FormTextField
        {...multilineProps}
        name="transliteration"
        label={t('prayer.reading')}
        hint={t('prayer.readingHint')}
        autoCorrect={false}
      />
      <FormTextField {...multilineProps} name="meaning.tr" label={t('prayer.turkishMeaning')} />
      <FormTextField {...multilineProps} name="meaning.en" label={t('prayer.englishMeaning')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  arabicInput: {
    ...arabicTypography.small,
    minHeight: 3 * arabicTypography.small.lineHeight,
    textAlign: 'right',
    writingDirection: 'rtl',
  },
});
