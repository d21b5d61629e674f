import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { CheckboxRow } from '../../../components/CheckboxRow';
import { ListGroup } from '../../../components/ListGroup';
import { NoResults } from '../../../components/NoResults';
import { QueryState } from '../../../components/QueryState';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { useToast } from '../../../context/ToastContext';
import { useAssignMentor, useTaughtStudents } from '../../../hooks/useTaughtStudents';

interface MentorSheetProps {
  mentee: Schemas['TaughtStudent'];
  mentorStudentId: string | undefined;
  onClose: () => void;
}

/** Offers the students of all the teacher's classes. Choosing one assigns them at once. */
export function MentorSheet({ mentee, mentorStudentId, onClose }: MentorSheetProps): ReactElement {
  const { t } = useTranslation('classroom');
  const toast = useToast();
  const [searchText, setSearchText] = useState('');
  const students = useTaughtStudents(undefined, searchText);
  const assignMentor = useAssignMentor();
  const candidates = students.data?.filter(({ id }) => id !== mentee.id) ?? [];

  function selectMentor({ id, displayName }: Schemas['TaughtStudent']): void {
    assignMentor.mutate(
      { params: { path: { studentId: mentee.id } }, body: { mentorStudentId: id } },
      {
        onError: (error) => toast.showError(error),
        onSuccess: () => {
          toast.showSuccess(t('mentor.assigned', { name: displayName }));
          onClose();
        },
      },
    );
  }

  return (
    <Sheet
      visible
      fullHeight
      title={t('mentor.assign')}
      subtitle={mentee.displayName}
      onClose={onClose}
    >
      <SearchField label={t('students.search')} value={searchText} onChangeText={setSearchText} />
      <QueryState compact query={students}>
        {() =>
          candidates.length === 0 ? (
            <NoResults compact />
          ) : (
            <ListGroup plain>
              {candidates.map((candidate) => (
                <CheckboxRow
                  key={candidate.id}
                  role="radio"
                  leading={<Avatar name={candidate.displayName} />}
                  title={candidate.displayName}
                  subtitle={`${candidate.className} · ${t('units.points', { count: candidate.points })}`}
                  checked={candidate.id === mentorStudentId}
                  disabled={assignMentor.isPending}
                  onChange={() => selectMentor(candidate)}
                />
              ))}
            </ListGroup>
          )
        }
      </QueryState>
      {students.hasNextPage && (
        <Button
          variant="text"
          label={t('mentor.showMore')}
          busy={students.isFetchingNextPage}
          onPress={() => students.fetchNextPage()}
        />
      )}
    </Sheet>
  );
}
