import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../context/ThemeContext';
import { useStore } from '../hooks/useStore';
import { createStore, type ReadonlyStore } from '../services/store';
import { spacing } from '../theme';
import { useStableCallback } from '../utils/useStableCallback';
import { AppText } from './AppText';
import { IsInSheetContext } from './AppTextInput';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { useOverlay } from './overlayStack';
import { Row } from './Row';
import { useConfirmDiscard } from './useDiscardGuard';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

interface SheetProps {
  visible: boolean;
  /** Called when the user closes the sheet. It must set `visible` to false. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Replaces the close icon with a text button. */
  closeLabel?: string;
  /** Asks before closing, so that typed input is not lost. */
  hasUnsavedChanges?: boolean;
  /** Replaces the question that `hasUnsavedChanges` asks. */
  confirmClose?: () => Promise<boolean>;
  /** Keeps the height constant, for content that changes size while the user types. */
  fullHeight?: boolean;
  /** False gives an unpadded body for a `BottomSheetFlatList`. It requires `fullHeight`. */
  scroll?: boolean;
  /** Mounted only while `visible`, at `BottomSheetModalProvider` and so outside the screen. */
  children: ReactNode;
}

/** A bottom sheet as tall as its content, which scrolls once it fills the screen. */
export function Sheet({ visible, ...sheetProps }: SheetProps): ReactElement | null {
  return visible ? <PresentedSheet {...sheetProps} /> : null;
}

function PresentedSheet({
  onClose,
  title,
  subtitle,
  closeLabel,
  hasUnsavedChanges = false,
  confirmClose,
  fullHeight = false,
  scroll = true,
  children,
}: Omit<SheetProps, 'visible'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const confirmDiscard = useConfirmDiscard();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMounted = useRef(false);

  // The library's portal delivers new children one render late, so a controlled input would drop
  // characters. The store delivers them synchronously.
  const [contentStore] = useState(() => createStore(children));
  useLayoutEffect(() => contentStore.setState(children), [contentStore, children]);

  const requestClose = useStableCallback(() => {
    if (!hasUnsavedChanges) return notifyClose();
    void (confirmClose ?? confirmDiscard)().then((isConfirmed) => isConfirmed && notifyClose());
  });

  // The portal outlives this component during the closing animation and still emits events.
  function notifyClose(): void {
    if (isMounted.current) onClose();
  }

  useLayoutEffect(() => {
    const modal = modalRef.current;
    isMounted.current = true;
    modal?.present();
    return () => {
      isMounted.current = false;
      Keyboard.dismiss();
      modal?.dismiss();
    };
  }, []);

  const overlayProps = useOverlay('sheet', requestClose);

  // A tapped notification can open another screen, which the sheet would otherwise cover.
  useEffect(() => navigation?.addListener('blur', requestClose), [navigation, requestClose]);

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior="none"
        opacity={1}
        style={[backdropProps.style, styles.backdrop]}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={requestClose}
          style={StyleSheet.absoluteFill}
        />
      </BottomSheetBackdrop>
    ),
    [requestClose, styles],
  );

  const dialogProps = {
    role: 'dialog',
    'aria-modal': true,
    'aria-label': title,
    ...overlayProps,
  } as const;
  const header = (
    <View style={styles.header}>
      <Row>
        <View style={styles.titles}>
          <AppText compact role="heading" variant="title">
            {title}
          </AppText>
          {subtitle ? (
            <AppText compact variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {closeLabel ? (
          <Button variant="text" label={closeLabel} onPress={requestClose} />
        ) : (
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('actions.close')}
            onPress={requestClose}
          />
        )}
      </Row>
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={notifyClose}
      stackBehavior="push"
      topInset={insets.top + spacing.lg}
      snapPoints={fullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enableDynamicSizing={!fullHeight}
      enablePanDownToClose={!hasUnsavedChanges}
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      // The defaults expose the sheet as one slider with an English label, hiding its content.
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      {scroll ? (
        <BottomSheetScrollView
          {...dialogProps}
          stickyHeaderIndices={[0]}
          keyboardShouldPersistTaps="handled"
        >
          {header}
          <View style={[styles.content, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
            <SheetContent store={contentStore} />
          </View>
        </BottomSheetScrollView>
      ) : (
        <View {...dialogProps} style={styles.fixedBody}>
          {header}
          <SheetContent store={contentStore} />
        </View>
      )}
    </BottomSheetModal>
  );
}

function SheetContent({ store }: { store: ReadonlyStore<ReactNode> }): ReactElement {
  return <IsInSheetContext value>{useStore(store)}</IsInSheetContext>;
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = makeStyles(({ colors, radii }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingBottom: spacing.sm,
    backgroundColor: colors.surface,
  },
  fixedBody: { flex: 1 },
  titles: { flex: 1 },
  content: { gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
}));
