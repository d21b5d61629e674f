import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../../api/ApiError';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { useRosterUpload } from '../../../hooks/useRosterUpload';
import { useErrorMessage } from '../../../i18n/useErrorMessage';
import type { ScreenProps } from '../../../navigation/types';
import { useRowLocation } from './useRowLocation';

export function RosterImportScreen({ navigation }: ScreenProps<'RosterImport'>): ReactElement {
  const { t } = useTranslation('roster');
  const getErrorMessage = useErrorMessage();
  const formatLocation = useRowLocation();
  const { pickFile, fileName, isPending, progress, error } = useRosterUpload((upload) =>
    navigation.replace('RosterPreview', upload),
  );
  const progressLabel = t(progress < 1 ? 'file.uploading' : 'file.reading');
  const errorLocation = error instanceof ApiError ? formatLocation(error.details ?? {}) : '';

  return (
    <Screen
      title={t('file.title')}
      footer={
        <Button icon="folder-open" label={t('file.pick')} busy={isPending} onPress={pickFile} />
      }
    >
      {isPending && (
        <ListRow card icon="document-text" title={fileName} subtitle={progressLabel}>
          <ProgressBar progress={progress} label={progressLabel} />
        </ListRow>
      )}
      {error ? (
        <Card>
          {fileName !== '' && (
            <ListRow icon="document-text" tone="red" title={fileName} subtitle={errorLocation} />
          )}
          <Notice tone="red" title={t('file.failedTitle')} message={getErrorMessage(error)} />
        </Card>
      ) : null}
      {!isPending && !error && (
        <EmptyState
          compact
          illustration="clipboard"
          title={t('file.introTitle')}
          message={t('file.introMessage')}
        />
      )}
      <SectionHeader title={t('file.formatsTitle')} />
      <ListGroup>
        <ListRow icon="school" title={t('file.eOkul')} subtitle={t('file.eOkulHint')} />
        <ListRow
          icon="grid"
          tone="green"
          title={t('file.spreadsheet')}
          subtitle={t('file.spreadsheetHint')}
        />
        <ListRow
          icon="archive"
          tone="violet"
          title={t('file.oneRoster')}
          subtitle={t('file.oneRosterHint')}
        />
      </ListGroup>
      <Notice message={t('file.promotionHint')} />
    </Screen>
  );
}
