import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AudioPlayback } from '../hooks/useAudioPlayback';
import { useFormatters } from '../utils/useFormatters';
import { Chip } from './Chip';
import { Row } from './Row';

/** Fixed, so that a change of rate does not move the neighbouring controls. */
export const RATE_CHIP_WIDTH = 64;

interface RateChipProps {
  playback: Pick<AudioPlayback, 'rate' | 'setRate'>;
  rates: readonly number[];
}

/** Shows the playback rate and cycles through `rates`. */
export function RateChip({ playback: { rate, setRate }, rates }: RateChipProps): ReactElement {
  const { t } = useTranslation('practice');
  const speed = useFormatters().formatSpeed(rate);
  const nextRate = rates[(rates.indexOf(rate) + 1) % rates.length] ?? rate;

  return (
    <Row style={{ width: RATE_CHIP_WIDTH }}>
      <Chip
        fill
        label={speed}
        accessibilityLabel={t('player.speed', { speed })}
        onPress={() => setRate(nextRate)}
      />
    </Row>
  );
}
