import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../theme';
import { Chip } from './Chip';
import type { IconName } from './Icon';

const NEXT_CHIP_VISIBLE_WIDTH = 60;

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
  const [chipEnds, setChipEnds] = useState<Record<string, number>>({});
  const selectedEnd = chipEnds[String(value)];

  useEffect(() => {
    if (selectedEnd === undefined) return;
    scrollRef.current?.scrollTo({
      x: Math.max(0, selectedEnd + NEXT_CHIP_VISIBLE_WIDTH - windowWidth),
    });
  }, [selectedEnd, windowWidth]);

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
            setChipEnds((ends) => ({
              ...ends,
              [String(option.value)]: layout.x + layout.width,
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
