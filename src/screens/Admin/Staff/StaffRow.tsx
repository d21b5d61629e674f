import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';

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
    <ListRow
      card={card}
      leading={<Avatar name={member.displayName} />}
      title={member.displayName}
      subtitle={member.role === 'admin' ? t('roles.admin') : classNames || t('staff.noClasses')}
      subtitleLineCount={1}
      trailing={
        member.username === null && <Pill tone="amber" label={t('account.unregisteredShort')} />
      }
      onPress={() => navigation.navigate('StaffMember', { userId: member.id })}
    />
  );
}
