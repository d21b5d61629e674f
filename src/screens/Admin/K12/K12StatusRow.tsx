import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { ListRow, type ListRowProps } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { useFormatters } from '../../../utils/useFormatters';
import { countPendingDecisions } from './k12Review';

const STATUS_APPEARANCES = {
  notConnected: { icon: 'sync', tone: 'neutral' },
  notStarted: { icon: 'sync', tone: 'neutral' },
  running: { icon: 'sync', tone: 'brand' },
  succeeded: { icon: 'cloud-done', tone: 'green' },
  failed: { icon: 'cloud-offline', tone: 'red' },
} as const;

interface K12StatusRowProps extends Pick<ListRowProps, 'card' | 'onPress'> {
  connection: Schemas['K12Connection'] | null;
}

export function K12StatusRow({ connection, ...rowProps }: K12StatusRowProps): ReactElement {
  const { t } = useTranslation('roster');
  const { formatDateTime } = useFormatters();
  const status = connection?.status ?? 'notConnected';
  const { icon, tone } = STATUS_APPEARANCES[status];
  const decisionCount = connection?.status === 'succeeded' ? countPendingDecisions(connection) : 0;

  function getSubtitle(): string {
    if (!connection) return t('k12.notConnectedHint');
    if (!connection.lastSucceededAt) return t('k12.neverSynced');
    return t('k12.lastSync', {
      time: formatDateTime(connection.lastSucceededAt, { midSentence: true }),
    });
  }

  return (
    <ListRow
      {...rowProps}
      icon={icon}
      tone={tone}
      title={t('k12.title')}
      subtitle={getSubtitle()}
      status={
        decisionCount > 0 ? (
          <Pill tone="amber" label={t('k12.decisionCount', { count: decisionCount })} />
        ) : (
          <Pill tone={tone} label={t(`k12.statuses.${status}`)} />
        )
      }
    />
  );
}
