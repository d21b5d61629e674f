import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../api/types';
import { useFormatters } from '../utils/useFormatters';
import { IconTile } from './IconTile';
import { ListRow, type ListRowProps } from './ListRow';
import { Pill } from './Pill';

interface DepositRowProps extends Pick<ListRowProps, 'card' | 'action' | 'onPress'> {
  deposit: Schemas['Deposit'];
}

export function DepositRow({ deposit, ...rowProps }: DepositRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const byline = `${deposit.teacherName ?? t('roles.teacher')} · ${formatDay(deposit.createdAt)}`;

  return (
    <ListRow
      leading={<IconTile illustration={deposit.virtue} tone="violet" />}
      title={t(`virtues.${deposit.virtue}`)}
      subtitle={deposit.note ? `“${deposit.note}”\n${byline}` : byline}
      trailing={<Pill tone="violet" label={`+${deposit.points}`} />}
      {...rowProps}
    />
  );
}
