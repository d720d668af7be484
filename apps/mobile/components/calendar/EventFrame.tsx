import type { CalendarEvent } from "@coach/domain/calendar";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Stack } from "@/components/ui/Stack";
import { Touchable } from "@/components/ui/Touchable";
import { makeStyles } from "@/hooks/useTheme";
import { openEvent } from "@/navigation/actions";

const useStyles = makeStyles(({ colors }) => ({
  card: { flexDirection: "row", padding: 12, gap: 10, borderRadius: 20 },
  stripe: { width: 4, borderRadius: 2, marginVertical: 2, backgroundColor: colors.text },
  training: { backgroundColor: colors.accent },
  cancelled: { backgroundColor: colors.danger },
}));

interface EventFrameProps {
  event: CalendarEvent;
  /** Opens the event when tapped. */
  children: ReactNode;
  /** A control of its own beneath. */
  footer?: ReactNode;
}

/** The card, with its stripe, that holds an event in any list. */
export function EventFrame({ event, children, footer }: EventFrameProps): ReactElement {
  const styles = useStyles();
  const isCancelled = event.status === "cancelled";
  return (
    <Card style={styles.card}>
      <View style={[styles.stripe, event.type === "training" && styles.training, isCancelled && styles.cancelled]} />
      <Stack grow gap={8}>
        <Touchable testID="event" onPress={() => openEvent(event)} style={{ justifyContent: "center", gap: 6 }}>
          {children}
        </Touchable>
        {footer}
      </Stack>
    </Card>
  );
}
