import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { useConfirm } from '../../context/ConfirmContext';
import { useToast } from '../../context/ToastContext';
import { useRevokePin } from '../../hooks/usePins';
import { useFormatters } from '../../utils/useFormatters';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { ErrorNotice } from '../ErrorNotice';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { PIN_STATUS_TONES } from './pinStatus';

interface PinRecordCardProps {
  pin: Schemas['PinRecord'];
  isReissuing: boolean;
  onReissue: () => void;
}

export function PinRecordCard({ pin, isReissuing, onReissue }: PinRecordCardProps): ReactElement {
  const { t } = useTranslation('pins');
  const { formatDate, formatDateTime } = useFormatters();
  const confirm = useConfirm();
  const toast = useToast();
  const revokePin = useRevokePin();

  function confirmAction(action: 'revoke' | 'reissue'): Promise<boolean> {
    return confirm({
      title: t(`person.${action}Title`),
      message: t(`person.${action}Message`),
      confirmLabel: t(`person.${action}`),
      destructive: true,
    });
  }

  async function requestRevocation(): Promise<void> {
    if (!(await confirmAction('revoke'))) return;
    revokePin.mutate(
      { params: { path: { pinId: pin.id } } },
      { onSuccess: () => toast.showSuccess(t('person.revoked')) },
    );
  }

  async function requestReissue(): Promise<void> {
    if (await confirmAction('reissue')) onReissue();
  }

  function getCaption(): string {
    if (pin.usedAt) return formatDateTime(pin.usedAt);
    if (pin.state === 'locked') return t('person.lockedReason');
    if (pin.state === 'revoked') return t('person.revokedReason');
    return t('person.expiry', { date: formatDate(pin.expiresAt) });
  }

  return (
    <Card variant="muted">
      <Row>
        <View style={styles.fill}>
          <AppText variant="label">
            {t('person.pinOfRole', { role: t(`roles.${pin.role}`) })}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {getCaption()}
          </AppText>
        </View>
        <Pill tone={PIN_STATUS_TONES[pin.state]} label={t(`statuses.${pin.state}`)} />
      </Row>
      <ErrorNotice error={revokePin.error} />
      {pin.state === 'active' && (
        <Row>
          <Button
            size="small"
            variant="outline"
            tone="red"
            label={t('person.revoke')}
            busy={revokePin.isPending}
            onPress={requestRevocation}
            style={styles.fill}
          />
          <Button
            size="small"
            variant="outline"
            label={t('person.reissue')}
            busy={isReissuing}
            onPress={requestReissue}
            style={styles.fill}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
