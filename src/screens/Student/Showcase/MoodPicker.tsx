import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { MoodIcon } from '../../../components/MoodIcon';
import { usePlatform } from '../../../context/PlatformContext';
import { makeStyles } from '../../../context/ThemeContext';

const MOODS: Schemas['Mood'][] = ['great', 'good', 'okay', 'sad', 'upset'];

interface MoodPickerProps {
  value: Schemas['Mood'] | undefined;
  onChange: (mood: Schemas['Mood']) => void;
}

export function MoodPicker({ value, onChange }: MoodPickerProps): ReactElement {
  const { t } = useTranslation('journey');
  const styles = useStyles();
  const { triggerHaptic } = usePlatform();

  return (
    <View role="radiogroup" aria-label={t('mood.question')} style={styles.picker}>
      {MOODS.map((mood) => (
        <AppPressable
          key={mood}
          role="radio"
          aria-checked={mood === value}
          onPress={() => {
            triggerHaptic('selection');
            onChange(mood);
          }}
          style={[styles.option, mood === value && styles.selectedOption]}
        >
          <MoodIcon decorative mood={mood} size={40} />
          <AppText
            compact
            variant={mood === value ? 'smallStrong' : 'small'}
            color={mood === value ? 'brand' : 'text'}
            align="center"
          >
            {t(`moods.${mood}`)}
          </AppText>
        </AppPressable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing, tones }) => ({
  picker: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.xs,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radii.lg,
  },
  selectedOption: { borderColor: colors.brandBorder, backgroundColor: tones.brand.tint },
}));
