import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { ArabicText } from '../../../components/ArabicText';
import { AudioPlayerCard } from '../../../components/AudioPlayerCard';
import { Card } from '../../../components/Card';
import { FeedbackNoteList } from '../../../components/FeedbackNoteList';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { useActiveWordIndex, useAudioPlayback } from '../../../hooks/useAudioPlayback';
import { getReferenceAudioSource } from '../../../hooks/usePlan';
import { getRecitationAudioSource } from '../../../hooks/useRecitations';
import { useReaderContext } from '../../../i18n/useReaderContext';
import { findWordsTimeRange } from '../../../services/playback/wordTimings';
import { spacing } from '../../../theme';
import { selectChildErrors } from '../../../utils/feedbackNotes';
import { listWordIndexes, toWordRange, type WordRange } from '../../../utils/verses';

const MAX_SHORT_WORD_COUNT = 30;

interface RecitationReplayProps {
  recitation: Schemas['RecitationDetail'];
}

/** The recording and, if the assistant scored it, the marked text and the notes. */
export function RecitationReplay({ recitation }: RecitationReplayProps): ReactElement {
  const { aiFeedback, aiScore, planItem } = recitation;
  const { t } = useTranslation('feedback');
  const context = useReaderContext();
  const isAdult = context === 'adult';
  const studentTimings = aiFeedback?.wordTimings ?? [];
  const referenceTimings = planItem.referenceAudio?.wordTimings ?? [];
  const student = useAudioPlayback(getRecitationAudioSource(recitation));
  const reference = useAudioPlayback(
    referenceTimings.length > 0 ? getReferenceAudioSource(planItem) : null,
  );
  const studentWordIndex = useActiveWordIndex(student, studentTimings);
  const referenceWordIndex = useActiveWordIndex(reference, referenceTimings);
  const errors = useMemo(() => {
    const allErrors = aiFeedback?.errors ?? [];
    return isAdult ? allErrors : selectChildErrors(allErrors);
  }, [aiFeedback, isAdult]);

  async function compareWords(words: WordRange): Promise<void> {
    const studentRange = findWordsTimeRange(studentTimings, words);
    const referenceRange = findWordsTimeRange(referenceTimings, words);
    if (studentRange && student.isReady) {
      const didFinish = await student.playRange(studentRange);
      if (!didFinish) return;
    }
    if (referenceRange) await reference.playRange(referenceRange);
  }

  function renderCaption(): ReactElement {
    if (student.isPlaying) {
      return <Pill tone="brand" icon="mic" label={t('comparison.student', { context })} />;
    }
    if (reference.isPlaying) {
      const voice = planItem.referenceAudio?.isSynthetic ? 'synthetic' : 'reference';
      return <Pill tone="green" icon="headset" label={t(`comparison.${voice}`)} />;
    }
    const hint = referenceTimings.length > 0 ? 'hint' : 'hintWithoutReference';
    return (
      <AppText variant="caption" color="textSecondary" align="center" style={styles.hint}>
        {t(`comparison.${hint}`, { context })}
      </AppText>
    );
  }

  const player = (
    <AudioPlayerCard
      playback={student}
      levels={aiFeedback?.waveform}
      playLabel={t('playRecording')}
    />
  );
  if (!aiFeedback || aiScore === null) return player;

  const notes = (
    <FeedbackNoteList
      errors={errors}
      strengths={aiFeedback.strengths}
      verses={planItem.passage.verses}
      onPlayWords={(words) => void compareWords(words)}
    />
  );
  // A long passage would push the notes and the player several screens down.
  const isLong = planItem.passage.verses.flatMap(listWordIndexes).length > MAX_SHORT_WORD_COUNT;
  // A parent comes to listen. The student has just heard the recording and comes for the notes.
  const isPlayerAboveText = isAdult || isLong;

  return (
    <>
      {isLong && notes}
      {isPlayerAboveText && player}
      <Card variant="paper">
        <ArabicText
          layout="flow"
          verses={planItem.passage.verses}
          marks={errors}
          activeWordIndex={studentWordIndex ?? referenceWordIndex}
          onPressWord={(wordIndex) => void compareWords(toWordRange([wordIndex]))}
        />
        <Row justify="center" style={styles.caption}>
          {renderCaption()}
        </Row>
      </Card>
      {!isLong && notes}
      {!isPlayerAboveText && player}
    </>
  );
}

const styles = StyleSheet.create({
  caption: { minHeight: spacing.xl },
  hint: { flex: 1 },
});
