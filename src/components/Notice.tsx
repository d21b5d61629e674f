import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { fontFamilies, radii, sizes, spacing, type Tone } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { useScreenReaderAnnouncement } from './useScreenReaderAnnouncement';

const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = {
  green: 'checkmark-circle',
  amber: 'warning',
  red: 'alert-circle',
};

interface NoticeProps {
  message: string;
  title?: string;
  /** A red notice is an error, which screen readers announce. */
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown; busy?: boolean };
}

export function Notice({
  message,
  title,
  tone = 'blue',
  icon = DEFAULT_ICONS[tone] ?? 'information-circle',
  action,
}: NoticeProps): ReactElement {
  const backgroundColor = useTheme().tones[tone].tint;
  const isError = tone === 'red';
  useScreenReaderAnnouncement(isError ? message : undefined);

  return (
    <View
      role={isError ? 'alert' : undefined}
      aria-live={isError ? undefined : 'polite'}
      style={[styles.notice, { backgroundColor }]}
    >
      <Icon name={icon} size={20} color={tone} />
      <View style={styles.texts}>
        {title ? (
          <AppText variant="bodyStrong" color={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="label" color={tone} style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Button variant="text" size="small" tone={tone} style={styles.action} {...action} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radii.lg },
  texts: { flex: 1, paddingTop: 1 },
  message: { fontFamily: fontFamilies.medium },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-start',
    minWidth: sizes.touchTarget,
    marginBottom: -spacing.sm,
    paddingHorizontal: 0,
  },
});
