import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CoStudyRow } from '../../components/CoStudyRow';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { useCoStudies } from '../../hooks/useCoStudies';
import type { ScreenProps } from '../../navigation/types';

export function CoStudyHistoryScreen({ route }: ScreenProps<'CoStudyHistory'>): ReactElement {
  const { t } = useTranslation('parent');
  const coStudies = useCoStudies(route.params.studentId);

  return (
    <Screen title={t('coStudy.historyTitle')} scroll={false}>
      <QueryList
        query={coStudies}
        getItems={(items) => items}
        getKey={(coStudy) => coStudy.id}
        renderItem={(coStudy) => <CoStudyRow card coStudy={coStudy} />}
        empty={
          <EmptyState
            illustration="house"
            title={t('coStudy.emptyTitle')}
            message={t('coStudy.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
