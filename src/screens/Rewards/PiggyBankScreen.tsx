import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { DepositRow } from '../../components/DepositRow';
import { EmptyState } from '../../components/EmptyState';
import { KumbaraCard } from '../../components/KumbaraCard';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonList } from '../../components/SkeletonList';
import { VoidDepositButton } from '../../components/VoidDepositButton';
import { useCurrentUser } from '../../context/SessionContext';
import { useRefetchActiveQueries } from '../../hooks/useRefetchActiveQueries';
import { useKumbara, useKumbaraDeposits } from '../../hooks/useRewards';
import { useReaderContext } from '../../i18n/useReaderContext';
import type { ScreenProps } from '../../navigation/types';
import { VirtueGrid } from './VirtueGrid';

export function PiggyBankScreen({ route }: ScreenProps<'PiggyBank'>): ReactElement {
  const { t } = useTranslation('journey');
  const context = useReaderContext();
  const isTeacher = useCurrentUser().role === 'teacher';
  const [virtue, setVirtue] = useState<Schemas['Virtue']>();
  const kumbara = useKumbara(route.params.studentId).data;
  const deposits = useKumbaraDeposits(route.params.studentId, virtue);
  const refetch = useRefetchActiveQueries();
  const emptyTitle = virtue
    ? t('kumbara.emptyVirtueTitle', { virtue: t(`virtues.${virtue}`) })
    : t('kumbara.emptyTitle');

  return (
    <Screen title={t('kumbara.title', { context })} scroll={false}>
      <QueryList
        query={{ ...deposits, refetch }}
        getItems={(items) => items}
        getKey={(deposit) => deposit.id}
        renderItem={(deposit) => (
          <DepositRow
            card
            deposit={deposit}
            action={isTeacher && <VoidDepositButton key={deposit.id} deposit={deposit} />}
          />
        )}
        skeleton={<SkeletonList featureCard={!kumbara} />}
        header={
          kumbara && (
            <>
              <KumbaraTotal {...kumbara} />
              <VirtueGrid virtues={kumbara.virtues} selectedVirtue={virtue} onSelect={setVirtue} />
              {kumbara.total > 0 && <SectionHeader title={t('kumbara.deposits')} />}
            </>
          )
        }
        empty={
          <EmptyState
            illustration="kumbara"
            title={emptyTitle}
            message={t('kumbara.emptyMessage', { context })}
          />
        }
      />
    </Screen>
  );
}

function KumbaraTotal({ total, virtues }: Schemas['Kumbara']) {
  const { t } = useTranslation('journey');
  const maxPoints = Math.max(...virtues.map(({ points }) => points));
  const topVirtue = virtues.find(({ points }) => points > 0 && points === maxPoints)?.virtue;
  const subtitle = topVirtue
    ? t('kumbara.topVirtue', { virtue: t(`virtues.${topVirtue}`) })
    : t('kumbara.waiting');

  return <KumbaraCard title={t('kumbara.total')} subtitle={subtitle} total={total} />;
}
