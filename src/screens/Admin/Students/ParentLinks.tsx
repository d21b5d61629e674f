import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { ResetPinSheet } from '../../../components/ResetPinSheet';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { useConfirmedAction } from '../../../components/useConfirmedAction';
import { useUnlinkParent } from '../../../hooks/useAdminStudents';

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
      {student.parents.length === 0 && (
        <ListRow
          card
          icon="people"
          tone="neutral"
          title={t('parents.emptyTitle')}
          subtitle={t('parents.emptyMessage')}
        />
      )}
      {student.parents.map((parent) => (
        <Card key={parent.id}>
          <ListRow
            leading={<Avatar name={parent.displayName} />}
            title={parent.displayName}
            subtitle={parent.username && t('account.username', { username: parent.username })}
          />
          <Row wrap>
            <Button
              variant="tinted"
              size="small"
              tone="violet"
              label={t('parents.reset')}
              accessibilityLabel={`${parent.displayName}: ${t('parents.reset')}`}
              onPress={() => setResetParent(parent)}
            />
            <Button
              variant="tinted"
              size="small"
              tone="red"
              label={t('parents.unlink')}
              accessibilityLabel={`${parent.displayName}: ${t('parents.unlink')}`}
              disabled={unlinkParent.isPending}
              onPress={() => confirmUnlink(parent)}
            />
          </Row>
        </Card>
      ))}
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
