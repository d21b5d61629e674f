import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeActions } from '../../components/HomeActions';
import { Screen } from '../../components/Screen';

export function InstitutionScreen(): ReactElement {
  const { t } = useTranslation('navigation');
  return (
    <Screen title={t('tabs.Institution')} actions={<HomeActions />}>
      {null}
    </Screen>
  );
}
