import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeActions } from '../../components/HomeActions';
import { Screen } from '../../components/Screen';

export function TeacherHomeScreen(): ReactElement {
  const { t } = useTranslation('navigation');
  return (
    <Screen title={t('tabs.TeacherHome')} actions={<HomeActions />}>
      {null}
    </Screen>
  );
}
