import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CancellableUpload } from '../hooks/useCancellableUpload';
import { sizes, spacing } from '../theme';
import { useFormatters } from '../utils/useFormatters';
import { AppText } from './AppText';
import { Button } from './Button';
import { ProgressBar } from './ProgressBar';
import { Row } from './Row';

export function UploadProgress({ upload }: { upload: CancellableUpload }): ReactElement {
  const { t } = useTranslation('materials');
  const { formatPercent } = useFormatters();

  return (
    <Row gap="md" style={styles.row}>
      <View style={styles.progress}>
        <Row justify="space-between">
          <AppText variant="label">{t('uploading')}</AppText>
          <AppText variant="label" color="textSecondary">
            {formatPercent(upload.progress)}
          </AppText>
        </Row>
        <ProgressBar progress={upload.progress} label={t('uploading')} />
      </View>
      <Button variant="text" size="small" label={t('actions.cancel')} onPress={upload.cancel} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.button },
  progress: { flex: 1, gap: spacing.xs },
});
