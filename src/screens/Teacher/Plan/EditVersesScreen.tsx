import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import inputLimits from '../../../api/inputLimits.json';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { TextField } from '../../../components/TextField';
import { useFormExit } from '../../../components/useFormExit';
import { useUpdatePlanItem } from '../../../hooks/usePlanEditing';
import type { ScreenProps } from '../../../navigation/types';
import { hasVerseRange, useVerseRangeInput } from './useVerseRangeInput';
import { VerseRangeFields } from './VerseRangeFields';

export function EditVersesScreen({ route }: ScreenProps<'EditVerses'>): ReactElement {
  const { item } = route.params;
  const { t } = useTranslation('plan');
  const update = useUpdatePlanItem();
  const input = useVerseRangeInput(item);
  const [typedTitle, setTypedTitle] = useState<string>();

  const { range } = input;
  const parts = input.preview.data?.parts ?? [];
  const isRangeChanged = range !== null && !hasVerseRange(item, range);
  // The title follows the range until the teacher types one.
  const title = typedTitle ?? (isRangeChanged ? (parts[0]?.title ?? '') : item.title);
  const closeForm = useFormExit(isRangeChanged || title !== item.title, t('states.saved'));

  function saveItem(): void {
    if (!range) return;
    const source = { type: 'quran' as const, ...range, title: title.trim() || undefined };
    update.mutate(
      { params: { path: { planItemId: item.id } }, body: { source } },
      { onSuccess: closeForm },
    );
  }

  return (
    <Screen
      title={t('edit.title')}
      subtitle={t('add.scope', { grade: item.grade })}
      footer={
        <>
          <ErrorNotice error={update.error} />
          <Button
            label={t('actions.save')}
            disabled={!range || parts.length > 1}
            busy={update.isPending}
            onPress={saveItem}
          />
        </>
      }
    >
      <TextField
        label={t('edit.name')}
        value={title}
        onChangeText={setTypedTitle}
        maxLength={inputLimits.updatePlanItem.source.title.maxLength}
      />
      <VerseRangeFields input={input} disabled={item.hasRecitations}>
        {item.hasRecitations && <Notice icon="lock-closed" message={t('edit.textFixed')} />}
        {parts.length > 1 && <Notice tone="amber" message={t('edit.rangeTooLong')} />}
      </VerseRangeFields>
    </Screen>
  );
}
