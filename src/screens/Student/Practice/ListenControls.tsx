import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { AudioPlayerCard } from '../../../components/AudioPlayerCard';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { Pill } from '../../../components/Pill';
import { PlayButton } from '../../../components/PlayButton';
import { RATE_CHIP_WIDTH, RateChip } from '../../../components/RateChip';
import { Row } from '../../../components/Row';
import { SeekBar } from '../../../components/SeekBar';
import { useStore } from '../../../hooks/useStore';
import type { LoopRun } from '../../../services/playback/LoopRunner';
import { spacing } from '../../../theme';
import { useFormatters } from '../../../utils/useFormatters';
import { LoopSheet } from './LoopSheet';
import type { ReferencePlayer } from './useReferencePlayer';

const RATES = [1, 0.75];

interface ListenControlsProps {
  player: ReferencePlayer;
  verses: readonly Schemas['Verse'][];
}

function LoopStatus({ run: { loop, step } }: { run: LoopRun }): ReactElement {
  const { t } = useTranslation('practice');
  const { type, repetition } = step;
  const progress = loop.repeatCount === Infinity ? repetition : `${repetition}/${loop.repeatCount}`;

  return (
    <Pill
      icon={type === 'play' ? 'headset' : 'mic'}
      tone={type === 'play' ? 'brand' : 'green'}
      label={t(`loop.steps.${type}`, { progress })}
    />
  );
}

function Timeline({ player: { playback, loopRun } }: { player: ReferencePlayer }): ReactElement {
  const { formatDuration } = useFormatters();
  const positionMs = useStore(playback.positionMs);

  return (
    <View style={styles.timeline}>
      <SeekBar playback={playback} />
      <Row justify="space-between" style={styles.times}>
        <AppText compact variant="caption" color="textSecondary">
          {formatDuration(positionMs / 1000)}
        </AppText>
        {loopRun && <LoopStatus run={loopRun} />}
        <AppText compact variant="caption" color="textSecondary">
          {formatDuration(playback.durationMs / 1000)}
        </AppText>
      </Row>
    </View>
  );
}

export function ListenControls({ player, verses }: ListenControlsProps): ReactElement {
  const { t } = useTranslation('practice');
  const [isEditingLoop, setIsEditingLoop] = useState(false);
  const { playback } = player;
  if (playback.error) return <AudioPlayerCard plain playback={playback} />;

  return (
    <>
      <Timeline player={player} />
      <Row gap="xxs" justify="space-between">
        <RateChip playback={playback} rates={RATES} />
        <IconButton
          icon="play-skip-back"
          label={t('player.previous')}
          disabled={!playback.isReady}
          onPress={() => player.skip(-1)}
        />
        <PlayButton playback={playback} size={64} />
        <IconButton
          icon="play-skip-forward"
          label={t('player.next')}
          disabled={!playback.isReady}
          onPress={() => player.skip(1)}
        />
        <Chip
          toggle
          iconOnly
          icon="repeat"
          label={t('loop.title')}
          selected={player.isLoopOn}
          disabled={!playback.isReady}
          onPress={() => setIsEditingLoop(true)}
          style={styles.loopChip}
        />
      </Row>
      {isEditingLoop && (
        <LoopSheet player={player} verses={verses} onClose={() => setIsEditingLoop(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The seek bar's touch target is much taller than the bar, and overlaps the space around it.
  timeline: { marginTop: -spacing.md },
  times: { minHeight: spacing.xl, marginTop: -spacing.md, pointerEvents: 'none' },
  loopChip: { width: RATE_CHIP_WIDTH },
});
