import type { CalendarEvent } from "../calendar";
import { type Edit, setRecord } from "../records/edits";
import type { Score } from "./goals";
import { type LiveRecords, matchState } from "./live";

const higher = (a: Score, b: Score): Score => ({ us: Math.max(a.us, b.us), them: Math.max(a.them, b.them) });

/** Adds to a result the goals that it lacks, such as those of a phone that was offline at full time. */
export function recount(records: LiveRecords, event: CalendarEvent): Edit[] {
  const stored = matchState(records, event);
  const counted = matchState({ ...records, result: {} }, event);
  const score = higher(stored.score, counted.score);
  if (score.us === stored.score.us && score.them === stored.score.them) return [];
  const halfTime = counted.halfTime && higher(counted.halfTime, stored.halfTime ?? counted.halfTime);
  const fields = {
    scoreFor: score.us,
    scoreAgainst: score.them,
    ...(halfTime && { halfTimeFor: halfTime.us, halfTimeAgainst: halfTime.them }),
    ...(score.us !== score.them && { penaltiesFor: undefined, penaltiesAgainst: undefined }),
  };
  return [setRecord(event.teamId, "result", event.id, fields)];
}
