import type { Day, EventType, TeamRecords } from "@coach/domain";
import { weekOf } from "@coach/domain/calendar";
import { seasonLabel } from "@coach/domain/seasons";
import { type ReactElement, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { CalendarTitle } from "@/components/calendar/CalendarTitle";
import { DragHint } from "@/components/calendar/DragHint";
import { MonthView } from "@/components/calendar/month/MonthView";
import { PageTurner } from "@/components/calendar/PageTurner";
import { PlanInvitation } from "@/components/calendar/PlanInvitation";
import { SeasonView } from "@/components/calendar/season/SeasonView";
import { AddMenu } from "@/components/calendar/sheets/AddMenu";
import { JumpForm } from "@/components/calendar/sheets/JumpForm";
import { ToolsMenu } from "@/components/calendar/sheets/ToolsMenu";
import { ViewBar } from "@/components/calendar/ViewBar";
import { WeekView } from "@/components/calendar/week/WeekView";
import { Banner } from "@/components/ui/Banner";
import { Sheet } from "@/components/ui/Sheet";
import { TabScreen } from "@/components/ui/TabScreen";
import { type CalendarView, useCalendarPosition } from "@/hooks/calendar/useCalendarPosition";
import { useToday } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useFormat";
import { useCanEdit, useRecords } from "@/hooks/useTeam";
import type { Format } from "@/lib/format";
import type { TabProps } from "@/navigation/types";
import { spanText } from "@/services/calendar/eventTexts";
import { seasonAround } from "@/services/calendar/seasonAround";

type OpenSheet = "add" | "tools" | "jump";

function titleOf(view: CalendarView, day: Day, records: TeamRecords, format: Format): string {
  if (view === "month") return format.day(day, "monthYear");
  return view === "week" ? spanText(weekOf(day, format.firstWeekday), format) : seasonLabel(seasonAround(records, day));
}

export function CalendarScreen({ route }: TabProps<"Calendar">): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const records = useRecords();
  const today = useToday();
  const canEdit = useCanEdit();
  const { view, day, setView, setDay, turn } = useCalendarPosition(route.params);
  const [type, setType] = useState<EventType>();
  const [sheet, setSheet] = useState<OpenSheet>();
  const openAdd = useCallback(() => setSheet("add"), []);
  const openTools = useCallback(() => setSheet("tools"), []);
  const close = (): void => setSheet(undefined);

  const plans = [...Object.values(records.series), ...Object.values(records.focusPeriod)];
  const isUnplanned = canEdit && plans.every(({ end }) => end < today);
  const shared = { records, day, type, onChoose: setDay, onTurn: turn };
  const openMonth = (first: Day): void => {
    setDay(first);
    setView("month");
  };
  const jump = (target: Day): void => {
    if (view === "season") openMonth(target);
    else setDay(target);
    close();
  };
  const sheetTitles = { add: "calendar.add", tools: "calendar.tools.title", jump: "calendar.jump.title" } as const;

  return (
    <TabScreen
      scroll={view !== "week"}
      title={<CalendarTitle title={titleOf(view, day, records, format)} onPress={() => setSheet("jump")} />}
      actions={<PageTurner view={view} onTurn={turn} onAdd={canEdit ? openAdd : undefined} />}
    >
      <ViewBar view={view} onView={setView} onDay={setDay} onTools={openTools} />
      {type && view !== "season" && (
        <Banner
          tone="accent"
          icon="funnel-outline"
          text={t("calendar.tools.filtered", { type: t(`common.eventType.${type}`) })}
          action={{ label: t("calendar.tools.showAll"), onPress: () => setType(undefined) }}
        />
      )}
      {view === "month" && isUnplanned && <PlanInvitation />}
      {view === "month" && (
        <MonthView {...shared}>
          <DragHint view="month" />
        </MonthView>
      )}
      {view === "week" && <WeekView {...shared} />}
      {view === "season" && <SeasonView {...shared} onChoose={openMonth} />}
      <Sheet title={sheet ? t(sheetTitles[sheet]) : ""} open={sheet !== undefined} onClose={close}>
        {sheet === "add" && <AddMenu day={day} onClose={close} />}
        {sheet === "tools" && (
          <ToolsMenu day={day} type={type} onFilter={setType} onJump={() => setSheet("jump")} onClose={close} />
        )}
        {sheet === "jump" && <JumpForm day={day} onJump={jump} />}
      </Sheet>
    </TabScreen>
  );
}
