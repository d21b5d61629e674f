import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { PersonPinSheet } from '../../../components/PersonPinSheet';
import { QueryList } from '../../../components/QueryList';
import { Screen } from '../../../components/Screen';
import { usePinHolders } from '../../../hooks/usePins';
import { PinBatchSheet } from './PinBatchSheet';
import { PinHolderRow } from './PinHolderRow';

interface PinHolderListProps {
  title: string;
  /** Without it, the list shows the staff. */
  classId?: string;
}

export function PinHolderList({ title, classId }: PinHolderListProps): ReactElement {
  const { t } = useTranslation('pins');
  const holders = usePinHolders(classId);
  const [selectedHolder, setSelectedHolder] = useState<Schemas['PinHolder'] | null>(null);
  const [isGenerating, setIsGenerating] = useState(false);

  return (
    <Screen
      title={title}
      subtitle={t('title')}
      scroll={false}
      footer={
        Boolean(holders.data?.length) && (
          <Button
            icon="print"
            label={t('holders.generate')}
            onPress={() => setIsGenerating(true)}
          />
        )
      }
    >
      <QueryList
        query={holders}
        getItems={(items) => items}
        getKey={(holder) => holder.id}
        renderItem={(holder) => (
          <PinHolderRow holder={holder} onPress={() => setSelectedHolder(holder)} />
        )}
        empty={
          <EmptyState
            illustration="backpack"
            title={t('holders.emptyTitle')}
            message={t('holders.emptyMessage')}
          />
        }
      />
      {selectedHolder && (
        <PersonPinSheet
          target={classId ? { studentId: selectedHolder.id } : { userId: selectedHolder.id }}
          displayName={selectedHolder.displayName}
          onClose={() => setSelectedHolder(null)}
        />
      )}
      {isGenerating && (
        <PinBatchSheet
          scope={classId ? { type: 'class', classId } : { type: 'staff' }}
          scopeName={title}
          onClose={() => setIsGenerating(false)}
        />
      )}
    </Screen>
  );
}
