import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import type { ForegroundColor } from '../../theme';
import type { DeliveryStatus } from './Chat/chatItems';

const APPEARANCE_BY_STATUS: Record<DeliveryStatus, { name: IconName; color: ForegroundColor }> = {
  sending: { name: 'time-outline', color: 'textSecondary' },
  sent: { name: 'checkmark', color: 'textSecondary' },
  read: { name: 'checkmark-done', color: 'blue' },
  failed: { name: 'alert-circle', color: 'red' },
};

export function DeliveryIcon({ status }: { status: DeliveryStatus }): ReactElement {
  const { t } = useTranslation('messages');

  return (
    <View accessible role="img" aria-label={t(`statuses.${status}`)}>
      <Icon size={16} {...APPEARANCE_BY_STATUS[status]} />
    </View>
  );
}
