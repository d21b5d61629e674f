import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../context/ThemeContext';
import { sizes, type Tone } from '../theme';
import { getInitials } from '../utils/text';
import { AppText } from './AppText';
import { useIsOnGradient } from './BrandGradient';

const AVATAR_TONES: Tone[] = ['blue', 'violet', 'green', 'amber', 'brand'];

interface AvatarProps {
  name: string;
  size?: number;
  /** Defaults to a tone derived from `name`, the same on every screen. */
  tone?: Tone;
}

function getToneForName(name: string): Tone {
  const hash = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[hash % AVATAR_TONES.length] ?? 'brand';
}

export function Avatar({
  name,
  size = sizes.iconTile,
  tone = getToneForName(name),
}: AvatarProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  const isOnGradient = useIsOnGradient();

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: tones[tone].tint },
        isOnGradient && styles.onGradient,
      ]}
    >
      <AppText
        variant="bodyStrong"
        color={isOnGradient ? 'onPrimary' : tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(({ header, radii }) => ({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  onGradient: { borderWidth: 2, borderColor: header.avatarBorder, backgroundColor: header.avatar },
}));
