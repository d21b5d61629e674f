import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, typography } from '../theme';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldFrame, getFieldColor, type FieldProps } from './FieldFrame';
import { IconButton } from './IconButton';
import { useFontScale } from './useFontScale';

export interface TextFieldProps extends FieldProps, Omit<AppTextInputProps, 'style'> {
  value: string;
  /** Hides the text and adds a button that reveals it. */
  password?: boolean;
  /** Shows the length of `value` against `maxLength`. */
  showCounter?: boolean;
  inputStyle?: AppTextInputProps['style'];
}

/** A text input whose label floats above the text once the field is focused or filled. */
export function TextField({
  label,
  icon,
  error,
  hint,
  disabled = false,
  style,
  password = false,
  showCounter = false,
  inputStyle,
  placeholder,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const { value, maxLength, multiline } = inputProps;
  const isLabelFloating = isFocused || value !== '';
  const floatingLabelHeight = typography.small.lineHeight * fontScale;

  return (
    <FieldFrame
      icon={icon}
      error={error}
      hint={hint}
      disabled={disabled}
      style={style}
      isActive={isFocused}
      counter={showCounter && maxLength ? `${value.length}/${maxLength}` : undefined}
    >
      <View style={styles.body}>
        <View aria-hidden style={[styles.label, isLabelFloating && styles.floatingLabel]}>
          <AppText
            variant={isLabelFloating ? 'small' : 'body'}
            color={getFieldColor(isFocused, error)}
            numberOfLines={multiline && !isLabelFloating ? 2 : 1}
          >
            {label}
          </AppText>
        </View>
        <AppTextInput
          aria-label={label}
          readOnly={disabled}
          placeholder={isFocused ? placeholder : undefined}
          {...(password && {
            secureTextEntry: !isRevealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            // A margin keeps scrolled lines from passing under the label.
            multiline
              ? [styles.multilineInput, { marginTop: floatingLabelHeight + spacing.sm }]
              : [styles.input, { paddingTop: floatingLabelHeight + spacing.xs }],
            inputStyle,
          ]}
          {...inputProps}
        />
      </View>
      {password && (
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          color="textMuted"
          label={t(isRevealed ? 'form.hidePassword' : 'form.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, marginRight: spacing.sm },
  label: { position: 'absolute', top: spacing.lg, left: 0, right: 0, pointerEvents: 'none' },
  floatingLabel: { top: 7 },
  input: { minHeight: sizes.button, paddingBottom: spacing.xs },
  multilineInput: {
    minHeight: 72,
    maxHeight: 220,
    marginBottom: spacing.sm,
    textAlignVertical: 'top',
  },
});
