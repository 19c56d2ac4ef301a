import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import {
  createContext,
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { hideToast } from "@/services/toast";
import { colors, radius, spacing } from "@/theme";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Row } from "./layout";
import { useCloseRequest } from "./useCloseRequest";
import { useFocusedFieldScroll } from "./useFocusedFieldScroll";

export const IsInSheetContext = createContext(false);

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** Called for the close button, the backdrop, a swipe down and Android's back button. */
  onClose: () => void;
  /** False when `onClose` may decline to close, since a swipe cannot be cancelled. */
  canSwipeToClose?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * A bottom sheet that is open for as long as it is mounted: `{isOpen && <Sheet … />}`. Its children
 * render in a portal at the root, so they see only the root's contexts.
 */
export function Sheet({
  title,
  subtitle,
  onClose,
  canSwipeToClose = true,
  footer,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const requestClose = useCloseRequest(onClose);
  const [footerHeight, setFooterHeight] = useState(0);
  const { scrollViewRef, contentRef, scrollToFocusedField } = useFocusedFieldScroll();

  // A layout effect is also cleaned up when a link opens another tab and this one is frozen.
  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    hideToast();
    modal?.present();
    return () => {
      Keyboard.dismiss();
      // Unmounting alone leaves the sheet on screen if it has not started to open yet, or if the
      // backdrop is tapped while it closes.
      modal?.dismiss();
    };
  }, []);

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.65}
        // Stays at snap index 0, so that only `onClose` decides whether the sheet closes.
        pressBehavior={0}
        onPress={requestClose}
      />
    ),
    [requestClose],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + spacing.sm}
      enablePanDownToClose={canSwipeToClose}
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={requestClose}
    >
      <IsInSheetContext value>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={requestClose}
          onLayout={(event) => scrollToFocusedField(event.nativeEvent.layout.height - footerHeight)}
          style={styles.dialog}
        >
          <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
            <View
              ref={contentRef}
              collapsable={false}
              style={[styles.content, { paddingBottom: footerHeight }]}
            >
              <View>
                <Row align="flex-start">
                  <AppText variant="subtitle" role="heading" style={styles.title}>
                    {title}
                  </AppText>
                  <IconButton icon="close" label="Close" color="muted" onPress={requestClose} />
                </Row>
                {subtitle !== undefined && (
                  <AppText variant="caption" color="muted">
                    {subtitle}
                  </AppText>
                )}
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
          {/* The sheet sizes itself to the scroll content, so the footer overlays its padding. */}
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              { marginTop: -footerHeight, paddingBottom: insets.bottom + spacing.md },
            ]}
          >
            {footer}
          </View>
        </View>
      </IsInSheetContext>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: colors.surface, borderRadius: radius.xl },
  handle: { width: 40, backgroundColor: colors.border },
  dialog: { flex: 1 },
  title: { flex: 1, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
  },
});
