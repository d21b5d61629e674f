import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useTheme } from '../context/ThemeContext';
import { sizes, spacing } from '../theme';
import { abbreviateName } from '../utils/text';
import { AccountSwitcherSheet } from './accounts/AccountSwitcherSheet';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { BrandGradient } from './BrandGradient';
import { LightStatusBar } from './LightStatusBar';
import { OfflineBanner } from './OfflineBanner';
import { Row } from './Row';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

const CARD_OVERLAP = 36;

interface HomeScreenLayoutProps {
  greeting: string;
  name: string;
  /** Icon buttons beside the greeting. */
  actions?: ReactNode;
  /** Content on the gradient, below the greeting. */
  headerContent?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** The first child overlaps the header, so it is a feature card. */
  children: ReactNode;
}

/** The scaffold of a role's home: an orange header that scrolls away with the content. */
export function HomeScreenLayout({
  greeting,
  name,
  actions,
  headerContent,
  onRefresh,
  children,
}: HomeScreenLayoutProps): ReactElement {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh, useTheme().header.text);
  const [isScrolled, setIsScrolled] = useState(false);
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <View style={[styles.topBackdrop, styles.overscrollBackdrop]} />
      <ScrollView
        refreshControl={refreshControl}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > spacing.xs)}
        scrollEventThrottle={32}
        contentContainerStyle={styles.scrollContent}
      >
        <BrandGradient
          style={[styles.header, { paddingTop: Math.max(insets.top + spacing.xs, spacing.lg) }]}
        >
          <Row gap="md">
            <AppPressable aria-label={t('accounts.title')} onPress={() => setIsSwitcherOpen(true)}>
              <Avatar name={name} size={sizes.touchTarget} />
            </AppPressable>
            <View style={styles.greeting}>
              <AppText compact variant="caption" color="onPrimary">
                {greeting}
              </AppText>
              <AppText compact role="heading" variant="heading" color="onPrimary" numberOfLines={2}>
                {abbreviateName(name)}
              </AppText>
            </View>
            <View style={styles.actions}>{actions}</View>
          </Row>
          {headerContent}
          <OfflineBanner rounded />
        </BrandGradient>
        <View style={[styles.content, { paddingBottom: bottomInset + spacing.xl }]}>
          {children}
        </View>
      </ScrollView>
      {isScrolled && <View style={[styles.topBackdrop, { height: insets.top }]} />}
      {isSwitcherOpen && <AccountSwitcherSheet onClose={() => setIsSwitcherOpen(false)} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  topBackdrop: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.primary },
  // Visible only while iOS bounces past the top of the content.
  overscrollBackdrop: { height: '40%' },
  scrollContent: { flexGrow: 1, backgroundColor: colors.background },
  header: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: CARD_OVERLAP + spacing.lg,
  },
  greeting: { flex: 1 },
  actions: { flexDirection: 'row', marginRight: -10 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    marginTop: -CARD_OVERLAP,
    paddingHorizontal: spacing.lg,
  },
}));
