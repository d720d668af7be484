import type { DayRange } from "@coach/domain";
import { attendableIds } from "@coach/domain/calendar";
import { localStore } from "@/services/localStore";
import { store } from "./index";
import { recordsChanged } from "./slices/records";

// Attendance is nine records in ten, so it enters the store only for the days that are looked at.
const loads = new Map<string, Promise<void>>();

export async function loadAttendance(teamId: string, range: DayRange): Promise<void> {
  const records = store.getState().records[teamId];
  if (!records) return;
  const eventIds = attendableIds(records, range);
  const missing = eventIds.filter((id) => !loads.has(`${teamId} ${id}`));
  if (missing.length > 0) {
    const load = localStore()
      .load({ teamId, types: ["attendance"], idPrefixes: missing.map((id) => `${id}:`) })
      .then((marks) => {
        if (marks.length > 0) store.dispatch(recordsChanged({ records: marks }));
      });
    for (const id of missing) loads.set(`${teamId} ${id}`, load);
    // The next look at these days tries again.
    load.catch(() => {
      for (const id of missing) loads.delete(`${teamId} ${id}`);
    });
  }
  await Promise.all(new Set(eventIds.map((id) => loads.get(`${teamId} ${id}`))));
}
