import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, useContext, type ComponentType, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { makeStyles, useTheme } from '../context/ThemeContext';
import { maxFontScale, typography } from '../theme';

export const IsInSheetContext = createContext(false);

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

// The library types its ref as gesture-handler's TextInput, which forwards to React Native's.
const SheetTextInput = BottomSheetTextInput as ComponentType<AppTextInputProps>;

/** A themed input without a frame. Inside a `Sheet` it lifts the sheet above the keyboard. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const Input = useContext(IsInSheetContext) ? SheetTextInput : TextInput;

  return (
    <Input
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.brand}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={maxFontScale.text}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // The surrounding frame shows the focus, so the input has no outline of its own.
  input: {
    padding: 0,
    ...typography.input,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
