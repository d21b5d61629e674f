import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { useConfirmedAction } from '../../../components/useConfirmedAction';
import { useToast } from '../../../context/ToastContext';
import { useDeleteK12Connection, useK12Status, useStartK12Sync } from '../../../hooks/useK12';
import { K12ConnectionSheet } from './K12ConnectionSheet';
import { K12SyncSummary } from './K12SyncSummary';

export function K12SyncScreen(): ReactElement {
  const { t } = useTranslation('roster');
  const toast = useToast();
  const runConfirmedAction = useConfirmedAction();
  const query = useK12Status();
  const startSync = useStartK12Sync();
  const deleteConnection = useDeleteK12Connection();
  const [isEditing, setIsEditing] = useState(false);
  const connection = query.data?.connection ?? null;

  function requestSync(): void {
    setIsEditing(false);
    startSync.mutate({}, { onError: (error) => toast.showError(error) });
  }

  function confirmDisconnection(): Promise<boolean> {
    return runConfirmedAction({
      title: t('k12.disconnectTitle'),
      message: t('k12.disconnectMessage'),
      confirmLabel: t('k12.disconnect'),
      successMessage: t('k12.disconnected'),
      execute: () => deleteConnection.mutateAsync({}),
    });
  }

  return (
    <Screen
      title={t('k12.screenTitle')}
      onRefresh={query.refetch}
      footer={
        connection && (
          <Button
            icon="sync"
            label={t('k12.syncNow')}
            busy={startSync.isPending || connection.status === 'running'}
            onPress={requestSync}
          />
        )
      }
    >
      <QueryState query={query}>
        {() =>
          connection ? (
            <>
              <K12SyncSummary connection={connection} />
              <ListGroup>
                <ListRow
                  icon="globe"
                  tone="blue"
                  title={t('k12.form.title')}
                  subtitle={connection.baseUrl}
                  subtitleLineCount={1}
                  onPress={() => setIsEditing(true)}
                />
                <ListRow
                  destructive
                  icon="unlink"
                  title={t('k12.disconnect')}
                  chevron={false}
                  disabled={deleteConnection.isPending}
                  onPress={confirmDisconnection}
                />
              </ListGroup>
            </>
          ) : (
            <EmptyState
              illustration="compass"
              title={t('k12.emptyTitle')}
              message={t('k12.emptyMessage')}
            >
              <Button icon="link" label={t('k12.connect')} onPress={() => setIsEditing(true)} />
            </EmptyState>
          )
        }
      </QueryState>
      {isEditing && (
        <K12ConnectionSheet
          connection={connection}
          onSaved={requestSync}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Screen>
  );
}
