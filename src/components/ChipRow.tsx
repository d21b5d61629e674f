import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Chip } from './Chip';
import type { IconName } from './Icon';

interface ChipRowProps<Value> {
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Extra chips after the options. */
  children?: ReactNode;
}

/** A single choice among chips that scroll sideways, across the screen's gutters. */
export function ChipRow<Value extends string | number | null | undefined>({
  options,
  value,
  onChange,
  children,
}: ChipRowProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xxs,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
