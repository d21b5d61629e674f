import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { NOTIFICATION_APPEARANCE } from '../../components/notificationAppearance';
import { NotificationPermissionNotice } from '../../components/NotificationPermissionNotice';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { useToast } from '../../context/ToastContext';
import { useProfile, useSaveNotificationSetting } from '../../hooks/useProfile';

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const profile = useProfile();

  return (
    <Screen title={t('notifications.title')} onRefresh={profile.refetch}>
      <NotificationPermissionNotice />
      <QueryState query={profile}>
        {({ notificationSettings }) => (
          <>
            <ListGroup>
              {notificationSettings.map((setting) => (
                <CategorySwitch key={setting.category} {...setting} />
              ))}
            </ListGroup>
            <AppText variant="caption" color="textSecondary" align="center">
              {t('notifications.footnote')}
            </AppText>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function CategorySwitch({ category, isEnabled }: Schemas['NotificationSetting']): ReactElement {
  const { t } = useTranslation('settings');
  const toast = useToast();
  const saveSetting = useSaveNotificationSetting();

  function toggleSetting(): void {
    if (saveSetting.isPending) return;
    saveSetting.mutate({ body: { category, isEnabled: !isEnabled } }, { onError: toast.showError });
  }

  return (
    <SwitchRow
      {...NOTIFICATION_APPEARANCE[category]}
      title={t(`notifications.categories.${category}.title`)}
      subtitle={t(`notifications.categories.${category}.hint`)}
      value={saveSetting.isPending ? saveSetting.variables.body.isEnabled : isEnabled}
      onValueChange={toggleSetting}
    />
  );
}
