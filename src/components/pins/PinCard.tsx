import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentUser } from '../../context/SessionContext';
import { makeStyles } from '../../context/ThemeContext';
import { useFormatters } from '../../utils/useFormatters';
import { AppText } from '../AppText';
import { Row } from '../Row';

interface PinCardProps {
  label: string;
  pin: string;
  expiresAt: string;
  username?: string;
}

/** One PIN in large digits, with what its owner types beside it. */
export function PinCard({ label, pin, expiresAt, username }: PinCardProps): ReactElement {
  const { t } = useTranslation('pins');
  const styles = useStyles();
  const { institution } = useCurrentUser();
  const { formatDateTime } = useFormatters();

  const renderDetail = (detailLabel: string, value: string) => (
    <View style={styles.detail}>
      <AppText variant="small" color="textSecondary" align="center">
        {detailLabel}
      </AppText>
      <AppText selectable variant="heading" align="center">
        {value}
      </AppText>
    </View>
  );

  return (
    <View style={styles.card}>
      <AppText variant="label" color="textSecondary" align="center">
        {label}
      </AppText>
      <AppText compact selectable variant="number" color="accent" align="center" style={styles.pin}>
        {pin}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('slip.expiry', { date: formatDateTime(expiresAt, { midSentence: true }) })}
      </AppText>
      <Row wrap justify="space-evenly" style={styles.details}>
        {renderDetail(t('slip.institutionCode'), institution.code)}
        {username ? renderDetail(t('reset.username'), username) : null}
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  card: {
    padding: spacing.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.brandBorder,
    borderRadius: radii.xl,
    backgroundColor: colors.brandSurface,
  },
  pin: { letterSpacing: spacing.sm },
  details: { columnGap: spacing.xl, marginTop: spacing.md },
  detail: { flexShrink: 1 },
}));
