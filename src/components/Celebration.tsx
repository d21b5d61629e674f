import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import confettiAnimation from '../../assets/animations/confetti.json';
import raysAnimation from '../../assets/animations/rays.json';
import { usePlatform } from '../context/PlatformContext';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { IconTile } from './IconTile';
import type { IllustrationName } from './Illustration';
import { Pill } from './Pill';

interface CelebrationProps {
  illustration: IllustrationName;
  /** A short line above the title, such as "Yeni rozet". */
  caption: string;
  title: string;
  message?: string;
  onClose: () => void;
}

/** A full-screen reward. It plays when mounted, so a `key` replays it for the next reward. */
export function Celebration({
  illustration,
  caption,
  title,
  message,
  onClose,
}: CelebrationProps): ReactElement {
  const { t } = useTranslation();
  const { LottieView, triggerHaptic } = usePlatform();
  const isAnimated = !useReducedMotion();

  useEffect(() => {
    triggerHaptic('success');
  }, [triggerHaptic]);

  return (
    <Dialog
      label={title}
      onClose={onClose}
      overlay={
        isAnimated && (
          <LottieView source={confettiAnimation} loop={false} style={styles.animation} />
        )
      }
    >
      <View aria-hidden testID="celebration" style={styles.picture}>
        {isAnimated && <LottieView source={raysAnimation} loop style={styles.animation} />}
        <IconTile round illustration={illustration} tone="amber" size={128} />
      </View>
      <Pill label={caption} tone="brand" />
      <AppText role="heading" variant="headline" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      ) : null}
      <Button label={t('actions.continue')} onPress={onClose} style={styles.button} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  picture: { width: 200, height: 200, alignItems: 'center', justifyContent: 'center' },
  animation: { position: 'absolute', width: '100%', height: '100%' },
  button: { alignSelf: 'stretch', marginTop: spacing.md },
});
