import type { DrillRole, RecordData } from "@coach/domain";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Row } from "@/components/ui/Row";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useTheme } from "@/hooks/useTheme";
import { i18n } from "@/lib/i18n";

/** A session at a glance: one segment a drill, as long as its minutes. */
export function SessionBar({ drills }: Pick<RecordData<"session">, "drills">): ReactElement {
  const { colors, focus } = useTheme();
  const tints: Partial<Record<DrillRole, string>> = {
    warmUp: colors.secondary,
    interval: colors.text,
    finalGame: colors.accent,
  };
  return (
    <Stack gap={6}>
      <Row aria-hidden gap={3}>
        {drills.map((drill, index) => (
          <View
            key={index}
            style={{
              flex: drill.minutes,
              height: 6,
              borderRadius: 3,
              backgroundColor: tints[drill.role] ?? focus[drill.focus],
            }}
          />
        ))}
      </Row>
      <Row spread>
        <Text variant="small" color="secondary">
          {i18n.t("calendar.event.drills", { count: drills.length })}
        </Text>
        <Text variant="small" color="secondary">
          {i18n.t("common.minutes", { count: drills.reduce((sum, { minutes }) => sum + minutes, 0) })}
        </Text>
      </Row>
    </Stack>
  );
}
