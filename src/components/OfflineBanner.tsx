import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { makeStyles } from '../context/ThemeContext';
import { useIsOnline } from '../hooks/useIsOnline';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

export function OfflineBanner({ rounded = false }: { rounded?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useIsOnline()) return null;

  return (
    <Row
      role="status"
      aria-live="polite"
      justify="center"
      style={[styles.banner, rounded && styles.rounded]}
    >
      <Icon name="cloud-offline" size={16} color="amber" />
      <AppText variant="smallStrong" color="amber" style={styles.text}>
        {t('states.offlineBanner')}
      </AppText>
    </Row>
  );
}

const useStyles = makeStyles(({ radii, spacing, tones }) => ({
  banner: { padding: spacing.sm, backgroundColor: tones.amber.tint },
  rounded: { borderRadius: radii.md },
  text: { flexShrink: 1 },
}));
