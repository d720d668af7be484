import { ALL_TIME, eventsBetween } from "@coach/domain/calendar";
import { currentSeason } from "@coach/domain/seasons";
import { sortedPlayers, squadOn } from "@coach/domain/squad";
import { writeAttendanceCsv, writeScheduleCsv, writeSquadCsv } from "@coach/exchange/csv";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Segmented } from "@/components/ui/Segmented";
import { useToday } from "@/hooks/useClock";
import { useHistory } from "@/hooks/useHistory";
import { useCanEdit, useRecords, useTeam } from "@/hooks/useTeam";
import { fileLabels, shareCalendar, shareCsv } from "@/services/exchange/shareExport";

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const team = useTeam();
  const records = useRecords();
  const today = useToday();
  const canEdit = useCanEdit();
  const navigation = useNavigation();
  const [allSeasons, setAllSeasons] = useState(false);
  const season = currentSeason(records);
  const { start, end } = allSeasons ? ALL_TIME : season;
  const events = useMemo(() => eventsBetween(records, { start, end }), [records, start, end]);
  const marksLoaded = useHistory(team.id, { start, end });
  const squad = squadOn(records, today);
  const eventIds = new Set(events.map(({ id }) => id));
  const hasMarks = marksLoaded && Object.values(records.attendance).some(({ eventId }) => eventIds.has(eventId));

  const name = allSeasons ? team.name : `${team.name} ${season.label.replace("/", "-")}`;
  const shares = {
    calendar: () => shareCalendar(name, team, events),
    schedule: () =>
      shareCsv(`${name} ${t("exchange.export.schedule.file")}`, writeScheduleCsv(events, records.result, fileLabels())),
    squad: () => shareCsv(`${team.name} ${t("exchange.export.squad.file")}`, writeSquadCsv(squad, fileLabels())),
    attendance: () =>
      shareCsv(
        `${name} ${t("exchange.export.attendance.file")}`,
        writeAttendanceCsv(sortedPlayers(records), events, records.attendance, fileLabels()),
      ),
  };
  const icons = {
    calendar: "calendar-outline",
    schedule: "grid-outline",
    squad: "people-outline",
    attendance: "checkmark-done-outline",
  } as const;
  const row = (kind: keyof typeof shares, hasContent: boolean): ReactElement => (
    <ListRow
      icon={icons[kind]}
      title={t(`exchange.export.${kind}.title`)}
      subtitle={hasContent ? t(`exchange.export.${kind}.hint`) : t("exchange.export.nothing")}
      onPress={hasContent ? shares[kind] : undefined}
    />
  );

  return (
    <Screen title={t("exchange.export.title")} subtitle={team.name}>
      <Segmented
        label={t("exchange.export.range")}
        options={[
          { value: false, label: t("exchange.export.season", { label: season.label }) },
          { value: true, label: t("exchange.export.allSeasons") },
        ]}
        value={allSeasons}
        onChange={setAllSeasons}
      />
      <SectionTitle title={t("exchange.as.schedule")} aside={t("exchange.export.events", { count: events.length })} />
      <Card list>
        {row("calendar", events.length > 0)}
        {row("schedule", events.length > 0)}
        {canEdit && (
          <ListRow
            icon="link-outline"
            title={t("exchange.export.subscription.title")}
            subtitle={t("exchange.export.subscription.hint")}
            onPress={() => navigation.navigate("TeamSync")}
          />
        )}
      </Card>
      <SectionTitle title={t("exchange.as.squad")} aside={t("exchange.export.players", { count: squad.length })} />
      <Card list>
        {row("squad", squad.length > 0)}
        {row("attendance", hasMarks)}
      </Card>
      <Banner icon="lock-closed-outline" text={t("exchange.export.privacy")} />
    </Screen>
  );
}
