import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChallengeCard } from '../../components/ChallengeCard';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { useClassChallenges } from '../../hooks/useChallenges';
import { useTaughtClass } from '../../hooks/useTeacherHome';
import type { ScreenProps } from '../../navigation/types';

export function ChallengesScreen({ route, navigation }: ScreenProps<'Challenges'>): ReactElement {
  const { t } = useTranslation('challenges');
  const { classId } = route.params;
  const className = useTaughtClass(classId).data?.name;
  const challenges = useClassChallenges(classId);

  return (
    <Screen
      title={t('title')}
      subtitle={className}
      scroll={false}
      footer={
        <Button
          icon="add"
          label={t('create')}
          onPress={() => navigation.navigate('NewChallenge', { classId })}
        />
      }
    >
      <QueryList
        query={challenges}
        getItems={(items) => items}
        getKey={(challenge) => challenge.id}
        renderItem={(challenge) => <ChallengeCard challenge={challenge} />}
        empty={
          <EmptyState illustration="trophy" title={t('emptyTitle')} message={t('emptyMessage')} />
        }
      />
    </Screen>
  );
}
