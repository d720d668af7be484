import { type Goal, removeGoal } from "@coach/domain/match";
import { i18n } from "@/lib/i18n";
import { changeMatch } from "@/services/studio/changeMatch";
import { store } from "@/store";
import { selectRecords } from "@/store/selectors";

/** Offers to undo only after the match. During it, the toast's button would lie over a goal button. */
export function dropGoal(goal: Goal): Promise<boolean> {
  const over = goal.eventId in selectRecords(store.getState(), goal.teamId).result;
  const undoable = over ? i18n.t("lineup.live.goalRemoved") : undefined;
  return changeMatch(goal.teamId, (records) => removeGoal(records, goal), { undoable });
}
