import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { IconTile } from '../../components/IconTile';

interface ThreadAvatarProps {
  /** Null for a group thread. */
  member: Schemas['ThreadMember'] | null;
  size?: number;
}

export function ThreadAvatar({ member, size }: ThreadAvatarProps): ReactElement {
  if (!member) return <IconTile round icon="megaphone" tone="violet" size={size} />;
  if (member.displayName === null) {
    return <IconTile round icon="person" tone="neutral" size={size} />;
  }
  return <Avatar name={member.displayName} size={size} />;
}
