import { BottomSheetModal, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, useCallback, useEffect, useLayoutEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout } from "@/constants/theme";
import { makeStyles } from "@/hooks/useTheme";
import { breakable } from "@/lib/breakable";
import { closeByKey, takeFocus } from "@/services/sheetKeys";
import { sheetOpened } from "@/services/toast";
import { IconButton } from "./IconButton";
import { Row } from "./Row";
import { Text } from "./Text";

const useStyles = makeStyles(({ colors }) => ({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim, opacity: 0.55 },
  content: { backgroundColor: colors.card, borderTopLeftRadius: 28, borderTopRightRadius: 28 },
  body: { gap: 12, padding: layout.gutter },
}));

interface SheetProps {
  title: string;
  open: boolean;
  /** The coach dismissed it. */
  onClose(): void;
  children: ReactNode;
}

function OpenSheet({ title, onClose, children }: Omit<SheetProps, "open">): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const modal = useRef<BottomSheetModal>(null);
  const close = useRef(onClose);
  close.current = onClose;

  useEffect(() => {
    // It would rise behind a keyboard that a field of the screen has left open.
    Keyboard.dismiss();
    sheetOpened.emit();
    modal.current?.present();
    const releaseKey = closeByKey(() => close.current());
    return () => {
      releaseKey?.();
      // The library reports the dismissal that unmounting causes, which is not the coach's.
      close.current = () => {};
    };
  }, []);

  // The library leaves a sheet on screen for good if it is unmounted before it has begun to rise.
  useLayoutEffect(
    () => () => {
      close.current = () => {};
      modal.current?.dismiss();
    },
    [],
  );

  const Backdrop = useCallback(
    () => <Pressable aria-hidden tabIndex={-1} onPress={() => close.current()} style={styles.backdrop} />,
    [styles],
  );

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      backdropComponent={Backdrop}
      backgroundComponent={null}
      handleComponent={null}
      enableContentPanningGesture={Platform.OS !== "web"}
      maxDynamicContentSize={height - insets.top - 40}
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      animationConfigs={{ duration: 180 }}
      onDismiss={() => close.current()}
      style={{ marginHorizontal: Math.max(0, (width - layout.column) / 2) }}
    >
      <BottomSheetScrollView style={styles.content} keyboardShouldPersistTaps="handled">
        <View
          ref={takeFocus}
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.body, { paddingBottom: insets.bottom + layout.gutter }]}
        >
          <Row spread>
            <Text role="heading" aria-level={2} variant="heading" style={{ flex: 1, minWidth: 0 }}>
              {breakable(title)}
            </Text>
            <IconButton icon="close" label={t("common.close")} onPress={onClose} />
          </Row>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** Its children render outside the screen, so they get no route and cannot use `useLeaveGuard`. */
export function Sheet({ open, ...props }: SheetProps): ReactElement | null {
  return open ? <OpenSheet {...props} /> : null;
}
