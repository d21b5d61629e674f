import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Pill } from '../../../components/Pill';
import {
  getPinStatus,
  listHolderRoles,
  PIN_STATUS_TONES,
} from '../../../components/pins/pinStatus';
import { Row } from '../../../components/Row';
import { spacing } from '../../../theme';

interface PinHolderRowProps {
  holder: Schemas['PinHolder'];
  onPress: () => void;
}

export function PinHolderRow({ holder, onPress }: PinHolderRowProps): ReactElement {
  const { t } = useTranslation('pins');

  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap="md">
        <Avatar name={holder.displayName} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{holder.displayName}</AppText>
          <Row wrap gap="xs">
            {listHolderRoles(holder).map((role) => {
              const status = getPinStatus(holder, role);
              const label = `${t(`roles.${role}`)}: ${t(`statuses.${status}`)}`;
              return <Pill key={role} tone={PIN_STATUS_TONES[status]} label={label} />;
            })}
          </Row>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
});
