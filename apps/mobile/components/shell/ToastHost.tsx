import { type ReactElement, useEffect, useRef, useState } from "react";
import { AccessibilityInfo, Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-notifications";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { layout } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { sheetOpened, type ToastMessage, toasts } from "@/services/toast";

const styles = StyleSheet.create({ passive: { pointerEvents: "none" }, active: { pointerEvents: "box-none" } });

export function ToastHost(): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  // The library rises above the keyboard on iOS alone.
  const keyboard = useKeyboardState(({ height }) => (Platform.OS === "android" ? height : 0));
  const container = useRef<Toast>(null);
  // A mere confirmation must not cost the tap on a button beneath it.
  const [passive, setPassive] = useState(true);

  useEffect(
    () =>
      toasts.listen((message) => {
        const confirms = !message.action && !message.tone;
        setPassive(confirms);
        container.current?.hideAll();
        container.current?.show(message.text, { data: message, duration: confirms ? 3000 : 8000 });
        AccessibilityInfo.announceForAccessibility(message.text);
      }),
    [],
  );

  useEffect(() => sheetOpened.listen(() => container.current?.hideAll()), []);

  const draw = ({ text, tone, action }: ToastMessage, hide: () => void): ReactElement => (
    <Row
      role="status"
      style={{
        width: Math.min(width, layout.column) - 2 * layout.gutter,
        paddingHorizontal: 16,
        borderRadius: 20,
        backgroundColor: tone ? colors.danger : colors.text,
      }}
    >
      <Text variant="label" color="page" style={{ flex: 1, paddingVertical: 14 }}>
        {text}
      </Text>
      {action && (
        <Touchable
          onPress={() => {
            hide();
            action.onPress();
          }}
          style={{ justifyContent: "center" }}
        >
          <Text variant="cardTitle" color="page" style={{ textDecorationLine: "underline" }}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );

  return (
    <View
      id={passive ? "passive-toast" : undefined}
      style={[StyleSheet.absoluteFill, passive ? styles.passive : styles.active]}
    >
      <Toast
        ref={container}
        offsetBottom={keyboard + bottom + layout.tabBarHeight + 24}
        animationDuration={150}
        renderToast={({ data, onHide }) => draw(data, onHide)}
      />
    </View>
  );
}
