import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountSwitcherSheet } from '../../components/accounts/AccountSwitcherSheet';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useCurrentUser, useUserServices } from '../../context/SessionContext';
import { useStore } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { AppearanceCard } from './AppearanceCard';
import { ProfileCard } from './ProfileCard';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation('settings');
  const { role } = useCurrentUser();
  const isLockEnabled = useStore(useUserServices().appLock.state).isEnabled;
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  return (
    <Screen title={t('title')}>
      <ProfileCard onPress={() => navigation.navigate('Profile')} />
      <ListGroup>
        <ListRow
          icon="people"
          tone="blue"
          title={t('accounts.title')}
          subtitle={t('accounts.hint')}
          onPress={() => setIsSwitcherOpen(true)}
        />
        {role === 'parent' && (
          <ListRow
            icon="person-add"
            tone="green"
            title={t('profile.addChild')}
            subtitle={t('profile.addChildHint')}
            onPress={() => navigation.navigate('AddChild')}
          />
        )}
        <ListRow
          icon="notifications"
          title={t('notifications.title')}
          subtitle={t('notifications.hint')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </ListGroup>

      <SectionHeader title={t('sections.appearance')} />
      <AppearanceCard />

      <SectionHeader title={t('sections.security')} />
      <ListGroup>
        <ListRow
          icon="lock-closed"
          tone="green"
          title={t('lock.title')}
          subtitle={t(isLockEnabled ? 'lock.enabled' : 'lock.disabled')}
          onPress={() => navigation.navigate('AppLockSettings')}
        />
        <ListRow
          icon="key"
          tone="amber"
          title={t('password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon="time"
          tone="violet"
          title={t('resets.title')}
          onPress={() => navigation.navigate('PasswordResets')}
        />
        <ListRow
          icon="eye"
          tone="blue"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListGroup>

      <SectionHeader title={t('sections.other')} />
      <ListGroup>
        <ListRow
          icon="information-circle"
          tone="neutral"
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
        <SignOutRow />
        <ListRow
          destructive
          icon="trash"
          title={t('deletion.title')}
          onPress={() => navigation.navigate('AccountDeletion')}
        />
      </ListGroup>
      {isSwitcherOpen && <AccountSwitcherSheet onClose={() => setIsSwitcherOpen(false)} />}
    </Screen>
  );
}
