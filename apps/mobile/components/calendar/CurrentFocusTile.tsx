import { activeFocusPeriod, compareText, focusWeek } from "@coach/domain/calendar";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { Card } from "@/components/ui/Card";
import { Eyebrow } from "@/components/ui/Eyebrow";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useFormat";
import { useCanEdit, useRecords } from "@/hooks/useTeam";
import { useTheme } from "@/hooks/useTheme";
import { openTab } from "@/navigation/actions";

/** On a narrower phone, "Ballzirkulation" would break in the middle. */
const WIDTH_FOR_HEADING = 388;

/** Home's tile: the active focus, else the next one, else the way to plan some. */
export function CurrentFocusTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const theme = useTheme();
  const records = useRecords();
  const canEdit = useCanEdit();
  const today = useToday();
  const active = activeFocusPeriod(records, today);
  const period =
    active ??
    Object.values(records.focusPeriod)
      .filter(({ start }) => start > today)
      .sort((a, b) => compareText(a.start, b.start))[0];
  const { week, weeks } = active ? focusWeek(active, today) : { week: 0, weeks: 4 };
  const tint = period && theme.focusText[period.focus];
  const isNarrow = useWindowDimensions().width < WIDTH_FOR_HEADING;
  const bars = Math.min(weeks, 8);

  const open = (): void => {
    if (period) navigation.navigate("FocusPeriod", { periodId: period.id });
    else if (canEdit) navigation.navigate("PlanSeason");
    else openTab("Calendar");
  };
  const caption = period
    ? t("calendar.focus.startsOn", { day: format.day(period.start, "dayMonth") })
    : t(canEdit ? "calendar.focus.noneHint" : "common.tabs.Calendar");

  return (
    <Card grow testID="focus-tile" onPress={open} style={{ gap: 4, justifyContent: "space-between" }}>
      <Eyebrow icon="locate" tint={tint} label={t("calendar.focus.current")} />
      <Text
        variant={isNarrow ? "cardTitle" : "heading"}
        style={[{ paddingVertical: 9 }, tint ? { color: tint } : undefined]}
      >
        {period ? t(`common.focus.${period.focus}`) : t("calendar.focus.none")}
      </Text>
      <Text variant="small" color="secondary">
        {active ? t("calendar.focus.weekAlone", { week, weeks }) : caption}
      </Text>
      <Row gap={4} style={{ marginTop: 4 }}>
        {Array.from({ length: bars }, (_, bar) => bar).map((bar) => (
          <ProgressBar
            key={bar}
            grow
            share={Number(bar / bars < week / weeks)}
            tint={active && theme.focus[active.focus]}
          />
        ))}
      </Row>
    </Card>
  );
}
