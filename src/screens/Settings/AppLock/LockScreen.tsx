import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { UnlockAccountForm } from '../../../components/accounts/UnlockAccountForm';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { BrandGradient } from '../../../components/BrandGradient';
import { useBackButton } from '../../../components/useBackButton';
import { useCurrentUser, useSession, useUserServices } from '../../../context/SessionContext';
import { makeStyles } from '../../../context/ThemeContext';
import { sizes, spacing } from '../../../theme';

export function LockScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  const { appLock } = useUserServices();
  const { sessionManager } = useSession();

  // Neither the keyboard nor Android's back button may reach the covered screens.
  useEffect(() => Keyboard.dismiss(), []);
  useBackButton(() => BackHandler.exitApp());

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <KeyboardAwareScrollView
        bottomOffset={sizes.button + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={styles.content}
      >
        <BrandGradient style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
          <Avatar name={user.displayName} size={68} />
          <AppText compact variant="title" color="onPrimary" align="center">
            {user.displayName}
          </AppText>
        </BrandGradient>
        <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.sm }]}>
          <UnlockAccountForm
            account={user}
            appLock={appLock}
            secondaryAction={{
              label: t('accounts.title'),
              onPress: () => sessionManager.switchAccount(null),
            }}
          />
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii }) => ({
  screen: { position: 'absolute', inset: 0, backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  header: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: radii.xl + spacing.md,
  },
  sheet: {
    gap: spacing.md,
    marginTop: -radii.xl,
    padding: spacing.xl,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
  },
}));
