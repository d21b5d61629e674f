import { useTranslation } from 'react-i18next';
import type { Schemas } from '../api/types';
import type { Tone } from '../theme';
import { useFormatters } from '../utils/useFormatters';

const TONE_BY_STATUS: Record<Schemas['ChallengeStatus'], Tone> = {
  scheduled: 'blue',
  active: 'green',
  ended: 'neutral',
};

interface ChallengeLabels {
  /** "Hedef: 5 ezber" */
  goal: string;
  /** "12 gün kaldı", or the start or end date. */
  timing: string;
  statusPill: { label: string; tone: Tone };
}

export function useChallengeLabels(challenge: Schemas['ChallengeSummary']): ChallengeLabels {
  const { t } = useTranslation('challenges');
  const { formatDay } = useFormatters();
  const { metric, target, status, remainingDayCount } = challenge;

  function getTiming(): string {
    if (status === 'scheduled') return t('startsOn', { day: formatDay(challenge.startDate) });
    if (status === 'ended') return t('endedOn', { day: formatDay(challenge.endDate) });
    return remainingDayCount === 1
      ? t('lastDay')
      : t('remainingDays', { count: remainingDayCount });
  }

  return {
    goal: t('goal', { target, unit: t(`metricUnits.${metric}`, { count: target }) }),
    timing: getTiming(),
    statusPill: { label: t(`statuses.${status}`), tone: TONE_BY_STATUS[status] },
  };
}
