import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { useCurrentUser } from '../../context/SessionContext';

export function ProfileCard({ onPress }: { onPress?: () => void }): ReactElement {
  const { t } = useTranslation('settings');
  const { displayName, role, institution } = useCurrentUser();

  return (
    <Card
      variant="feature"
      accessibilityLabel={`${t('profile.title')}, ${displayName}`}
      onPress={onPress}
    >
      <Row gap="md">
        <Avatar name={displayName} size={60} />
        <View style={styles.texts}>
          <AppText variant="heading">{displayName}</AppText>
          <AppText variant="caption" color="textSecondary">
            {`${t(`roles.${role}`)} · ${institution.name}`}
          </AppText>
        </View>
        {onPress && <Icon name="chevron-forward" size={18} color="textMuted" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
