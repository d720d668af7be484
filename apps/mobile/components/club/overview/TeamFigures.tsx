import { addDays } from "@coach/domain";
import { attendanceRate, RECENT_DAYS, recentTrainings } from "@coach/domain/attendance";
import { activeFocusPeriod } from "@coach/domain/calendar";
import { squadOn } from "@coach/domain/squad";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Figure } from "@/components/club/Figure";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useFormat";
import { useHistory } from "@/hooks/useHistory";
import { useRecords } from "@/hooks/useTeam";
import { useTheme } from "@/hooks/useTheme";
import { Freshness } from "./Freshness";

/** Squad size, attendance of the last four trainings and today's focus. */
export function TeamFigures({ teamId }: { teamId: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { focusText, colors } = useTheme();
  const records = useRecords(teamId);
  const today = useToday(teamId);
  useHistory(teamId, { start: addDays(today, -RECENT_DAYS), end: today });
  const rate = useMemo(() => attendanceRate(records, recentTrainings(records, today)), [records, today]);
  const count = squadOn(records, today).length;
  const focus = activeFocusPeriod(records, today)?.focus;
  const tint = focus ? focusText[focus] : colors.secondary;
  return (
    <>
      <Row>
        <Figure value={count} label={t("club.players", { count })} />
        <Figure value={format.percent(rate)} label={t("club.attendance")} />
      </Row>
      <Row gap={6}>
        <Icon name="locate-outline" size={15} tint={tint} />
        <Text variant="label" style={{ color: tint }}>
          {focus ? t("club.focus", { focus: t(`common.focus.${focus}`) }) : t("club.noFocus")}
        </Text>
      </Row>
      <Freshness teamId={teamId} />
    </>
  );
}
