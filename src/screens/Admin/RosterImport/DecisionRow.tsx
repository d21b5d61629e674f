import type { ReactElement } from 'react';

import type { Schemas } from '../../../api/types';
import { Avatar } from '../../../components/Avatar';
import { CheckboxRow } from '../../../components/CheckboxRow';
import { useStudentDescription } from '../Students/useStudentDescription';
import { StudentPairCard } from './StudentPairCard';

interface DecisionRowProps {
  row: Schemas['RosterPreviewRow'];
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

/** A pair to merge, or a missing student to deactivate. */
export function DecisionRow({ row, isSelected, onChange }: DecisionRowProps): ReactElement | null {
  const describeStudent = useStudentDescription();
  if (row.type !== 'student' || !row.stored) return null;
  const { stored, incoming } = row;

  return incoming ? (
    <StudentPairCard
      stored={stored}
      incoming={incoming}
      isSameStudent={isSelected}
      onChange={onChange}
    />
  ) : (
    <CheckboxRow
      card
      leading={<Avatar name={stored.displayName} />}
      title={stored.displayName}
      subtitle={describeStudent(stored)}
      checked={isSelected}
      onChange={onChange}
    />
  );
}
