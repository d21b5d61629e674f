import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { BrandGradient } from '../../components/BrandGradient';
import { IconButton } from '../../components/IconButton';
import { LightStatusBar } from '../../components/LightStatusBar';
import { Logo } from '../../components/Logo';
import { StepDots } from '../../components/StepDots';
import { useBackButton } from '../../components/useBackButton';
import { useIsShortScreen } from '../../components/useIsShortScreen';
import { makeStyles } from '../../context/ThemeContext';
import { sizes, spacing } from '../../theme';

/** More than the logo, name and tagline need, so that showing them never changes the choice. */
const MIN_FULL_BRAND_HEIGHT = 192;

interface AuthLayoutProps {
  title: string;
  subtitle?: string;
  steps?: { stepCount: number; stepIndex: number };
  /** Shows a back button and handles Android's. */
  onBack?: () => void;
  /** The buttons at the bottom of the sheet. */
  footer: ReactNode;
  children: ReactNode;
}

/** A sheet over the brand gradient, shared by the screens that come before sign-in. */
export function AuthLayout({
  title,
  subtitle,
  steps,
  onBack,
  footer,
  children,
}: AuthLayoutProps): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [brandHeight, setBrandHeight] = useState(0);
  // The logo and name share a row where the form would otherwise leave the screen.
  const isCompact = useIsShortScreen() && brandHeight < MIN_FULL_BRAND_HEIGHT;
  const [isScrolled, setIsScrolled] = useState(false);

  useBackButton(useIsFocused() ? onBack : undefined);

  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <KeyboardAwareScrollView
        bottomOffset={sizes.button + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        bounces={false}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
        contentContainerStyle={styles.content}
      >
        <BrandGradient style={[styles.header, { paddingTop: insets.top }]}>
          <View
            onLayout={(event) => setBrandHeight(event.nativeEvent.layout.height)}
            style={[styles.brand, isCompact && styles.compactBrand]}
          >
            <Logo size={isCompact ? 44 : 80} />
            <AppText compact variant="display" color="onPrimary">
              {t('appName')}
            </AppText>
            {!isCompact && (
              <AppText compact color="onPrimary" align="center">
                {t('tagline')}
              </AppText>
            )}
          </View>
          {onBack && (
            <IconButton
              icon="chevron-back"
              label={t('actions.back')}
              onPress={onBack}
              style={[styles.backButton, { top: insets.top + spacing.sm }]}
            />
          )}
        </BrandGradient>
        <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}>
          {steps && <StepDots {...steps} />}
          <View style={styles.titles}>
            <AppText role="heading" variant="headline">
              {title}
            </AppText>
            {subtitle ? <AppText color="textSecondary">{subtitle}</AppText> : null}
          </View>
          {children}
          <View style={styles.footer}>{footer}</View>
        </View>
      </KeyboardAwareScrollView>
      {isScrolled && <View style={[styles.statusBarBackground, { height: insets.top }]} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  statusBarBackground: { position: 'absolute', left: 0, right: 0, backgroundColor: colors.primary },
  // The header takes the spare height first, up to its maximum.
  header: { flexGrow: 100, maxHeight: 336, paddingBottom: radii.xl },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  compactBrand: { flexDirection: 'row' },
  backButton: { position: 'absolute', left: spacing.sm },
  sheet: {
    flexGrow: 1,
    gap: spacing.md,
    marginTop: -radii.xl,
    padding: spacing.xl,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  titles: { marginBottom: spacing.xs },
  footer: { gap: spacing.xs, marginTop: 'auto', paddingTop: spacing.xs },
}));
