import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { wordMarkTones } from '../../theme';
import { Icon } from '../Icon';

/** Marks the position of a word that was recited but is not in the text. */
export function AddedWordMarker(): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="img" aria-label={t('wordMarks.addedWord')} style={useStyles().marker}>
      <Icon name="add" size={18} color={wordMarkTones.addedWord} />
    </View>
  );
}

const useStyles = makeStyles(({ radii, spacing, tones }) => ({
  marker: {
    marginTop: spacing.sm,
    marginHorizontal: spacing.xxs,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: tones[wordMarkTones.addedWord].solid,
    borderRadius: radii.sm,
    backgroundColor: tones[wordMarkTones.addedWord].tint,
  },
}));
