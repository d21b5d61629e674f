import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { useReaderContext } from '../../../i18n/useReaderContext';

interface TeacherCommentProps {
  comment: string;
  /** Null after the teacher's account is deleted. */
  teacherName: string | null;
}

export function TeacherComment({ comment, teacherName }: TeacherCommentProps): ReactElement {
  const { t } = useTranslation('feedback');
  const context = useReaderContext();

  return (
    <ListRow
      card
      icon="chatbubble-ellipses"
      tone="blue"
      title={t('comment', { context })}
      subtitle={teacherName}
    >
      <AppText>{comment}</AppText>
    </ListRow>
  );
}
