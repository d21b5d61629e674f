import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';

export function TeachersScreen(): ReactElement {
  const { t } = useTranslation('navigation');
  return <Screen title={t('tabs.Teachers')}>{null}</Screen>;
}
