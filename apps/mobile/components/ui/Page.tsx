import type { ReactElement, ReactNode } from "react";
import { Platform, ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout } from "@/constants/theme";
import { makeStyles } from "@/hooks/useTheme";
import { PageBody } from "./PageBody";

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: {
    width: "100%",
    maxWidth: layout.column,
    alignSelf: "center",
    paddingHorizontal: layout.gutter,
    gap: layout.gap,
  },
  fill: { flex: 1 },
}));

export interface PageProps {
  children?: ReactNode;
  /** The main action, which stays under the thumb and above the keyboard. */
  footer?: ReactNode;
  /** False for a body that fills the screen and does its own scrolling, such as a FlashList or the pitch editor. */
  scroll?: boolean;
  /** Off while something inside is being dragged. */
  scrollEnabled?: boolean;
}

const Frame = Platform.OS === "web" ? View : KeyboardAvoidingView;

/** The column that every screen stands in, clear of the status bar, the keyboard and whatever floats at the bottom. */
export function Page({
  header,
  footer,
  children,
  scroll = true,
  scrollEnabled,
  clearance = 0,
}: PageProps & { header?: ReactNode; clearance?: number }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottom = { paddingBottom: insets.bottom + clearance + 12 };
  return (
    <Frame behavior="padding" style={[styles.page, { paddingTop: insets.top }]}>
      {header && <View style={[styles.column, { paddingTop: 12, paddingBottom: layout.gap }]}>{header}</View>}
      <PageBody hasHeader={Boolean(header)}>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            scrollEnabled={scrollEnabled}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, footer ? { paddingBottom: 12 } : bottom]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fill, !footer && bottom]}>{children}</View>
        )}
      </PageBody>
      {footer && <View style={[styles.column, { paddingTop: 8 }, bottom]}>{footer}</View>}
    </Frame>
  );
}
