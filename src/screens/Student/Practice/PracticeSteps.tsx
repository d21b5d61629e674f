import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import type { TextVisibility } from '../../../components/ArabicText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { usePracticeSession } from '../../../hooks/usePracticeSession';
import { useRecorder } from '../../../hooks/useRecorder';
import { useRecordingDraft } from '../../../hooks/useRecordingDraft';
import type { ScreenProps } from '../../../navigation/types';
import { useStableCallback } from '../../../utils/useStableCallback';
import { ListenControls } from './ListenControls';
import { PracticeText } from './PracticeText';
import { ReciteIntroduction } from './ReciteIntroduction';
import { RepeatControls } from './RepeatControls';
import { useReferencePlayer } from './useReferencePlayer';
import { VisibilityChip } from './VisibilityChip';

const STEPS = ['listen', 'repeat', 'recite'] as const;
type Step = (typeof STEPS)[number];

interface PracticeStepsProps extends ScreenProps<'Practice'> {
  item: Schemas['PlanItemDetail'];
}

export function PracticeSteps({ item, route, navigation }: PracticeStepsProps): ReactElement {
  const { t } = useTranslation('practice');
  const { draft } = useRecordingDraft(item.id);
  const [step, setStep] = useState<Step>(draft ? 'recite' : 'listen');
  const [visibility, setVisibility] = useState<TextVisibility>('all');
  const player = useReferencePlayer(item);
  const recorder = useRecorder();
  const isFocused = useIsFocused();
  usePracticeSession(item.id);

  const requestedVerseIndex = route.params.verseIndex;
  const { referenceAudio } = item;
  const isRecording = recorder.status !== 'idle' && recorder.status !== 'recorded';
  const canPlayVerses = player.hasTimings && player.playback.isReady;
  const loopVerse = useStableCallback(player.loopVerse);

  // Without word timings the request only highlights the verse, until the step changes.
  useEffect(() => {
    if (requestedVerseIndex === undefined || !isFocused) return;
    setStep('listen');
    if (!canPlayVerses) return;
    loopVerse(requestedVerseIndex);
    navigation.setParams({ verseIndex: undefined });
  }, [requestedVerseIndex, isFocused, canPlayVerses, loopVerse, navigation]);

  function changeStep(nextStep: Step): void {
    player.playback.pause();
    navigation.setParams({ verseIndex: undefined });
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
      if (!draft) return <Button icon="mic" label={t('recite.open')} onPress={openRecite} />;
      return (
        <>
          <Notice tone="amber" icon="mic" title={t('draft.title')} message={t('draft.message')} />
          <Button icon="headset" label={t('draft.open')} onPress={openRecite} />
        </>
      );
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
      actions={
        step !== 'recite' && <VisibilityChip visibility={visibility} onChange={setVisibility} />
      }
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
          visibility={visibility}
          activeVerseIndex={requestedVerseIndex ?? player.activeVerseIndex}
          activeWordIndex={player.activeWordIndex}
          onPressVerse={canPlayVerses && !isRecording ? player.playVerse : undefined}
        />
      )}
    </Screen>
  );
}
