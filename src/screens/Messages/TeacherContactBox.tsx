import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';

/** One row for each of the child's registered teachers, which opens the parent's chat with them. */
export function TeacherContactBox({
  child,
  teachers,
}: Pick<Schemas['ChildOverview'], 'child' | 'teachers'>): ReactElement | null {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  if (teachers.length === 0) return null;

  return (
    <ListGroup>
      {teachers.map(({ id: userId, displayName }) => (
        <ListRow
          key={userId}
          leading={<Avatar name={displayName} />}
          title={t('contact.title')}
          subtitle={`${displayName} · ${child.className}`}
          trailing={<IconTile round icon="chatbubble-ellipses" />}
          onPress={() => navigation.navigate('Chat', { address: { userId, studentId: child.id } })}
        />
      ))}
    </ListGroup>
  );
}
