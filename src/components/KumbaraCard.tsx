import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radii, sizes, spacing } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Illustration } from './Illustration';

interface KumbaraCardProps {
  title: string;
  subtitle: string;
  total: number;
  onPress?: () => void;
}

export function KumbaraCard({ title, subtitle, total, onPress }: KumbaraCardProps): ReactElement {
  const { gradients } = useTheme();
  const card = (
    <LinearGradient
      colors={gradients.kumbara}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={styles.card}
    >
      <Illustration name="kumbara" size={50} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color="onPrimary">
          {title}
        </AppText>
        <AppText variant="caption" color="onPrimary">
          {subtitle}
        </AppText>
      </View>
      <AppText compact variant="display" color="onPrimary">
        {total}
      </AppText>
    </LinearGradient>
  );

  return onPress ? <AppPressable onPress={onPress}>{card}</AppPressable> : card;
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: sizes.cardPadding,
    borderRadius: radii.xl,
  },
  texts: { flex: 1 },
});
