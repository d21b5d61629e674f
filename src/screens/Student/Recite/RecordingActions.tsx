import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { makeStyles } from '../../../context/ThemeContext';
import type { AudioPlayback } from '../../../hooks/useAudioPlayback';

interface RecordingActionsProps {
  playback: AudioPlayback;
  isSending: boolean;
  onDiscard: () => unknown;
  onSend: () => unknown;
  /** Replaces the send button, for a recording that was rejected. */
  onRestart?: () => void;
}

function CaptionedButton(buttonProps: ComponentProps<typeof IconButton>): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.action}>
      <IconButton
        {...buttonProps}
        variant="tinted"
        color="onPrimary"
        size={60}
        style={styles.button}
      />
      <AppText aria-hidden variant="caption" style={styles.caption}>
        {buttonProps.label}
      </AppText>
    </View>
  );
}

/** What can be done with a finished recording: discard, listen, send. */
export function RecordingActions({
  playback,
  isSending,
  onDiscard,
  onSend,
  onRestart,
}: RecordingActionsProps): ReactElement {
  const { t } = useTranslation('practice');
  const { isPlaying } = playback;

  return (
    <>
      <Row gap="xl" justify="center">
        <CaptionedButton
          icon="trash"
          label={t('actions.delete')}
          disabled={isSending}
          onPress={onDiscard}
        />
        <CaptionedButton
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'actions.pause' : 'actions.play')}
          disabled={isSending || !playback.isReady}
          onPress={isPlaying ? playback.pause : playback.play}
        />
      </Row>
      {onRestart ? (
        <Button icon="mic" label={t('recite.restart')} onPress={onRestart} />
      ) : (
        <Button icon="send" label={t('actions.send')} busy={isSending} onPress={onSend} />
      )}
    </>
  );
}

const useStyles = makeStyles(({ recite, spacing }) => ({
  action: { minWidth: 72, alignItems: 'center', gap: spacing.xs },
  button: { backgroundColor: recite.control },
  caption: { color: recite.textSecondary },
}));
