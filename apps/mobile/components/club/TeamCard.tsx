import { addDays, type Team } from "@coach/domain";
import { attendanceRate, RECENT_DAYS, recentTrainings } from "@coach/domain/attendance";
import { activeFocusPeriod } from "@coach/domain/calendar";
import { squadOn } from "@coach/domain/squad";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { SyncNotice } from "@/components/sync/SyncNotice";
import { SquadList } from "@/components/team/SquadList";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useFormat";
import { useHistory } from "@/hooks/useHistory";
import { useRecords } from "@/hooks/useTeam";
import { Note } from "./Note";

/** A tap unfolds the squad beneath it. */
export function TeamCard({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const records = useRecords(team.id);
  const today = useToday(team.id);
  useHistory(team.id, { start: addDays(today, -RECENT_DAYS), end: today });
  const [open, setOpen] = useState(false);
  const players = squadOn(records, today);
  const period = activeFocusPeriod(records, today);
  const rate = format.percent(attendanceRate(records, recentTrainings(records, today)));
  return (
    <>
      <Card onPress={() => setOpen(!open)} style={{ gap: 4 }}>
        <Row spread>
          <Text variant="heading" style={{ flex: 1 }}>
            {team.name}
          </Text>
          <Icon name={open ? "chevron-up" : "chevron-down"} size={18} color="secondary" />
        </Row>
        <Text>{`${t("club.players", { count: players.length })} · ${t("club.attendance", { rate })}`}</Text>
        <Text variant="label" color={period ? "accent" : "secondary"}>
          {period ? t("club.focus", { focus: t(`common.focus.${period.focus}`) }) : t("club.noFocus")}
        </Text>
        <SyncNotice teamId={team.id} />
      </Card>
      {open && (players.length > 0 ? <SquadList players={players} /> : <Note text={t("club.noPlayers")} />)}
    </>
  );
}
