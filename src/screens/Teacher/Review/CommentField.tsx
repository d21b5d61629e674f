import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import inputLimits from '../../../api/inputLimits.json';
import { AppTextInput } from '../../../components/AppTextInput';
import { FieldFrame } from '../../../components/FieldFrame';
import { maxFontScale, spacing } from '../../../theme';

const MAX_LENGTH = inputLimits.gradeRecitation.teacherComment.maxLength;
const MIN_COUNTED_LENGTH = 0.8 * MAX_LENGTH;
const SINGLE_LINE_HEIGHT = 52;

interface CommentFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  autoFocus: boolean;
  readOnly: boolean;
}

/** One line high until it holds text, since a multiline `TextField` would crowd out the passage. */
export function CommentField(inputProps: CommentFieldProps): ReactElement {
  const { t } = useTranslation('review');
  const [isFocused, setIsFocused] = useState(false);
  const { length } = inputProps.value;

  return (
    <FieldFrame
      icon="chatbubble-outline"
      isActive={isFocused}
      counter={length >= MIN_COUNTED_LENGTH ? `${length}/${MAX_LENGTH}` : undefined}
    >
      <AppTextInput
        multiline
        aria-label={t('gradeForm.comment')}
        placeholder={t('gradeForm.addComment')}
        maxLength={MAX_LENGTH}
        maxFontSizeMultiplier={maxFontScale.compact}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, length === 0 && styles.emptyInput]}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: SINGLE_LINE_HEIGHT,
    maxHeight: 92,
    paddingTop: 15,
    paddingBottom: spacing.sm,
    textAlignVertical: 'top',
  },
  emptyInput: { height: SINGLE_LINE_HEIGHT },
});
