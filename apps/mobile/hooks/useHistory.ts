import type { DayRange } from "@coach/domain";
import { useEffect, useState } from "react";
import { i18n } from "@/lib/i18n";
import { showToast } from "@/services/toast";
import { loadAttendance } from "@/store/history";

/** Brings earlier seasons' attendance into the store, and is true once it is there. */
export function useHistory(teamId: string, { start, end }: DayRange): boolean {
  const wanted = `${teamId} ${start} ${end}`;
  const [loaded, setLoaded] = useState<string>();
  useEffect(() => {
    loadAttendance(teamId, { start, end }).then(
      () => setLoaded(wanted),
      () => showToast(i18n.t("common.errors.loadFailed"), { tone: "danger" }),
    );
  }, [teamId, start, end, wanted]);
  return loaded === wanted;
}
