import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnChallenges } from '../hooks/useChallenges';
import { Button } from './Button';
import { ChallengeCard } from './ChallengeCard';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { QueryState } from './QueryState';
import { SectionHeader } from './SectionHeader';

/** The signed-in student's joined and open challenges, as a titled section. */
export function StudentChallenges(): ReactElement {
  const { t } = useTranslation('challenges');
  const challenges = useOwnChallenges();

  return (
    <>
      <SectionHeader title={t('ownTitle')} />
      <QueryState compact query={challenges}>
        {(items) =>
          items.length > 0 ? (
            items.map((challenge) => <ChallengeCard key={challenge.id} challenge={challenge} />)
          ) : (
            <ListRow
              card
              leading={<IconTile tone="amber" illustration="trophy" />}
              title={t('emptyTitle')}
              subtitle={t('ownEmptyMessage')}
            />
          )
        }
      </QueryState>
      {challenges.hasNextPage && (
        <Button
          variant="text"
          size="small"
          label={t('showMore')}
          busy={challenges.isFetchingNextPage}
          onPress={() => challenges.fetchNextPage()}
        />
      )}
    </>
  );
}
