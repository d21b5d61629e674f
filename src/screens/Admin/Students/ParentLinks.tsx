import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/IconButton';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { ResetPinSheet } from '../../../components/ResetPinSheet';
import { SectionHeader } from '../../../components/SectionHeader';
import { useUnlinkParent } from '../../../hooks/useAdminStudents';
import { useConfirmedAction } from '../useConfirmedAction';

type Student = Schemas['AdminStudentDetail'];
type Parent = Student['parents'][number];

export function ParentLinks({ student }: { student: Student }): ReactElement {
  const { t } = useTranslation('admin');
  const runConfirmedAction = useConfirmedAction();
  const unlinkParent = useUnlinkParent();
  const [resetParent, setResetParent] = useState<Parent | null>(null);

  function confirmUnlink({ id: parentUserId, displayName }: Parent): Promise<boolean> {
    return runConfirmedAction({
      title: t('parents.unlinkTitle'),
      message: t('parents.unlinkMessage', { displayName }),
      confirmLabel: t('parents.unlink'),
      successMessage: t('parents.unlinked'),
      execute: () =>
        unlinkParent.mutateAsync({ params: { path: { studentId: student.id, parentUserId } } }),
    });
  }

  return (
    <>
      <SectionHeader title={t('parents.title')} />
      <ListGroup>
        {student.parents.length === 0 && (
          <ListRow
            icon="people"
            tone="neutral"
            title={t('parents.emptyTitle')}
            subtitle={t('parents.emptyMessage')}
          />
        )}
        {student.parents.map((parent) => (
          <ListRow
            key={parent.id}
            leading={<Avatar name={parent.displayName} />}
            title={parent.displayName}
            subtitle={parent.username}
            subtitleLineCount={1}
            action={
              <>
                <IconButton
                  variant="tinted"
                  tone="violet"
                  icon="lock-open"
                  label={`${parent.displayName}: ${t('account.reset')}`}
                  onPress={() => setResetParent(parent)}
                />
                <IconButton
                  variant="tinted"
                  tone="red"
                  icon="unlink"
                  label={`${parent.displayName}: ${t('parents.unlink')}`}
                  disabled={unlinkParent.isPending}
                  onPress={() => confirmUnlink(parent)}
                />
              </>
            }
          />
        ))}
      </ListGroup>
      {resetParent && (
        <ResetPinSheet
          userId={resetParent.id}
          displayName={resetParent.displayName}
          onClose={() => setResetParent(null)}
        />
      )}
    </>
  );
}
