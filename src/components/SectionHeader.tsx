import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Row } from './Row';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void; icon?: IconName; accessibilityLabel?: string };
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <Row style={styles.header}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {action && <Button variant="text" size="small" style={styles.action} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The negative margins keep the action's 44-point target from widening the gap between sections.
  header: {
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md + spacing.xxs,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  action: { minWidth: sizes.touchTarget, justifyContent: 'flex-end', paddingHorizontal: 0 },
});
