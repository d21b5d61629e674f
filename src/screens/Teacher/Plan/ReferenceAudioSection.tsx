import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { ArabicText } from '../../../components/ArabicText';
import { AudioPlayerCard } from '../../../components/AudioPlayerCard';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { SectionHeader } from '../../../components/SectionHeader';
import { useConfirmedAction } from '../../../components/useConfirmedAction';
import { useActiveWordIndex, useAudioPlayback } from '../../../hooks/useAudioPlayback';
import { getReferenceAudioSource } from '../../../hooks/usePlan';
import { useRemoveReferenceAudio } from '../../../hooks/usePlanEditing';
import { AlignmentNotice } from './AlignmentNotice';
import { ReferenceAudioInputs } from './ReferenceAudioInputs';

/** The item's reference audio, and its text with the word being played and those not heard. */
export function ReferenceAudioSection({
  item,
}: {
  item: Schemas['PlanItemSettings'];
}): ReactElement {
  const { t } = useTranslation('plan');
  const runConfirmedAction = useConfirmedAction();
  const removal = useRemoveReferenceAudio();
  const { referenceAudio } = item;
  const playback = useAudioPlayback(getReferenceAudioSource(item));
  const activeWordIndex = useActiveWordIndex(playback, referenceAudio?.wordTimings);

  function removeAudio(): Promise<boolean> {
    return runConfirmedAction({
      title: t('audio.removeTitle'),
      message: t('audio.removeMessage'),
      confirmLabel: t('actions.remove'),
      successMessage: t('states.deleted'),
      execute: () => removal.mutateAsync({ params: { path: { planItemId: item.id } } }),
    });
  }

  function describeOrigin({ isSynthetic, reciterName }: Schemas['ReferenceAudio']): string {
    if (isSynthetic) return t('audio.synthetic');
    return reciterName ? t('audio.reciter', { name: reciterName }) : t('audio.fromFile');
  }

  return (
    <>
      <SectionHeader
        title={t('audio.title')}
        action={
          referenceAudio
            ? { label: t('actions.remove'), onPress: () => void removeAudio() }
            : undefined
        }
      />
      <Card>
        {referenceAudio ? (
          <>
            <AppText variant="caption" color="textSecondary">
              {describeOrigin(referenceAudio)}
            </AppText>
            <AudioPlayerCard plain playback={playback} levels={item.waveform} />
            <AlignmentNotice item={item} />
          </>
        ) : (
          <EmptyState
            compact
            illustration="microphone"
            title={t('audio.emptyTitle')}
            message={t('audio.emptyMessage')}
          />
        )}
        <ReferenceAudioInputs item={item} />
      </Card>
      <Card variant="paper">
        <ArabicText
          {...item.passage}
          layout="flow"
          marks={item.missedWords}
          activeWordIndex={activeWordIndex}
        />
      </Card>
    </>
  );
}
