import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/IconButton';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { useConfirmedAction } from '../../../components/useConfirmedAction';
import { useRemoveMentor } from '../../../hooks/useTaughtStudents';
import { MentorSheet } from './MentorSheet';

export function MentorSection({ summary }: { summary: Schemas['StudentSummary'] }): ReactElement {
  const { t } = useTranslation('classroom');
  const runConfirmedAction = useConfirmedAction();
  const removeMentor = useRemoveMentor();
  const [isChoosing, setIsChoosing] = useState(false);
  const { mentor, mentees } = summary.mentorship;
  const changeAction = {
    label: t('actions.change'),
    accessibilityLabel: t('mentor.change'),
    onPress: () => setIsChoosing(true),
  };

  function confirmRemoval(name: string): Promise<boolean> {
    return runConfirmedAction({
      title: t('mentor.removeTitle'),
      message: t('mentor.removeMessage', { name }),
      confirmLabel: t('actions.remove'),
      successMessage: t('mentor.removed'),
      execute: () =>
        removeMentor.mutateAsync({ params: { path: { studentId: summary.student.id } } }),
    });
  }

  return (
    <>
      <SectionHeader title={t('mentor.title')} action={mentor ? changeAction : undefined} />
      <ListGroup>
        {mentor ? (
          <ListRow
            leading={<Avatar name={mentor.displayName} />}
            title={mentor.displayName}
            subtitle={t('mentor.mentorOf', { className: mentor.className })}
            action={
              <IconButton
                icon="close-circle-outline"
                color="textSecondary"
                label={t('mentor.remove')}
                busy={removeMentor.isPending}
                onPress={() => confirmRemoval(mentor.displayName)}
              />
            }
          />
        ) : (
          <ListRow
            icon="person-add"
            title={t('mentor.assign')}
            subtitle={t('mentor.assignHint')}
            onPress={() => setIsChoosing(true)}
          />
        )}
        {mentees.map(({ studentId, displayName, className }) => (
          <ListRow
            key={studentId}
            leading={<Avatar name={displayName} />}
            title={displayName}
            subtitle={t('mentor.menteeOf', { className })}
          />
        ))}
      </ListGroup>
      {isChoosing && (
        <MentorSheet
          mentee={summary.student}
          mentorStudentId={mentor?.studentId}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
