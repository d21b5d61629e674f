import { useTranslation } from 'react-i18next';
import type { Role, Schemas } from '../../api/types';
import { useCurrentUser } from '../../context/SessionContext';
import { abbreviateName } from '../../utils/text';

type Thread = Schemas['ThreadSummary'];
type StudentLabels = Partial<Pick<Thread, 'studentName' | 'className'>>;

interface ThreadLabels {
  getMemberName: (member: Schemas['ThreadMember']) => string;
  /** "Veli · Zeynep Demir · 5/A": the role, and the student whom a parent's thread is about. */
  describePerson: (role: Role, student: StudentLabels) => string;
  getThreadTitle: (thread: Thread) => string;
  getThreadSubtitle: (thread: Thread) => string;
}

export function useThreadLabels(): ThreadLabels {
  const { t } = useTranslation('messages');
  const isParent = useCurrentUser().role === 'parent';

  const getMemberName = ({ displayName }: Schemas['ThreadMember']) =>
    displayName ?? t('deletedUser');

  function describePerson(role: Role, { studentName, className }: StudentLabels): string {
    const roleText =
      role === 'parent' && studentName ? t('parentOf', { studentName }) : t(`roles.${role}`);
    return [roleText, isParent && studentName, className].filter(Boolean).join(' · ');
  }

  return {
    getMemberName,
    describePerson,
    getThreadTitle: ({ counterpart, className }) =>
      counterpart ? abbreviateName(getMemberName(counterpart)) : t('groupTitle', { className }),
    getThreadSubtitle: (thread) =>
      thread.counterpart ? describePerson(thread.counterpart.role, thread) : t('groupSubtitle'),
  };
}
