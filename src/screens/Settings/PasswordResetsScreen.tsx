import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { QueryState } from '../../components/QueryState';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { usePasswordResets } from '../../hooks/useProfile';
import { useReaderContext } from '../../i18n/useReaderContext';
import { useFormatters } from '../../utils/useFormatters';

export function PasswordResetsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const context = useReaderContext();
  const resets = usePasswordResets();

  return (
    <Screen title={t('resets.title')} subtitle={t('resets.hint')} onRefresh={resets.refetch}>
      <QueryState query={resets}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              illustration="key"
              title={t('resets.emptyTitle')}
              message={t('resets.emptyMessage')}
            />
          ) : (
            <>
              <Notice message={t('resets.notice', { context })} />
              {items.map((reset) => (
                <ResetRow key={reset.id} reset={reset} />
              ))}
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}

function ResetRow({ reset }: { reset: Schemas['PasswordReset'] }): ReactElement {
  const { t } = useTranslation('settings');
  const { formatDateTime } = useFormatters();
  const { issuer, createdAt, usedAt } = reset;
  const issueTime = formatDateTime(createdAt);
  const tone = usedAt ? 'amber' : 'neutral';

  return (
    <ListRow
      card
      icon="key"
      tone={tone}
      title={issuer ? issuer.displayName || t('resets.deletedUser') : t('resets.operator')}
      subtitle={issuer ? `${t(`roles.${issuer.role}`)} · ${issueTime}` : issueTime}
    >
      <Row>
        <Pill
          tone={tone}
          label={usedAt ? t('resets.usedAt', { time: formatDateTime(usedAt) }) : t('resets.unused')}
        />
      </Row>
    </ListRow>
  );
}
