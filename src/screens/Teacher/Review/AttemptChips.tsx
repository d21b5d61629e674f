import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { useRecitations } from '../../../hooks/useRecitations';

interface AttemptChipsProps {
  recitation: Schemas['RecitationDetail'];
  onSelect: (recitationId: string) => void;
}

/** The student's attempts at the same item, newest first. Renders nothing for a single attempt. */
export function AttemptChips({ recitation, onSelect }: AttemptChipsProps): ReactElement | null {
  const { t } = useTranslation('review');
  const { id, studentId, planItemId, attemptNumber } = recitation;
  const query = useRecitations({ studentId, planItemId });
  const attempts = query.data ?? [recitation];
  if (attempts.length === 1 && attemptNumber === 1) return null;

  const options = attempts.map((attempt) => {
    const name = t('recitation.attempt', { number: attempt.attemptNumber });
    const score = attempt.teacherGrade ?? attempt.aiScore;
    return {
      value: attempt.id,
      label: score === null ? name : `${name} · ${score}`,
      icon: attempt.status === 'graded' ? ('school' as const) : undefined,
    };
  });

  return (
    <ChipRow
      options={options}
      value={id}
      onChange={(selectedId) => selectedId !== id && onSelect(selectedId)}
    >
      {query.hasNextPage && (
        <Chip label={t('grid.earlierAttempts')} onPress={() => void query.fetchNextPage()} />
      )}
    </ChipRow>
  );
}
