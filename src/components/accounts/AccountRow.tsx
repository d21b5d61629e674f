import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Avatar } from '../Avatar';
import { ListRow, type ListRowProps } from '../ListRow';

interface AccountRowProps extends Pick<ListRowProps, 'onPress' | 'status'> {
  account: Schemas['CurrentUser'];
}

export function AccountRow({ account, ...rowProps }: AccountRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Avatar name={account.displayName} />}
      title={account.displayName}
      subtitle={`${t(`roles.${account.role}`)} · ${account.institution.name}`}
      subtitleLineCount={1}
      {...rowProps}
    />
  );
}
