import { type Entity, PERSONAL } from "@coach/domain";
import { fillTrainings, fromRecord, trainingsToFill } from "@coach/domain/training";
import { useTranslation } from "react-i18next";
import { useToday } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useFormat";
import { useRecords, useTeam } from "@/hooks/useTeam";
import { showToast } from "@/services/toast";
import { loadBuiltinDrills } from "@/services/training/builtinDrills";
import { save } from "@/store/save";

/** Makes a session for each coming training of the period that has none. */
export function useFillPeriod(): (period: Entity<"focusPeriod">) => Promise<void> {
  const { t } = useTranslation();
  const { language } = useFormat();
  const team = useTeam();
  const records = useRecords();
  const own = useRecords(PERSONAL).drill;
  const today = useToday();

  return async (period) => {
    const trainings = trainingsToFill(records, period, today);
    if (trainings.length === 0) return showToast(t("sessions.fill.nothing"));
    const builtin = await loadBuiltinDrills(language).catch(() => undefined);
    if (!builtin) return showToast(t("drills.loadFailed"), { tone: "danger" });
    const drills = [...Object.values(own).map(fromRecord), ...builtin];
    const { edits, filled } = fillTrainings(records, team, trainings, {
      drills,
      focus: period.focus,
      random: Math.random,
    });
    if (filled === 0) return showToast(t("sessions.generator.impossible"), { tone: "danger" });
    await save(edits, { undoable: t("sessions.fill.done", { count: filled }) });
  };
}
