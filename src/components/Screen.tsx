import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { makeStyles } from '../context/ThemeContext';
import { spacing } from '../theme';
import { FooterPanel } from './FooterPanel';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps extends ScreenHeaderProps {
  /** False gives an unpadded body for content that scrolls by itself, such as a `QueryList`. */
  scroll?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  scrollHandlers?: Pick<ScrollViewProps, 'onScroll' | 'onScrollBeginDrag'>;
  /** Enables pull to refresh on the scrolling body. */
  onRefresh?: () => Promise<unknown>;
  /** Controls fixed below the header, such as a `SegmentedControl` or a `SearchField`. */
  toolbar?: ReactNode;
  /** Content of the fixed bottom panel, which stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The scaffold of every screen but the role homes. */
export function Screen({
  scroll = true,
  scrollRef,
  scrollHandlers,
  onRefresh,
  toolbar,
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  const bottomInset = useBottomInset();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  // The keyboard covers the tab bar or the home indicator, so the footer rises by that much less.
  const footerKeyboardOffset = tabBarHeight ?? Math.max(bottomInset - spacing.lg, 0);

  return (
    <View style={styles.screen}>
      <ScreenHeader {...headerProps} />
      <OfflineBanner />
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      {scroll ? (
        <>
          <KeyboardAwareScrollView
            ref={scrollRef}
            {...scrollHandlers}
            bottomOffset={(footer ? footerHeight : 0) + spacing.xxl}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            style={styles.body}
            contentContainerStyle={[
              styles.content,
              !footer && { paddingBottom: bottomInset + spacing.xl },
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
          {footer ? (
            <KeyboardStickyView offset={{ opened: footerKeyboardOffset }}>
              <FooterPanel onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
                {footer}
              </FooterPanel>
            </KeyboardStickyView>
          ) : null}
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={styles.body}>
          <View style={styles.body}>{children}</View>
          {footer ? <FooterPanel>{footer}</FooterPanel> : null}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // It overlaps the body's top padding, so that scrolled content disappears clear of the controls.
  toolbar: {
    zIndex: 1,
    gap: spacing.md,
    marginBottom: -spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.background,
  },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
}));
