import { type ReactElement, type ReactNode, useMemo, useRef } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Stack } from "@/components/ui/Stack";
import { layout } from "@/constants/theme";
import { makeStyles } from "@/hooks/useTheme";

const useStyles = makeStyles(() => ({
  card: { flexDirection: "row", alignItems: "center", gap: 0, paddingVertical: 2, paddingLeft: 10, paddingRight: 4 },
  grip: { width: layout.target, height: layout.target, alignItems: "center", justifyContent: "center" },
}));

interface DraggableCardProps {
  children: ReactNode;
  /** A button above the grip, which must offer the same moves by tap. */
  action: ReactNode;

  onMeasured(height: number): void;
  onDrop(distance: number): void;
}

export function DraggableCard({ children, action, onMeasured, onDrop }: DraggableCardProps): ReactElement {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const drop = useRef(onDrop);
  drop.current = onDrop;
  const lifted = useAnimatedStyle(() => ({
    zIndex: offset.value === 0 ? 0 : 1,
    transform: [{ translateY: offset.value }],
  }));

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .onUpdate(({ translationY }) => offset.set(translationY))
        .onEnd(({ translationY }, finished) => finished && drop.current(translationY))
        .onFinalize(() => offset.set(0)),
    [offset],
  );

  return (
    <Animated.View style={lifted} onLayout={({ nativeEvent }) => onMeasured(nativeEvent.layout.height)}>
      <Card style={styles.card}>
        <Stack grow>{children}</Stack>
        <View>
          {action}
          <GestureDetector gesture={gesture}>
            <View aria-hidden testID="grip" collapsable={false} style={styles.grip}>
              <Icon name="reorder-two" size={24} color="secondary" />
            </View>
          </GestureDetector>
        </View>
      </Card>
    </Animated.View>
  );
}
