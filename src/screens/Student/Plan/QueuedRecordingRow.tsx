import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { STATUS_APPEARANCE } from '../../../components/statusAppearance';
import type { QueuedRecording } from '../../../services/queues/recordingQueue';
import { useFormatters } from '../../../utils/useFormatters';

export function QueuedRecordingRow({ recording }: { recording: QueuedRecording }): ReactElement {
  const { t } = useTranslation('practice');
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const status = recording.error ? 'refused' : 'uploading';
  const appearance = STATUS_APPEARANCE[status];

  return (
    <ListRow
      card
      {...appearance}
      title={recording.payload.planItemTitle}
      subtitle={formatDateTime(recording.createdAt)}
      status={<Pill tone={appearance.tone} label={t(`statuses.${status}`)} />}
      onPress={() => navigation.navigate('Feedback', { recitationId: recording.clientId })}
    />
  );
}
