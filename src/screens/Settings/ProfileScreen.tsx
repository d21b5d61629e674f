import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonList } from '../../components/SkeletonList';
import { useCurrentUser } from '../../context/SessionContext';
import { useProfile } from '../../hooks/useProfile';
import { useReaderContext } from '../../i18n/useReaderContext';
import type { ScreenProps } from '../../navigation/types';
import { NameSheet } from './NameSheet';
import { ProfileCard } from './ProfileCard';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation('settings');
  const context = useReaderContext();
  const { role, username, institution } = useCurrentUser();
  const profile = useProfile();
  const [isEditingName, setIsEditingName] = useState(false);
  const isParent = role === 'parent';

  return (
    <Screen
      title={t('profile.title')}
      actions={
        isParent && (
          <IconButton
            icon="create-outline"
            label={t('profile.editName')}
            onPress={() => setIsEditingName(true)}
          />
        )
      }
      onRefresh={profile.refetch}
    >
      <ProfileCard />
      <ListGroup>
        <ListRow icon="at" tone="blue" title={username} subtitle={t('profile.username')} />
        <ListRow icon="school" title={institution.name} subtitle={t('profile.school')} />
        <ListRow
          icon="keypad"
          tone="violet"
          title={institution.code}
          subtitle={t('profile.schoolCode')}
        />
      </ListGroup>
      <QueryState compact query={profile} skeleton={<SkeletonList rowCount={1} />}>
        {({ classNames, childNames }) => (
          <>
            {classNames.length > 0 && (
              <ListGroup>
                <ListRow
                  icon="people"
                  tone="green"
                  title={classNames.join(', ')}
                  subtitle={t('profile.classes', { count: classNames.length })}
                />
              </ListGroup>
            )}
            {isParent ? (
              <>
                <SectionHeader title={t('profile.children')} />
                <ListGroup>
                  {childNames.map((name, index) => (
                    <ListRow key={index} leading={<Avatar name={name} />} title={name} />
                  ))}
                  <ListRow
                    icon="person-add"
                    tone="green"
                    title={t('profile.addChild')}
                    subtitle={t('profile.addChildHint')}
                    onPress={() => navigation.navigate('AddChild')}
                  />
                </ListGroup>
              </>
            ) : (
              <Notice message={t('profile.nameSource', { context })} />
            )}
          </>
        )}
      </QueryState>
      {isEditingName && <NameSheet onClose={() => setIsEditingName(false)} />}
    </Screen>
  );
}
