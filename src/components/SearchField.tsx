import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_SEARCH_LENGTH } from '../api/sharedLimits';
import { makeStyles } from '../context/ThemeContext';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface SearchFieldProps {
  value: string;
  onChangeText: (value: string) => void;
  /** The placeholder and accessible name. */
  label?: string;
  autoFocus?: boolean;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const placeholder = label ?? t('actions.search');

  return (
    <Row style={styles.field}>
      <Icon name="search" size={19} color="textMuted" />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        maxLength={MAX_SEARCH_LENGTH}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          color="textMuted"
          label={t('actions.clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  field: {
    paddingLeft: sizes.cardPadding,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minWidth: 0, minHeight: sizes.iconTile, paddingVertical: spacing.sm },
}));
