import type { ReactElement } from "react";
import { Animated } from "react-native";
import { Text } from "@/components/ui/Text";
import { layout } from "@/constants/theme";
import type { EventDrag } from "@/hooks/calendar/useEventDrag";
import { useFormat } from "@/hooks/useFormat";
import { makeStyles } from "@/hooks/useTheme";
import { eventName } from "@/services/calendar/eventTexts";

const WIDTH = 200;

const useStyles = makeStyles(({ colors }) => ({
  // Beneath the finger, so that it hides neither the finger's day nor the strip.
  ghost: {
    position: "absolute",
    top: 36,
    left: -WIDTH / 2,
    width: WIDTH,
    padding: 10,
    borderRadius: layout.innerRadius,
    backgroundColor: colors.text,
    pointerEvents: "none",
  },
}));

/** Follows the finger, and says where the event would land. */
export function DragGhost({ drag: { carried, finger } }: { drag: EventDrag }): ReactElement | null {
  const styles = useStyles();
  const format = useFormat();
  if (!carried) return null;
  return (
    <Animated.View testID="carried-event" style={[styles.ghost, { transform: finger.getTranslateTransform() }]}>
      <Text variant="label" color="page" center numberOfLines={1}>
        {eventName(carried.event)}
      </Text>
      <Text variant="small" color="page" center>
        {format.day(carried.over ?? carried.event.day, "long")}
      </Text>
    </Animated.View>
  );
}
