import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { usePracticeSession } from '../../../hooks/usePracticeSession';
import { useRecorder } from '../../../hooks/useRecorder';
import type { ScreenProps } from '../../../navigation/types';
import { useStableCallback } from '../../../utils/useStableCallback';
import { ListenControls } from './ListenControls';
import { PracticeText } from './PracticeText';
import { ReciteIntroduction } from './ReciteIntroduction';
import { RepeatControls } from './RepeatControls';
import { useReferencePlayer } from './useReferencePlayer';

const STEPS = ['listen', 'repeat', 'recite'] as const;
type Step = (typeof STEPS)[number];

interface PracticeStepsProps extends ScreenProps<'Practice'> {
  item: Schemas['PlanItemDetail'];
}

/** Listening needs no touches, and the screen lock would stop the audio. */
function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function PracticeSteps({ item, route, navigation }: PracticeStepsProps): ReactElement {
  const { t } = useTranslation('practice');
  const [step, setStep] = useState<Step>('listen');
  const player = useReferencePlayer(item);
  const recorder = useRecorder();
  usePracticeSession(item.id);

  const { params } = route;
  const { referenceAudio } = item;
  const isRecording = recorder.status !== 'idle' && recorder.status !== 'recorded';
  const canPlayVerses = player.hasTimings && player.playback.isReady;
  const loopVerse = useStableCallback(player.loopVerse);

  // `params` has a new identity on every navigation here, so one verse can be requested twice.
  useEffect(() => {
    if (params.verseIndex === undefined) return;
    setStep('listen');
    if (!canPlayVerses) return;
    loopVerse(params.verseIndex);
    navigation.setParams({ verseIndex: undefined });
  }, [params, canPlayVerses, loopVerse, navigation]);

  function changeStep(nextStep: Step): void {
    player.playback.pause();
    setStep(nextStep);
  }

  function getSubtitle(): string {
    if (!referenceAudio) return t(`planItemKinds.${item.kind}`);
    if (referenceAudio.isSynthetic) return t('reference.synthetic');
    const name = referenceAudio.reciterName;
    return name ? t('reference.reciter', { name }) : t('reference.school');
  }

  function renderFooter(): ReactElement {
    if (step === 'repeat')
      return <RepeatControls recorder={recorder} reference={player.playback} />;
    if (step === 'recite') {
      const openRecite = () =>
        navigation.navigate('Recite', { planItemId: item.id, planItemTitle: item.title });
      return <Button icon="mic" label={t('recite.open')} onPress={openRecite} />;
    }
    if (referenceAudio) return <ListenControls player={player} verses={item.passage.verses} />;
    return (
      <>
        <Notice
          icon="volume-mute"
          title={t('reference.missingTitle')}
          message={t('reference.missingMessage')}
        />
        <Button label={t('reference.goToRepeat')} onPress={() => changeStep('repeat')} />
      </>
    );
  }

  return (
    <Screen
      title={item.title}
      subtitle={getSubtitle()}
      scroll={step === 'recite'}
      toolbar={
        <SegmentedControl
          options={STEPS.map((value) => ({ value, label: t(`steps.${value}`) }))}
          value={step}
          onChange={changeStep}
          disabled={isRecording}
        />
      }
      footer={renderFooter()}
    >
      {step === 'recite' ? (
        <ReciteIntroduction planItemId={item.id} />
      ) : (
        <PracticeText
          item={item}
          activeVerseIndex={params.verseIndex ?? player.activeVerseIndex}
          activeWordIndex={player.activeWordIndex}
          onPressVerse={canPlayVerses && !isRecording ? player.playVerse : undefined}
        />
      )}
      {player.playback.isPlaying && <KeepAwake />}
    </Screen>
  );
}
