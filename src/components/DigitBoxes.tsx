import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../context/ThemeContext';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { Row } from './Row';
import { useScreenReaderAnnouncement } from './useScreenReaderAnnouncement';

interface DigitBoxesProps {
  /** The accessible name. */
  label: string;
  length: number;
  value: string;
  onChangeText: (value: string) => void;
  /** Called when the last digit is entered. */
  onComplete?: (value: string) => void;
  /** Shows dots in place of the digits. */
  secure?: boolean;
  error?: string;
  autoFocus?: boolean;
  disabled?: boolean;
}

/** A PIN entry. One transparent input covers the boxes, so paste and screen readers work. */
export function DigitBoxes({
  label,
  length,
  value,
  onChangeText,
  onComplete,
  secure = false,
  error,
  autoFocus,
  disabled = false,
}: DigitBoxesProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  useScreenReaderAnnouncement(error);

  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, length);
    if (digits === value) return;
    onChangeText(digits);
    if (digits.length === length) onComplete?.(digits);
  }

  return (
    <View style={styles.container}>
      <View style={disabled && styles.disabled}>
        <Row aria-hidden justify="center">
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index < value.length && styles.filledBox,
                Boolean(error) && styles.invalidBox,
                isFocused && index === value.length && styles.activeBox,
              ]}
            >
              <AppText compact variant="headline">
                {secure && index < value.length ? '•' : value[index]}
              </AppText>
            </View>
          ))}
        </Row>
        <AppTextInput
          aria-label={label}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="off"
          secureTextEntry={secure}
          autoFocus={autoFocus}
          readOnly={disabled}
          caretHidden
          selectionColor="transparent"
          style={styles.input}
        />
      </View>
      {error ? (
        <AppText role="alert" variant="label" color="red" align="center">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing, tones }) => ({
  container: { alignSelf: 'stretch', gap: spacing.sm },
  box: {
    flex: 1,
    maxWidth: 58,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  filledBox: { borderColor: colors.brandBorder, backgroundColor: colors.brandSurface },
  activeBox: { borderColor: colors.accent },
  invalidBox: { borderColor: tones.red.solid },
  // iOS does not deliver touches to a view with an opacity below 0.01.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    color: 'transparent',
    opacity: 0.02,
  },
  disabled: { opacity: 0.5 },
}));
