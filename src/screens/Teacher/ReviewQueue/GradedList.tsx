import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { EmptyState } from '../../../components/EmptyState';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { QueryList } from '../../../components/QueryList';
import { useGradedRecitations } from '../../../hooks/useReviewQueue';
import { abbreviateName } from '../../../utils/text';
import { useFormatters } from '../../../utils/useFormatters';

function GradedRow({ recitation }: { recitation: Schemas['GradedRecitation'] }): ReactElement {
  const { t } = useTranslation('review');
  const navigation = useNavigation();
  const time = useFormatters().formatDateTime(recitation.gradedAt);
  const details = recitation.isInClass ? `${time} · ${t('recitation.inClass')}` : time;
  const tone = recitation.passed ? 'green' : 'amber';

  return (
    <ListRow
      card
      leading={<IconTile tone={tone} text={String(recitation.teacherGrade)} />}
      title={abbreviateName(recitation.studentName)}
      subtitle={`${recitation.planItemTitle} · ${recitation.className}\n${details}`}
      status={
        <Pill tone={tone} label={t(recitation.passed ? 'gradeForm.pass' : 'gradeForm.repeat')} />
      }
      onPress={() => navigation.navigate('Review', { recitationId: recitation.id })}
    />
  );
}

export function GradedList({ classId }: { classId: string | undefined }): ReactElement {
  const { t } = useTranslation('review');

  return (
    <QueryList
      query={useGradedRecitations(classId)}
      getItems={(recitations) => recitations}
      getKey={(recitation) => recitation.id}
      renderItem={(recitation) => <GradedRow recitation={recitation} />}
      empty={
        <EmptyState
          illustration="clipboard"
          title={t('queue.gradedEmptyTitle')}
          message={t('queue.gradedEmptyMessage')}
        />
      }
    />
  );
}
