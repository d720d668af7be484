import type { Drill } from "@coach/domain/training";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PitchThumbnail } from "@/components/training/pitch/PitchThumbnail";
import { Pill } from "@/components/ui/Pill";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useTheme } from "@/hooks/useTheme";

interface DrillRowProps {
  drill: Pick<Drill, "title" | "diagram" | "focus">;
  /** The focus area's name unless given. It takes that area's colour. */
  eyebrow?: string;
  details: (string | false | undefined)[];
  badge?: string;
  onPress(): void;
}

export function DrillRow({ drill, eyebrow, details, badge, onPress }: DrillRowProps): ReactElement {
  const { t } = useTranslation();
  const { focusText } = useTheme();
  return (
    <Touchable
      onPress={() => onPress()}
      style={{ flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 8 }}
    >
      <PitchThumbnail diagram={drill.diagram} />
      <Stack gap={2} grow style={{ alignItems: "flex-start" }}>
        <Text variant="eyebrow" style={{ color: focusText[drill.focus] }}>
          {eyebrow ?? t(`common.focus.${drill.focus}`)}
        </Text>
        <Text variant="cardTitle" style={{ maxWidth: "100%" }}>
          {drill.title}
        </Text>
        <Text variant="small" color="secondary">
          {details.filter(Boolean).join(" · ")}
        </Text>
        {badge ? <Pill tone="warning" label={badge} /> : null}
      </Stack>
    </Touchable>
  );
}
