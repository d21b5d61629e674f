import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import inputLimits from '../../../api/inputLimits.json';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { NumberStepper } from '../../../components/NumberStepper';
import { Sheet } from '../../../components/Sheet';
import { useToast } from '../../../context/ToastContext';
import { useUpdateClassSettings } from '../../../hooks/usePlanEditing';

const PRESETS = [50, 60, 70, 80, 90];

interface PassingGradeProps {
  classId: string;
  passingGrade: number;
}

export function PassingGradeRow(props: PassingGradeProps): ReactElement {
  const { t } = useTranslation('plan');
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <ListRow
        chevron
        icon="ribbon"
        tone="green"
        title={t('passingGrade.title')}
        subtitle={t('passingGrade.hint')}
        trailing={<AppText variant="title">{props.passingGrade}</AppText>}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <PassingGradeSheet {...props} onClose={() => setIsEditing(false)} />}
    </>
  );
}

function PassingGradeSheet({
  classId,
  passingGrade,
  onClose,
}: PassingGradeProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('plan');
  const toast = useToast();
  const update = useUpdateClassSettings();
  const [value, setValue] = useState(passingGrade);

  function savePassingGrade(): void {
    update.mutate(
      { params: { path: { classId } }, body: { passingGrade: value } },
      {
        onSuccess() {
          toast.showSuccess(t('states.saved'));
          onClose();
        },
      },
    );
  }

  return (
    <Sheet
      visible
      title={t('passingGrade.title')}
      subtitle={t('passingGrade.hint')}
      onClose={onClose}
    >
      <NumberStepper
        editable
        label={t('passingGrade.title')}
        value={value}
        onChange={setValue}
        {...inputLimits.updateClassSettings.passingGrade}
        presets={PRESETS}
      />
      <Notice message={t('passingGrade.effect')} />
      <ErrorNotice error={update.error} />
      <Button label={t('actions.save')} busy={update.isPending} onPress={savePassingGrade} />
    </Sheet>
  );
}
