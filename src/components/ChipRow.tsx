import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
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

/** A single choice among chips that scroll sideways, and keep the selected one in view. */
export function ChipRow<Value extends string | number | null | undefined>({
  options,
  value,
  onChange,
  children,
}: ChipRowProps<Value>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;
  const [chipCenters, setChipCenters] = useState<Record<string, number>>({});
  const selectedCenter = chipCenters[String(value)];

  useEffect(() => {
    if (selectedCenter === undefined) return;
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedCenter - windowWidth / 2) });
  }, [selectedCenter, windowWidth]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <View
          key={String(option.value)}
          onLayout={({ nativeEvent: { layout } }) =>
            setChipCenters((centers) => ({
              ...centers,
              [String(option.value)]: layout.x + layout.width / 2,
            }))
          }
        >
          <Chip
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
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
