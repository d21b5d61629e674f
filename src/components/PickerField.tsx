import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface PickerFieldProps extends FieldProps {
  /** The current value in words; empty while nothing is chosen. */
  valueText: string;
  isOpen: boolean;
  onPress: () => void;
  onClear?: () => void;
}

/** A form field that shows a value and opens a picker when pressed. */
export function PickerField({
  label,
  valueText,
  isOpen,
  onPress,
  onClear,
  ...frameProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const hasValue = valueText !== '';
  const isClearable = hasValue && onClear !== undefined;

  return (
    <FieldFrame isActive={isOpen} {...frameProps}>
      <AppPressable
        aria-label={hasValue ? `${label}: ${valueText}` : label}
        aria-expanded={isOpen}
        disabled={frameProps.disabled}
        onPress={onPress}
        style={styles.target}
      >
        <View style={styles.texts}>
          <AppText variant={hasValue ? 'small' : 'body'} color="textMuted">
            {label}
          </AppText>
          {hasValue && (
            <AppText variant="input" numberOfLines={2}>
              {valueText}
            </AppText>
          )}
        </View>
        {!isClearable && <Icon name="chevron-down" size={18} color="textMuted" />}
      </AppPressable>
      {isClearable && (
        <IconButton
          icon="close-circle"
          color="textMuted"
          label={t('actions.clear')}
          disabled={frameProps.disabled}
          onPress={onClear}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 7,
    paddingRight: spacing.md,
  },
  texts: { flex: 1 },
});
