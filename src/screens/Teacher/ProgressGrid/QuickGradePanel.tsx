import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ApiError } from '../../../api/ApiError';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { useScreenReaderAnnouncement } from '../../../components/useScreenReaderAnnouncement';
import { useErrorMessage } from '../../../i18n/useErrorMessage';
import type { QueuedGrade } from '../../../services/queues/inClassGradeQueue';
import { sizes, spacing } from '../../../theme';
import { abbreviateName } from '../../../utils/text';
import { GRADE_PRESETS } from '../Review/gradeDraft';
import type { QuickGrades } from './useQuickGrades';

interface QuickGradePanelProps {
  /** The grade that a tap records, or null if a tap opens the grade form. */
  presetGrade: number | null;
  passingGrade: number;
  quickGrades: QuickGrades;
  onChangePreset: (presetGrade: number | null) => void;
}

/** The choice of the preset grade, with the undo of the latest tap and the first refused grade. */
export function QuickGradePanel({
  presetGrade,
  passingGrade,
  quickGrades,
  onChangePreset,
}: QuickGradePanelProps): ReactElement {
  const { t } = useTranslation('review');
  const { queuedGrades, undoGrade } = quickGrades;
  const undoableGrade = queuedGrades.filter(({ status }) => status === 'delayed').at(-1);
  const refusedGrade = queuedGrades.find(({ status }) => status === 'failed');

  function getHint(): string {
    if (presetGrade === null) return t('quickGrade.chooseHint');
    const result = t(presetGrade >= passingGrade ? 'gradeForm.pass' : 'gradeForm.repeat');
    return t('quickGrade.presetHint', { grade: presetGrade, result });
  }

  return (
    <>
      {refusedGrade && <RefusedGrade grade={refusedGrade} quickGrades={quickGrades} />}
      <Row style={styles.status}>
        {undoableGrade ? (
          <UndoableGrade grade={undoableGrade} onUndo={() => undoGrade(undoableGrade)} />
        ) : (
          <AppText compact variant="caption" color="textSecondary" style={styles.stretched}>
            {getHint()}
          </AppText>
        )}
      </Row>
      <View role="radiogroup" aria-label={t('quickGrade.presets')} style={styles.presets}>
        {[null, ...GRADE_PRESETS].map((grade) => (
          <Chip
            key={String(grade)}
            fill
            label={grade === null ? t('quickGrade.ask') : String(grade)}
            selected={grade === presetGrade}
            onPress={() => onChangePreset(grade)}
          />
        ))}
      </View>
    </>
  );
}

function UndoableGrade({ grade, onUndo }: { grade: QueuedGrade; onUndo: () => unknown }) {
  const { t } = useTranslation('review');
  const { studentName, planItemTitle, teacherGrade } = grade.payload;
  useScreenReaderAnnouncement(t('quickGrade.summary', { ...grade.payload }));

  return (
    <>
      <View style={styles.stretched}>
        <AppText compact variant="label" numberOfLines={1}>
          {abbreviateName(studentName)}
        </AppText>
        <AppText compact variant="caption" color="textSecondary" numberOfLines={1}>
          {`${teacherGrade} · ${planItemTitle}`}
        </AppText>
      </View>
      <Button
        variant="tinted"
        size="small"
        icon="arrow-undo"
        label={t('quickGrade.undo')}
        onPress={onUndo}
      />
    </>
  );
}

function RefusedGrade({ grade, quickGrades }: { grade: QueuedGrade; quickGrades: QuickGrades }) {
  const { t } = useTranslation('review');
  const getErrorMessage = useErrorMessage();
  const { code = 'unknownError', details } = grade.error ?? {};
  const cause =
    code === 'notFound'
      ? t('quickGrade.notFound')
      : getErrorMessage(new ApiError(code, undefined, { details }));

  return (
    <>
      <Notice tone="red" title={t('quickGrade.summary', { ...grade.payload })} message={cause} />
      <Row>
        <Button
          variant="text"
          size="small"
          tone="red"
          label={t('quickGrade.discard')}
          onPress={() => quickGrades.undoGrade(grade)}
          style={styles.stretched}
        />
        <Button
          variant="tinted"
          size="small"
          label={t('quickGrade.resend')}
          onPress={() => quickGrades.retryGrade(grade)}
          style={styles.stretched}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // The hint and the undo have one height, so the grid does not move under the teacher's finger.
  status: { minHeight: sizes.touchTarget },
  stretched: { flex: 1 },
  presets: { flexDirection: 'row', gap: spacing.xs },
});
