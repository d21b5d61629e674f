import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import inputLimits from '../../../api/inputLimits.json';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { IconButton } from '../../../components/IconButton';
import { NumberStepper } from '../../../components/NumberStepper';
import { Row } from '../../../components/Row';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useIsShortScreen } from '../../../components/useIsShortScreen';
import { sizes } from '../../../theme';
import { CommentField } from './CommentField';
import {
  getDraftResult,
  getEffectiveOverride,
  GRADE_PRESETS,
  type GradeDraft,
  type GradeRequest,
} from './gradeDraft';

interface GradeFormProps {
  draft: GradeDraft;
  passingGrade: number;
  submitLabel: string;
  isSaving: boolean;
  error: unknown;
  onChange: (change: Partial<GradeDraft>) => void;
  onSubmit: (grade: GradeRequest) => void;
}

/** The grade, the pass or repeat decision, the comment and the submit button. */
export function GradeForm({
  draft,
  passingGrade,
  submitLabel,
  isSaving,
  error,
  onChange,
  onSubmit,
}: GradeFormProps): ReactElement {
  const { teacherGrade, teacherComment } = draft;
  const { t } = useTranslation('review');
  // Without the presets, the form fits above the keyboard of a small phone.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [isCommentOpen, setIsCommentOpen] = useState(false);
  const isCommentCollapsed = useIsShortScreen() && !isCommentOpen && teacherComment === '';
  const passOverride = getEffectiveOverride(draft, passingGrade);

  function changeResult(result: boolean | 'none'): void {
    onChange({
      passOverride: getEffectiveOverride({ ...draft, passOverride: result === true }, passingGrade),
    });
  }

  function changeComment(text: string): void {
    setIsCommentOpen(true);
    onChange({ teacherComment: text });
  }

  return (
    <>
      <NumberStepper
        editable
        label={t('gradeForm.grade')}
        value={teacherGrade}
        onChange={(grade) => onChange({ teacherGrade: grade })}
        {...inputLimits.gradeRecitation.teacherGrade}
        presets={isKeyboardVisible ? undefined : GRADE_PRESETS}
        disabled={isSaving}
        accessory={
          <SegmentedControl<boolean | 'none'>
            accessibilityLabel={t('gradeForm.result')}
            options={[
              { value: true, label: t('gradeForm.pass'), tone: 'green' },
              { value: false, label: t('gradeForm.repeat'), tone: 'amber' },
            ]}
            value={getDraftResult(draft, passingGrade) ?? 'none'}
            onChange={changeResult}
            disabled={isSaving}
          />
        }
      />
      {passOverride !== null && !isKeyboardVisible && (
        <AppText compact variant="caption" color="textSecondary" align="center">
          {t('gradeForm.overridden', { grade: passingGrade })}
        </AppText>
      )}
      {!isCommentCollapsed && (
        <CommentField
          value={teacherComment}
          onChangeText={changeComment}
          autoFocus={isCommentOpen}
          readOnly={isSaving}
        />
      )}
      <ErrorNotice error={error} />
      <Row>
        {isCommentCollapsed && (
          <IconButton
            variant="tinted"
            size={sizes.button}
            icon="chatbubble-outline"
            label={t('gradeForm.addComment')}
            onPress={() => setIsCommentOpen(true)}
          />
        )}
        <Button
          label={teacherGrade === null ? t('gradeForm.chooseGrade') : submitLabel}
          disabled={teacherGrade === null}
          busy={isSaving}
          onPress={() =>
            teacherGrade !== null && onSubmit({ teacherGrade, teacherComment, passOverride })
          }
          style={styles.submitButton}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  submitButton: { flex: 1 },
});
