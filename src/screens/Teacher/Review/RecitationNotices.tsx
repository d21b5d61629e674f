import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { Notice } from '../../../components/Notice';
import { useFormatters } from '../../../utils/useFormatters';

/** Explains a missing score or recording, and who has already graded the recitation. */
export function RecitationNotices({
  recitation,
}: {
  recitation: Schemas['RecitationDetail'];
}): ReactElement {
  const { t } = useTranslation('review');
  const { formatDateTime } = useFormatters();
  const { status, failureReason, gradedAt } = recitation;
  const teacherName = recitation.teacherName ?? t('recitation.formerTeacher');
  const isSuperseded = !recitation.isPendingReview && status !== 'graded' && status !== 'analyzing';

  return (
    <>
      {gradedAt && (
        <Notice
          tone={recitation.passed ? 'green' : 'amber'}
          icon={recitation.passed ? 'checkmark-circle' : 'refresh-circle'}
          title={t('recitation.gradedTitle', { grade: recitation.teacherGrade })}
          message={`${teacherName} · ${formatDateTime(gradedAt, { midSentence: true })}`}
        />
      )}
      {!recitation.audioFile && (
        <Notice
          icon="school"
          title={t('recitation.inClass')}
          message={t('recitation.inClassMessage')}
        />
      )}
      {status === 'analyzing' && (
        <Notice tone="violet" icon="sparkles" message={t('recitation.analyzing')} />
      )}
      {isSuperseded && <Notice message={t('recitation.superseded')} />}
      {failureReason && recitation.isPendingReview && (
        <Notice
          tone="amber"
          title={t(`failures.${failureReason}.title`)}
          message={t(`failures.${failureReason}.message`)}
        />
      )}
    </>
  );
}
