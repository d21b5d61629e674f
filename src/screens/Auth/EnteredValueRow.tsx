import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';

interface EnteredValueRowProps {
  icon: IconName;
  label: string;
  value: string;
  onEdit: () => void;
}

export function EnteredValueRow({
  icon,
  label,
  value,
  onEdit,
}: EnteredValueRowProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ListRow
      icon={icon}
      tone="blue"
      title={label}
      subtitle={value}
      action={
        <Button
          variant="text"
          size="small"
          label={t('actions.change')}
          accessibilityLabel={`${t('actions.change')}: ${label}`}
          onPress={onEdit}
        />
      }
    />
  );
}
