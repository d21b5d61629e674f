import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TextVisibility } from '../../../components/ArabicText';
import { Chip } from '../../../components/Chip';

const NEXT_VISIBILITY = { all: 'firstWords', firstWords: 'none', none: 'all' } as const;

interface VisibilityChipProps {
  visibility: TextVisibility;
  onChange: (visibility: TextVisibility) => void;
}

/** Hides the text one step further, and shows all of it again after the last step. */
export function VisibilityChip({ visibility, onChange }: VisibilityChipProps): ReactElement {
  const { t } = useTranslation('practice');
  const nextVisibility = NEXT_VISIBILITY[visibility];

  return (
    <Chip
      icon={nextVisibility === 'all' ? 'eye-outline' : 'eye-off-outline'}
      label={t(`text.visibility.${nextVisibility}.label`)}
      accessibilityLabel={t(`text.visibility.${nextVisibility}.description`)}
      onPress={() => onChange(nextVisibility)}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({
  // The header's padding is sized for icon buttons. This aligns the chip with the gutter.
  chip: { marginRight: 6 },
});
