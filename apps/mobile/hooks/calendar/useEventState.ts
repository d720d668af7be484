import type { RecordData, TeamRecords } from "@coach/domain";
import { attendanceRate, isDone } from "@coach/domain/attendance";
import type { CalendarEvent } from "@coach/domain/calendar";
import type { ToneName } from "@/components/ui/tones";
import { useToday } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useFormat";
import { useCanEdit } from "@/hooks/useTeam";
import { i18n } from "@/lib/i18n";
import { cancelledText } from "@/services/calendar/eventTexts";

interface EventState {
  label: string;
  tone: ToneName;
}

export function scoreState(result: RecordData<"result">): EventState {
  const { scoreFor, scoreAgainst, penaltiesFor, penaltiesAgainst } = result;
  const shootOut = penaltiesFor !== undefined && penaltiesAgainst !== undefined;
  const lead = scoreFor - scoreAgainst || (shootOut ? penaltiesFor - penaltiesAgainst : 0);
  const score = shootOut
    ? i18n.t("calendar.score.onPenalties", {
        score: i18n.t("calendar.score.pair", { us: penaltiesFor, them: penaltiesAgainst }),
      })
    : i18n.t("calendar.score.pair", { us: scoreFor, them: scoreAgainst });
  if (lead === 0) return { label: i18n.t("calendar.score.drew", { score }), tone: "neutral" };
  return lead > 0
    ? { label: i18n.t("calendar.score.won", { score }), tone: "accent" }
    : { label: i18n.t("calendar.score.lost", { score }), tone: "danger" };
}

/** The one thing that an event's pill says: what came of it, or what it still needs. */
export function useEventState(event: CalendarEvent, records: TeamRecords): EventState | undefined {
  const format = useFormat();
  const today = useToday();
  const canEdit = useCanEdit();
  const isPast = event.day < today;
  if (event.status === "cancelled") return { label: cancelledText(event), tone: "danger" };
  if (event.type === "match") {
    const result = records.result[event.id];
    if (result) return scoreState(result);
    return isPast ? { label: i18n.t("calendar.event.noScore"), tone: "warning" } : undefined;
  }
  if (isDone(event, records, today)) {
    const rate = attendanceRate(records, [event]);
    const share = format.percent(rate);
    return {
      label: rate ? i18n.t("calendar.event.present", { share }) : i18n.t("calendar.event.done"),
      tone: "neutral",
    };
  }
  if (event.type !== "training") return undefined;
  if (isPast) return { label: i18n.t("calendar.event.noAttendance"), tone: "warning" };
  // A view-only member is sent no sessions, and so cannot tell.
  if (!canEdit) return undefined;
  return records.session[event.id]?.drills.length
    ? { label: i18n.t("calendar.event.sessionReady"), tone: "accent" }
    : { label: i18n.t("calendar.event.noSession"), tone: "warning" };
}
