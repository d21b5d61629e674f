import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Illustration } from './Illustration';

const MOOD_ILLUSTRATIONS = {
  great: 'moodGreat',
  good: 'moodGood',
  okay: 'moodOkay',
  sad: 'moodSad',
  upset: 'moodUpset',
} as const;

interface MoodIconProps {
  mood: keyof typeof MOOD_ILLUSTRATIONS;
  size?: number;
  muted?: boolean;
  /** Omits the accessible name, for an icon beside the mood's written name. */
  decorative?: boolean;
}

export function MoodIcon({
  mood,
  decorative = false,
  ...illustrationProps
}: MoodIconProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Illustration
      name={MOOD_ILLUSTRATIONS[mood]}
      label={decorative ? undefined : t(`moods.${mood}`)}
      {...illustrationProps}
    />
  );
}
