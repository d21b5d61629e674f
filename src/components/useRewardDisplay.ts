import { useTranslation } from 'react-i18next';
import type { Schemas } from '../api/types';
import type { IllustrationName } from './Illustration';

export const BADGE_ILLUSTRATIONS: Record<Schemas['BadgeKey'], IllustrationName> = {
  firstPass: 'star',
  fivePasses: 'openBook',
  tenPasses: 'trophy',
  perfectGrade: 'hundred',
  threeDayStreak: 'sparkles',
  sevenDayStreak: 'fire',
  thirtyDayStreak: 'crescent',
  hundredMinutes: 'stopwatch',
  firstDeposit: 'tulip',
  fiftyDepositPoints: 'gem',
  allVirtues: 'crown',
  firstGoal: 'target',
  fiveGoals: 'rocket',
  firstCoStudy: 'house',
  tenCoStudyDays: 'books',
};

interface RewardDisplay {
  illustration: IllustrationName;
  /** The kind of reward, such as "Yeni rozet". */
  caption: string;
  title: string;
  /** Congratulates the student. */
  message: string;
}

/** Returns a function that gives the picture and texts of a badge, medal or rank. */
export function useRewardDisplay(): (reward: Schemas['Reward']) => RewardDisplay {
  const { t } = useTranslation('journey');

  return (reward) => {
    const caption = t(`celebration.${reward.type}`);
    switch (reward.type) {
      case 'badge':
        return {
          caption,
          illustration: BADGE_ILLUSTRATIONS[reward.badgeKey],
          title: t(`badges.${reward.badgeKey}.name`),
          message: t(`badges.${reward.badgeKey}.message`),
        };
      case 'medal':
        return {
          caption,
          illustration: `${reward.medal}Medal`,
          title: t(`medals.${reward.medal}`),
          message: t('celebration.medalMessage', { title: reward.challengeTitle }),
        };
      case 'rank':
        return {
          caption,
          illustration: reward.rank.key,
          title: t(`ranks.${reward.rank.key}`),
          message: t('celebration.rankMessage', { points: reward.rank.minPoints }),
        };
    }
  };
}
