import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../context/PlatformContext';
import { spacing, typography } from '../theme';
import { clampNumber } from '../utils/numbers';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { Chip } from './Chip';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface NumberStepperProps {
  /** The accessible name of the value, such as "Not". */
  label: string;
  /** Null until the user has chosen a preset or typed a number. */
  value: number | null;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  /** Shown below the number, such as "dakika". */
  unit?: string;
  presets?: readonly number[];
  /** A control beside the number. It moves to a line of its own on a narrow screen. */
  accessory?: ReactNode;
  /** Lets the user type the number. It replaces `unit`. */
  editable?: boolean;
  disabled?: boolean;
}

export function NumberStepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  unit,
  presets,
  accessory,
  editable = false,
  disabled = false,
}: NumberStepperProps): ReactElement {
  const { t } = useTranslation();
  const { triggerHaptic } = usePlatform();

  function changeValue(nextValue: number): void {
    triggerHaptic('selection');
    onChange(clampNumber(nextValue, min, max));
  }

  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      <Row wrap justify="center">
        <Row gap={accessory ? 'xxs' : 'xl'}>
          <IconButton
            variant="tinted"
            icon="remove"
            label={t('form.decrease')}
            disabled={disabled || value === null || value <= min}
            onPress={() => changeValue((value ?? min) - step)}
          />
          {editable ? (
            <AppTextInput
              aria-label={label}
              value={value === null ? '' : String(value)}
              placeholder="–"
              inputMode="numeric"
              selectTextOnFocus
              readOnly={disabled}
              maxFontSizeMultiplier={1}
              onChangeText={(text) =>
                onChange(clampNumber(Number(text.replace(/\D/g, '')), min, max))
              }
              style={styles.input}
            />
          ) : (
            <View
              accessible
              role="status"
              aria-live="polite"
              aria-label={`${label}: ${value}`}
              style={styles.value}
            >
              <AppText compact variant="number">
                {value}
              </AppText>
              {unit ? (
                <AppText variant="caption" color="textSecondary" style={styles.unit}>
                  {unit}
                </AppText>
              ) : null}
            </View>
          )}
          <IconButton
            variant="tinted"
            icon="add"
            label={t('form.increase')}
            disabled={disabled || value === null || value >= max}
            onPress={() => changeValue((value ?? min) + step)}
          />
        </Row>
        {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
      </Row>
      {presets && (
        <Row>
          {presets.map((preset) => (
            <Chip
              key={preset}
              fill
              label={String(preset)}
              selected={preset === value}
              disabled={disabled}
              onPress={() => changeValue(preset)}
            />
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: spacing.sm },
  value: { minWidth: 72, alignItems: 'center' },
  input: {
    width: 76,
    height: typography.number.lineHeight,
    fontFamily: typography.number.fontFamily,
    // Leaves room for three digits and the caret.
    fontSize: 36,
    textAlign: 'center',
  },
  unit: { marginTop: -spacing.sm },
  accessory: { flexGrow: 1, flexBasis: 112 },
});
