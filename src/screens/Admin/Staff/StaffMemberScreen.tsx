import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { SkeletonList } from '../../../components/SkeletonList';
import { useConfirmedAction } from '../../../components/useConfirmedAction';
import { useCurrentUser } from '../../../context/SessionContext';
import { useRemoveStaffMember, useStaffMember } from '../../../hooks/useStaff';
import type { ScreenProps } from '../../../navigation/types';
import { AccountActions } from '../AccountActions';
import { PersonCard } from '../PersonCard';
import { StaffSheet } from './StaffSheet';

export function StaffMemberScreen({ route }: ScreenProps<'StaffMember'>): ReactElement {
  const { t } = useTranslation('admin');
  const query = useStaffMember(route.params.userId);
  return (
    <Screen title={t(`roles.${query.data?.role ?? 'teacher'}`)} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<SkeletonList featureCard rowCount={4} />}>
        {(member) => <StaffMemberDetails member={member} />}
      </QueryState>
    </Screen>
  );
}

function StaffMemberDetails({ member }: { member: Schemas['StaffMember'] }): ReactElement {
  const { id: userId, role, displayName, username, classes } = member;
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const runConfirmedAction = useConfirmedAction();
  const removeMember = useRemoveStaffMember();
  const isCurrentUser = useCurrentUser().id === userId;
  const [isEditing, setIsEditing] = useState(false);
  const classNames = classes.map(({ name }) => name).join(', ') || t('staff.noClasses');

  async function confirmRemoval(): Promise<void> {
    const isRemoved = await runConfirmedAction({
      title: t('staff.removeTitle', { displayName }),
      message: t(`staff.${role}.removeMessage`),
      confirmLabel: t('staff.remove'),
      successMessage: t('staff.removed', { displayName }),
      execute: () => removeMember.mutateAsync({ params: { path: { userId } } }),
    });
    if (isRemoved && navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      <PersonCard
        displayName={displayName}
        username={username}
        description={role === 'admin' ? t('roles.admin') : classNames}
      />
      <AccountActions
        displayName={displayName}
        pinTarget={username === null ? { userId } : null}
        resetUserId={username === null || isCurrentUser ? null : userId}
      >
        <ListRow
          icon="create"
          tone="blue"
          title={t('account.edit')}
          subtitle={t(`staff.${role}.editHint`)}
          onPress={() => setIsEditing(true)}
        />
      </AccountActions>
      {isCurrentUser ? (
        <Notice message={t('staff.ownAccount')} />
      ) : (
        <ListRow
          card
          destructive
          icon="person-remove"
          title={t('staff.remove')}
          chevron={false}
          disabled={removeMember.isPending}
          onPress={confirmRemoval}
        />
      )}
      {isEditing && (
        <StaffSheet
          staffRole={role}
          member={member}
          classIds={classes.map(({ id }) => id)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
