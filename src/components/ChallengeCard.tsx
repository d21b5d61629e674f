import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../api/types';
import { AppText } from './AppText';
import { Illustration } from './Illustration';
import { ListRow } from './ListRow';
import { Pill } from './Pill';
import { ProgressBar } from './ProgressBar';
import { useChallengeLabels } from './useChallengeLabels';

/** A challenge with the student's own progress, or with the class's participation for a teacher. */
export function ChallengeCard({
  challenge,
}: {
  challenge: Schemas['ChallengeSummary'];
}): ReactElement {
  const { t } = useTranslation('challenges');
  const navigation = useNavigation();
  const { goal, timing, statusPill } = useChallengeLabels(challenge);
  const { target, status, ownRow, participation } = challenge;

  function renderPill(): ReactElement {
    if (ownRow && ownRow.value > 0)
      return <Pill tone="amber" label={t('position', { position: ownRow.position })} />;
    if (participation || status === 'ended') return <Pill {...statusPill} />;
    return ownRow ? (
      <Pill tone="blue" label={t('joined')} />
    ) : (
      <Pill tone="brand" icon="add" label={t('join')} />
    );
  }

  function renderProgress(): ReactElement | null {
    if (ownRow) {
      return (
        <ProgressBar
          tone={ownRow.value >= target ? 'green' : 'brand'}
          progress={ownRow.value / target}
          label={t('ownProgress')}
        />
      );
    }
    if (!participation?.joinedCount) return null;
    const { joinedCount, completedCount } = participation;
    return (
      <>
        <AppText variant="caption" color="textSecondary">
          {t('participation', { joinedCount, completedCount })}
        </AppText>
        <ProgressBar
          tone="green"
          progress={completedCount / joinedCount}
          label={t('completedCount')}
        />
      </>
    );
  }

  return (
    <ListRow
      card
      leading={<Illustration name={ownRow?.medal ? `${ownRow.medal}Medal` : 'trophy'} size={40} />}
      title={challenge.title}
      subtitle={ownRow ? `${ownRow.value}/${target} · ${timing}` : `${goal}\n${timing}`}
      status={renderPill()}
      onPress={() => navigation.navigate('ChallengeDetail', { challengeId: challenge.id })}
    >
      {renderProgress()}
    </ListRow>
  );
}
