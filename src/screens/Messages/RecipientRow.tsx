import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { useThreadLabels } from './useThreadLabels';

interface RecipientRowProps {
  recipient: Schemas['MessageRecipient'];
  card?: boolean;
  onPress: () => void;
}

export function getRecipientKey({ userId, studentId }: Schemas['MessageRecipient']): string {
  return `${userId}:${studentId}`;
}

export function RecipientRow({ recipient, ...rowProps }: RecipientRowProps): ReactElement {
  const { describePerson } = useThreadLabels();

  return (
    <ListRow
      leading={<Avatar name={recipient.displayName} />}
      title={recipient.displayName}
      subtitle={describePerson(recipient.role, recipient)}
      {...rowProps}
    />
  );
}
