import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { layout } from "@/constants/theme";

/** What the gutters and the three buttons beside the title take. */
const TAKEN_WIDTH = 2 * layout.gutter + 3 * layout.target + 18;
const LETTER_WIDTH = 0.56;

/** It shrinks to stay on one line, so that the grid beneath keeps its place from month to month. */
export function CalendarTitle({ title, onPress }: { title: string; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const room = Math.min(useWindowDimensions().width, layout.column) - TAKEN_WIDTH;
  const letters = title.length - (title.match(/[ .1]/g)?.length ?? 0) / 2;
  const fontSize = Math.min(28, Math.floor(room / (letters * LETTER_WIDTH)));
  return (
    <Touchable
      accessibilityHint={t("calendar.jump.title")}
      onPress={onPress}
      style={{ flex: 1, justifyContent: "center" }}
    >
      <Text testID="calendar-title" aria-live="polite" variant="title" allowFontScaling={false} style={{ fontSize }}>
        {title}
      </Text>
    </Touchable>
  );
}
