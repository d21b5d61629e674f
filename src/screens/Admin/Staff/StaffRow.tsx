import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { PersonRow } from '../PersonRow';

export function StaffRow({
  member,
  card,
}: {
  member: Schemas['StaffMember'];
  card?: boolean;
}): ReactElement {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const classNames = member.classes.map(({ name }) => name).join(', ');

  return (
    <PersonRow
      card={card}
      displayName={member.displayName}
      description={member.role === 'admin' ? t('roles.admin') : classNames || t('staff.noClasses')}
      isAwaitingRegistration={member.username === null}
      onPress={() => navigation.navigate('StaffMember', { userId: member.id })}
    />
  );
}
