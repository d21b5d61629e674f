import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../context/ThemeContext';
import { Row } from './Row';

interface StepDotsProps {
  stepCount: number;
  /** Counts from 0. */
  stepIndex: number;
}

export function StepDots({ stepCount, stepIndex }: StepDotsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Row
      accessible
      role="img"
      aria-label={t('form.step', { step: stepIndex + 1, stepCount })}
      style={styles.dots}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === stepIndex && styles.activeDot]} />
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  dots: { gap: 6 },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  activeDot: { width: spacing.xl, backgroundColor: colors.brand },
}));
