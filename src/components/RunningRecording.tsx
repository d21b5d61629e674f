import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Recorder } from '../hooks/useRecorder';
import { useFormatters } from '../utils/useFormatters';
import { AppText } from './AppText';
import { Button } from './Button';
import { Row } from './Row';
import { Waveform } from './Waveform';

/** The input level, elapsed time and stop button of a running recorder, for a screen's footer. */
export function RunningRecording({ recorder }: { recorder: Recorder }): ReactElement {
  const { t } = useTranslation('practice');
  const { formatDuration } = useFormatters();

  return (
    <>
      <Row gap="md">
        <Waveform live levels={recorder.levels} />
        <AppText role="timer" variant="bodyStrong">
          {formatDuration(recorder.durationSeconds)}
        </AppText>
      </Row>
      <Button
        variant="danger"
        icon="stop"
        label={t('recorder.stop')}
        busy={recorder.status === 'stopping'}
        onPress={recorder.stop}
      />
    </>
  );
}
