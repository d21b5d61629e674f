import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { ArabicText } from '../../../components/ArabicText';
import { Card } from '../../../components/Card';
import { FeedbackNoteList } from '../../../components/FeedbackNoteList';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { useIsShortScreen } from '../../../components/useIsShortScreen';
import { useActiveWordIndex, type AudioPlayback } from '../../../hooks/useAudioPlayback';
import { findWordsTimeRange } from '../../../services/playback/wordTimings';
import { wordMarkTones, type WordMarkType } from '../../../theme';
import { toWordRange, type WordRange } from '../../../utils/verses';

const MARK_TYPES = Object.keys(wordMarkTones) as WordMarkType[];

function ScoreSummary({
  score,
  errors,
}: {
  score: number;
  errors: Schemas['FeedbackError'][];
}): ReactElement {
  const { t } = useTranslation('review');

  return (
    <Row wrap gap="xs">
      <AppText variant="bodyStrong" style={styles.score}>
        {t('recitation.assistantScore', { score })}
      </AppText>
      <Row wrap gap="xs" style={styles.pills}>
        {errors.length === 0 && <Pill tone="green" label={t('recitation.noMarks')} />}
        {MARK_TYPES.map((type) => {
          const number = errors.filter((error) => error.type === type).length;
          return (
            number > 0 && (
              <Pill
                key={type}
                tone={wordMarkTones[type]}
                label={t(`markCounts.${type}`, { number })}
              />
            )
          );
        })}
      </Row>
    </Row>
  );
}

interface MarkedPassageProps {
  recitation: Schemas['RecitationDetail'];
  playback: AudioPlayback;
  activeWordRef: Ref<View>;
}

/** The text with the assistant's marks and notes. A tap on a word or a note plays that part. */
export function MarkedPassage({
  recitation,
  playback,
  activeWordRef,
}: MarkedPassageProps): ReactElement {
  const { t } = useTranslation('review');
  const { aiScore, planItem } = recitation;
  const feedback = aiScore === null ? null : recitation.aiFeedback;
  const wordTimings = feedback?.wordTimings ?? [];
  const activeWordIndex = useActiveWordIndex(playback, wordTimings);
  const textSize = useIsShortScreen() ? 'small' : undefined;
  const canPlayWords = wordTimings.length > 0;

  function playWords(words: WordRange): void {
    const range = findWordsTimeRange(wordTimings, words);
    if (range) void playback.playRange(range);
  }

  return (
    <>
      <Card variant="paper">
        {aiScore !== null && <ScoreSummary score={aiScore} errors={feedback?.errors ?? []} />}
        <ArabicText
          layout="flow"
          size={textSize}
          verses={planItem.passage.verses}
          marks={feedback?.errors}
          activeWordIndex={activeWordIndex}
          activeWordRef={activeWordRef}
          onPressWord={
            canPlayWords ? (wordIndex) => playWords(toWordRange([wordIndex])) : undefined
          }
        />
        {canPlayWords && (
          <AppText variant="caption" color="textSecondary" align="center">
            {t('recitation.wordHint')}
          </AppText>
        )}
      </Card>
      {feedback && (
        <FeedbackNoteList
          errors={feedback.errors}
          strengths={feedback.strengths}
          verses={planItem.passage.verses}
          onPlayWords={canPlayWords ? playWords : undefined}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  score: { flexGrow: 1 },
  pills: { maxWidth: '100%' },
});
