import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';

interface PersonCardProps {
  displayName: string;
  description: string;
  /** Null until the person has registered. */
  username: string | null;
}

export function PersonCard({ displayName, description, username }: PersonCardProps): ReactElement {
  const { t } = useTranslation('admin');
  return (
    <Card variant="feature">
      <Row justify="center">
        <Avatar name={displayName} size={68} />
      </Row>
      <View>
        <AppText variant="title" align="center">
          {displayName}
        </AppText>
        <AppText color="textSecondary" align="center">
          {description}
        </AppText>
      </View>
      <Row justify="center">
        {username === null ? (
          <Pill tone="amber" icon="time" label={t('account.unregistered')} />
        ) : (
          <Pill tone="green" icon="checkmark-circle" label={t('account.username', { username })} />
        )}
      </Row>
    </Card>
  );
}
