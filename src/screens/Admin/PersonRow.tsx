import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { ListRow, type ListRowProps } from '../../components/ListRow';

interface PersonRowProps extends Pick<ListRowProps, 'card' | 'onPress'> {
  displayName: string;
  description: string;
  isAwaitingRegistration: boolean;
}

export function PersonRow({
  displayName,
  description,
  isAwaitingRegistration,
  ...rowProps
}: PersonRowProps): ReactElement {
  const { t } = useTranslation('admin');
  return (
    <ListRow
      {...rowProps}
      leading={<Avatar name={displayName} />}
      title={displayName}
      subtitle={
        isAwaitingRegistration ? `${description} · ${t('account.unregisteredShort')}` : description
      }
      subtitleLineCount={2}
      trailing={isAwaitingRegistration && <Icon name="time-outline" size={20} color="amber" />}
    />
  );
}
