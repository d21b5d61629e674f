import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { AudioPlayback } from '../hooks/useAudioPlayback';
import { useStore } from '../hooks/useStore';
import { useErrorMessage } from '../i18n/useErrorMessage';
import { spacing } from '../theme';
import { useFormatters } from '../utils/useFormatters';
import { AppText } from './AppText';
import { Card } from './Card';
import { PlayButton } from './PlayButton';
import { RateChip } from './RateChip';
import { Row } from './Row';
import { SeekBar } from './SeekBar';

interface AudioPlayerCardProps {
  playback: AudioPlayback;
  /** Levels from 0 to 1 for a waveform. Without them the position is a plain bar. */
  levels?: readonly number[];
  /** The playback rates that the user can choose from. */
  rates?: readonly number[];
  /** The accessible name of the play button. */
  playLabel?: string;
  /** Omits the card, for a player inside a sheet, a footer or another card. */
  plain?: boolean;
}

export function AudioPlayerCard({
  playback,
  levels,
  rates,
  playLabel,
  plain = false,
}: AudioPlayerCardProps): ReactElement {
  const { formatDuration } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const positionMs = useStore(playback.positionMs);

  const player = (
    <Row gap="md">
      <PlayButton playback={playback} label={playLabel} />
      {playback.error ? (
        <AppText role="alert" variant="caption" color="textSecondary" style={styles.error}>
          {getErrorMessage(playback.error)}
        </AppText>
      ) : (
        <>
          <SeekBar playback={playback} levels={levels} />
          <AppText compact variant="caption" color="textSecondary">
            {formatDuration((positionMs > 0 ? positionMs : playback.durationMs) / 1000)}
          </AppText>
          {rates && <RateChip playback={playback} rates={rates} />}
        </>
      )}
    </Row>
  );

  return plain ? player : <Card style={styles.card}>{player}</Card>;
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  error: { flex: 1 },
});
