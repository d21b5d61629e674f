import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlatform } from '../../context/PlatformContext';
import { makeStyles } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { LOCK_PIN_LENGTH } from '../../services/appLock/AppLock';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { useScreenReaderAnnouncement } from '../useScreenReaderAnnouncement';

const DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '0'];
const KEY_SIZE = { width: 80, height: 56 };

interface PinPadProps {
  title: string;
  error?: string;
  /** The digits are cleared once it has settled. */
  onComplete: (pin: string) => Promise<void>;
}

/** Has keys of its own, so that the system keyboard neither covers the screen nor stores the PIN. */
export function PinPad({ title, error, onComplete }: PinPadProps): ReactElement {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const { triggerHaptic } = usePlatform();
  const toast = useToast();
  const [pin, setPin] = useState('');
  const visibleError = pin === '' ? error : undefined;

  useScreenReaderAnnouncement(visibleError);

  function appendDigit(digit: string): void {
    if (pin.length === LOCK_PIN_LENGTH) return;
    const nextPin = pin + digit;
    triggerHaptic('selection');
    setPin(nextPin);
    if (nextPin.length < LOCK_PIN_LENGTH) return;
    onComplete(nextPin)
      .catch(toast.showError)
      .finally(() => setPin(''));
  }

  return (
    <View style={styles.container}>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={t('lock.progress', { digitCount: pin.length, length: LOCK_PIN_LENGTH })}
      >
        <Row gap="lg">
          {Array.from({ length: LOCK_PIN_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.dot,
                index < pin.length && styles.filledDot,
                Boolean(visibleError) && styles.errorDot,
              ]}
            />
          ))}
        </Row>
      </View>
      <View style={styles.error}>
        {visibleError ? (
          <AppText role="alert" variant="label" color="red" align="center">
            {visibleError}
          </AppText>
        ) : null}
      </View>
      <View style={styles.keys}>
        {DIGITS.map((digit) => (
          <AppPressable key={digit} onPress={() => appendDigit(digit)} style={styles.digitKey}>
            <AppText compact variant="headline">
              {digit}
            </AppText>
          </AppPressable>
        ))}
        <IconButton
          icon="backspace-outline"
          label={t('lock.deleteDigit')}
          onPress={() => setPin(pin.slice(0, -1))}
          style={KEY_SIZE}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing, tones }) => ({
  container: { alignItems: 'center', gap: spacing.sm },
  dot: {
    width: 18,
    height: 18,
    marginTop: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.full,
    borderColor: tones.neutral.solid,
  },
  filledDot: { borderColor: colors.brand, backgroundColor: colors.brand },
  errorDot: { borderColor: tones.red.solid },
  error: { minHeight: spacing.xl, justifyContent: 'center' },
  keys: {
    // The extra point keeps pixel rounding from wrapping the third key.
    width: 3 * KEY_SIZE.width + 2 * spacing.md + 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  digitKey: {
    ...KEY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
    backgroundColor: colors.track,
  },
}));
