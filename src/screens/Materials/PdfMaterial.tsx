import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Skeleton } from '../../components/Skeleton';
import { usePlatform } from '../../context/PlatformContext';
import { makeStyles, useTheme } from '../../context/ThemeContext';
import { useDownloadedFile } from '../../hooks/useDownloadedFile';
import { getMaterialFileSource } from '../../hooks/useMaterials';
import { MaterialBody } from './MaterialBody';

interface PdfMaterialProps {
  material: Schemas['MaterialDetail'];
  footer: ReactNode;
}

/** The screen of a PDF material. Its text, if any, opens in a sheet. */
export function PdfMaterial({ material, footer }: PdfMaterialProps): ReactElement {
  const { t } = useTranslation('materials');
  const { colors } = useTheme();
  const styles = useStyles();
  const { PdfView } = usePlatform();
  const download = useDownloadedFile(getMaterialFileSource(material));
  const [pageCount, setPageCount] = useState(0);
  const [pageNumber, setPageNumber] = useState(1);
  const [hasRenderError, setHasRenderError] = useState(false);
  const [isBodyOpen, setIsBodyOpen] = useState(false);
  const isRendered = pageCount > 0 && !hasRenderError;
  const categoryName = t(`categories.${material.category}`);

  function renderStatus(): ReactElement {
    if (hasRenderError) {
      return (
        <EmptyState
          illustration="document"
          title={t('pdf.errorTitle')}
          message={t('pdf.errorMessage')}
        >
          <Button
            variant="outline"
            icon="refresh"
            label={t('actions.retry')}
            onPress={() => setHasRenderError(false)}
          />
        </EmptyState>
      );
    }
    if (download.error) return <ErrorState error={download.error} onRetry={download.refetch} />;
    return <Skeleton height={480} radius="lg" />;
  }

  return (
    <Screen
      title={material.title}
      subtitle={
        isRendered ? `${categoryName} · ${t('pdf.page', { pageNumber, pageCount })}` : categoryName
      }
      scroll={false}
      footer={footer}
      actions={
        material.body !== null && (
          <IconButton
            icon="information-circle-outline"
            label={t('pdf.description')}
            onPress={() => setIsBodyOpen(true)}
          />
        )
      }
    >
      {download.data !== undefined && !hasRenderError && (
        <PdfView
          path={download.data}
          backgroundColor={colors.track}
          accessibilityLabel={material.title}
          onLoad={setPageCount}
          onPageChange={setPageNumber}
          onError={() => setHasRenderError(true)}
        />
      )}
      {!isRendered && <View style={styles.status}>{renderStatus()}</View>}
      <Sheet
        visible={isBodyOpen}
        title={t('pdf.description')}
        subtitle={material.title}
        onClose={() => setIsBodyOpen(false)}
      >
        <MaterialBody body={material.body ?? ''} />
      </Sheet>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  status: {
    position: 'absolute',
    inset: 0,
    padding: spacing.lg,
    backgroundColor: colors.background,
  },
}));
