import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Pill } from '../../../components/Pill';
import type { QueueRun } from './useQueueRun';

interface RunControlsProps {
  run: QueueRun;
  onSkip: (nextRecitationId: string) => unknown;
}

/** The position in the queue, ticked once a grade has been saved, and the skip button. */
export function RunControls({ run, onSkip }: RunControlsProps): ReactElement {
  const { progress, nextRecitationId, gradedCount } = run;
  const { t } = useTranslation('review');

  return (
    <>
      {progress && (
        <View accessible role="status" aria-label={t('recitation.position', progress)}>
          <Pill
            label={`${progress.position}/${progress.total}`}
            {...(gradedCount > 0 && { tone: 'green', icon: 'checkmark' })}
          />
        </View>
      )}
      {nextRecitationId && (
        <IconButton
          icon="play-skip-forward-outline"
          label={t('recitation.skip')}
          onPress={() => onSkip(nextRecitationId)}
        />
      )}
    </>
  );
}
