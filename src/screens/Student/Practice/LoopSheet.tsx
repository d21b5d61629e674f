import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Row';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SelectField } from '../../../components/SelectField';
import { Sheet } from '../../../components/Sheet';
import type { PauseMode } from '../../../services/playback/loopSteps';
import { useVerseLabel } from '../../../utils/useVerseLabel';
import type { ReferencePlayer } from './useReferencePlayer';

const REPEAT_COUNTS = [2, 3, 5, 10];

interface LoopSheetProps {
  player: ReferencePlayer;
  verses: readonly Schemas['Verse'][];
  onClose: () => void;
}

export function LoopSheet({ player, verses, onClose }: LoopSheetProps): ReactElement {
  const { t } = useTranslation('practice');
  const formatVerseLabel = useVerseLabel(verses);
  const [settings, setSettings] = useState(player.loopSettings);
  const { firstVerseIndex, lastVerseIndex, repeatCount, pauseMode } = settings;
  const canSelectVerses = player.hasTimings && verses.length > 1;
  const verseOptions = verses.map((_, index) => ({ value: index, label: formatVerseLabel(index) }));
  const context = verses[0]?.number === null ? 'prayer' : undefined;
  const pauseModes: PauseMode[] = canSelectVerses
    ? ['none', 'afterVerse', 'afterRange']
    : ['none', 'afterRange'];

  function setRange(first: number, last: number): void {
    setSettings({ ...settings, firstVerseIndex: first, lastVerseIndex: last });
  }

  function startLoop(): void {
    player.startLoop(settings);
    onClose();
  }

  function turnLoopOff(): void {
    player.turnLoopOff();
    onClose();
  }

  return (
    <Sheet
      visible
      title={t('loop.title')}
      subtitle={t(canSelectVerses ? 'loop.subtitle' : 'loop.wholeRecording')}
      onClose={onClose}
    >
      {canSelectVerses && (
        <Row gap="md">
          <View style={styles.field}>
            <SelectField
              label={t('loop.first')}
              options={verseOptions}
              value={firstVerseIndex}
              onChange={(index) => setRange(index, Math.max(index, lastVerseIndex))}
            />
          </View>
          <View style={styles.field}>
            <SelectField
              label={t('loop.last')}
              options={verseOptions}
              value={lastVerseIndex}
              onChange={(index) => setRange(Math.min(index, firstVerseIndex), index)}
            />
          </View>
        </Row>
      )}
      <AppText variant="bodyStrong">{t('loop.repeatCount')}</AppText>
      <Row>
        {REPEAT_COUNTS.map((count) => (
          <Chip
            key={count}
            fill
            label={String(count)}
            accessibilityLabel={t('loop.times', { count })}
            selected={count === repeatCount}
            onPress={() => setSettings({ ...settings, repeatCount: count })}
          />
        ))}
        <Chip
          fill
          iconOnly
          icon="infinite"
          label={t('loop.endless')}
          selected={repeatCount === Infinity}
          onPress={() => setSettings({ ...settings, repeatCount: Infinity })}
        />
      </Row>
      <AppText variant="bodyStrong">{t('loop.pause')}</AppText>
      <SegmentedControl
        accessibilityLabel={t('loop.pause')}
        options={pauseModes.map((mode) => ({
          value: mode,
          label: t(`loop.pauseModes.${mode}`, { context }),
        }))}
        value={pauseMode}
        onChange={(mode) => setSettings({ ...settings, pauseMode: mode })}
      />
      <Button icon="repeat" label={t('loop.start')} onPress={startLoop} />
      {player.isLoopOn && <Button variant="text" label={t('loop.turnOff')} onPress={turnLoopOff} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
