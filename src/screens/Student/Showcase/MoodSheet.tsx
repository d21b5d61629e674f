import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import inputLimits from '../../../api/inputLimits.json';
import type { Schemas } from '../../../api/types';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { useToast } from '../../../context/ToastContext';
import { useLogMood } from '../../../hooks/useShowcase';
import { MoodPicker } from './MoodPicker';

interface MoodSheetProps {
  todayEntry: Schemas['MoodEntry'] | null;
  /** The mood that the student tapped to open the sheet. */
  initialMood?: Schemas['Mood'];
  isVisibleToParents: boolean;
  onClose: () => void;
}

export function MoodSheet({
  todayEntry,
  initialMood,
  isVisibleToParents,
  onClose,
}: MoodSheetProps): ReactElement {
  const { t } = useTranslation('journey');
  const toast = useToast();
  const logMood = useLogMood();
  const savedNote = todayEntry?.note ?? '';
  const [mood, setMood] = useState(initialMood);
  const [note, setNote] = useState(savedNote);

  function saveMood(): void {
    if (!mood) return;
    logMood.mutate(
      { body: { mood, note, isVisibleToParents } },
      {
        onSuccess: () => {
          toast.showSuccess(t(todayEntry ? 'mood.updated' : 'mood.saved'));
          onClose();
        },
      },
    );
  }

  return (
    <Sheet
      visible
      title={t(todayEntry ? 'mood.answered' : 'mood.question')}
      subtitle={t(todayEntry ? 'mood.editSubtitle' : 'mood.newSubtitle')}
      hasUnsavedChanges={note !== savedNote}
      onClose={onClose}
    >
      <MoodPicker value={mood} onChange={setMood} />
      <TextField
        multiline
        showCounter
        label={t('mood.note')}
        maxLength={inputLimits.logMood.note.maxLength}
        value={note}
        onChangeText={setNote}
      />
      <Notice
        icon={isVisibleToParents ? 'people' : 'lock-closed'}
        message={t(isVisibleToParents ? 'mood.sharedWithParents' : 'mood.teacherOnly')}
      />
      <ErrorNotice error={logMood.error} />
      <Button
        label={t('actions.save')}
        disabled={!mood}
        busy={logMood.isPending}
        onPress={saveMood}
      />
    </Sheet>
  );
}
