import type { DayRange } from "@coach/domain";
import { useEffect } from "react";
import { useTeam } from "@/hooks/useTeam";
import { loadAttendance } from "@/store/history";
import { SETTLE_MS } from "./useSettled";

/** Loads a range's attendance once its page has been painted. Unlike `useHistory`, it draws nothing a second time. */
export function useLateAttendance({ start, end }: DayRange): void {
  const { id: teamId } = useTeam();
  useEffect(() => {
    const timer = setTimeout(() => void loadAttendance(teamId, { start, end }), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [teamId, start, end]);
}
