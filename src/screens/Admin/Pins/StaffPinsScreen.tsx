import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PinHolderList } from './PinHolderList';

export function StaffPinsScreen(): ReactElement {
  const { t } = useTranslation('pins');
  return <PinHolderList title={t('staff')} />;
}
