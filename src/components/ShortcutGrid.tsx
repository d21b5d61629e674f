import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { maxFontScale, spacing, type Tone } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Card } from './Card';
import { CountBadge } from './CountBadge';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { useFontScale } from './useFontScale';

const MIN_COLUMN_WIDTH = 62;
const HORIZONTAL_PADDING = 2 * (spacing.lg + spacing.sm);

export interface Shortcut {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
  badgeCount?: number;
}

/** A feature card of round shortcuts. They wrap into even rows when one row is too narrow. */
export function ShortcutGrid({ shortcuts }: { shortcuts: readonly Shortcut[] }): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const minColumnWidth = MIN_COLUMN_WIDTH * useFontScale(maxFontScale.compact);
  const maxColumnCount = Math.floor((width - HORIZONTAL_PADDING) / minColumnWidth);
  const rowCount = Math.ceil(shortcuts.length / maxColumnCount);
  const columnPercent = Math.floor(1000 / Math.ceil(shortcuts.length / rowCount)) / 10;

  return (
    <Card variant="feature" style={styles.grid}>
      {shortcuts.map(({ label, icon, tone, onPress, badgeCount = 0 }) => (
        <AppPressable
          key={label}
          aria-label={badgeCount > 0 ? t('labelWithCount', { label, count: badgeCount }) : label}
          onPress={() => onPress()}
          style={[styles.shortcut, { width: `${columnPercent}%` }]}
        >
          <View>
            <IconTile round icon={icon} tone={tone} />
            <CountBadge count={badgeCount} style={styles.badge} />
          </View>
          <AppText compact variant="small" align="center">
            {label}
          </AppText>
        </AppPressable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 0,
    rowGap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  shortcut: { alignItems: 'center', gap: 6 },
  badge: { position: 'absolute', top: -spacing.xs, right: -spacing.sm },
});
