import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AudioPlayback } from '../hooks/useAudioPlayback';
import { IconButton } from './IconButton';

interface PlayButtonProps {
  playback: AudioPlayback;
  /** The accessible name while paused. */
  label?: string;
  size?: number;
}

/** Plays and pauses, or retries if the audio could not be loaded. */
export function PlayButton({ playback, label, size = 48 }: PlayButtonProps): ReactElement {
  const { t } = useTranslation();
  const actions = {
    retry: { icon: 'refresh', label: t('actions.retry'), onPress: playback.retryLoading },
    pause: { icon: 'pause', label: t('actions.pause'), onPress: playback.pause },
    play: { icon: 'play', label: label ?? t('actions.play'), onPress: playback.play },
  } as const;
  const toggleAction = playback.isPlaying ? actions.pause : actions.play;

  return (
    <IconButton
      variant="filled"
      size={size}
      busy={playback.isLoading}
      {...(playback.error ? actions.retry : toggleAction)}
    />
  );
}
